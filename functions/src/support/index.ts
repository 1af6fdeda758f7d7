import { supportMessages } from '@/domain/support/supportMessage';
import type { Area } from '../definitions';
import { getSupportThread } from './getSupportThread';
import { listSupportThreads } from './listSupportThreads';
import { replyToMember } from './replyToMember';
import { sendSupportEmail } from './sendSupportEmail';
import { supportEmailTask } from './supportEmailTask';
import { updateSupportThread } from './updateSupportThread';

export const supportArea = {
  callables: { sendSupportEmail, listSupportThreads, getSupportThread, replyToMember },
  documentTriggers: {
    updateSupportThread: {
      collectionName: supportMessages.name,
      retry: true,
      run: updateSupportThread,
    },
  },
  outboxTasks: [supportEmailTask],
} satisfies Area;
