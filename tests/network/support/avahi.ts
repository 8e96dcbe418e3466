import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DiscoveredHost } from '@/domain/discovery/types';

import type { CleanupScope, ManagedProcess } from './managedProcess';
import type { NetworkNamespace } from './namespaces';
import { createTemporaryDirectory } from './temporaryDirectory';

type AvahiService = Omit<DiscoveredHost, 'addresses' | 'seenAt'>;

const DAEMON_CONFIG = `[server]
host-name=test-mac
enable-dbus=no
[publish]
publish-hinfo=no
publish-workstation=no
`;

function createServiceXml(service: AvahiService): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<service-group>
  <name>${service.serviceName}</name>
  <service>
    <type>_sparepane._tcp</type>
    <port>${service.port}</port>
    <txt-record>protocolVersion=${service.protocolVersion}</txt-record>
    <txt-record>fingerprint=${service.fingerprint}</txt-record>
    <txt-record>hostName=${service.hostName}</txt-record>
  </service>
</service-group>`;
}

/** Starts avahi-daemon in `namespace`, and resolves once it has finished probing for `services`. */
export async function startAvahi(
  scope: CleanupScope,
  namespace: NetworkNamespace,
  services: AvahiService[],
): Promise<ManagedProcess> {
  const directory = createTemporaryDirectory(scope);
  writeFileSync(join(directory, 'daemon.conf'), DAEMON_CONFIG);
  services.forEach((service, index) =>
    writeFileSync(join(directory, `${index}.service`), createServiceXml(service)),
  );
  // The paths of the PID file and the services are compiled in, so private mounts replace them.
  const script = `mount -t tmpfs tmpfs /run && mount --bind "$0" /etc/avahi/services &&
    exec avahi-daemon --no-drop-root --no-chroot --no-rlimits --file "$0/daemon.conf"`;
  const daemon = namespace.startProcess(['sh', '-c', script, directory]);
  await daemon.waitForOutput(new RegExp(`(successfully established[^]*?){${services.length}}`));
  return daemon;
}
