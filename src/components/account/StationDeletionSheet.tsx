import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorCode } from '../../api/errors';
import { useServices } from '../../contexts/AppContext';
import { useUnsentPhotoCount } from '../../hooks/useUnsentPhotoCount';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { ConfirmSheet, Notice, TextField } from '../ui';
import { UnsentPhotosNotice } from './UnsentPhotosNotice';
import { useAccountDeletion } from './useAccountDeletion';

interface StationDeletionSheetProps {
  stationName: string;
  onClose(): void;
}

export function StationDeletionSheet({
  stationName,
  onClose,
}: StationDeletionSheetProps): ReactElement {
  const t = useTranslation();
  const text = t.settings.deletion;
  const { api } = useServices();
  const [typedName, setTypedName] = useState('');
  const deletion = useAccountDeletion();
  const isNameMismatch = getErrorCode(deletion.error) === 'stationNameMismatch';
  const preview = useQuery({
    queryKey: ['stationDeletionPreview'],
    queryFn: () => api.request((client) => client.GET('/account/deletion')),
  });
  // The two counts overlap: the server's includes this phone's photos once it knows of them.
  const photoCount = Math.max(useUnsentPhotoCount(), preview.data?.undeliveredPhotoCount ?? 0);

  return (
    <ConfirmSheet
      isVisible
      title={text.stationTitle}
      message={text.stationMessage}
      confirmLabel={text.stationConfirm}
      isLoading={preview.isFetching || deletion.isPending}
      error={deletion.isError && !isNameMismatch ? describeError(deletion.error, t) : null}
      onConfirm={() => deletion.mutate({ stationName: typedName })}
      onClose={onClose}
    >
      <UnsentPhotosNotice photoCount={photoCount} message={text.stationUnsentMessage} />
      {preview.isError && (
        <Notice
          tone="warning"
          title={text.countFailed}
          action={{ label: t.common.retry, onPress: preview.refetch }}
        />
      )}
      <TextField
        label={t.station.form.name}
        hint={text.nameHint(stationName)}
        error={isNameMismatch ? text.nameMismatch(stationName) : null}
        value={typedName}
        onChangeText={setTypedName}
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
