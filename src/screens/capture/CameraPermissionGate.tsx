import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../components/ui';
import { useDevice } from '../../contexts/AppContext';
import type { PermissionStatus } from '../../device/types';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useTranslation } from '../../i18n';
import { CaptureMessage } from './CaptureMessage';

export function CameraPermissionGate({ children }: PropsWithChildren): ReactNode {
  const t = useTranslation();
  const { cameraPermission, openSystemSettings } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => void cameraPermission.getStatus().then(setStatus), [cameraPermission]);
  // Only a grant counts: closing the system dialog is a return to the foreground too.
  useForegroundEffect(async () => {
    if ((await cameraPermission.getStatus()) === 'granted') setStatus('granted');
  });

  switch (status) {
    case null:
      return null;
    case 'granted':
      return children;
    case 'undetermined': {
      const { action, ...message } = t.capture.permissionRequest;
      return (
        <CaptureMessage illustration="emptyLog" {...message}>
          <Button label={action} onPress={() => void cameraPermission.request().then(setStatus)} />
        </CaptureMessage>
      );
    }
    case 'denied':
      return (
        <CaptureMessage illustration="cameraDenied" {...t.capture.permissionDenied}>
          <Button
            label={t.common.openSettings}
            icon="settings-outline"
            onPress={openSystemSettings}
          />
        </CaptureMessage>
      );
  }
}
