import type { TextInputProps } from 'react-native';

/** Autofill is off because it would suggest the sender's own number or address. */
export const recipientContactProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;
