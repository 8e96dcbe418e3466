import { parseArgs } from 'node:util';

import { DEFAULT_PORT } from '@/domain/protocol/constants';
import { sanitizeHostName } from '@/domain/protocol/hostName';

const DEFAULT_HOST_NAME = 'Simulated Mac';
const DEFAULT_STATE_FILE = '.expo/companion.json';
const MAX_PORT = 65_535;

export const USAGE = `Usage: npm run dev:companion -- [options]

Runs the simulated Mac on TCP. It listens on 127.0.0.1 unless --lan is given.

  --lan              Listen on every interface and advertise by mDNS
  --port PORT        TCP port; 0 selects a free one (default: ${DEFAULT_PORT})
  --name NAME        The name that tablets show (default: ${DEFAULT_HOST_NAME})
  --state-file PATH  Stores the key and the paired tablets (default: ${DEFAULT_STATE_FILE})
  --auto-approve     Approve every pairing request; not allowed with --lan
  --help             Print this text`;

export interface CompanionOptions {
  isHelpRequested: boolean;
  isLanEnabled: boolean;
  isAutoApproveEnabled: boolean;
  port: number;
  hostName: string;
  stateFile: string;
}

/** Throws an error that names the invalid option. */
export function parseOptions(args: string[]): CompanionOptions {
  const { values } = parseArgs({
    args,
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: String(DEFAULT_PORT) },
      name: { type: 'string', default: DEFAULT_HOST_NAME },
      'state-file': { type: 'string', default: DEFAULT_STATE_FILE },
      'auto-approve': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > MAX_PORT) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, but is "${values.port}"`);
  }
  const hostName = sanitizeHostName(values.name);
  if (!hostName) throw new Error('--name must not be blank');
  if (!values['state-file']) throw new Error('--state-file must not be empty');
  if (values.lan && values['auto-approve']) {
    throw new Error('--auto-approve is not allowed with --lan: any device could pair');
  }
  return {
    isHelpRequested: values.help,
    isLanEnabled: values.lan,
    isAutoApproveEnabled: values['auto-approve'],
    port: Number(values.port),
    hostName,
    stateFile: values['state-file'],
  };
}
