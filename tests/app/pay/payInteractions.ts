import { screen } from '@testing-library/react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';

/** Waits for the text `label`, and returns the group that a screen reader speaks it with. */
export async function findRow(label) {
  let element = (await screen.findByText(label)).parent;
  while (!element.props.accessible) element = element.parent;
  return element;
}

export async function openConfirmation(amountText) {
  await typeInField('Amount', amountText);
  await pressControl('Continue');
  await screen.findByText('To your wallet, right now');
}

export async function confirmAdvance(amountText) {
  await openConfirmation(amountText);
  await pressControl(/^Confirm and get/);
}
