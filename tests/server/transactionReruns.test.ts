import { cards } from '@/domain/card/card';
import { supportMessages } from '@/domain/support/supportMessage';
import { closeAccount } from '@/functions/src/auth/closeAccount';
import { reissueCard } from '@/functions/src/card/reissueCard';
import { createInactiveCard, submitActivationCode } from '@/tests/fixtures/cards';
import { approveDispute, disputePurchase } from '@/tests/fixtures/disputes';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { enableTransactionReruns } from '@/tests/fixtures/faults';
import {
  createTestInvitation,
  inviteTestWorker,
  signUpInvitedWorker,
} from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { offboardWorker } from '@/tests/fixtures/pay';
import { createCardholder, createPostedPurchase } from '@/tests/fixtures/purchases';
import { sendSupportReply, supportAgent } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';

// The simulation reruns the other transactions that move money.
describe('when Firestore reruns a transaction that has committed', () => {
  let server;
  let rerunningServer;

  beforeEach(() => {
    server = createTestServer();
    rerunningServer = enableTransactionReruns(server);
  });

  test('an invited worker signs up and activates the card', async () => {
    const invitation = await createTestInvitation(rerunningServer);
    const member = await signUpInvitedWorker(rerunningServer, invitation);
    const { id, activationCode } = invitation.card;

    const response = await submitActivationCode(rerunningServer, member, activationCode);

    expect(response).toEqual({ cardId: id });
  });

  test('inviteWorkers reports a reactivation', async () => {
    const member = await createTestMember(server);
    const { employer, contact } = member;
    await offboardWorker(server, member);

    const result = await inviteTestWorker(rerunningServer, employer, { contact });

    expect(result).toEqual({ ok: true, memberId: member.id, invitationCode: null });
  });

  test('reissueCard orders one card', async () => {
    const member = await createTestMember(server);
    await createInactiveCard(server, member);

    await reissueCard(rerunningServer, supportAgent, { memberId: member.id });

    expect(await listMemberDocuments(server, cards, member)).toHaveLength(2);
  });

  test('resolveDispute returns its credit', async () => {
    const member = await createCardholder(server);
    const purchase = await createPostedPurchase(server, member.card, 2_400);
    await disputePurchase(server, member, purchase);

    expect(await approveDispute(rerunningServer, purchase)).toEqual({ creditedCents: 2_400 });
  });

  test('replyToMember adds one message', async () => {
    const member = await createTestMember(server);

    await sendSupportReply(rerunningServer, member, 'Hello');

    expect(await listMemberDocuments(server, supportMessages, member)).toHaveLength(1);
  });

  test('closeAccount succeeds', async () => {
    const member = await createTestMember(server);

    expect(await closeAccount(rerunningServer, member.caller)).toEqual({});
  });
});
