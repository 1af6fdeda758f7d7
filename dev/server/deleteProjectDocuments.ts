import { emulatorEnvironment } from '@/dev/emulatorSettings';

/** Frees the memory that the Firestore emulator holds for a temporary project. */
export async function deleteProjectDocuments(projectId: string): Promise<void> {
  const projectUrl = `http://${emulatorEnvironment.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
}
