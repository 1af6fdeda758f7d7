import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { SwitchRow } from './SwitchRow';

test('reports the opposite value when pressed', async () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow title="Lock card" isOn onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Lock card', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('ignores a press while pending', async () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow title="Lock card" isOn onChange={onChange} isPending />);

  await userEvent.press(screen.getByRole('switch', { name: 'Lock card' }));

  expect(onChange).not.toHaveBeenCalled();
});
