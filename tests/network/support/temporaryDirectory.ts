import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { CleanupScope } from './managedProcess';

export function createTemporaryDirectory(scope: CleanupScope): string {
  const directory = mkdtempSync(join(tmpdir(), 'sparepane-'));
  scope.after(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
