import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'upload-queue';
const MINIMUM_INTERVAL_MINUTES = 15;
/** Android stops a task after 10 minutes, without notice. Uploads resume in the next one. */
const TASK_TIMEOUT_MS = 8 * 60_000;

/** Call this at module scope of the entry file: a headless start mounts no component. */
export function scheduleBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(
    TASK_NAME,
    () =>
      new Promise<BackgroundTaskResult>((resolve) => {
        const timer = setTimeout(() => resolve(BackgroundTaskResult.Success), TASK_TIMEOUT_MS);
        runTask()
          .then(
            () => resolve(BackgroundTaskResult.Success),
            () => resolve(BackgroundTaskResult.Failed),
          )
          .finally(() => clearTimeout(timer));
      }),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Cannot register the background task ${TASK_NAME}`, error),
  );
}
