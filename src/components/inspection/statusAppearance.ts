import type { InspectionStatus, UploadState } from '../../domain/status';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCES: Record<InspectionStatus, Appearance> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  waiting: { tone: 'warning', icon: 'time-outline' },
  uploading: { tone: 'accent', icon: 'arrow-up-circle-outline' },
  uploaded: { tone: 'success', icon: 'cloud-done-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
};

export const UPLOAD_STATE_APPEARANCES: Record<UploadState, Appearance> = {
  local: { tone: 'accent', icon: 'phone-portrait-outline' },
  queued: STATUS_APPEARANCES.waiting,
  uploading: STATUS_APPEARANCES.uploading,
  uploaded: STATUS_APPEARANCES.uploaded,
  failed: STATUS_APPEARANCES.error,
};
