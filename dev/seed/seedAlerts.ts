import type { DevUser } from './devUser';

export async function seedAlerts(user: DevUser): Promise<void> {
  void user;
}
