import { Hono } from 'hono';
import type { StandInState } from '../state';
import { createConsentRoutes } from './consentRoutes';
import { createSellerControlRoutes } from './controlRoutes';
import { createInventoryRoutes } from './inventoryRoutes';
import { createListingOfferRoutes } from './listingOfferRoutes';
import { createListingRoutes } from './listingRoutes';
import { createParticipationRoutes } from './participationRoutes';
import { createReportRoutes } from './reportRoutes';
import { createSalesRoutes } from './salesRoutes';

export function createSellerRoutes(state: StandInState): Hono {
  return new Hono()
    .route('/', createConsentRoutes(state))
    .route('/', createParticipationRoutes(state))
    .route('/', createListingRoutes(state))
    .route('/', createSalesRoutes(state))
    .route('/', createReportRoutes(state))
    .route('/', createInventoryRoutes(state))
    .route('/', createListingOfferRoutes(state))
    .route('/', createSellerControlRoutes(state));
}
