import type { ReactElement } from 'react';

import { Column, Row, Section } from '../../components/ui';
import { findPhoto, type Inspection } from '../../domain/inspection';
import { listPhaseSlots, type Phase } from '../../domain/slots';
import { useTranslation } from '../../i18n';
import { EmptySlotTile } from './EmptySlotTile';
import { PhotoTile } from './PhotoTile';

export function PhotoGrid({
  inspection,
  phase,
}: {
  inspection: Inspection;
  phase: Phase;
}): ReactElement {
  const t = useTranslation();
  const slots = listPhaseSlots(phase);
  const photoCount = slots.filter((slot) => findPhoto(inspection, slot)).length;
  const tiles = slots.map((slot) => {
    const photo = findPhoto(inspection, slot);
    return (
      <Column key={slot} isFlexible>
        {photo ? (
          <PhotoTile inspection={inspection} photo={photo} />
        ) : (
          <EmptySlotTile inspection={inspection} slot={slot} />
        )}
      </Column>
    );
  });
  return (
    <Section title={`${t.inspection.phases[phase]} · ${photoCount}/${slots.length}`}>
      <Row gap="sm">{tiles.slice(0, 2)}</Row>
      <Row gap="sm">{tiles.slice(2)}</Row>
    </Section>
  );
}
