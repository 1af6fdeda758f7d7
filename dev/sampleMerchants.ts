import type { Merchant } from '@/domain/transactions/cardEvent';

/** Fictional merchants for the seed and the simulator. */
export const sampleMerchants = {
  cafe: { id: 'cafe-boreal', name: 'Café Boréal', mcc: '5814' },
  grocery: { id: 'northfield-market', name: 'Northfield Market', mcc: '5411' },
  fuel: { id: 'trailhead-fuel', name: 'Trailhead Fuel', mcc: '5542' },
  clothing: { id: 'loom-and-lake', name: 'Loom & Lake', mcc: '5651' },
  pharmacy: { id: 'cedar-pharmacy', name: 'Cedar Pharmacy', mcc: '5912' },
  cinema: { id: 'marquee-cinemas', name: 'Marquee Cinemas', mcc: '7832' },
  transit: { id: 'city-transit', name: 'City Transit', mcc: '4111' },
  restaurant: { id: 'lantern-noodle-bar', name: 'Lantern Noodle Bar', mcc: '5812' },
  bakery: { id: 'boulangerie-du-quai', name: 'Boulangerie du Quai', mcc: '5462' },
  hardware: { id: 'birchwood-hardware', name: 'Birchwood Hardware', mcc: '5251' },
  phone: { id: 'loon-mobile', name: 'Loon Mobile', mcc: '4814' },
  utility: { id: 'riverbend-power', name: 'Riverbend Power', mcc: '4900' },
  tuition: { id: 'rivermill-night-school', name: 'Rivermill Night School', mcc: '8249' },
  rent: { id: 'greystone-lofts', name: 'Greystone Lofts', mcc: '6513' },
  arcade: { id: 'pixel-arcade', name: 'Pixel Arcade', mcc: '5816' },
  hotel: { id: 'auberge-des-trois-pins', name: 'Auberge des Trois Pins', mcc: '7011' },
  atm: { id: 'central-station-atm', name: 'Central Station ATM', mcc: '6011' },
} satisfies Record<string, Merchant>;

export type SampleMerchantKey = keyof typeof sampleMerchants;
