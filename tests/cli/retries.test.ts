import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import pWaitFor from 'p-wait-for';
import { createStaffClient } from '@/cli/client';
import { createEmulatorClient } from '@/dev/device/emulatorClient';
import { devFirebaseOptions, EMULATOR_HOST } from '@/dev/emulatorSettings';
import { startTestNetwork } from '@/tests/app/support/testNetwork';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createAdminAndWorker, createTestStaff } from '@/tests/fixtures/staff';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let app, network;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  app = initializeApp(devFirebaseOptions, randomUUID());
  network = await startTestNetwork();
});

afterEach(async () => {
  network.stopProxies();
  await deleteApp(app);
});

function createClient({ email, password }) {
  const address = { host: EMULATOR_HOST, ports: network.ports };
  return createStaffClient(() => ({
    ...createEmulatorClient(app, inMemoryPersistence, address),
    email,
    password,
  }));
}

test('retries a batch whose response was lost, and pays it once', async () => {
  const { admin, worker } = await createAdminAndWorker(sharedServer);
  const deposits = [{ externalId: 'T1', contact: worker.contact, kind: 'tip', amountCents: 2_000 }];
  network.interceptCalls('sendDeposits', 'dropResponse');

  const call = createClient(admin).call('sendDeposits', { deposits });
  await pWaitFor(() => network.calls.length > 0);
  network.interceptCalls('sendDeposits', 'forward');

  expect(await call).toMatchObject({ results: [{ ok: true, outcome: 'unchanged' }] });
  expect(await getBalanceCents(sharedServer, worker)).toBe(2_000);
  expect(console.error).toHaveBeenCalledWith(
    'Sunup did not confirm the last attempt. Trying again…',
  );
});

test('does not retry a call that is not idempotent', async () => {
  const agent = await createTestStaff(sharedServer, { role: 'support' });
  network.interceptCalls('reissueCard', 'dropRequest');

  const call = createClient(agent).call('reissueCard', { memberId: randomUUID() });

  await expect(call).rejects.toMatchObject({ errorCode: 'unavailable' });
  expect(network.calls).toEqual(['reissueCard']);
});
