import { serverTimestamp } from 'firebase/firestore';
import * as documents from './validDocuments';

const READ_OWN = ['get', 'listOwned'];
const READ_ALL = [...READ_OWN, 'listAll'];

const serverOnly = { allowed: {} };
const ownerReads = { allowed: { owner: READ_OWN } };
const membersRead = {
  allowed: { owner: READ_ALL, colleague: READ_ALL, otherEmployerMember: READ_ALL },
};

/**
 * The operations that each caller may perform on a document of `owner`; every other one is denied.
 * A collection that members write has a valid `document` and `update`, so only access decides.
 */
export const accessTable = {
  atms: membersRead,
  partnerOffers: membersRead,
  employers: { document: { id: 'employer-1' }, allowed: { owner: ['get'], colleague: ['get'] } },

  advances: ownerReads,
  cards: ownerReads,
  cashbackTotals: ownerReads,
  disputes: ownerReads,
  employerDeposits: ownerReads,
  eTransferUsage: ownerReads,
  payPeriods: ownerReads,
  shifts: ownerReads,
  transfers: ownerReads,
  wallets: ownerReads,

  budgets: {
    document: documents.budget,
    update: { limitCents: 7_500 },
    allowed: { owner: ['create', ...READ_OWN, 'update', 'delete'] },
  },
  members: {
    document: documents.member,
    update: { 'preferences.language': 'fr' },
    allowed: { owner: ['get', 'update'] },
  },
  merchantCategories: {
    document: documents.merchantCategory,
    update: { category: 'groceries' },
    allowed: { owner: ['create', ...READ_OWN, 'update'] },
  },
  notifications: {
    document: documents.notification,
    update: { readAt: serverTimestamp() },
    allowed: { owner: [...READ_OWN, 'update'] },
  },
  supportMessages: {
    document: documents.supportMessage,
    update: { body: 'Edited', sentAt: serverTimestamp() },
    allowed: { owner: ['create', ...READ_OWN] },
  },
  transactions: {
    document: documents.purchaseRow,
    update: { category: 'groceries' },
    allowed: { owner: [...READ_OWN, 'update'] },
  },

  auditEvents: serverOnly,
  cardAuthorizations: serverOnly,
  idempotencyRecords: serverOnly,
  invitations: serverOnly,
  issuerCards: serverOnly,
  journalEntries: serverOnly,
  memberContacts: serverOnly,
  memberReservations: serverOnly,
  offerMerchants: serverOnly,
  outbox: serverOnly,
  rateLimitWindows: serverOnly,
  reconciliationRuns: serverOnly,
  staffRevocations: serverOnly,
  supportEmailWindows: serverOnly,
  supportThreads: serverOnly,
  verificationCodes: serverOnly,
  webhookEvents: serverOnly,

  devCards: serverOnly,
  devMessages: serverOnly,
};
