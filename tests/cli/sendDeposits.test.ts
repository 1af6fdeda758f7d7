import { MAX_BATCH_ROW_COUNT } from '@/domain/contract';
import { importCsv, runCli, runWithCsvFile } from '@/tests/fixtures/cli';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createAdminAndWorker } from '@/tests/fixtures/staff';
import { getBalanceCents } from '@/tests/fixtures/wallets';

const SEND_TIPS = ['send-deposits', '--kind', 'tip'];
const LARGE_FILE_TIMEOUT_MS = 240_000;

let admin, worker;

beforeEach(async () => {
  ({ admin, worker } = await createAdminAndWorker(sharedServer));
});

/** Each of `tips` is "date,dollars". */
function sendTips(tips, options = ['--yes']) {
  const lines = ['Contact,Date,Tips', ...tips.map((tip) => `${worker.contact},${tip}`)];
  return importCsv(admin, [...SEND_TIPS, ...options], lines);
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

test(
  'pays each row once when the command is run again after a crash between batches',
  async () => {
    const workers = await Promise.all(
      Array.from({ length: 26 }, () =>
        createTestMember(sharedServer, { employer: admin.employer }),
      ),
    );
    const lines = Array.from(
      { length: 26 * 40 },
      (_, index) => `T${index},${workers[index % workers.length].contact},1.00`,
    );

    await runWithCsvFile(['ID,Contact,Tips', ...lines], async (filePath) => {
      const firstRun = runCli(admin, [...SEND_TIPS, '--yes', filePath]);
      firstRun.stderr.on('data', (output) => {
        if (output.includes(`Sent ${MAX_BATCH_ROW_COUNT} rows`)) firstRun.kill('SIGKILL');
      });
      expect(await firstRun).toMatchObject({ signal: 'SIGKILL' });

      expect(await runCli(admin, [...SEND_TIPS, '--yes', filePath])).toMatchObject({ exitCode: 0 });
    });

    const balances = await Promise.all(
      workers.map((member) => getBalanceCents(sharedServer, member)),
    );
    expect(balances).toEqual(Array(26).fill(4_000));
  },
  LARGE_FILE_TIMEOUT_MS,
);
