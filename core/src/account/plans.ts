import { z } from 'zod';

export const planIdSchema = z.enum(['free', 'pro']);
export type PlanId = z.infer<typeof planIdSchema>;

export const DAILY_AI_REQUEST_LIMITS: Record<PlanId, number> = { free: 100, pro: 1_000 };

export interface Entitlements {
  planId: PlanId;
  dailyAiRequestLimit: number;
  /** AI requests made since midnight UTC. */
  aiRequestCount: number;
}
