import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { hex } from '@scure/base';
import { z } from 'zod';

const OWNER_ONLY_MODE = 0o600;

const keySchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/)
  .transform((text) => hex.decode(text));
const stateSchema = z.object({ privateKey: keySchema, tabletKeys: z.array(keySchema) });

interface CompanionState {
  privateKey: Uint8Array;
  /** The public keys of the paired tablets. */
  tabletKeys: readonly Uint8Array[];
}

/** Returns null if `path` does not exist. Throws if it is invalid, so that it is not overwritten. */
export function readStateFile(path: string): CompanionState | null {
  if (!existsSync(path)) return null;
  try {
    return stateSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (cause) {
    const message = `${path} is not a readable state file. Delete it, or pass another --state-file`;
    throw new Error(message, { cause });
  }
}

/** Replaces the file atomically. */
export function writeStateFile(path: string, { privateKey, tabletKeys }: CompanionState): void {
  const text = JSON.stringify({
    privateKey: hex.encode(privateKey),
    tabletKeys: tabletKeys.map((key) => hex.encode(key)),
  });
  const temporaryPath = `${path}.${process.pid}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, text, { mode: OWNER_ONLY_MODE });
  renameSync(temporaryPath, path);
}
