import { fireEvent, screen } from '@testing-library/react-native';
import { checkControls } from './screenChecks';

/** Waits for an enabled control and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  checkControls();
  fireEvent.press(control);
}

export async function typeInField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the text `label`, and returns its nearest `accessible` ancestor. */
export async function findRow(label) {
  let element = (await screen.findByText(label)).parent;
  while (!element.props.accessible) element = element.parent;
  return element;
}

export async function submitSignInForm({ contact, password }) {
  await typeInField('Mobile number or email', contact);
  await typeInField('Password', password);
  await pressControl('Sign in');
}
