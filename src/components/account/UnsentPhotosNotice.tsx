import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n';
import { Notice } from '../ui';

interface UnsentPhotosNoticeProps {
  photoCount: number;
  /** What the confirmed action does to these photos. */
  message: string;
}

export function UnsentPhotosNotice({
  photoCount,
  message,
}: UnsentPhotosNoticeProps): ReactElement | null {
  const t = useTranslation();
  if (photoCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t.settings.unsentPhotos(photoCount)}
      message={message}
    />
  );
}
