import type { ReactElement } from 'react';

import {
  Badge,
  Card,
  Column,
  type IconName,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../components/ui';
import { type Translation, useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { SpaceMeter } from './SpaceMeter';
import type { CloudLink } from './useCloudSettings';

const STATE_BADGES: Record<CloudLink['state'], { tone: Tone; icon: IconName }> = {
  linked: { tone: 'success', icon: 'checkmark-circle-outline' },
  relinkRequired: { tone: 'danger', icon: 'unlink-outline' },
  full: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** More than any inspection needs. */
const SUFFICIENT_FREE_BYTES = 100 * 1024 ** 2;

function getProblem({
  provider,
  state,
  space,
}: CloudLink): keyof Translation['cloud']['problems'] | null {
  if (state === 'linked') return null;
  const freeBytes = space?.totalBytes ? space.totalBytes - space.usedBytes : 0;
  // Yandex's 30-day upload limit also sets `full`, and freeing space does not lift it.
  const mayBeUploadLimit = provider === 'yandex' && freeBytes > SUFFICIENT_FREE_BYTES;
  return state === 'full' && mayBeUploadLimit ? 'fullWithFreeSpace' : state;
}

export function LinkSummary({ link }: { link: CloudLink }): ReactElement {
  const t = useTranslation();
  const { provider, state, accountLabel, space } = link;
  const problem = getProblem(link);
  return (
    <>
      {problem && <Notice tone="danger" {...t.cloud.problems[problem]} />}
      <Card>
        <Row gap="md">
          <IconTile icon="cloud-outline" size={44} />
          <Column isFlexible>
            <Row justify="space-between" canWrap>
              <Text variant="bodyStrong">{t.common.cloudProviders[provider]}</Text>
              <Badge label={t.cloud.states[state]} {...STATE_BADGES[state]} />
            </Row>
            <Text variant="detail" color="textSecondary">
              {accountLabel}
            </Text>
          </Column>
        </Row>
        {space && <SpaceMeter {...space} />}
        {!space && state === 'linked' && (
          <Text variant="detail" color="textSecondary">
            {t.cloud.space.unavailable}
          </Text>
        )}
      </Card>
    </>
  );
}
