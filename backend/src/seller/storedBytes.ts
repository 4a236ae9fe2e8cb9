import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

export const bytesSchema = z.custom<Buffer>(Buffer.isBuffer);

/** Compression keeps a list of 1,000 records within Firestore's 1 MiB, so that it costs one read. */
export function compressJson(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export function decompressJson(bytes: unknown): unknown {
  return JSON.parse(gunzipSync(bytesSchema.parse(bytes)).toString());
}
