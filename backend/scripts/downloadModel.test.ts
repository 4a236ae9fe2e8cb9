import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { downloadModel } from './downloadModel';

// The MD5 of "abc", from RFC 1321.
const md5 = '900150983cd24fb0d6963f7d28e17f72';
const bodiesByPath = { '/model': 'abc', '/altered': 'abd' };

const server = createServer((request, response) => {
  response.writeHead(bodiesByPath[request.url] ? 200 : 404).end(bodiesByPath[request.url]);
}).listen(0, '127.0.0.1');
await once(server, 'listening');
const origin = `http://127.0.0.1:${server.address().port}`;
afterAll(() => void server.close());

async function createOutputDirectory() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'model-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  return outputDirectory;
}

it('writes a model whose checksum matches', async () => {
  const outputDirectory = join(await createOutputDirectory(), 'deploy');

  await downloadModel(outputDirectory, { url: `${origin}/model`, md5 });

  expect(await readFile(join(outputDirectory, 'u2netp.onnx'), 'utf8')).toBe('abc');
});

it.each([
  ['/altered', `expected ${md5}`],
  ['/missing', 'status 404'],
])('writes nothing for %s', async (path, expectedMessage) => {
  const outputDirectory = await createOutputDirectory();

  await expect(downloadModel(outputDirectory, { url: origin + path, md5 })).rejects.toThrow(
    expectedMessage,
  );

  expect(await readdir(outputDirectory)).toEqual([]);
});
