import { z } from 'zod';
import { documentIdSchema } from '../ids';
import { jobKindSchema } from '../jobs';

export const pushTokenSchema = z.string().regex(/^Expo(nent)?PushToken\[[^\s\]]{1,200}\]$/);

/** The `data` of a push: what a tap opens. */
export const pushTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('home') }),
  z.object({ screen: z.literal('alert'), alertId: documentIdSchema }),
  z.object({ screen: z.literal('job'), jobId: documentIdSchema, jobKind: jobKindSchema }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;
