import { fireEvent, screen } from '@testing-library/react-native';

import { formatCents } from '@/domain/money';
import { renderComponent } from '@/tests/support/renderComponent';

import { Slider } from './Slider';

function renderSlider() {
  const onChange = jest.fn();
  renderComponent(
    <Slider
      label="Amount"
      value={2_000}
      min={500}
      max={6_000}
      step={500}
      formatValue={(cents) => formatCents(cents, 'en')}
      onChange={onChange}
    />,
  );
  return { onChange, slider: screen.getByRole('adjustable', { name: 'Amount' }) };
}

test('gives screen readers the formatted value', () => {
  const { slider } = renderSlider();

  expect(slider).toHaveAccessibilityValue({ text: '$20.00' });
});

test.each([
  ['increment', 2_500],
  ['decrement', 1_500],
])('moves one step on the %s action', (actionName, expectedValue) => {
  const { slider, onChange } = renderSlider();

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
