import { dialNodeStream } from '../network/nodeStream';
import { nodeCrypto } from '../nodeCrypto';

import { checkCompanion, type RuleResult } from './checkCompanion';
import { parseEndpointArgument } from './endpointArgument';

const EXIT_CODES = { conformant: 0, nonconformant: 1, usage: 2 };

function printResult({ status, id, description, detail }: RuleResult): void {
  console.log(`${status.toUpperCase()}  ${id.padEnd(24)}${description}`);
  if (detail) console.log(`      ${detail}`);
}

async function runCheck(args: string[]): Promise<number> {
  const endpoint = parseEndpointArgument(args);
  if (!endpoint) {
    console.error('Usage: npm run check:companion -- HOST:PORT');
    return EXIT_CODES.usage;
  }
  const isConformant = await checkCompanion(
    { crypto: nodeCrypto, dial: dialNodeStream, endpoint },
    {
      onPairingCode: (code) => console.log(`Approve the request on the Mac if it shows ${code}.`),
      onResult: printResult,
    },
  );
  console.log(isConformant ? 'No rule failed.' : 'The companion breaks at least one rule.');
  return isConformant ? EXIT_CODES.conformant : EXIT_CODES.nonconformant;
}

void runCheck(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
