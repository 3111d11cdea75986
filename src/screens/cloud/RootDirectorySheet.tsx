import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button, Sheet, showToast, TextField } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { useCloudSettingsUpdater } from './useCloudSettings';

interface RootDirectorySheetProps {
  savedName: string;
  isVisible: boolean;
  onClose(): void;
}

export function RootDirectorySheet({
  savedName,
  isVisible,
  onClose,
}: RootDirectorySheetProps): ReactElement {
  const t = useTranslation();
  const labels = t.cloud.rootDirectory;
  const { api } = useServices();
  const updateSettings = useCloudSettingsUpdater();
  // Outlives the closed sheet, so a stray tap on the backdrop loses nothing.
  const [typedName, setTypedName] = useState<string | null>(null);
  const rootDirectory = typedName ?? savedName;

  const mutation = useMutation({
    mutationFn: () =>
      api.request((client) => client.PUT('/cloud/root-directory', { body: { rootDirectory } })),
    onSuccess: async (settings) => {
      await updateSettings(settings);
      setTypedName(null);
      onClose();
      showToast(labels.saved);
    },
  });

  function handleChange(text: string): void {
    setTypedName(text);
    if (mutation.isError) mutation.reset();
  }

  function handleSubmit(): void {
    if (!mutation.isPending) mutation.mutate();
  }

  return (
    <Sheet isVisible={isVisible} title={labels.title} onClose={onClose}>
      <TextField
        label={labels.label}
        hint={labels.hint}
        error={mutation.error && describeError(mutation.error, t, t.cloud.errors)}
        value={rootDirectory}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        autoCorrect={false}
        returnKeyType="done"
        autoFocus
      />
      <Button label={t.common.save} isLoading={mutation.isPending} onPress={handleSubmit} />
    </Sheet>
  );
}
