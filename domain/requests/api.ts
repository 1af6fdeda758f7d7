import { idempotentRequestSchema, type CallableContracts } from '@/domain/contract';

export const requestContracts = {
  cancelUncommittedRequest: { access: 'member', request: idempotentRequestSchema },
} satisfies CallableContracts;

export interface RequestResponses {
  cancelUncommittedRequest: { status: 'completed'; response: unknown } | { status: 'cancelled' };
}
