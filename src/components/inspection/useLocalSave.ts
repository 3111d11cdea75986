import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useTranslation } from '../../i18n';
import { showToast } from '../ui';

/** Runs a write to the phone's storage, and tells the user if it fails. */
export function useLocalSave<Input = void, Result = void>(
  save: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const { title, message } = useTranslation().inspection.saveFailed;
  return useMutation({
    mutationFn: save,
    onSuccess,
    onError: () => showToast(`${title}. ${message}`, 'danger'),
  });
}
