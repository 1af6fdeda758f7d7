import { sampleMerchants, type SampleMerchantKey } from '@/dev/sampleMerchants';
import { getCategoryForMcc } from '@/domain/categories';
import type { OfferRow } from '@/domain/rewards/api';
import { PAYDAY_OFFSET_DAYS } from './accounts';
import { HISTORY_DAY_COUNT, PERIOD_DAY_COUNT } from './payData';
import type { WorkerName } from './seedContext';

export interface PlannedPurchase {
  workerName: WorkerName;
  daysAgo: number;
  merchantKey: SampleMerchantKey;
  amountCents: number;
}

type PurchaseTuple = [daysAgo: number, merchantKey: SampleMerchantKey, amountCents: number];

const FIRST_PAYDAY_INDEX = PERIOD_DAY_COUNT + PAYDAY_OFFSET_DAYS - 1;
/** Before the first payday, workers have only tips and advances, from this day on. */
const FIRST_FUNDED_DAY_INDEX = 4;
const MAX_CENTS_BEFORE_FIRST_PAYDAY = 3_000;

const fixedPriceMerchantKeys: SampleMerchantKey[] = [
  'transit',
  'atm',
  'phone',
  'cinema',
  'tuition',
  'rent',
];

function buildOfferRow(
  merchantKey: SampleMerchantKey,
  ratePct: number,
  icon?: OfferRow['icon'],
): OfferRow {
  const { id, name, mcc } = sampleMerchants[merchantKey];
  return {
    externalId: id,
    brand: name,
    category: getCategoryForMcc(mcc),
    icon,
    ratePct,
    settlementWindowDays: 7,
    merchantIds: [id],
    active: true,
  };
}

export const offerRows = [
  buildOfferRow('cafe', 5, 'coffee'),
  buildOfferRow('grocery', 3),
  buildOfferRow('fuel', 2, 'fuel'),
  buildOfferRow('clothing', 6, 'clothing'),
  buildOfferRow('pharmacy', 4),
  buildOfferRow('cinema', 5),
];

/** Each purchase is the latest of a series that goes back through the history. */
const purchaseSeries: { workerName: WorkerName; intervalDays: number; latest: PurchaseTuple[] }[] =
  [
    {
      workerName: 'maya',
      intervalDays: 14,
      latest: [
        [1, 'cafe', 1_840],
        [1, 'transit', 375],
        [2, 'restaurant', 3_625],
        [3, 'grocery', 7_022],
        [4, 'cafe', 725],
        [4, 'transit', 2_250],
        [6, 'fuel', 4_200],
        [6, 'tuition', 41_500],
        [8, 'bakery', 1_465],
        [9, 'cafe', 1_215],
        [10, 'grocery', 9_637],
        [11, 'pharmacy', 2_349],
        [13, 'restaurant', 2_780],
      ],
    },
    {
      workerName: 'maya',
      intervalDays: 30,
      latest: [
        [3, 'clothing', 3_800],
        [7, 'cinema', 2_900],
        [12, 'atm', 6_000],
        [16, 'phone', 5_174],
        [21, 'utility', 6_832],
        [26, 'hardware', 3_118],
      ],
    },
    { workerName: 'maya', intervalDays: 90, latest: [[41, 'hotel', 18_650]] },
    {
      workerName: 'daniel',
      intervalDays: 14,
      latest: [
        [1, 'fuel', 6_140],
        [3, 'grocery', 14_385],
        [9, 'restaurant', 2_915],
      ],
    },
    { workerName: 'daniel', intervalDays: 30, latest: [[2, 'rent', 165_000]] },
    { workerName: 'sophie', intervalDays: 30, latest: [[2, 'rent', 92_500]] },
    {
      workerName: 'sophie',
      intervalDays: 14,
      latest: [
        [1, 'bakery', 1_180],
        [2, 'cafe', 865],
        [4, 'grocery', 6_473],
      ],
    },
  ];

/** Scales the amount of an earlier purchase by a deterministic factor from 0.8 to 1.2. */
function varyAmount([, merchantKey, amountCents]: PurchaseTuple, repeatIndex: number): number {
  if (repeatIndex === 0 || fixedPriceMerchantKeys.includes(merchantKey)) return amountCents;
  const percentage = 80 + ((amountCents + repeatIndex * 17) % 41);
  return Math.round((amountCents * percentage) / 100);
}

function isAffordable({ daysAgo, amountCents }: PlannedPurchase): boolean {
  const historyIndex = HISTORY_DAY_COUNT - 1 - daysAgo;
  if (historyIndex >= FIRST_PAYDAY_INDEX) return true;
  return historyIndex >= FIRST_FUNDED_DAY_INDEX && amountCents <= MAX_CENTS_BEFORE_FIRST_PAYDAY;
}

/** Returns the purchases that post without incident, up to yesterday. */
export function listRoutinePurchases(): PlannedPurchase[] {
  const purchases = purchaseSeries.flatMap(({ workerName, intervalDays, latest }) =>
    latest.flatMap((purchase) => {
      const [daysAgo, merchantKey] = purchase;
      const repeatCount = Math.ceil((HISTORY_DAY_COUNT - daysAgo) / intervalDays);
      return Array.from({ length: repeatCount }, (_, repeatIndex) => ({
        workerName,
        merchantKey,
        daysAgo: daysAgo + repeatIndex * intervalDays,
        amountCents: varyAmount(purchase, repeatIndex),
      }));
    }),
  );
  return purchases.filter(isAffordable);
}
