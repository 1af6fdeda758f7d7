import { Command } from 'commander';
import { createCardholder, listRowsOfType } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { addCardCommands } from './card';

let member, logSpy;

beforeEach(async () => {
  member = await createCardholder(sharedServer, { balanceCents: 10_000 });
  logSpy = jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => logSpy.mockRestore());

function runSimulator(...commandArguments) {
  const program = new Command();
  addCardCommands(program, sharedServer);
  return program.parseAsync([...commandArguments, '--member', member.contact], { from: 'user' });
}

test('captures the latest hold at its final amount', async () => {
  await runSimulator('purchase', '--merchant', 'fuel', '--amount', '100', '--hold');

  await runSimulator('capture', '--amount', '42');

  expect(await listRowsOfType(sharedServer, member, 'card_purchase')).toMatchObject([
    { merchant: 'Trailhead Fuel', status: 'posted', amountCents: -4_200 },
  ]);
});

test('refunds all of the latest purchase', async () => {
  await runSimulator('purchase');

  await runSimulator('refund');

  expect(await getBalanceCents(sharedServer, member)).toBe(10_000);
});

test('prints the reason of a declined ATM withdrawal', async () => {
  await runSimulator('atm', '--amount', '120');

  expect(logSpy).toHaveBeenCalledWith(
    'Declined $120.00 at Central Station ATM for Maya Tremblay: insufficient_funds.',
  );
});

test('fails when there is no hold to capture', async () => {
  await expect(runSimulator('capture')).rejects.toThrow('Maya Tremblay has no pending purchase.');
});
