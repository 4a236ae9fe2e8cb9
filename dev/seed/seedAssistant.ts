import type { DevUser } from './devUser';

export async function seedAssistant(user: DevUser): Promise<void> {
  void user;
}
