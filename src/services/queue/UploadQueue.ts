import type { QueueHold } from '../../domain/delay';
import type { Inspection } from '../../domain/inspection';
import {
  getNextDueMs,
  listQueuedInspections,
  planTasks,
  type QueueTask,
} from '../../domain/queuePlan';
import { createQueueStore } from '../../stores/queueStore';
import { ReconnectBackoff } from '../ReconnectBackoff';
import { runTask, type TaskOutcome } from './runTask';
import type { QueueDependencies } from './types';

/** Applies to uploads, and separately to small requests. Android queues a sixth request to a host. */
const MAX_CONCURRENT_TASK_COUNT = 4;
/** Each interrupted upload costs two more requests. With 1, a stalled photo would block the rest. */
const MAX_UPLOAD_COUNT_AFTER_INTERRUPTION = 2;
/** One broken connection is normal on a weak link, and not worth a message. */
const UNREACHABLE_FAILURE_COUNT = 2;

interface ActiveTask {
  kind: QueueTask['kind'];
  controller: AbortController;
  isUploading: boolean;
  completion: Promise<void>;
}

/**
 * Moves records and photos from the phone to the server.
 *
 * The queue stores no list of its own. After each change it derives the due tasks from the
 * inspections, and starts those that are not running, so a restart loses nothing.
 */
export class UploadQueue {
  readonly store = createQueueStore();
  /** By photo ID for a transfer, and by inspection ID otherwise. */
  private readonly activeTasks = new Map<string, ActiveTask>();
  private readonly staleInspectionIds = new Set<string>();
  private readonly backoff = new ReconnectBackoff();
  private dueTimer?: ReturnType<typeof setTimeout>;
  private isStarted = false;
  /** Whether an upload was interrupted since the queue was last idle. */
  private wasInterrupted = false;

  constructor(private readonly dependencies: QueueDependencies) {
    const { repository, sessionStore, connectionStore, preferencesStore } = dependencies;
    for (const store of [repository.store, sessionStore, connectionStore, preferencesStore]) {
      store.subscribe(() => this.startDueTasks());
    }
  }

  /** Compares unfinished inspections with the server, and resolves when no task is running. */
  async run(): Promise<void> {
    this.isStarted = true;
    this.backoff.cancelRetry();
    this.listInspections().forEach(({ id }) => this.staleInspectionIds.add(id));
    this.startDueTasks();
    await this.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeTasks.size > 0) {
      await Promise.all([...this.activeTasks.values()].map((task) => task.completion));
    }
  }

  stop(): void {
    this.isStarted = false;
    this.backoff.cancelRetry();
    this.startDueTasks();
  }

  private startDueTasks(): void {
    clearTimeout(this.dueTimer);
    const hold = this.getDeviceHold();
    const isUnreachable = this.backoff.failureCount >= UNREACHABLE_FAILURE_COUNT;
    this.store.setState({ hold: hold ?? (isUnreachable ? 'serverUnreachable' : null) });
    if (hold || !this.isStarted) return this.activeTasks.forEach((task) => task.controller.abort());
    if (this.backoff.isWaiting) return;

    const inspections = this.listInspections();
    const { user } = this.dependencies.sessionStore.getState().account!;
    const context = { user, staleInspectionIds: this.staleInspectionIds, now: Date.now() };
    inspections
      .flatMap((inspection) => planTasks(inspection, context))
      .forEach((task) => this.startTask(task));
    if (this.activeTasks.size === 0) this.wasInterrupted = false;

    const nextDueMs = getNextDueMs(inspections, context.now);
    if (nextDueMs < Infinity) this.dueTimer = setTimeout(() => this.startDueTasks(), nextDueMs);
  }

  private startTask(task: QueueTask): void {
    const isUploading = task.kind === 'transfer';
    const key = isUploading ? task.photo.id : task.inspection.id;
    const competingTasks = [...this.activeTasks.values()].filter(
      (active) => active.isUploading === isUploading,
    );
    const maxTaskCount =
      isUploading && this.wasInterrupted
        ? MAX_UPLOAD_COUNT_AFTER_INTERRUPTION
        : MAX_CONCURRENT_TASK_COUNT;
    if (this.activeTasks.has(key) || competingTasks.length >= maxTaskCount) return;

    const controller = new AbortController();
    const completion = runTask(this.dependencies, task, {
      signal: controller.signal,
      onProgress: (sentByteCount) => this.setProgress(key, sentByteCount),
      onUploadEnd: () => {
        this.activeTasks.get(key)!.isUploading = false;
        this.wasInterrupted = true;
        this.startDueTasks();
      },
    }).then((outcome) => {
      this.activeTasks.delete(key);
      this.setProgress(key, null);
      // After an abort, the phone no longer knows how far the request got.
      this.handleOutcome(task, controller.signal.aborted ? 'outdated' : outcome);
      this.startDueTasks();
      this.publishActivity();
    });
    this.activeTasks.set(key, { kind: task.kind, controller, isUploading, completion });
    this.publishActivity();
  }

  private publishActivity(): void {
    const isTransferring = [...this.activeTasks.values()].some(({ kind }) => kind === 'transfer');
    this.store.setState({ isTransferring });
  }

  private handleOutcome({ kind, inspection }: QueueTask, outcome: TaskOutcome): void {
    if (outcome === 'unreachable') return this.backoff.scheduleRetry(() => this.startDueTasks());
    this.backoff.recordSuccess();
    if (outcome === 'outdated') this.staleInspectionIds.add(inspection.id);
    else if (kind !== 'transfer') this.staleInspectionIds.delete(inspection.id);
  }

  private setProgress(photoId: string, sentByteCount: number | null): void {
    this.store.setState(({ sentByteCounts: { [photoId]: _previous, ...others } }) => ({
      sentByteCounts: sentByteCount === null ? others : { ...others, [photoId]: sentByteCount },
    }));
  }

  private listInspections(): Inspection[] {
    const { repository, sessionStore } = this.dependencies;
    return listQueuedInspections(
      repository.getInspections().values(),
      sessionStore.getState().account?.station?.id,
    );
  }

  private getDeviceHold(): QueueHold | null {
    const { sessionStore, connectionStore, preferencesStore } = this.dependencies;
    const connection = connectionStore.getState();
    if (!sessionStore.getState().account) return 'signedOut';
    if (connection === 'none') return 'offline';
    return connection === 'cellular' && preferencesStore.getState().isWifiOnly ? 'wifiOnly' : null;
  }
}
