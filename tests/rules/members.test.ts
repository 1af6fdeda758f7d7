import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { languageSchema } from '@/domain/language';
import { notificationKindSchema } from '@/domain/notifications/notification';
import { clients, isAllowed, seedDocument } from './rulesEnvironment';
import { member } from './validDocuments';

async function isUpdateAllowed(changes, storedMember = member) {
  await seedDocument('members/owner', storedMember);
  return isAllowed(updateDoc(doc(clients.owner, 'members/owner'), changes));
}

test.each([
  ...languageSchema.options.map((language) => ['language', language]),
  ['autoPayConsentedAt', serverTimestamp()],
  ['autoPayConsentedAt', null],
  ['personalLimitCents', 0],
  ['personalLimitCents', 100_000_000],
  ['personalLimitCents', null],
  ['mutedNotificationKinds', notificationKindSchema.options],
])('allows the preference %s to be %j', async (field, value) => {
  expect(await isUpdateAllowed({ [`preferences.${field}`]: value })).toBe(true);
});

test.each([
  ['language', 'es'],
  ['language', deleteField()],
  ['autoPayConsentedAt', new Date('2026-01-01')],
  ['autoPayConsentedAt', true],
  ['personalLimitCents', -1],
  ['personalLimitCents', 100_000_001],
  ['personalLimitCents', 12.5],
  ['personalLimitCents', '5000'],
  ['mutedNotificationKinds', ['unknown']],
  ['mutedNotificationKinds', 'deposit'],
  ['mutedNotificationKinds', Array(11).fill('deposit')],
  ['role', 'operator'],
])('denies the preference %s the value %j', async (field, value) => {
  expect(await isUpdateAllowed({ [`preferences.${field}`]: value })).toBe(false);
});

test('allows another preference to change after an earlier auto-pay consent', async () => {
  const preferences = { ...member.preferences, autoPayConsentedAt: new Date('2026-01-01') };

  expect(await isUpdateAllowed({ 'preferences.language': 'fr' }, { ...member, preferences })).toBe(
    true,
  );
});

test.each([
  ['authUserId', 'colleague'],
  ['employerId', 'employer-2'],
  ['displayName', 'Daniel Okafor'],
  ['contact', 'other@example.com'],
  ['email', 'other@example.com'],
  ['phone', '+15145550199'],
  ['status', 'active'],
  ['hasPassword', false],
  ['sessionsRevokedAt', null],
  ['currentCardId', 'card-2'],
  ['pendingCardId', 'card-2'],
  ['role', 'operator'],
  ['preferences', deleteField()],
])('denies the field %s the value %j', async (field, value) => {
  expect(await isUpdateAllowed({ [field]: value })).toBe(false);
});
