import type { ReactElement } from 'react';

import { DraftFields } from '../../components/inspection/DraftFields';
import { useLocalSave } from '../../components/inspection/useLocalSave';
import { Button } from '../../components/ui';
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
  const edit = useLocalSave(
    (details: DraftDetails) => editor.editDraft(inspection.id, details),
    onSaved,
  );
  const handleSave = (): void => form.submitForm(edit.mutate);
  return (
    <>
      <DraftFields form={form} onSubmit={handleSave} />
      <Button label={t.common.save} isLoading={edit.isPending} onPress={handleSave} />
    </>
  );
}
