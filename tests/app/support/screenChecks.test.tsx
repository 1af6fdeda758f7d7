import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';
import { checkControls, listScreenViolations } from './screenChecks';

test.each([
  ['a button without a name', () => <Pressable role="button" onPress={jest.fn()} />],
  [
    'a pressable without a role',
    () => (
      <Pressable onPress={jest.fn()}>
        <Text>Send</Text>
      </Pressable>
    ),
  ],
  ['a field without a label', () => <TextInput />],
])('reports %s', (_, Control) => {
  render(<Control />);

  checkControls();

  expect(listScreenViolations()).toHaveLength(1);
});

test('reports a console warning', () => {
  console.warn('Deprecated prop');

  expect(listScreenViolations()).toEqual(['console.warn: Deprecated prop']);
});
