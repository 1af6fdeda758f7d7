import { createTestMember } from '@/tests/fixtures/members';
import { recordShift, takeAdvance } from '@/tests/fixtures/pay';
import { createAdminAndWorker } from '@/tests/fixtures/staff';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import {
  createInProcessClient,
  exportReportRows,
  exportReportText,
  runAdminCommand,
} from './runAdminCommand';

let server, admin, worker, client;

beforeEach(async () => {
  server = createTestServer();
  ({ admin, worker } = await createAdminAndWorker(server));
  client = createInProcessClient(server, admin);
});

function settleFirstPeriod(...options) {
  return runAdminCommand(client, ['settle', '--period', '2026-12-28', ...options]);
}

test('shows the count and total, and settles nothing, with no terminal and no --yes', async () => {
  await recordShift(server, worker, { grossCents: 20_000 });
  await takeAdvance(server, worker, 5_000);

  const { exitCode, stdout } = await settleFirstPeriod();

  expect(exitCode).toBe(1);
  expect(stdout).toContain('To pay: 1 worker, $150.00 after advances.');
  expect(await getBalanceCents(server, worker)).toBe(5_000);
});

test('warns that a worker with no net pay gets gross pay', async () => {
  await recordShift(server, worker);

  const { stdout } = await settleFirstPeriod();

  expect(stdout).toContain('No net pay was submitted for 1 worker, who will get gross pay');
});

test('pays nobody when settle is run again', async () => {
  await recordShift(server, worker, { grossCents: 20_000 });
  await settleFirstPeriod('--yes');

  const { exitCode, stdout } = await settleFirstPeriod('--yes');

  expect(exitCode).toBe(0);
  expect(stdout).toContain('To pay: 0 workers');
  expect(await getBalanceCents(server, worker)).toBe(20_000);
});

test('names the workers whose missing net pay blocks payday', async () => {
  await runAdminCommand(client, ['change-settings', '--require-net-pay', 'yes']);
  await recordShift(server, worker);

  expect(await settleFirstPeriod('--yes')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(worker.contact),
    stderr: expect.stringContaining('submit-net-pay'),
  });
});

test('exports a name that looks like a formula as text', async () => {
  const { employer } = admin;
  await recordShift(server, await createTestMember(server, { employer, displayName: '=1+1' }));

  expect(await exportReportRows(client)).toMatchObject([{ Name: "'=1+1" }]);
});

test('exports semicolons and decimal commas with --french', async () => {
  await recordShift(server, worker, { grossCents: 116_875 });

  expect(await exportReportText(client, '--french')).toContain('"open";"1168,75";');
});

test('changes only the settings that are named', async () => {
  await runAdminCommand(client, ['change-settings', '--early-access', '30']);

  const { stdout } = await runAdminCommand(client, ['change-settings', '--auto-pay', 'yes']);

  expect(stdout).toContain('Early access: 30% of approved gross pay\nPay after every shift: yes');
});
