import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import { useMembership } from '../contexts/MembershipContext';
import type { QueueConditions } from '../domain/status';

export function useQueueConditions(): QueueConditions {
  const hold = useStore(useServices().queue.store, (queue) => queue.hold);
  const hasCloudLink = useMembership().station.cloudProvider !== null;
  return useMemo(() => ({ hold, hasCloudLink }), [hold, hasCloudLink]);
}
