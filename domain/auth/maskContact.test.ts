import { maskContact } from './maskContact';

test.each([
  ['+15145550142', '(•••) •••-0142'],
  ['+33612345678', '+•• • •• •• 56 78'],
  ['maya.tremblay@example.com', 'm•••@example.com'],
  ['m@example.com', 'm•••@example.com'],
])('masks %s as %s', (contact, expected) => {
  expect(maskContact(contact)).toBe(expected);
});
