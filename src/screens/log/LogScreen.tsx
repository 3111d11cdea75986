import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';

export function LogScreen(): ReactElement {
  const t = useTranslation();
  const { station } = useMembership();
  return <Screen header={<TabHeader title={t.common.tabs.log} subtitle={station.name} />} />;
}
