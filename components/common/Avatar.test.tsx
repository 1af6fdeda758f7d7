import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

test.each([
  ['Maya Tremblay', 'MT'],
  ['Maya', 'M'],
  [' élise de la Roche ', 'ÉR'],
  ['𠮷田 花子', '𠮷花'],
])('abbreviates "%s" to %s', (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
