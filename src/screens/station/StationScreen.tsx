import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { StationForm } from '../../components/station/StationForm';
import { showToast } from '../../components/ui';
import { goBack } from '../../components/ui/goBack';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { formatStationFields, type StationDetails } from '../../domain/stationFields';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useTranslation } from '../../i18n';
import { StationSummary } from './StationSummary';

export function StationScreen(): ReactElement {
  const t = useTranslation();
  const { api } = useServices();
  const { user, station } = useMembership();
  const navigation = useNavigation();
  const update = useAccountMutation(
    (body: StationDetails) => api.request((client) => client.PUT('/station', { body })),
    () => {
      showToast(t.station.details.saved);
      if (navigation.isFocused()) goBack();
    },
  );

  if (user.role !== 'admin') return <StationSummary station={station} />;
  return (
    <StationForm
      title={t.station.details.title}
      submitLabel={t.common.save}
      initialFields={formatStationFields(station)}
      submission={update}
    />
  );
}
