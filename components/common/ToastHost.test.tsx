import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/hooks/common/useToast';
import { renderComponent } from '@/tests/support/renderComponent';

import { Button } from './Button';

function ToastTrigger({ onPress }: { onPress: () => void }) {
  const toast = useToast();
  return <Button label="Notify" onPress={() => toast.info('Tip received', { onPress })} />;
}

async function showToast(onPress = jest.fn()) {
  renderComponent(<ToastTrigger onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Notify' }));
}

test('announces a toast', async () => {
  await showToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Tip received');
});

test('calls onPress when the toast is pressed', async () => {
  const onPress = jest.fn();
  await showToast(onPress);

  await userEvent.press(screen.getByRole('button', { name: 'Tip received' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('removes a pressed toast', async () => {
  await showToast();

  await userEvent.press(screen.getByRole('button', { name: 'Tip received' }));

  expect(screen.queryByText('Tip received')).toBeNull();
});
