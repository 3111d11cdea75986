import { createContext, use } from 'react';

import type { Station, User } from '../api/types';

interface Membership {
  user: User;
  station: Station;
}

export const MembershipContext = createContext<Membership | null>(null);

/** Returns the signed-in user and their station. Only for screens under `app/(station)`. */
export function useMembership(): Membership {
  return use(MembershipContext)!;
}
