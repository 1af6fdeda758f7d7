import path from 'node:path';
import { runCli, SAMPLE_DIRECTORY } from '@/tests/fixtures/cli';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createTestAdmin } from '@/tests/fixtures/staff';

const unknownStaff = { email: 'nobody@example.com', password: 'not a password' };

test.each([
  ['import-shifts timesheet.csv', 'Read 5 shifts, $679.00 gross.'],
  ['send-deposits tips.csv', 'Read 4 deposits, $245.55 in total.'],
  ['submit-net-pay net-pay.csv --period 2027-01-04', 'Read net pay for 3 workers, $3,233.39'],
  ['invite-workers workers.csv', 'Read 3 workers.'],
  ['import-offers offers.csv', 'Read 3 offers.'],
  ['import-atms atms.csv', 'Read 3 ATMs.'],
])('checks "%s" in the user’s directory, without signing in', async (command, expectedSummary) => {
  const result = await runCli(unknownStaff, [...command.split(' '), '--dry-run'], SAMPLE_DIRECTORY);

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
  const admin = await createTestAdmin(sharedServer);

  expect(await runCli(admin, ['list-threads'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Your account does not have the role for this command.'),
  });
});
