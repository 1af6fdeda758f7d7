export const activation = {
  title: 'Activate card',
  typeInstead: 'Type the code instead',
  skip: 'I don’t have my card yet',
  intro: {
    title: 'Got your card?',
    message:
      'Scan the QR code on the back to start spending. We’ll ask to use your camera for that.',
    scan: 'Scan my card',
  },
  scanner: {
    title: 'Scan the QR code',
    message: 'You’ll find it on the back of your card.',
    torchOn: 'Turn on the flashlight',
    torchOff: 'Turn off the flashlight',
    activating: 'Activating your card…',
    unrecognizedCode: 'That isn’t a Sunup QR code. Look for the one on the back of your card.',
    scanAgain: 'Scan again',
    cameraFailed: 'Your camera didn’t start. Type the code instead.',
  },
  form: {
    title: 'Type your code',
    message: 'It’s the 16 characters beside the QR code on the back of your card.',
    label: 'Activation code',
    invalid: 'Enter all 16 letters and numbers.',
    submit: 'Activate',
    scanInstead: 'Scan the QR code instead',
    cameraOff: 'Camera access is off. Typing the code works just as well.',
    turnOnCamera: 'Turn on',
  },
  lockout: {
    title: 'Activation is paused',
    message:
      'To keep your card safe, we pause after five wrong codes. You can still get pay and send money.',
    retryIn: 'Try again in',
    retryAt: 'You can try again at {{time}}',
  },
  success: {
    title: 'Your card is ready',
    message: 'Add it to your mobile wallet to pay with a tap of your phone.',
  },
  alreadyActivated: {
    title: 'Your card is already activated',
    message: 'There’s nothing more to do here.',
    action: 'Go to your card',
  },
};
