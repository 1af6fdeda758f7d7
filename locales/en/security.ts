export const security = {
  biometrics: {
    settingTitle: { faceId: 'Face ID', touchId: 'Touch ID', generic: 'Fingerprint or face' },
    method: { faceId: 'Face\u00A0ID', touchId: 'Touch\u00A0ID', generic: 'fingerprint or face' },
    notEnrolled: 'Set it up on your phone first',
    offerTitle: 'Unlock with {{method}}?',
    offerMessage:
      'Sunup locks while you’re away. Open it with {{method}}, and send money without typing your password.',
    turnOn: 'Turn on',
    turnOnPrompt: 'Confirm it’s you',
    turnedOn: 'Sunup now unlocks with {{method}}',
    notTurnedOn: 'We couldn’t confirm it’s you. You can try again in Settings.',
  },
  lock: {
    title: 'Welcome back, {{name}}',
    description: 'Sunup locked while you were away.',
    unlockWith: 'Unlock with {{method}}',
    unlock: 'Unlock Sunup',
    usePassword: 'Use password',
    notRecognized: 'Still locked. Try again, or use your password.',
    forgotPassword: 'Sign out, then tap “Forgot your password?” to choose a new password.',
  },
  passwordPrompt: {
    title: 'Enter your password',
    description: 'This keeps your money safe if someone else has your phone.',
    incorrect: 'That password isn’t right.',
    submit: 'Confirm password',
  },
};
