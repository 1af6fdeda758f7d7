import { screen, userEvent, waitForElementToBeRemoved } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the newest listener, as Android does, and returns whether it consumed the event. */
function pressAndroidBack() {
  return addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
}

test('mounts no content while closed', () => {
  renderComponent(<Sheet isOpen={false} onClose={jest.fn()} title="Filters" />);

  expect(screen.queryByText('Filters', { includeHiddenElements: true })).toBeNull();
});

test('keeps the last content during the closing animation', () => {
  renderComponent(<Sheet isOpen onClose={jest.fn()} title="Filters" />);

  screen.rerender(<Sheet isOpen={false} onClose={jest.fn()} />);

  expect(screen.getByText('Filters', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('is hidden from screen readers during the closing animation', () => {
  renderComponent(<Sheet isOpen onClose={jest.fn()} title="Filters" />);

  screen.rerender(<Sheet isOpen={false} onClose={jest.fn()} title="Filters" />);

  expect(screen.queryByText('Filters')).toBeNull();
});

test('unmounts the content after closing', async () => {
  renderComponent(<Sheet isOpen onClose={jest.fn()} title="Filters" />);

  screen.rerender(<Sheet isOpen={false} onClose={jest.fn()} title="Filters" />);
  await waitForElementToBeRemoved(() =>
    screen.queryByText('Filters', { includeHiddenElements: true }),
  );

  expect(screen.queryByText('Filters', { includeHiddenElements: true })).toBeNull();
});

test('calls onClose on a backdrop press', async () => {
  const onClose = jest.fn();
  renderComponent(<Sheet isOpen onClose={onClose} title="Filters" />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClose on Android back', () => {
  const onClose = jest.fn();
  renderComponent(<Sheet isOpen onClose={onClose} title="Filters" />);

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('consumes Android back without closing while not dismissable', () => {
  const onClose = jest.fn();
  renderComponent(<Sheet isOpen onClose={onClose} title="Filters" isDismissable={false} />);

  expect(pressAndroidBack()).toBe(true);
  expect(onClose).not.toHaveBeenCalled();
});

test.each(['Close', 'Cancel'])('disables %s while a confirmation is pending', (name) => {
  renderComponent(
    <ConfirmationSheet
      isOpen
      isPending
      onClose={jest.fn()}
      onConfirm={jest.fn()}
      title="Sign out?"
      confirmLabel="Sign out"
    />,
  );

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
