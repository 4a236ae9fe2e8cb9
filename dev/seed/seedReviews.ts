import type { DevUser } from './devUser';

export async function seedReviews(user: DevUser): Promise<void> {
  void user;
}
