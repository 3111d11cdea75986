import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DraftFields } from '../../components/inspection/DraftFields';
import { Button, Notice } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import type { Inspection } from '../../domain/inspection';
import type { DraftDetails } from '../../domain/inspectionChanges';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../i18n';

export function EditDraftForm({
  inspection,
  onSaved,
}: {
  inspection: Inspection;
  onSaved(): void;
}): ReactElement {
  const t = useTranslation();
  const { editor } = useServices();
  const form = useDraftForm(inspection);
  const edit = useMutation({
    mutationFn: (details: DraftDetails) => editor.editDraft(inspection.id, details),
    onSuccess: onSaved,
  });
  const handleSave = (): void => form.submitForm(edit.mutate);
  return (
    <>
      <DraftFields form={form} onSubmit={handleSave} />
      {/* A toast would appear behind the sheet. */}
      {edit.isError && <Notice tone="danger" {...t.inspection.saveFailed} />}
      <Button label={t.common.save} isLoading={edit.isPending} onPress={handleSave} />
    </>
  );
}
