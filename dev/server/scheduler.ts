import { FUNCTIONS_REGION } from '@cavalletto/domain/common/contract';
import { MINUTE_MS } from '@cavalletto/domain/common/time';
import { scheduledJobs } from '../../backend/src/scheduledJobs';
import { DEMO_PROJECT_ID, ports } from '../ports';

/** The emulator loads an `onSchedule` function but never fires it; a POST to `<name>-0` runs it. */
export async function triggerScheduledJob(name: string): Promise<void> {
  const url = `http://127.0.0.1:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}/${name}-0`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(`Scheduled job ${name} returned status ${response.status}`);
}

/** Runs every scheduled function once a minute, until the process ends. */
export function startScheduler(): void {
  setInterval(async () => {
    for (const name of Object.keys(scheduledJobs)) {
      await triggerScheduledJob(name).catch((error: Error) => console.warn(error.message));
    }
  }, MINUTE_MS);
}
