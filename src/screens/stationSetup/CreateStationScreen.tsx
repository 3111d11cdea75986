import { useCalendars } from 'expo-localization';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StationForm } from '../../components/station/StationForm';
import { useServices } from '../../contexts/AppContext';
import type { StationDetails } from '../../domain/stationFields';
import { getInitialTimeZone } from '../../domain/timeZones';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useTranslation } from '../../i18n';

export function CreateStationScreen(): ReactElement {
  const { create } = useTranslation().station.setup;
  const { api } = useServices();
  const timeZone = getInitialTimeZone(useCalendars()[0].timeZone);
  const creation = useAccountMutation(
    (body: StationDetails) => api.request((client) => client.POST('/stations', { body })),
    () => router.push('/cloud-link'),
  );
  return (
    <StationForm
      title={create.header}
      submitLabel={create.submit}
      initialFields={{ name: '', registryNo: '', coordinates: '', timeZone }}
      submission={creation}
    />
  );
}
