/** The proportions of a payment card (ISO/IEC 7810 ID-1). */
export const CARD_ASPECT_RATIO = 85.6 / 53.98;
