import type { Area } from '../definitions';
import { cancelETransfer } from './cancelETransfer';
import { cancelETransferTask } from './cancellation';
import { eTransfer } from './eTransfer';
import { expireETransfers } from './expireETransfers';
import { findMember } from './findMember';
import { handleETransferEvent } from './handleETransferEvent';
import { memberTransfer } from './memberTransfer';
import { sendETransferTask } from './sendETransferTask';

export const transferArea = {
  callables: { findMember, memberTransfer, eTransfer, cancelETransfer },
  scheduledJobs: { expireETransfers: { schedule: 'every 1 hours', run: expireETransfers } },
  webhooks: { handleETransferEvent },
  outboxTasks: [sendETransferTask, cancelETransferTask],
} satisfies Area;
