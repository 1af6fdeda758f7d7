import { z } from 'zod/v3';
import { enteredCodeSchema } from './enteredCode';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_VALIDITY_MINUTES = 10;
export const RESEND_INTERVAL_SECONDS = 30;

export const verificationCodeSchema = enteredCodeSchema.pipe(
  z.string().length(VERIFICATION_CODE_LENGTH).regex(/^\d+$/, 'Expected digits only'),
);
