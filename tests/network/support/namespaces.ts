import { execFileSync } from 'node:child_process';

import {
  startProcess,
  type CleanupScope,
  type ManagedProcess,
  type ProcessOptions,
} from './managedProcess';

/**
 * A network namespace with only loopback up. It has no name that could collide or be left behind:
 * the kernel removes it, with its interfaces and rules, when its last process exits.
 */
export interface NetworkNamespace {
  /** The process that keeps the namespace alive. */
  holderPid: number;
  /** Runs a command whose arguments contain no spaces, and returns its standard output. */
  runCommand(commandLine: string): string;
  startProcess(command: string[], options?: ProcessOptions): ManagedProcess;
}

export interface LinkEnd {
  namespace: NetworkNamespace;
  interfaceName: string;
  /** In a /24. */
  address: string;
}

export async function createNamespace(scope: CleanupScope): Promise<NetworkNamespace> {
  if (process.getuid?.() !== 0) throw new Error('Network namespaces need Linux and root');
  const holder = startProcess(scope, ['sh', '-c', 'echo ready; exec cat'], {
    wrapperCommand: ['unshare', '--net'],
  });
  await holder.waitForOutput(/ready/);
  const holderPid = holder.child.pid!;
  const enterOption = `--net=/proc/${holderPid}/ns/net`;
  const namespace: NetworkNamespace = {
    holderPid,
    runCommand: (commandLine) =>
      execFileSync('nsenter', [enterOption, ...commandLine.split(' ')], { encoding: 'utf8' }),
    startProcess: (command, options) =>
      startProcess(scope, command, { ...options, wrapperCommand: ['nsenter', enterOption] }),
  };
  namespace.runCommand('ip link set lo up');
  return namespace;
}

/** Replaces the address of `end`. Its open connections go silent. */
export function setAddress({ namespace, interfaceName }: LinkEnd, address: string): void {
  namespace.runCommand(`ip -4 address flush dev ${interfaceName}`);
  namespace.runCommand(`ip address add ${address}/24 dev ${interfaceName}`);
}

/** Joins two namespaces with a veth pair. The first end gets 10.77.`subnetIndex`.1, the second .2. */
export function connectNamespaces(
  first: NetworkNamespace,
  second: NetworkNamespace,
  subnetIndex = 0,
): [LinkEnd, LinkEnd] {
  const interfaceName = `veth${subnetIndex}`;
  first.runCommand(
    `ip link add name ${interfaceName} type veth peer name ${interfaceName} netns ${second.holderPid}`,
  );
  const ends: [LinkEnd, LinkEnd] = [
    { namespace: first, interfaceName, address: `10.77.${subnetIndex}.1` },
    { namespace: second, interfaceName, address: `10.77.${subnetIndex}.2` },
  ];
  for (const end of ends) {
    setAddress(end, end.address);
    end.namespace.runCommand(`ip link set dev ${interfaceName} up`);
  }
  return ends;
}
