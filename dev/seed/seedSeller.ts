import type { DevUser } from './devUser';

export async function seedSeller(user: DevUser): Promise<void> {
  void user;
}
