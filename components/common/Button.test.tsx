import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { Button } from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Send" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each([{ isPending: true }, { isDisabled: true }])('ignores a press with %o', async (props) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Send" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('shows disabledReason while disabled', () => {
  renderComponent(<Button label="Send" onPress={jest.fn()} disabledReason="Offline" isDisabled />);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('hides disabledReason while enabled', () => {
  renderComponent(<Button label="Send" onPress={jest.fn()} disabledReason="Offline" />);

  expect(screen.queryByText('Offline')).toBeNull();
});
