import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import { createDevUser, type DevUser } from './devUser';
import { seedAlerts } from './seedAlerts';
import { seedAssistant } from './seedAssistant';
import { seedChecks } from './seedChecks';
import { seedReplies } from './seedReplies';
import { seedReviews } from './seedReviews';
import { runOfferChecks, seedSeller } from './seedSeller';
import { seedUnitCosts } from './seedUnitCosts';
import { TEST_LOGINS } from './testLogins';

export async function seedTestLogins(
  dependencies: Dependencies,
  standInUrl: string,
): Promise<void> {
  await createDevUser(dependencies, standInUrl, TEST_LOGINS.newUser);
  await seedLinkedSeller(await createDevUser(dependencies, standInUrl, TEST_LOGINS.linkedSeller));
}

export async function seedLinkedSeller(seller: DevUser): Promise<void> {
  await seedSeller(seller);
  await runOfferChecks(seller);
  await seedChecks(seller);
  await seedReviews(seller);
  await seedReplies(seller);
  await seedUnitCosts(seller);
  await seedAssistant(seller);
  await seedAlerts(seller);
}
