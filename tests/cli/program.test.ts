import path from 'node:path';
import { runCli, SAMPLE_DIRECTORY } from '@/tests/fixtures/cli';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createTestStaff } from '@/tests/fixtures/staff';
import { runAdminCommand } from './runAdminCommand';

const unknownStaff = { email: 'nobody@example.com', password: 'not a password' };

test.each([
  ['timesheet.csv', 'import-shifts', 'Read 5 shifts, $679.00 gross.'],
  ['tips.csv', 'send-deposits', 'Read 4 deposits, $245.55 in total.'],
  ['net-pay.csv', 'submit-net-pay --period 2027-01-04', 'Read net pay for 3 workers, $3,233.39'],
  ['workers.csv', 'invite-workers', 'Read 3 workers.'],
  ['offers.csv', 'import-offers', 'Read 3 offers.'],
  ['atms.csv', 'import-atms', 'Read 3 ATMs.'],
])('reads the sample %s with %s', async (fileName, command, expectedSummary) => {
  const cliArguments = [...command.split(' '), path.join(SAMPLE_DIRECTORY, fileName), '--dry-run'];

  const result = await runAdminCommand({ call: jest.fn() }, cliArguments);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining(expectedSummary) });
});

test('names the full path of a missing file', async () => {
  const result = await runCli(unknownStaff, ['import-shifts', 'missing.csv'], SAMPLE_DIRECTORY);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `There is no file at ${path.join(SAMPLE_DIRECTORY, 'missing.csv')}.`,
  });
});

test('explains a failed sign-in', async () => {
  expect(await runCli(unknownStaff, ['show-settings'])).toMatchObject({
    exitCode: 1,
    stderr: 'Could not sign in as nobody@example.com. The email address or the password is wrong.',
  });
});

test('explains a command that needs another role', async () => {
  const agent = await createTestStaff(sharedServer, { role: 'support' });

  const result = await runCli(agent, ['send-deposits', 'tips.csv', '--yes'], SAMPLE_DIRECTORY);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Your account does not have the role for this command.'),
  });
});
