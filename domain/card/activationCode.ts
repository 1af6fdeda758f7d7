import { z } from 'zod/v3';
import { enteredCodeSchema } from '@/domain/auth/enteredCode';

export const ACTIVATION_CODE_LENGTH = 16;

/** Accepts a complete activation code in any spelling. The card's QR code holds the same characters. */
export const activationCodeSchema = enteredCodeSchema.pipe(
  z
    .string()
    .length(ACTIVATION_CODE_LENGTH)
    .regex(/^[A-Z0-9]+$/, 'Expected letters and digits only'),
);
