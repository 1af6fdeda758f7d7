import { z } from 'zod/v3';
import { defineCollection } from '@/domain/collection';

export const provinceSchema = z.enum([
  'AB',
  'BC',
  'MB',
  'NB',
  'NL',
  'NS',
  'NT',
  'NU',
  'ON',
  'PE',
  'QC',
  'SK',
  'YT',
]);
export type Province = z.infer<typeof provinceSchema>;

const atmSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  province: provinceSchema,
  lat: z.number(),
  lng: z.number(),
  /** From geofire-common, so that a range query finds the ATMs near a position. */
  geohash: z.string(),
});
export type Atm = z.infer<typeof atmSchema>;

export const atms = defineCollection('atms', atmSchema);
