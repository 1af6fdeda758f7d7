import { z } from 'zod/v3';
import { contactSchema } from '@/domain/contact';
import {
  batchRowsSchema,
  type BatchResponse,
  type CallableContracts,
  type EmptyResponse,
} from '@/domain/contract';
import { languageSchema } from '@/domain/language';
import { nameSchema } from '@/domain/text';
import { enteredCodeSchema } from './enteredCode';
import { passwordSchema } from './password';
import { verificationCodeSchema } from './verificationCode';

/** One row of `inviteWorkers`. */
export const workerRowSchema = z.object({
  contact: contactSchema,
  displayName: nameSchema,
  language: languageSchema.nullish().transform((language) => language ?? 'en'),
});
export type WorkerRow = z.infer<typeof workerRowSchema>;

export interface InvitedWorker {
  memberId: string;
  /** Null for a reactivated member, who signs in as before. */
  invitationCode: string | null;
}

/** The `reason` of an `account_not_empty` refusal. */
export type AccountNotEmptyReason =
  | 'balance'
  | 'shortfall'
  | 'pending_transactions'
  | 'unsettled_pay'
  | 'open_dispute'
  | 'pending_cashback';

const signUpRequestSchema = z.object({ invitationCode: enteredCodeSchema, contact: contactSchema });

export const authContracts = {
  inviteWorkers: { access: 'employerAdmin', request: z.object({ workers: batchRowsSchema }) },
  validateInvitation: {
    access: 'public',
    request: z.object({ invitationCode: enteredCodeSchema }),
  },
  requestSignUpCode: { access: 'public', request: signUpRequestSchema },
  verifySignUpCode: {
    access: 'public',
    request: signUpRequestSchema.extend({ verificationCode: verificationCodeSchema }),
  },
  requestPasswordReset: { access: 'public', request: z.object({ contact: contactSchema }) },
  resetPassword: {
    access: 'public',
    request: z.object({
      contact: contactSchema,
      verificationCode: verificationCodeSchema,
      password: passwordSchema,
    }),
  },
  setPassword: { access: 'member', request: z.object({ password: passwordSchema }) },
  updateProfile: { access: 'member', request: z.object({ displayName: nameSchema }) },
  closeAccount: { access: 'member', request: z.object({}) },
} satisfies CallableContracts;

export interface AuthResponses {
  inviteWorkers: BatchResponse<InvitedWorker>;
  validateInvitation: {
    employerName: string;
    maskedContact: string;
    contactKind: 'phone' | 'email';
  };
  requestSignUpCode: EmptyResponse;
  verifySignUpCode: { customToken: string };
  requestPasswordReset: EmptyResponse;
  resetPassword: EmptyResponse;
  setPassword: EmptyResponse;
  updateProfile: EmptyResponse;
  closeAccount: EmptyResponse;
}
