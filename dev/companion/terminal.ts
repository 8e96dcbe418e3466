import { createInterface } from 'node:readline';

import { sanitizeHostName } from '@/domain/protocol/hostName';

import type { FakeHost, VirtualDisplay } from '../host/types';

const APPROVE_ANSWERS = ['y', 'yes', 'approve'];
const DECLINE_ANSWERS = ['n', 'no', 'decline'];
const PROMPT = 'Type y to approve or n to decline, then press Enter.';

function describeDisplay({ deviceName, widthPx, heightPx, fps }: VirtualDisplay): string {
  // The tablet chooses its name, which must not send escape sequences to the terminal.
  return `${sanitizeHostName(deviceName)} (${widthPx} x ${heightPx}, ${fps} fps)`;
}

function handleAnswer(host: FakeHost, line: string): void {
  const answer = line.trim().toLowerCase();
  if (host.pairingCode === null) {
    console.log('No tablet is waiting for approval.');
  } else if (APPROVE_ANSWERS.includes(answer)) {
    console.log('Approved.');
    host.approvePairing();
  } else if (DECLINE_ANSWERS.includes(answer)) {
    console.log('Declined.');
    host.declinePairing();
  } else {
    console.log(PROMPT);
  }
}

/** Prints each pairing code and display list of `host`, and reads approvals from standard input. */
export function attachTerminal(host: FakeHost, isAutoApproveEnabled: boolean): void {
  let printedCode: string | null = null;
  let printedDisplayList = '';

  host.on('changed', () => {
    const displayList = host.virtualDisplays.map(describeDisplay).join(', ');
    if (displayList !== printedDisplayList) console.log(`Displays: ${displayList || 'none'}`);
    printedDisplayList = displayList;

    if (host.pairingCode === printedCode) return;
    printedCode = host.pairingCode;
    if (printedCode === null) return;
    console.log(`Pairing code: ${printedCode}`);
    // Deferred, so that the host is not re-entered from its own event.
    if (isAutoApproveEnabled) setImmediate(() => handleAnswer(host, 'approve'));
    else console.log(PROMPT);
  });

  createInterface(process.stdin).on('line', (line) => handleAnswer(host, line));
}
