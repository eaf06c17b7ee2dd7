import { pressButtons } from './actions';
import { launchPaidApp } from './launchApp';
import type { ProgressEvent } from '../../domain/types/events';

/** Launches the app and opens the result of the only submitted attempt in `events`. */
export async function openMockResult(events: ProgressEvent[]) {
  await launchPaidApp({ events });
  await pressButtons('Mock Exams', / mock.*(Pass|Fail)$/);
}
