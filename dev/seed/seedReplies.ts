import type { DevUser } from './devUser';

export async function seedReplies(user: DevUser): Promise<void> {
  void user;
}
