import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths under `directory`, with forward slashes, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath).replaceAll(path.sep, '/'))
    .filter((filePath) => pattern.test(filePath))
    .sort();
}
