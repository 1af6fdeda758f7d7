import { Command } from 'commander';
import { addDepositCommands } from '@/cli/commands/deposits';
import { MAX_BATCH_ROW_COUNT } from '@/domain/contract';
import { RefusalError } from '@/domain/errors';
import { sendDeposits } from '@/functions/src/pay/sendDeposits';
import { runWithCsvFile } from '@/tests/fixtures/cli';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

// The command calls the handler in-process, because bulk writes slow every listener of the shared project.
function sendTips(lines, call) {
  const program = new Command();
  addDepositCommands(program, { call });
  return runWithCsvFile(['ID,Contact,Tips', ...lines], (filePath) =>
    program.parseAsync(['send-deposits', filePath, '--kind', 'tip', '--yes'], { from: 'user' }),
  );
}

test('pays each row once when a run that stopped between batches is repeated', async () => {
  const server = createTestServer();
  const employer = await createTestEmployer(server);
  const workers = await Promise.all(
    Array.from({ length: 20 }, () => createTestMember(server, { employer })),
  );
  const lines = Array.from(
    { length: MAX_BATCH_ROW_COUNT + workers.length },
    (_, index) => `T${index},${workers[index % workers.length].contact},1.00`,
  );
  const callServer = (_name, request) => sendDeposits(server, employer.admin, request);
  const failSecondCall = jest
    .fn()
    .mockImplementationOnce(callServer)
    .mockRejectedValue(new RefusalError('unavailable', 'The connection was reset'));
  await expect(sendTips(lines, failSecondCall)).rejects.toThrow('Run the same command again');

  await sendTips(lines, callServer);

  const balances = await Promise.all(workers.map((worker) => getBalanceCents(server, worker)));
  expect(balances).toEqual(Array(20).fill(2_600));
});
