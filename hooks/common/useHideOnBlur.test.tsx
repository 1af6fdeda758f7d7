import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { create } from 'zustand';

import { useHideOnBlur } from './useHideOnBlur';

const useSheetStore = create(() => ({ isOpen: false }));

function SheetOwner() {
  return useHideOnBlur(useSheetStore().isOpen) ? <Text>Sheet</Text> : null;
}

function renderBlurredScreen({ isOpen }: { isOpen: boolean }) {
  useSheetStore.setState({ isOpen });
  renderRouter({ _layout: () => <Stack />, index: SheetOwner, card: () => null });
  act(() => router.push('/card'));
}

function querySheet() {
  return screen.queryByText('Sheet', { includeHiddenElements: true });
}

test('hides an open sheet when another screen is pushed', () => {
  renderBlurredScreen({ isOpen: true });

  expect(querySheet()).toBeNull();
});

test('shows the sheet again when its screen regains focus', () => {
  renderBlurredScreen({ isOpen: true });

  act(() => router.back());

  expect(querySheet()).toBeOnTheScreen();
});

test('shows a sheet that opens after its screen lost focus', () => {
  renderBlurredScreen({ isOpen: false });

  act(() => useSheetStore.setState({ isOpen: true }));

  expect(querySheet()).toBeOnTheScreen();
});
