import { z } from 'zod';
import { documentIdSchema } from '../ids';

export const REPORT_REASONS = ['offensive', 'wrong', 'other'] as const;
export const MAX_REPORT_NOTE_LENGTH = 1_000;

export const reportInputSchema = z.strictObject({
  targetType: z.enum(['message', 'job']),
  targetId: documentIdSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string().max(MAX_REPORT_NOTE_LENGTH).optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;
