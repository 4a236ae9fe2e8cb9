import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import { createGrantState, type GrantState } from './amazon/grants';
import type { Fault } from './faults';
import { createPushState, type PushState } from './push/routes';
import { createSellerState, type SellerState } from './seller/state';

/** Everything that one stand-in server remembers. */
export interface StandInState {
  /** The origin of the URLs that the server hands out. */
  url: string;
  /** The backend, for the control page. The service stand-ins never use it. */
  getDependencies: () => Dependencies;
  /** True once `npm run dev` has started and seeded everything. */
  isStackReady: boolean;
  faults: Fault[];
  /** The most recent requests to the service stand-ins, oldest first. */
  requests: { method: string; url: string }[];
  grants: GrantState;
  sellers: SellerState;
  push: PushState;
  /** Listings that catalogue search puts last for one seller, by `getDemotionKey`. */
  demotedListings: Set<string>;
}

export function createStandInState(getDependencies: () => Dependencies): StandInState {
  return {
    url: '',
    getDependencies,
    isStackReady: false,
    faults: [],
    requests: [],
    grants: createGrantState(),
    sellers: createSellerState(),
    push: createPushState(),
    demotedListings: new Set(),
  };
}
