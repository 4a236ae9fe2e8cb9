import { z } from 'zod';

/** An ID that is safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
