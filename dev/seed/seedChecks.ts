import type { DevUser } from './devUser';

export async function seedChecks(user: DevUser): Promise<void> {
  void user;
}
