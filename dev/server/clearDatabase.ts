import { retry } from 'es-toolkit';
import { ports } from '../ports';

const MAX_RETRY_COUNT = 20;

/** Deletes every document of `projectId` in the Firestore emulator. */
export function clearDatabase(projectId: string): Promise<void> {
  const url = `http://127.0.0.1:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  // The emulator answers 500 when the deletion revokes a listener whose client has disconnected.
  return retry(async () => {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
  }, MAX_RETRY_COUNT);
}
