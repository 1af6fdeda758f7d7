import { randomUUID } from 'node:crypto';

/** Returns the ID of a temporary emulator project. Firebase reserves `demo-` for those. */
export function generateProjectId(): string {
  return `demo-${randomUUID().slice(0, 18)}`;
}
