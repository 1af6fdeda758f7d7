import { createAdminAndWorker } from '@/tests/fixtures/staff';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { createInProcessClient, runImportCommand } from './runAdminCommand';

let server, admin, worker, client;

beforeEach(async () => {
  server = createTestServer();
  ({ admin, worker } = await createAdminAndWorker(server));
  client = createInProcessClient(server, admin);
});

/** Each of `tips` is "date,dollars". */
function sendTips(tips, options = ['--yes']) {
  const lines = ['Contact,Date,Tips', ...tips.map((tip) => `${worker.contact},${tip}`)];
  return runImportCommand(client, ['send-deposits', '--kind', 'tip', ...options], lines);
}

test('shows the count and total, and pays nothing, with no terminal and no --yes', async () => {
  const result = await sendTips(['2027-01-04,20', '2027-01-05,15.50'], []);

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: 'Read 2 deposits, $35.50 in total.',
    stderr: expect.stringContaining('Add --yes'),
  });
  expect(await getBalanceCents(server, worker)).toBe(0);
});

test('pays only the new row of a file that was extended and sorted', async () => {
  await sendTips(['2027-01-04,20', '2027-01-05,15.50']);

  const { stdout } = await sendTips(['2027-01-06,20', '2027-01-05,15.50', '2027-01-04,20']);

  expect(stdout).toContain(
    'Paid by an earlier run or attempt, and not again: 2 deposits, $35.50 in total.',
  );
  expect(await getBalanceCents(server, worker)).toBe(5_550);
});

test('refuses a changed amount for a tip that was paid', async () => {
  await sendTips(['2027-01-04,20']);

  const { stderr } = await sendTips(['2027-01-04,25']);

  expect(stderr).toContain('Line 2: This worker was already paid a different amount');
  expect(await getBalanceCents(server, worker)).toBe(2_000);
});
