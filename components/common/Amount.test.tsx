import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { Amount } from './Amount';
import { calculateAmountLayout } from './amountLayout';

test('shows dollars and cents as one text', () => {
  renderComponent(<Amount cents={48_260} />);

  expect(screen.getByText('$482.60')).toBeOnTheScreen();
});

test('formats the amount in French', () => {
  renderComponent(<Amount cents={48_260} />, 'fr');

  expect(screen.getByText('482,60 $')).toBeOnTheScreen();
});

test('adds a plus sign when signed', () => {
  renderComponent(<Amount cents={6_450} isSigned />);

  expect(screen.getByText('+$64.50')).toBeOnTheScreen();
});

test('renders no digit when hidden', () => {
  renderComponent(<Amount cents={48_260} isHidden />);

  expect(screen.getByLabelText('Amount hidden')).not.toHaveTextContent(/\d/);
});

test('shrinks to the width of a narrow parent', () => {
  renderComponent(<Amount cents={12_345_678} size="small" />);

  fireEvent(screen.getByText('$123,456.78'), 'layout', { nativeEvent: { layout: { width: 130 } } });

  expect(screen.getByText('$123,456.78')).toHaveStyle({ fontSize: 23 });
});

test('limits a six-figure amount at 200% text to the 280 points of a small phone', () => {
  const layout = calculateAmountLayout({
    whole: '$123,456',
    fraction: '.78',
    baseFontSize: 64,
    fontScale: 2,
    maxWidth: 280,
  });

  expect(layout.fontSize).toBe(50);
});

test('enlarges a short amount with the system text size', () => {
  const layout = calculateAmountLayout({
    whole: '$5',
    fraction: '.00',
    baseFontSize: 48,
    fontScale: 1.25,
    maxWidth: 280,
  });

  expect(layout.fontSize).toBe(60);
});
