/**
 * - `lost`: a kept photo is not on the drive, or a phone deleted it before it was.
 * - `duplicated`: the drive has a second file at one path, or a file that nobody accepted.
 * - `corrupted`: a file's content is no photo that was kept for its slot.
 * - `stale`: a file holds an earlier version of its slot.
 * - `stuck`: a phone does not show the final photos as uploaded, or a delivery job remains.
 */
export const VIOLATION_KINDS = ['lost', 'duplicated', 'corrupted', 'stale', 'stuck'] as const;

export interface Violation {
  kind: (typeof VIOLATION_KINDS)[number];
  detail: string;
}
