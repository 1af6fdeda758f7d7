import { geohashForLocation } from 'geofire-common';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { atmRowSchema, type AtmRow } from '@/domain/atms/api';
import { atms } from '@/domain/atms/atm';
import type { StaffCaller } from '../callables/caller';
import { processBatch } from '../callables/processBatch';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { deriveUuid } from '../hashing';

async function importAtm(
  database: Database,
  { externalId, active, ...fields }: AtmRow,
): Promise<{ atmId: string }> {
  const id = deriveUuid('atm', externalId);
  const atmRef = database.getRef(atms, id);
  if (active) {
    await atmRef.set({ id, ...fields, geohash: geohashForLocation([fields.lat, fields.lng]) });
  } else {
    await atmRef.delete();
  }
  return { atmId: id };
}

/** Creates, replaces or removes in-network ATMs by `externalId`. */
export function importAtms(
  { database }: Dependencies,
  _caller: StaffCaller,
  request: RequestOf<'importAtms'>,
): Promise<ResponseOf<'importAtms'>> {
  return processBatch({
    rows: request.atms,
    rowSchema: atmRowSchema,
    getKey: (row) => row.externalId,
    processRow: (row) => importAtm(database, row),
  });
}
