import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod/v3';

import { createFormResolver } from '@/hooks/requests/createFormResolver';
import { renderComponent } from '@/tests/support/renderComponent';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { PasswordField } from './PasswordField';
import { SearchField } from './SearchField';
import { TextField } from './TextField';

function CodeForm({ onSubmit }: { onSubmit: (code: string) => void }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: createFormResolver(z.object({ code: z.string().length(3) })),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        formatText={(text) => text.toUpperCase()}
        invalidMessage="Enter 3 characters."
      />
      <Button label="Submit" onPress={handleSubmit(({ code }) => onSubmit(code))} />
    </>
  );
}

test('announces an error', () => {
  renderComponent(<TextField label="Email" error="Enter your email." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email.');
});

test('counts the characters of a multiline field', () => {
  renderComponent(<TextField label="Message" value="Hello" multiline maxLength={500} />);

  expect(screen.getByLabelText('5 of 500 characters')).toHaveTextContent('5/500');
});

test('masks a password by default', () => {
  renderComponent(<PasswordField label="Password" />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('reveals a password on request', async () => {
  renderComponent(<PasswordField label="Password" />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('clears a search', async () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField value="café" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('submits the formatted text of a form field', async () => {
  const onSubmit = jest.fn();
  renderComponent(<CodeForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Code'), 'abc');
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onSubmit).toHaveBeenCalledWith('ABC');
});

test('shows invalidMessage when the schema rejects the value', async () => {
  renderComponent(<CodeForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 3 characters.');
});
