import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readJsonLines(dataDirectory, fileName) {
  const lines = readFileSync(join(dataDirectory, fileName), 'utf8').split('\n');
  return lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line));
}
