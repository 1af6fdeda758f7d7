export const auth = {
  signIn: {
    title: 'Welcome back',
    description: 'Sign in to see your pay.',
    contactLabel: 'Mobile number or email',
    contactInvalid: 'Enter a 10-digit mobile number or an email address.',
    passwordLabel: 'Password',
    passwordMissing: 'Enter your password.',
    tooManyAttempts: 'That’s too many tries. Wait a few minutes, or reset your password.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    newMemberQuestion: 'New to Sunup?',
    enterInvitation: 'Use your invitation',
  },
  signedOut: {
    revoked: {
      title: 'You were signed out',
      message: 'This can happen when your password changes. Sign in again.',
    },
    passwordChanged: {
      title: 'Your password was changed',
      message: 'Sign in with the new one. If you didn’t change it, reset it now.',
    },
    accountClosed: {
      title: 'Your account is closed',
      message: 'Thank you for using Sunup. To come back, ask your employer for an invitation.',
    },
  },
  code: {
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    nothingToPaste: 'Copy your code first, then tap Paste.',
    resendIn: 'Send a new code in {{time}}',
    resend: 'Send a new code',
    resending: 'Sending a new code…',
    resent: 'A new code is on its way',
  },
  newPassword: {
    label: 'New password',
    hint: 'At least {{minLength}} characters. A few words work well.',
    tooShort: 'Use at least {{minLength}} characters.',
    tooLong: 'Use at most {{maxLength}} characters.',
    save: 'Save new password',
    saved: 'Password changed',
  },
  passwordReset: {
    title: 'Reset your password',
    description: 'We’ll send a 6-digit code to the number or email on your account.',
    codeTitle: 'Choose a new password',
    codeDescription: 'If <strong>{{contact}}</strong> has an account, we sent it a 6-digit code.',
    noAccessQuestion: 'Lost that number or email?',
  },
  callSupport: 'Call us',
};
