import { members } from '@/domain/members/member';
import { RefusalError } from '@/domain/errors';
import { createTestMember } from '@/tests/fixtures/members';
import { recordShift, takeAdvance } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { cancelUncommittedRequest } from './cancelUncommittedRequest';
import { runIdempotentTransaction } from './runIdempotentTransaction';

const idempotencyKey = '5f0c8a1e-7b1d-4c59-9a47-2f3e6d8b0c14';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server);
  await recordShift(server, member, { grossCents: 20_000 });
});

function sendAdvance(amountCents) {
  return takeAdvance(server, member, amountCents, { idempotencyKey });
}

function runAction(applyAction, fields) {
  const action = { name: 'reportLost', caller: member.caller, request: { idempotencyKey } };
  return runIdempotentTransaction(server, { ...action, ...fields }, applyAction);
}

test('replays the stored response, although the limit is now used up', async () => {
  const { advanceId } = await sendAdvance(10_000);

  expect(await sendAdvance(10_000)).toEqual({ advanceId, balanceCents: 10_000 });
});

test('refuses the same key with a different request', async () => {
  await sendAdvance(2_000);

  await expect(sendAdvance(2_001)).rejects.toMatchObject({ errorCode: 'idempotency_conflict' });
});

test('refuses the same key and request for a different callable', async () => {
  await runAction(() => ({}));

  await expect(runAction(() => ({}), { name: 'lockCard' })).rejects.toMatchObject({
    errorCode: 'idempotency_conflict',
  });
});

test('keeps the keys of two members apart', async () => {
  const { caller } = await createTestMember(server);
  await runAction(() => ({ owner: 'first' }));

  expect(await runAction(() => ({ owner: 'second' }), { caller })).toEqual({ owner: 'second' });
});

test('leaves the key unused after a refusal', async () => {
  await expect(sendAdvance(10_001)).rejects.toMatchObject({
    errorCode: 'amount_exceeds_available',
  });

  expect((await sendAdvance(2_000)).balanceCents).toBe(2_000);
});

test.each([
  ['commits', 'returned', (refusal) => refusal, 'Changed'],
  ['discards', 'thrown', (refusal) => Promise.reject(refusal), 'Maya Tremblay'],
])('%s the writes of a %s refusal', async (_effect, _kind, reportRefusal, expectedName) => {
  const result = runAction((transaction) => {
    transaction.update(members, member.id, { displayName: 'Changed' });
    return reportRefusal(new RefusalError('card_state_invalid', 'Refused'));
  });

  await expect(result).rejects.toMatchObject({ errorCode: 'card_state_invalid' });
  expect((await server.database.getDocument(members, member.id)).displayName).toBe(expectedName);
});

test.each([
  ['a session from before a revocation', { sessionsRevokedAt: new Date('2027-01-08T17:00:01Z') }],
  ['a closed account', { status: 'closed' }],
])('refuses %s', async (_name, changes) => {
  await server.database.getRef(members, member.id).update(changes);

  await expect(sendAdvance(2_000)).rejects.toMatchObject({ errorCode: 'unauthenticated' });
});

test('accepts a session from the same second as the revocation', async () => {
  const sessionsRevokedAt = new Date('2027-01-08T17:00:00.400Z');
  await server.database.getRef(members, member.id).update({ sessionsRevokedAt });

  expect((await sendAdvance(2_000)).balanceCents).toBe(2_000);
});

describe('cancelUncommittedRequest', () => {
  const cancelRequest = () => cancelUncommittedRequest(server, member.caller, { idempotencyKey });

  test('returns the response of a request that has committed', async () => {
    const { advanceId } = await sendAdvance(2_000);

    expect(await cancelRequest()).toEqual({
      status: 'completed',
      response: { advanceId, balanceCents: 2_000 },
    });
  });

  test('stops a delayed request from committing', async () => {
    await cancelRequest();

    await expect(sendAdvance(2_000)).rejects.toMatchObject({ errorCode: 'request_cancelled' });
  });

  test('is safe to repeat', async () => {
    await cancelRequest();

    expect(await cancelRequest()).toEqual({ status: 'cancelled' });
  });
});
