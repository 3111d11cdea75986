import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/AppContext';
import { useLanguage } from '../../i18n';

/** Asks the server to mail a sign-in code, in the app's language. */
export function useCodeRequest(
  onSent: (email: string) => void,
): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) =>
      api.request((client) => client.POST('/auth/code', { body: { email, language } })),
    onSuccess: (_, email) => onSent(email),
  });
}
