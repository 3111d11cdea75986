import { type Inspection, isDraft } from '../../domain/inspection';
import { getStartDayNumber } from '../../domain/logFilter';

/** A heading's `inspection` is the first one below it. */
export interface LogItem {
  type: 'draftHeading' | 'draft' | 'dayHeading' | 'accepted';
  key: string;
  inspection: Inspection;
}

/** Pins the drafts on top, and puts the rest under day headings. `inspections` is newest first. */
export function buildLogItems(inspections: Inspection[]): LogItem[] {
  const draftItems: LogItem[] = [];
  const acceptedItems: LogItem[] = [];
  let previousDayNumber: number | undefined;
  for (const inspection of inspections) {
    const headingKey = `heading:${inspection.id}`;
    if (isDraft(inspection)) {
      if (draftItems.length === 0)
        draftItems.push({ type: 'draftHeading', key: headingKey, inspection });
      draftItems.push({ type: 'draft', key: inspection.id, inspection });
      continue;
    }
    const dayNumber = getStartDayNumber(inspection);
    if (dayNumber !== previousDayNumber)
      acceptedItems.push({ type: 'dayHeading', key: headingKey, inspection });
    acceptedItems.push({ type: 'accepted', key: inspection.id, inspection });
    previousDayNumber = dayNumber;
  }
  return [...draftItems, ...acceptedItems];
}
