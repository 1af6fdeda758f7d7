import { z } from 'zod/v3';
import { enteredCodeSchema } from '@/domain/auth/enteredCode';
import { idempotentRequestSchema, type CallableContracts } from '@/domain/contract';
import { uuidSchema } from '@/domain/text';
import type { CardStatus } from './card';

export const cardContracts = {
  activateCard: {
    access: 'member',
    request: idempotentRequestSchema.extend({ activationCode: enteredCodeSchema }),
  },
  lockCard: { access: 'member', request: idempotentRequestSchema.extend({ locked: z.boolean() }) },
  reportLost: { access: 'member', request: idempotentRequestSchema },
  reissueCard: { access: 'support', request: z.object({ memberId: uuidSchema }) },
} satisfies CallableContracts;

export interface CardResponses {
  activateCard: { cardId: string };
  lockCard: { status: CardStatus };
  reportLost: { replacementCardId: string };
  reissueCard: { replacementCardId: string };
}
