import { getEmulatorProjectUrl } from '@/dev/emulatorSettings';
import indexConfig from '@/firestore.indexes.json';
import { isIndexCovered, type Index, type IndexField } from './indexCoverage';

interface IndexUsage {
  /** `name` ends in collectionGroups/<collection>/indexes/_ */
  reports?: { index: { name: string; fields: IndexField[] } }[];
}

/** Returns the index of each query on two or more fields that the emulator has run in `projectId`. */
async function listUsedIndexes(projectId: string): Promise<Index[]> {
  const projectUrl = getEmulatorProjectUrl(projectId);
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage answered with HTTP status ${response.status}`);

  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3) ?? '',
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Throws if production would refuse a query that ran in `projectId`. The emulator needs no index. */
export async function assertQueriesIndexed(projectId: string): Promise<void> {
  const usedIndexes = await listUsedIndexes(projectId);
  const missingIndexes = usedIndexes.filter((index) => !isIndexCovered(indexConfig, index));
  if (missingIndexes.length === 0) return;

  throw new Error(
    [
      'firestore.indexes.json lacks these indexes:',
      ...missingIndexes.map((index) => JSON.stringify(index)),
      'For a query with only equality filters, extend EQUALITY_FIELDS in dev/indexes/indexCoverage.ts.',
    ].join('\n'),
  );
}
