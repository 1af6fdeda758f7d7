import { z } from 'zod/v3';

export const spendingCategorySchema = z.enum([
  'groceries',
  'dining',
  'transport',
  'shopping',
  'bills',
  'health',
  'entertainment',
  'travel',
  'cash',
  'other',
]);
export type SpendingCategory = z.infer<typeof spendingCategorySchema>;

export const categorySchema = z.enum([...spendingCategorySchema.options, 'income', 'transfer']);
export type Category = z.infer<typeof categorySchema>;

/** The first and last merchant category code of a range, both included. */
type MccRange = readonly [first: number, last: number];

const ATM_MCC = '6011';

const lodgingAndCarRentalRanges: MccRange[] = [
  [3351, 3999], // Car rental and hotel chains
  [7011, 7012], // Lodging
  [7512, 7519], // Car, truck and motor home rental
];

/** ISO 18245 ranges. They do not overlap, and a code outside them is `other`. */
const mccRangesByCategory: Record<SpendingCategory, MccRange[]> = {
  groceries: [
    [5300, 5300], // Wholesale clubs
    [5411, 5499], // Food stores
    [5921, 5921], // Beer, wine and liquor stores
  ],
  dining: [[5811, 5814]],
  transport: [
    [4011, 4112], // Rail and transit
    [4121, 4131], // Taxis and buses
    [4784, 4789], // Tolls
    [5511, 5599], // Vehicles, parts and fuel
    [7511, 7511], // Truck stops
    [7523, 7549], // Parking and vehicle services
    [8675, 8675], // Automobile associations
  ],
  shopping: [
    [5013, 5046], // Durable goods
    [5051, 5111], // Hardware and stationery
    [5131, 5299], // Non-durable goods and home supplies
    [5309, 5399], // General merchandise
    [5611, 5735], // Clothing, furniture and electronics
    [5832, 5832], // Antiques
    [5931, 5950], // Specialty stores
    [5961, 5961], // Mail order
    [5963, 5967], // Direct marketing
    [5969, 5973], // Art and craft stores
    [5977, 5978], // Cosmetics
    [5992, 5999], // Florists, pet stores and other retail
  ],
  bills: [
    [4812, 4821], // Phone and internet
    [4899, 4900], // Television and utilities
    [5960, 5960], // Insurance
    [5968, 5968], // Subscriptions
    [5983, 5983], // Heating fuel
    [6300, 6513], // Insurance and rent
    [8211, 8351], // Tuition and child care
    [9211, 9399], // Fines, taxes and government services
  ],
  health: [
    [4119, 4119], // Ambulances
    [5047, 5047], // Medical supplies
    [5122, 5122], // Drugs
    [5912, 5912], // Pharmacies
    [5975, 5976], // Hearing aids and orthopedic goods
    [7297, 7298], // Massage and spas
    [8011, 8099], // Practitioners and hospitals
  ],
  entertainment: [
    [5815, 5818], // Digital media and games
    [7800, 7999], // Cinemas, events and recreation
  ],
  travel: [
    ...lodgingAndCarRentalRanges,
    [3000, 3350], // Airlines
    [4411, 4723], // Cruises, airports and travel agencies
    [5962, 5962], // Travel arrangements
    [7032, 7033], // Campgrounds
  ],
  cash: [[6010, 6011]],
  other: [],
};

function isInRanges(mcc: string, ranges: MccRange[]): boolean {
  const code = Number(mcc);
  return ranges.some(([first, last]) => code >= first && code <= last);
}

/** Returns the category of a four-digit merchant category code. */
export function getCategoryForMcc(mcc: string): SpendingCategory {
  const categories = spendingCategorySchema.options;
  return categories.find((category) => isInRanges(mcc, mccRangesByCategory[category])) ?? 'other';
}

export function isAtmMcc(mcc: string): boolean {
  return mcc === ATM_MCC;
}

export function isLodgingOrCarRentalMcc(mcc: string): boolean {
  return isInRanges(mcc, lodgingAndCarRentalRanges);
}
