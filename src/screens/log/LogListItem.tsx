import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/ui';
import type { Inspection } from '../../domain/inspection';
import { getStartDayNumber } from '../../domain/logFilter';
import { getDayNumber, toStationTime } from '../../domain/stationTime';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { AcceptedRow } from './AcceptedRow';
import { DraftRow } from './DraftRow';
import type { LogItem } from './logItems';

const ITEM_COMPONENTS = {
  draftHeading: DraftHeading,
  draft: DraftRow,
  dayHeading: DayHeading,
  accepted: AcceptedRow,
};

export function LogListItem({ item: { type, inspection } }: { item: LogItem }): ReactElement {
  const Item = ITEM_COMPONENTS[type];
  return (
    <View style={type.endsWith('Heading') ? styles.heading : styles.row}>
      <Item inspection={inspection} />
    </View>
  );
}

function DraftHeading(): ReactElement {
  return <SectionLabel title={useTranslation().log.inProgress} />;
}

function DayHeading({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useTranslation();
  const now = useNow();
  const { entryStartedAt, utcOffsetMinutes } = inspection;
  const startTime = toStationTime(entryStartedAt, utcOffsetMinutes);
  const isThisYear = startTime.year() === toStationTime(now, utcOffsetMinutes).year();
  const date = isThisYear ? t.format.day(startTime) : t.format.date(startTime);
  const relativeDay = [t.log.today, t.log.yesterday][
    getDayNumber(now, utcOffsetMinutes) - getStartDayNumber(inspection)
  ];
  return <SectionLabel title={relativeDay ? `${relativeDay}, ${date}` : date} />;
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
