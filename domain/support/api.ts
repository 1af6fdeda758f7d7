import { z } from 'zod/v3';
import { idempotentRequestSchema, type CallableContracts } from '@/domain/contract';
import type { Member } from '@/domain/members/member';
import { externalIdSchema, uuidSchema } from '@/domain/text';
import { messageBodySchema, supportEmailFieldsSchema } from './fields';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_CURSOR_TIME_MS = Date.UTC(2100, 0, 1);
const INVALID_DOCUMENT_ID_PATTERN = /\/|^\.{1,2}$|^__.*__$/;

/** The sort key of the last item of a page. */
const pageCursorSchema = z.object({
  timeMs: z.number().int().min(0).max(MAX_CURSOR_TIME_MS),
  id: externalIdSchema.refine(
    (id) => !INVALID_DOCUMENT_ID_PATTERN.test(id),
    'Expected a document ID',
  ),
});
export type PageCursor = z.infer<typeof pageCursorSchema>;

const pageRequestSchema = z.object({
  pageSize: z.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  /** The `nextCursor` of the previous response. */
  cursor: pageCursorSchema.nullish(),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

export const supportContracts = {
  sendSupportEmail: {
    access: 'member',
    request: idempotentRequestSchema.merge(supportEmailFieldsSchema),
  },
  listSupportThreads: {
    access: 'support',
    request: pageRequestSchema.extend({ filter: z.enum(['waiting', 'all']).default('waiting') }),
  },
  getSupportThread: {
    access: 'support',
    request: pageRequestSchema.extend({ memberId: uuidSchema }),
  },
  replyToMember: {
    access: 'support',
    request: idempotentRequestSchema.extend({ memberId: uuidSchema, body: messageBodySchema }),
  },
} satisfies CallableContracts;

export interface SupportThreadSummary {
  memberId: string;
  displayName: string;
  /** ISO 8601 time of the earliest unanswered message, or null if the last message is a reply. */
  waitingSince: string | null;
  lastMessageAt: string;
  lastMessageBody: string;
}

export interface SupportResponses {
  /** `reference` is also in the subject of the email. */
  sendSupportEmail: { reference: string; replyToEmail: string };
  /** With `waiting`, the longest wait is first. With `all`, the latest message is first. */
  listSupportThreads: { threads: SupportThreadSummary[]; nextCursor: PageCursor | null };
  /** The first page has the latest messages. Each page is in chronological order. */
  getSupportThread: {
    member: Pick<Member, 'id' | 'displayName' | 'contact' | 'status'> &
      Pick<Member['preferences'], 'language'>;
    messages: { id: string; fromAgent: boolean; body: string; sentAt: string }[];
    nextCursor: PageCursor | null;
  };
  replyToMember: { messageId: string };
}
