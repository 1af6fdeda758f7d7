import { exportReport, runCli } from '@/tests/fixtures/cli';
import { createTestMember } from '@/tests/fixtures/members';
import { recordShift, takeAdvance } from '@/tests/fixtures/pay';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createAdminAndWorker, createTestAdmin } from '@/tests/fixtures/staff';
import { getBalanceCents } from '@/tests/fixtures/wallets';

function settleFirstPeriod(admin, ...options) {
  return runCli(admin, ['settle', '--period', admin.employer.openPeriodStart, ...options]);
}

test('shows the count and total, and settles nothing, with no terminal and no --yes', async () => {
  const { admin, worker } = await createAdminAndWorker(sharedServer);
  await recordShift(sharedServer, worker, { grossCents: 20_000 });
  await takeAdvance(sharedServer, worker, 5_000);

  const { exitCode, stdout } = await settleFirstPeriod(admin);

  expect(exitCode).toBe(1);
  expect(stdout).toContain('To pay: 1 worker, $150.00 after advances.');
  expect(await getBalanceCents(sharedServer, worker)).toBe(5_000);
});

test('pays nobody when settle is run again', async () => {
  const { admin, worker } = await createAdminAndWorker(sharedServer);
  await recordShift(sharedServer, worker, { grossCents: 20_000 });
  await settleFirstPeriod(admin, '--yes');

  const { exitCode, stdout } = await settleFirstPeriod(admin, '--yes');

  expect(exitCode).toBe(0);
  expect(stdout).toContain('To pay: 0 workers');
  expect(await getBalanceCents(sharedServer, worker)).toBe(20_000);
});

test('names the workers whose missing net pay blocks payday', async () => {
  const { admin, worker } = await createAdminAndWorker(sharedServer, { requiresNetPay: true });
  await recordShift(sharedServer, worker);

  expect(await settleFirstPeriod(admin, '--yes')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(worker.contact),
    stderr: expect.stringContaining('submit-net-pay'),
  });
});

test('exports a name that looks like a formula as text', async () => {
  const admin = await createTestAdmin(sharedServer);
  const { employer } = admin;
  await recordShift(
    sharedServer,
    await createTestMember(sharedServer, { employer, displayName: '=1+1' }),
  );

  expect(await exportReport(admin, employer.openPeriodStart)).toMatchObject([{ Name: "'=1+1" }]);
});

test('changes only the settings that are named', async () => {
  const admin = await createTestAdmin(sharedServer, { earlyAccessPct: 30, autoPayEnabled: false });

  const { stdout } = await runCli(admin, ['change-settings', '--auto-pay', 'yes']);

  expect(stdout).toContain('Early access: 30% of approved gross pay\nPay after every shift: yes');
});
