export const signUp = {
  welcome: {
    title: 'Worked today?\nGet paid today.',
    description: 'Your wages and tips, after every shift.\nNo fees, no interest.',
    codeLabel: 'Invitation code from your employer',
    codeInvalid: 'Enter the 10 characters from your invitation text or email.',
    codeUsed: 'This invitation was already used. If that was you, sign in.',
    memberQuestion: 'Have an account?',
  },
  signedIn: {
    title: 'You’re already signed in',
    message:
      'This phone is signed in as {{contact}}. If the invitation is for someone else, sign out first.',
    signOut: 'Sign out and continue',
    stay: 'Stay signed in',
  },
  invitedBy: 'Invited by',
  contact: {
    phone: {
      title: 'Confirm your number',
      description: 'Enter the number ending in <strong>{{hint}}</strong>.',
      label: 'Mobile number',
      invalid: 'Enter your 10-digit mobile number.',
    },
    email: {
      title: 'Confirm your email',
      description: 'Your invitation went to <strong>{{hint}}</strong>.',
      label: 'Email',
      invalid: 'Enter your full email address.',
    },
    hint: 'Not yours? Ask your employer for a new invitation.',
    submit: 'Send code',
  },
  code: {
    title: 'Enter your code',
    sentTo: {
      phone: 'We texted 6 digits to <strong>{{contact}}</strong>.',
      email: 'We emailed 6 digits to <strong>{{contact}}</strong>.',
    },
    noCodeQuestion: 'Still no code?',
    submit: 'Verify',
  },
  password: {
    title: 'Create a password',
    description: 'You’ll use it to sign in as <strong>{{contact}}</strong>.',
    submit: 'Create password',
    leaveTitle: 'Finish later?',
    leaveMessage:
      'Your account needs a password. When you’re ready, enter the same invitation code again.',
    leave: 'Finish later',
    stay: 'Keep going',
  },
};
