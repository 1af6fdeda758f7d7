import { screen } from '@testing-library/react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';

export async function openConfirmation(amountText) {
  await typeInField('Amount', amountText);
  await pressControl('Continue');
  await screen.findByText('Deducted on payday');
}

export async function confirmAdvance(amountText) {
  await openConfirmation(amountText);
  await pressControl(/^Confirm and /);
}
