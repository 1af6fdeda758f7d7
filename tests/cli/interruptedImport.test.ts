import { MAX_BATCH_ROW_COUNT } from '@/domain/contract';
import { RefusalError } from '@/domain/errors';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestAdmin } from '@/tests/fixtures/staff';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { createInProcessClient, runImportCommand } from './runAdminCommand';

function sendTips(client, lines) {
  const cliArguments = ['send-deposits', '--kind', 'tip', '--yes'];
  return runImportCommand(client, cliArguments, ['ID,Contact,Tips', ...lines]);
}

test('pays each row once when a run that stopped between batches is repeated', async () => {
  const server = createTestServer();
  const admin = await createTestAdmin(server);
  const workers = await Promise.all(
    Array.from({ length: 20 }, () => createTestMember(server, { employer: admin.employer })),
  );
  const lines = Array.from(
    { length: MAX_BATCH_ROW_COUNT + workers.length },
    (_, index) => `T${index},${workers[index % workers.length].contact},1.00`,
  );
  const client = createInProcessClient(server, admin);
  const failSecondCall = jest
    .fn()
    .mockImplementationOnce(client.call)
    .mockRejectedValue(new RefusalError('unavailable', 'The connection was reset'));
  const interruptedRun = await sendTips({ call: failSecondCall }, lines);

  await sendTips(client, lines);

  const balances = await Promise.all(workers.map((worker) => getBalanceCents(server, worker)));
  expect(interruptedRun.stderr).toContain('Run the same command again');
  expect(balances).toEqual(Array(20).fill(2_600));
});
