import { employers } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import type { Database } from '../database/Database';

export async function assertEmployerExists(database: Database, employerId: string): Promise<void> {
  if (!(await database.findDocument(employers, employerId))) {
    throw new RefusalError('employer_not_found', `No employer has the employerId ${employerId}`);
  }
}
