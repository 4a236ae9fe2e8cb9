import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** U²-Net-p (Apache-2.0) as the rembg project exports it. MD5 is the only checksum that it publishes. */
const UPSTREAM_MODEL = {
  url: 'https://github.com/danielgatis/rembg/releases/download/v0.0.0/u2netp.onnx',
  md5: '8e83ca70e441ab06c318d82300c84806',
};

/** Writes u2netp.onnx to `outputDirectory`. Throws, and writes nothing, unless its checksum matches. */
export async function downloadModel(
  outputDirectory: string,
  { url, md5 } = UPSTREAM_MODEL,
): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}`);
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  const actualMd5 = createHash('md5').update(bytes).digest('hex');
  if (actualMd5 !== md5) {
    throw new Error(`${url} has MD5 ${actualMd5}, expected ${md5}`);
  }
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'u2netp.onnx'), bytes);
}
