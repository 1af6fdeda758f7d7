import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { offerRowSchema, type OfferRow } from '@/domain/rewards/api';
import { partnerOffers } from '@/domain/rewards/offer';
import type { StaffCaller } from '../callables/caller';
import { processBatch } from '../callables/processBatch';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { deriveUuid } from '../hashing';
import { getOfferMerchantId, offerMerchants } from './offerMerchant';

function saveOffer(
  database: Database,
  { externalId, ...fields }: OfferRow,
): Promise<{ offerId: string }> {
  const offerId = deriveUuid('offer', externalId);
  const entries = fields.merchantIds.map((merchantId) => ({
    id: getOfferMerchantId(merchantId),
    merchantId,
    offerId,
  }));

  return database.runTransaction(async (transaction) => {
    const { storedOffer } = await transaction.read({
      optional: { storedOffer: database.getRef(partnerOffers, offerId) },
    });
    const storedEntries = await transaction.read({
      optional: Object.fromEntries(
        entries.map(({ id }) => [id, database.getRef(offerMerchants, id)]),
      ),
    });

    const conflict = Object.values(storedEntries).find(
      (entry) => entry !== null && entry.offerId !== offerId,
    );
    if (conflict) {
      throw new RefusalError(
        'external_id_conflict',
        `merchantId ${conflict.merchantId} belongs to offer ${conflict.offerId}`,
      );
    }

    for (const merchantId of storedOffer?.merchantIds ?? []) {
      if (!fields.merchantIds.includes(merchantId)) {
        transaction.delete(offerMerchants, getOfferMerchantId(merchantId));
      }
    }
    for (const entry of entries) transaction.set(offerMerchants, entry);
    transaction.set(partnerOffers, { id: offerId, ...fields });
    return { offerId };
  });
}

/** Creates or replaces partner offers by `externalId`. Earlier purchases keep their terms. */
export function saveOffers(
  { database }: Dependencies,
  _caller: StaffCaller,
  request: RequestOf<'saveOffers'>,
): Promise<ResponseOf<'saveOffers'>> {
  return processBatch({
    rows: request.offers,
    rowSchema: offerRowSchema,
    // Any two rows can name the same merchant, so all of them run in input order.
    getKey: () => 'offers',
    processRow: (row) => saveOffer(database, row),
  });
}
