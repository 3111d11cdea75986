import { useMembership } from '../../contexts/MembershipContext';
import { toStationTime } from '../../domain/stationTime';
import { useTranslation } from '../../i18n';

/** Returns a function that formats a time as the station's date, which never breaks across lines. */
export function useDateFormatter(): (time: string) => string {
  const { format } = useTranslation();
  const { utcOffsetMinutes } = useMembership().station;
  return (time) => format.date(toStationTime(time, utcOffsetMinutes)).replaceAll(' ', '\u00a0');
}
