import { shifts } from '@/domain/pay/shift';
import { createTestMember, setMemberStatus } from '@/tests/fixtures/members';
import { createTestWorker, findPayPeriod, recordShift, runPayday } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { recordShifts } from './recordShifts';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server);
});

function saveShift(fields) {
  return recordShift(server, member, { externalId: 'week/1', ...fields });
}

test('stores a new shift under the period that contains its date', async () => {
  const { shiftId, outcome } = await saveShift({ date: '2026-12-28', hours: 7.5 });

  expect(outcome).toBe('created');
  expect(await server.database.getDocument(shifts, shiftId)).toMatchObject({
    memberId: member.id,
    date: '2026-12-28',
    hours: 7.5,
    grossCents: 20_000,
    status: 'approved',
    payPeriodStart: '2026-12-28',
    previousGrossCents: null,
  });
});

test('counts a repeated row once', async () => {
  await saveShift();

  expect((await saveShift()).outcome).toBe('unchanged');
  expect((await findPayPeriod(server, member)).approvedGrossCents).toBe(20_000);
});

test('accepts a repeated row after its payday', async () => {
  await saveShift();
  await runPayday(server, member.employer);

  expect(await saveShift()).toMatchObject({ outcome: 'unchanged', payPeriodStart: '2026-12-28' });
});

test('returns the values that a correction replaced', async () => {
  await saveShift();

  expect(await saveShift({ date: '2027-01-07', grossCents: 18_000 })).toMatchObject({
    outcome: 'corrected',
    previous: { date: '2027-01-08', grossCents: 20_000 },
  });
});

test('keeps the amount before a correction through a later approval', async () => {
  await saveShift({ status: 'recorded' });
  await saveShift({ status: 'recorded', grossCents: 18_000 });
  server.clock.advanceBy({ hours: 1 });

  const { shiftId } = await saveShift({ grossCents: 18_000 });

  expect(await server.database.getDocument(shifts, shiftId)).toMatchObject({
    previousGrossCents: 20_000,
    correctedAt: new Date('2027-01-08T17:00:00Z'),
  });
});

test.each([
  ['accepts an approval', { status: 'approved' }, { ok: true }],
  ['refuses a new amount', { grossCents: 9_000 }, { errorCode: 'external_id_conflict' }],
])('without allowCorrections, %s', async (_description, changes, expected) => {
  const row = {
    externalId: 'a',
    contact: member.contact,
    date: '2027-01-08',
    hours: 8,
    grossCents: 16_000,
    status: 'recorded',
  };

  const { results } = await recordShifts(server, member.employer.admin, {
    allowCorrections: false,
    shifts: [row, { ...row, ...changes }],
  });

  expect(results).toMatchObject([{ ok: true }, expected]);
});

test('without allowDateChanges, refuses a new date', async () => {
  const row = {
    externalId: 'a',
    contact: member.contact,
    hours: 8,
    grossCents: 16_000,
    status: 'approved',
  };

  const { results } = await recordShifts(server, member.employer.admin, {
    allowDateChanges: false,
    shifts: [
      { ...row, date: '2027-01-01' },
      { ...row, date: '2027-01-08' },
    ],
  });

  expect(results).toMatchObject([{ ok: true }, { errorCode: 'external_id_conflict' }]);
});

test('refuses to move a shift to another worker', async () => {
  const colleague = await createTestMember(server, { employer: member.employer });
  await saveShift();

  await expect(saveShift({ contact: colleague.contact })).rejects.toMatchObject({
    errorCode: 'external_id_conflict',
  });
});

test('lets two employers use the same externalId', async () => {
  await recordShift(server, await createTestWorker(server), { externalId: 'week/1' });

  expect((await saveShift()).outcome).toBe('created');
});

test("refuses another employer's worker", async () => {
  const { contact } = await createTestWorker(server);

  await expect(saveShift({ contact })).rejects.toMatchObject({ errorCode: 'member_not_found' });
});

test("refuses a date that is still in the future in the employer's time zone", async () => {
  server.clock.setTime('2027-01-09T04:30:00Z');

  await expect(saveShift({ date: '2027-01-09' })).rejects.toMatchObject({
    errorCode: 'shift_in_future',
  });
});

test('refuses a closed account', async () => {
  await setMemberStatus(server, member, 'closed');

  await expect(saveShift()).rejects.toMatchObject({ errorCode: 'member_inactive' });
});

test.each([{ hours: 24.5 }, { grossCents: -1 }, { grossCents: 10.5 }, { date: '2026-02-30' }])(
  'refuses a row with %j',
  async (fields) => {
    await expect(saveShift(fields)).rejects.toMatchObject({ errorCode: 'invalid_request' });
  },
);
