import { existsSync, readFileSync } from 'node:fs';

import { listFiles } from './listFiles';

const EXPORT_DIRECTORY = 'dist/android';

export interface BundledFile {
  /** Relative to the repository root. */
  path: string;
  content: string;
}

/** Returns the source files of the exported Android bundle, from its source map. */
export function readBundledFiles(): BundledFile[] {
  const [mapPath] = existsSync(EXPORT_DIRECTORY) ? listFiles(EXPORT_DIRECTORY, /\.hbc\.map$/) : [];
  if (!mapPath) {
    throw new Error(`${EXPORT_DIRECTORY} has no source map: run npm run export:android`);
  }
  const sourceMap: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    readFileSync(mapPath, 'utf8'),
  );
  return sourceMap.sources.map((source, index) => ({
    path: source.replaceAll('\\', '/').replace(/^\//, ''),
    content: sourceMap.sourcesContent[index] ?? '',
  }));
}

/** Returns the directory of each bundled package, such as `node_modules/a/node_modules/b`. */
export function readBundledPackageDirectories(): string[] {
  const directories = readBundledFiles().flatMap(
    (file) => /^.*node_modules\/(?:@[^/]+\/)?[^./][^/]*/.exec(file.path) ?? [],
  );
  return [...new Set(directories)].sort();
}
