import { z } from 'zod/v3';
import { batchRowsSchema, type BatchResponse, type CallableContracts } from '@/domain/contract';
import { createLineSchema, externalIdSchema, nameSchema } from '@/domain/text';
import { provinceSchema } from './atm';

const MAX_ADDRESS_LENGTH = 160;

/** A row of `importAtms`. It replaces the ATM with the same `externalId`. */
export const atmRowSchema = z.object({
  externalId: externalIdSchema,
  name: nameSchema,
  address: createLineSchema(MAX_ADDRESS_LENGTH),
  city: nameSchema,
  province: provinceSchema,
  // The bounds of Canada, which refuse swapped coordinates and a missing minus sign.
  lat: z.number().min(41).max(84),
  lng: z.number().min(-142).max(-52),
  /** False removes an ATM that has left the network. */
  active: z.boolean().default(true),
});
export type AtmRow = z.infer<typeof atmRowSchema>;

export const atmContracts = {
  importAtms: { access: 'operator', request: z.object({ atms: batchRowsSchema }) },
} satisfies CallableContracts;

export interface AtmResponses {
  importAtms: BatchResponse<{ atmId: string }>;
}
