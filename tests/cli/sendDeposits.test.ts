import { importCsv } from '@/tests/fixtures/cli';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createAdminAndWorker } from '@/tests/fixtures/staff';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let admin, worker;

beforeEach(async () => {
  ({ admin, worker } = await createAdminAndWorker(sharedServer));
});

/** Each of `tips` is "date,dollars". */
function sendTips(tips, options = ['--yes']) {
  const lines = ['Contact,Date,Tips', ...tips.map((tip) => `${worker.contact},${tip}`)];
  return importCsv(admin, ['send-deposits', '--kind', 'tip', ...options], lines);
}

test('shows the count and total, and pays nothing, with no terminal and no --yes', async () => {
  const result = await sendTips(['2027-01-04,20', '2027-01-05,15.50'], []);

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: 'Read 2 deposits, $35.50 in total.',
    stderr: expect.stringContaining('Add --yes'),
  });
  expect(await getBalanceCents(sharedServer, worker)).toBe(0);
});

test('pays only the new row of a file that was extended and sorted', async () => {
  await sendTips(['2027-01-04,20', '2027-01-05,15.50']);

  const { stdout } = await sendTips(['2027-01-06,20', '2027-01-05,15.50', '2027-01-04,20']);

  expect(stdout).toContain('Already paid, and not paid again: 2 deposits, $35.50 in total.');
  expect(await getBalanceCents(sharedServer, worker)).toBe(5_550);
});

test('refuses a changed amount for a tip that was paid', async () => {
  await sendTips(['2027-01-04,20']);

  const { stderr } = await sendTips(['2027-01-04,25']);

  expect(stderr).toContain('Line 2: This worker was already paid a different amount');
  expect(await getBalanceCents(sharedServer, worker)).toBe(2_000);
});
