import { serverTimestamp } from 'firebase/firestore';

export const member = {
  id: 'owner',
  employerId: 'employer-1',
  contact: 'maya@example.com',
  preferences: {
    language: 'en',
    autoPayConsentedAt: null,
    personalLimitCents: null,
    mutedNotificationKinds: [],
  },
};

export const purchaseRow = {
  id: 'row-1',
  memberId: 'owner',
  type: 'card_purchase',
  amountCents: -2_000,
  category: 'dining',
};

export const merchantCategory = { id: 'owner:merchant-1', memberId: 'owner', category: 'dining' };

export const budget = {
  id: 'owner:week:dining',
  memberId: 'owner',
  category: 'dining',
  period: 'week',
  limitCents: 5_000,
};

export const notification = {
  id: 'notification-1',
  memberId: 'owner',
  event: { kind: 'support_reply' },
  readAt: null,
};

export const supportMessage = {
  id: '0b9f5f0e-6f0a-4a57-9d4e-2f1f6f1f3c11',
  memberId: 'owner',
  fromAgent: false,
  body: 'My card has not arrived.',
  sentAt: serverTimestamp(),
};
