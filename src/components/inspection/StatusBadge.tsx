import type { ReactElement } from 'react';

import type { Inspection } from '../../domain/inspection';
import { getInspectionStatus } from '../../domain/status';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { useTranslation } from '../../i18n';
import { Badge } from '../ui';
import { STATUS_APPEARANCES } from './statusAppearance';

export function StatusBadge({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useTranslation();
  const status = getInspectionStatus(inspection, useQueueConditions());
  return <Badge label={t.inspection.statuses[status]} {...STATUS_APPEARANCES[status]} />;
}
