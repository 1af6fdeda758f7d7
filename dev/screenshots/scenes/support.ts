import pWaitFor from 'p-wait-for';
import {
  delayCallable,
  delayFirestore,
  disconnectNetwork,
  failCallable,
} from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { sendMemberMessage, sendSupportReply } from '@/tests/fixtures/support';
import type { Scenes } from '../scene';

const threadByLanguage = {
  en: {
    question: 'Hi! The gas station took $100 but I only pumped $42.',
    replies: [
      'That’s a temporary hold from the pump. The extra $58 comes back as soon as the station sends the final amount.',
      'You’ll see it in your balance when it does.',
    ],
    thanks: 'Got it, thank you!',
    subject: 'Gas station hold',
  },
  fr: {
    question: 'Bonjour! La station a pris 100\u00A0$, mais j’ai mis 42\u00A0$ d’essence.',
    replies: [
      'C’est une retenue temporaire. Les 58\u00A0$ en trop vous reviennent dès que la station envoie le montant final.',
      'Vous le verrez dans votre solde.',
    ],
    thanks: 'Parfait, merci!',
    subject: 'Retenue à la station-service',
  },
};

export const scenes: Scenes = {
  async chat({ page, t, language, capture }) {
    const { question, replies, thanks } = threadByLanguage[language];
    const member = await createTestMember(sharedServer, { language });
    const messageField = page.getByLabel(t('support.chat.fieldLabel'));
    const sendButton = page.getByRole('button', { name: t('support.chat.send') });
    await signIn(page, member);
    await page.goto('/help?tab=email');
    await page.getByLabel(t('support.email.subjectLabel')).waitFor();
    await capture('support-email');

    const releaseReads = await delayFirestore(page);
    await page.getByRole('tab', { name: t('support.tabs.chat') }).click();
    await capture('support-chat-loading');
    await releaseReads();
    await page.getByText(t('support.chat.emptyTitle')).waitFor();
    await capture('support-chat-empty');

    await sendMemberMessage(sharedServer, member, question);
    for (const reply of replies) await sendSupportReply(sharedServer, member, reply);
    await page.getByText(replies[1]).waitFor();
    await messageField.fill(thanks);
    await capture('support-chat-typing');
    const releaseWrites = await delayFirestore(page);
    await sendButton.click();
    await capture('support-chat-sending');
    await releaseWrites();
    await page.getByText(t('support.chat.alertOffer')).waitFor();
    await capture('support-chat-alert-offer');
    await page.getByRole('button', { name: t('notifications.permission.ask') }).click();
    await capture('support-chat');

    await page.route(/documents:commit/, (route) => route.abort());
    await messageField.fill(question);
    await sendButton.click();
    await page.getByText(t('support.chat.failed')).waitFor();
    await capture('support-chat-failed');

    await messageField.fill(`${question} `.repeat(40));
    await capture('support-chat-too-long');
    await messageField.fill(thanks);
    await disconnectNetwork(page);
    await capture('support-chat-offline');
  },

  async olderMessages({ page, t, language, capture }) {
    const { question, replies } = threadByLanguage[language];
    const member = await createTestMember(sharedServer, { language });
    await sendMemberMessage(sharedServer, member, question);
    for (const reply of Array(30).fill(replies[1]))
      await sendSupportReply(sharedServer, member, reply);
    await signIn(page, member);
    await page.goto('/help');
    await page.getByText(replies[1]).first().hover();
    await capture('support-chat-latest');

    const firstMessage = page.getByText(question);
    await pWaitFor(
      async () => {
        await page.mouse.wheel(0, -3_000);
        return firstMessage.isVisible();
      },
      { interval: 1_000, timeout: 30_000 },
    );
    await page.getByRole('heading', { name: t('dates.today') }).scrollIntoViewIfNeeded();
    await capture('support-chat-oldest');
  },

  async email({ page, t, language, capture }) {
    const { question, subject } = threadByLanguage[language];
    const sendButton = page.getByRole('button', { name: t('support.email.send') });
    await signIn(
      page,
      await createTestMember(sharedServer, { language, contact: generatePhoneNumber() }),
    );
    await page.goto('/help?tab=email');
    await sendButton.click();
    await capture('support-email-invalid');

    await page.getByRole('button', { name: t('support.questions.title') }).click();
    await page.getByRole('button', { name: t('support.questions.holds.question') }).click();
    await capture('support-questions');
    await page.goBack();

    await page.getByLabel(t('support.email.replyToLabel')).fill('maya.tremblay@example.com');
    await page.getByLabel(t('support.email.subjectLabel')).fill(subject);
    await page.getByLabel(t('support.email.bodyLabel')).fill(question);
    const stopFailing = await failCallable(page, 'sendSupportEmail', {
      errorCode: 'rate_limited',
      retryAt: new Date().toISOString(),
    });
    await sendButton.click();
    await page.getByText(t('errors.byCode.rate_limited')).waitFor();
    await capture('support-email-refused');
    await stopFailing();

    const releaseCall = await delayCallable(page, 'sendSupportEmail');
    await sendButton.click();
    await capture('support-email-pending');
    await releaseCall();
    await page.getByText(t('support.email.sentTitle')).waitFor();
    await capture('support-email-sent');

    await page.getByRole('button', { name: t('support.email.writeAnother') }).click();
    await disconnectNetwork(page);
    await capture('support-email-offline');
  },

  async crash({ page, t, language, capture }) {
    // The theme provider throws for an appearance that has no theme.
    const preferences = JSON.stringify({ state: { appearance: 'unknown', language }, version: 1 });
    await page.addInitScript(`localStorage['sunup.preferences'] = '${preferences}'`);
    await page.goto('/');
    await page.getByText(t('support.crash.title')).waitFor();
    await capture('support-crash');
  },
};
