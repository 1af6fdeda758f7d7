import { Command } from 'commander';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { addPayCommands } from './pay';

let server;
let maya;

beforeEach(async () => {
  server = createTestServer();
  maya = await createTestMember(server, { contact: 'maya@example.com' });
  jest.spyOn(console, 'log').mockImplementation();
});

function runSimulator(...args) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  addPayCommands(program, server);
  return program.parseAsync(args, { from: 'user' });
}

test('pays the default shift to Maya on payday', async () => {
  await runSimulator('shift');
  await runSimulator('payday');

  expect(await getBalanceCents(server, maya)).toBe(16_000);
});

test('reads --amount as dollars', async () => {
  await runSimulator('tip', '--amount', '80.60');

  expect(await getBalanceCents(server, maya)).toBe(8_060);
});

test.each([
  [['tip', '--member', 'Daniel'], 'No member has the contact +15145550177.'],
  [['tip', '--amount', '1e3'], 'Expected dollars'],
  [['shift', '--hours', '25'], 'hours: Number must be less than or equal to 24'],
])('refuses %j', async (args, expectedMessage) => {
  await expect(runSimulator(...args)).rejects.toThrow(expectedMessage);
});
