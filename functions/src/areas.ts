import { atmArea } from './atms';
import { authArea } from './auth';
import { cardArea } from './card';
import type {
  Area,
  CallableHandlers,
  DocumentTrigger,
  OutboxTask,
  ScheduledJob,
  WebhookEndpoint,
} from './definitions';
import { disputeArea } from './disputes';
import { employerArea } from './employers';
import { ledgerArea } from './ledger';
import { deliverDueOutboxMessages, deliverOutboxMessage } from './outbox/delivery';
import { outbox } from './outbox/outboxMessage';
import { payArea } from './pay';
import { requestArea } from './requests';
import { rewardArea } from './rewards';
import { statementArea } from './statements';
import { supportArea } from './support';
import { transactionArea } from './transactions';
import { transferArea } from './transfers';

const areas: Area[] = [
  atmArea,
  authArea,
  cardArea,
  disputeArea,
  employerArea,
  ledgerArea,
  payArea,
  requestArea,
  rewardArea,
  statementArea,
  supportArea,
  transactionArea,
  transferArea,
];

/** A contract without a handler of the matching signature is a type error here. */
export const callableHandlers: CallableHandlers = {
  ...atmArea.callables,
  ...authArea.callables,
  ...cardArea.callables,
  ...disputeArea.callables,
  ...employerArea.callables,
  ...ledgerArea.callables,
  ...payArea.callables,
  ...requestArea.callables,
  ...rewardArea.callables,
  ...statementArea.callables,
  ...supportArea.callables,
  ...transferArea.callables,
};

export const outboxTasks: OutboxTask[] = areas.flatMap((area) => area.outboxTasks ?? []);

export const webhooks: Record<string, WebhookEndpoint> = Object.fromEntries(
  areas.flatMap((area) => Object.entries(area.webhooks ?? {})),
);

export const scheduledJobs: Record<string, ScheduledJob> = {
  ...Object.fromEntries(areas.flatMap((area) => Object.entries(area.scheduledJobs ?? {}))),
  retryOutboxMessages: {
    schedule: 'every 1 minutes',
    run: (dependencies) => deliverDueOutboxMessages(dependencies, outboxTasks),
  },
};

export const documentTriggers: Record<string, DocumentTrigger> = {
  ...Object.fromEntries(areas.flatMap((area) => Object.entries(area.documentTriggers ?? {}))),
  deliverOutboxMessage: {
    collectionName: outbox.name,
    // `retryOutboxMessages` retries a failed delivery, with backoff.
    retry: false,
    run: (dependencies, messageId) => deliverOutboxMessage(dependencies, outboxTasks, messageId),
  },
};
