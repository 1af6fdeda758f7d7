export interface IndexField {
  fieldPath: string;
  order: string;
}

export interface Index {
  collectionGroup: string;
  fields: IndexField[];
}

interface IndexConfig {
  indexes: Index[];
  /** The fields that have no single-field index. */
  fieldOverrides: { collectionGroup: string; fieldPath: string }[];
}

/**
 * The emulator reports an equality filter like an ascending sort. Queries use these fields only with
 * `==` or `in`. Any other field counts as a sort, a range or a sum, and needs a composite index.
 */
const EQUALITY_FIELDS = [
  'category',
  'disputeStatus',
  'employerId',
  'event.kind',
  'fromAgent',
  'id',
  'kind',
  'memberId',
  'merchant.id',
  'payPeriodStart',
  'period',
  'readAt',
  'relatedTransactionId',
  'status',
  'transactionId',
  'type',
];

/** Splits `fields`, in which the equality filters come first. */
function splitFields(fields: IndexField[]): { equalityPaths: string[]; sortOrder: string } {
  const equalityCount =
    fields.findLastIndex(
      ({ fieldPath, order }) => order === 'ASCENDING' && EQUALITY_FIELDS.includes(fieldPath),
    ) + 1;
  return {
    equalityPaths: fields.slice(0, equalityCount).map(({ fieldPath }) => fieldPath),
    sortOrder: fields
      .slice(equalityCount)
      .map(({ fieldPath, order }) => `${fieldPath} ${order}`)
      .join(),
  };
}

function isExempt(config: IndexConfig, collectionGroup: string, fieldPath: string): boolean {
  return config.fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup && [fieldPath, '*'].includes(override.fieldPath),
  );
}

/**
 * Returns whether production can serve the query for which the emulator used `usedIndex`. Firestore
 * merges indexes that have the same sort, if together they have every equality field and no other.
 */
export function isIndexCovered(config: IndexConfig, usedIndex: Index): boolean {
  const { collectionGroup } = usedIndex;
  const { equalityPaths, sortOrder } = splitFields(usedIndex.fields);
  if (sortOrder === '') {
    return !equalityPaths.some((fieldPath) => isExempt(config, collectionGroup, fieldPath));
  }

  const usableIndexes = config.indexes
    .filter((index) => index.collectionGroup === collectionGroup)
    .map((index) => splitFields(index.fields))
    .filter((index) => index.sortOrder === sortOrder)
    .filter((index) => index.equalityPaths.every((fieldPath) => equalityPaths.includes(fieldPath)));
  const coveredPaths = new Set(usableIndexes.flatMap((index) => index.equalityPaths));
  return usableIndexes.length > 0 && coveredPaths.size === equalityPaths.length;
}
