import { type ReactElement, useState } from 'react';

import type { CloudProvider } from '../../api/types';
import { Button, Column, Notice, Sheet, Text } from '../../components/ui';
import { goBack } from '../../components/ui/goBack';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';
import { AttemptNotice } from './AttemptNotice';
import type { CloudSettings } from './useCloudSettings';
import { type LinkAttempt, useLinkAttempt } from './useLinkAttempt';

/** The screen's footer. Skip does not wait for `settings`, so it also works offline. */
export function LinkActions({ settings }: { settings: CloudSettings | undefined }): ReactElement {
  const t = useTranslation();
  const { station } = useMembership();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const attempt = useLinkAttempt(() => setIsSheetVisible(false));

  if (!settings?.link) {
    return (
      <>
        <AttemptNotice attempt={attempt} />
        {settings && <ProviderButtons providers={settings.offeredProviders} attempt={attempt} />}
        {!station.cloudProvider && (
          <Button label={t.cloud.skip} variant="ghost" size="minimum" onPress={goBack} />
        )}
      </>
    );
  }
  return (
    <>
      {!isSheetVisible && <AttemptNotice attempt={attempt} />}
      {settings.link.state === 'relinkRequired' ? (
        <ProviderButtons providers={[settings.link.provider]} attempt={attempt} isRelink />
      ) : (
        <Button label={t.cloud.done} onPress={goBack} />
      )}
      <Button
        label={t.cloud.change.title}
        variant="ghost"
        size="minimum"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t.cloud.change.title}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textSecondary">{t.cloud.change.message}</Text>
        <AttemptNotice attempt={attempt} />
        <ProviderButtons providers={settings.offeredProviders} attempt={attempt} />
      </Sheet>
    </>
  );
}

interface ProviderButtonsProps {
  providers: CloudProvider[];
  attempt: LinkAttempt;
  isRelink?: boolean;
}

function ProviderButtons({ providers, attempt, isRelink }: ProviderButtonsProps): ReactElement {
  const t = useTranslation();
  if (providers.length === 0) return <Notice tone="warning" {...t.cloud.noProviders} />;
  const formatLabel = isRelink ? t.cloud.relinkProvider : t.cloud.linkProvider;
  const isBusy = attempt.phase !== 'idle';
  return (
    <Column gap="sm">
      {providers.map((provider, index) => (
        <Button
          key={provider}
          label={formatLabel(t.common.cloudProviders[provider])}
          variant={index === 0 ? 'primary' : 'secondary'}
          isLoading={isBusy && provider === attempt.provider}
          isDisabled={isBusy && provider !== attempt.provider}
          onPress={() => attempt.startLinking(provider)}
        />
      ))}
    </Column>
  );
}
