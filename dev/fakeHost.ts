import { hex } from '@scure/base';

import { createEmitter } from '@/domain/events';
import type { InputEvent } from '@/domain/input/inputEvent';
import { KEY_BYTE_COUNT, PROTOCOL_VERSION } from '@/domain/protocol/constants';
import type { KeyPair } from '@/domain/protocol/cryptoPrimitives';
import { computeFingerprint } from '@/domain/protocol/fingerprint';
import { generateKeyPair } from '@/domain/protocol/noiseHandshake';

import { AdaptiveFlowControl } from './host/flowControl';
import type { HostContext } from './host/hostContext';
import { HostServer } from './host/hostServer';
import { createSyntheticFrameSource } from './host/syntheticFrameSource';
import type { FakeHost, FakeHostOptions, HostSettings } from './host/types';

/** Returns a simulated Mac that speaks the real protocol on any byte stream. */
export function createFakeHost(options: FakeHostOptions): FakeHost {
  const { crypto, appearDelayMs = 0, isInputRecorded = true } = options;
  const emitter = createEmitter<{ changed(): void }>();
  const privateKey = options.privateKey ?? crypto.createRandomBytes(KEY_BYTE_COUNT);
  const publicKey = crypto.derivePublicKey(privateKey);
  const fingerprint = computeFingerprint(crypto, publicKey);
  const appearTimeMs = performance.now() + appearDelayMs;
  const receivedInputEvents: InputEvent[] = [];
  const appliedInputEvents: InputEvent[] = [];
  let handshakeKeyPair: KeyPair = { privateKey, publicKey };
  let connectionCount = 0;

  const settings: HostSettings = {
    hostName: options.hostName,
    protocolVersion: PROTOCOL_VERSION,
    isRunning: true,
    isBusy: false,
    isDesktopStatic: false,
    latencyMs: 0,
    resolution: null,
    status: { isCapturePermitted: true, isInputPermitted: true },
  };
  const context: HostContext = {
    settings,
    createFrameSource: options.createFrameSource ?? (() => createSyntheticFrameSource()),
    createFlowControl: options.createFlowControl ?? ((limits) => new AdaptiveFlowControl(limits)),
    recordReceivedInput: (event) => isInputRecorded && receivedInputEvents.push(event),
    recordAppliedInput: (event) => isInputRecorded && appliedInputEvents.push(event),
  };
  const server = new HostServer(crypto, context, () => emitter.emit('changed'));

  function updateSettings(changes: Partial<HostSettings>): void {
    Object.assign(settings, changes);
    emitter.emit('changed');
  }

  function setRunning(isRunning: boolean): void {
    if (!isRunning) server.endSessions();
    updateSettings({ isRunning });
  }

  return {
    on: emitter.on,
    publicKey,
    fingerprint,
    settings,
    receivedInputEvents,
    appliedInputEvents,
    get hostName() {
      return settings.hostName;
    },
    get advertisement() {
      const { isRunning, hostName, protocolVersion } = settings;
      const isAdvertised = isRunning && performance.now() >= appearTimeMs;
      return isAdvertised ? { hostName, fingerprint, protocolVersion } : null;
    },
    get trustedTabletKeys() {
      return [...server.trustedKeys].map((key) => hex.decode(key));
    },
    get pairingCode() {
      return server.pairingPrompt.pairingCode;
    },
    get virtualDisplays() {
      return [...server.displays.values()].map((display) => display.description);
    },
    get connectionCount() {
      return connectionCount;
    },

    acceptConnection(stream) {
      connectionCount += 1;
      if (settings.isRunning) server.acceptStream(stream, handshakeKeyPair);
      else stream.close();
    },
    approvePairing: () => server.approvePairing(),
    declinePairing: () => server.declinePairing(),
    trustTablet(tabletPublicKey) {
      server.trustedKeys.add(hex.encode(tabletPublicKey));
      emitter.emit('changed');
    },
    forgetTablets() {
      server.trustedKeys.clear();
      emitter.emit('changed');
    },
    dropLink: () => server.closeConnections(),
    endSession: () => server.endSessions({ type: 'sessionClose', body: { reason: 'hostEnded' } }),
    setRunning,
    setBusy: (isBusy) => updateSettings({ isBusy }),
    setLatency: (latencyMs) => updateSettings({ latencyMs }),
    setDesktopStatic: (isDesktopStatic) => updateSettings({ isDesktopStatic }),
    setHostName: (hostName) => updateSettings({ hostName }),
    setProtocolVersion: (protocolVersion) => updateSettings({ protocolVersion }),
    setResolution(widthPx, heightPx) {
      updateSettings({ resolution: { widthPx, heightPx } });
      for (const display of server.displays.values()) display.applyMode();
    },
    setHostStatus(status) {
      updateSettings({ status: { ...settings.status, ...status } });
      for (const display of server.displays.values()) display.applyStatus();
    },
    replaceHandshakeKey() {
      handshakeKeyPair = generateKeyPair(crypto);
      emitter.emit('changed');
    },
    dispose: () => setRunning(false),
  };
}
