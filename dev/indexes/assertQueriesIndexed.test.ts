import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { generateProjectId } from '@/dev/server/generateProjectId';
import { assertQueriesIndexed } from './assertQueriesIndexed';

test('names the missing index of a query that the emulator ran', async () => {
  const projectId = generateProjectId();
  const { firestore } = createDevDependencies({ projectId }).database;
  await firestore.collection('shifts').where('memberId', '==', 'member').orderBy('hours').get();
  await firestore.terminate();

  await expect(assertQueriesIndexed(projectId)).rejects.toThrow(/"shifts".*"memberId".*"hours"/);
});
