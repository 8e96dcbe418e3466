import type { ReactElement } from 'react';

import type { FakeHost } from '../../host/types';

/** What the companion shows on the simulated Mac: a pairing request, or its virtual displays. */
export function MacScreen({ host }: { host: FakeHost }): ReactElement {
  const { hostName, pairingCode, virtualDisplays, advertisement } = host;
  if (pairingCode !== null) {
    return (
      <section className="mac-screen has-request" role="alert">
        <h3>{hostName}</h3>
        <p>A tablet wants to pair. Approve it if it shows this code.</p>
        <output aria-label="Pairing code">
          {pairingCode.slice(0, 3)} {pairingCode.slice(3)}
        </output>
        <div className="action-row">
          <button onClick={() => host.declinePairing()}>Decline</button>
          <button className="main-action" onClick={() => host.approvePairing()}>
            Approve
          </button>
        </div>
      </section>
    );
  }
  return (
    <section className="mac-screen">
      <h3>{hostName}</h3>
      {virtualDisplays.length === 0 && (
        <p>
          {advertisement
            ? 'Tap this Mac on the tablet. Its pairing request appears here.'
            : 'The companion is not running.'}
        </p>
      )}
      <ul aria-label="Virtual displays">
        {virtualDisplays.map(({ deviceId, deviceName, mode, widthPx, heightPx, fps, quality }) => (
          <li key={deviceId}>
            {deviceName}
            <p>{`${widthPx} × ${heightPx} · ${fps} Hz · ${mode} · ${quality}`}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}
