import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';
import { AccessCard } from './AccessCard';
import { AdministratorContact } from './AdministratorContact';
import { Billing } from './Billing';

export function SubscriptionScreen(): ReactElement {
  const t = useTranslation();
  const { session } = useServices();
  const { user } = useMembership();
  return (
    <Screen
      header={<TabHeader title={t.common.tabs.subscription} />}
      onRefresh={() => session.refreshAccount()}
    >
      <AccessCard />
      {user.role === 'admin' ? <Billing /> : <AdministratorContact />}
    </Screen>
  );
}
