import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

const ADD_TARGET_PATTERN = /addTarget:.*\btargetId: (\d+)/s;
const DOCUMENT_CHANGE_PATTERN = /documentChange:.*\btargetIds: \[(.*?)\]/s;
const DOCUMENT_PATH_PATTERN = /\/documents\/([^']+)'/;

afterEach(() => setLogLevel('silent'));

/**
 * Records Firestore's listen stream through the SDK's debug log. The returned function counts the reads
 * so far: one for each document that a query received, and one for an empty query. Call it directly
 * after `renderApp`, which resets the log level and has not opened the stream yet.
 */
export function recordDocumentReads() {
  // A set, because the emulator can send the unchanged documents of a query again.
  const pathsByTargetId = new Map();

  function recordMessage({ message }) {
    const addedTargetId = ADD_TARGET_PATTERN.exec(message)?.[1];
    if (addedTargetId) pathsByTargetId.set(addedTargetId, new Set());

    const changedTargetIds = DOCUMENT_CHANGE_PATTERN.exec(message)?.[1].match(/\d+/g) ?? [];
    for (const targetId of changedTargetIds) {
      pathsByTargetId.get(targetId).add(DOCUMENT_PATH_PATTERN.exec(message)[1]);
    }
  }

  jest.spyOn(console, 'log').mockImplementation(() => {});
  setLogLevel('debug');
  onLog(recordMessage);

  return function countDocumentReads() {
    return [...pathsByTargetId.values()].reduce(
      (readCount, paths) => readCount + Math.max(1, paths.size),
      0,
    );
  };
}
