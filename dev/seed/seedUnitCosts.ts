import type { DevUser } from './devUser';

export async function seedUnitCosts(user: DevUser): Promise<void> {
  void user;
}
