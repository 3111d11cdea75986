import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { CloudProvider } from '../../api/types';
import { showToast } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';
import { type CallbackParams, ConsentError, openConsentPage } from './consent';
import { useCloudSettingsUpdater } from './useCloudSettings';

export interface LinkAttempt {
  phase: 'idle' | 'waiting' | 'completing';
  provider: CloudProvider | undefined;
  error: Error | null;
  startLinking(provider: CloudProvider): void;
}

/**
 * On iOS, the browser session returns the callback. On Android it arrives as a deep link, while the
 * session returns the same callback, reports a dismissal, or was lost with the app's process.
 */
export function useLinkAttempt(onLinked: () => void): LinkAttempt {
  const t = useTranslation();
  const { api } = useServices();
  const updateSettings = useCloudSettingsUpdater();
  const submittedCode = useRef<string>(undefined);

  const completion = useMutation({
    mutationFn: async ({ completionCode, error }: CallbackParams) => {
      if (!completionCode) throw new ConsentError(error);
      return api.request((client) => client.POST('/cloud/link', { body: { completionCode } }));
    },
    onSuccess: async (settings) => {
      await updateSettings(settings);
      onLinked();
      showToast(t.cloud.providerLinked(t.common.cloudProviders[settings.link!.provider]));
    },
  });

  function handleCallback(params: CallbackParams): void {
    if (params.completionCode && params.completionCode === submittedCode.current) return;
    submittedCode.current = params.completionCode;
    completion.mutate(params);
  }

  const consent = useMutation({
    mutationFn: async (provider: CloudProvider) => {
      const { authorizationUrl } = await api.request((client) =>
        client.POST('/cloud/authorizations', { body: { provider } }),
      );
      return openConsentPage(authorizationUrl);
    },
    onMutate: () => completion.reset(),
    onSuccess: handleCallback,
  });
  useDeepLinkCallback(handleCallback);

  const consentPhase = consent.isPending ? 'waiting' : 'idle';
  return {
    phase: completion.isPending ? 'completing' : consentPhase,
    provider: consent.variables,
    error: completion.isIdle ? consent.error : completion.error,
    startLinking: consent.mutate,
  };
}

/** Consumes the parameters that `CloudCallbackScreen` forwards to the current route. */
function useDeepLinkCallback(onCallback: (params: CallbackParams) => void): void {
  const { completionCode, error } = useLocalSearchParams<CallbackParams>();
  const handleCallback = useEffectEvent(onCallback);
  useEffect(() => {
    if (!completionCode && !error) return;
    handleCallback({ completionCode, error });
    router.setParams({ completionCode: undefined, error: undefined });
  }, [completionCode, error]);
}
