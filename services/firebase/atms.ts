import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';
import { atms } from '@/domain/atms/atm';
import { findNearestAtms, type NearbyAtm } from '@/domain/atms/nearestAtms';
import type { Position } from '@/domain/atms/position';
import type { FirebaseClient } from './client';
import { parseDocument } from './liveSources';

/** Rejects while offline, where Firestore's own cache would answer that there are no ATMs. */
export function fetchNearestAtms(
  { firestore }: FirebaseClient,
  origin: Position,
): Promise<NearbyAtm[]> {
  return findNearestAtms(origin, async ([startGeohash, endGeohash], maxCount) => {
    const { docs } = await getDocsFromServer(
      query(
        collection(firestore, atms.name),
        where('geohash', '>=', startGeohash),
        where('geohash', '<', endGeohash),
        limit(maxCount),
      ),
    );
    return docs.map((snapshot) => parseDocument(atms, snapshot));
  });
}
