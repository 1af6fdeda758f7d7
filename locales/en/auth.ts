export const auth = {
  signIn: {
    title: 'Welcome back',
    contactLabel: 'Mobile number or email',
    contactInvalid: 'Enter a 10-digit mobile number or an email address.',
    passwordLabel: 'Password',
    passwordMissing: 'Enter your password.',
    submit: 'Sign in',
  },
};
