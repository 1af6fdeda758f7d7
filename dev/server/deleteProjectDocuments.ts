import { getEmulatorProjectUrl } from '@/dev/emulatorSettings';

/** Frees the memory that the Firestore emulator holds for a temporary project. */
export async function deleteProjectDocuments(projectId: string): Promise<void> {
  const projectUrl = getEmulatorProjectUrl(projectId);
  await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
}
