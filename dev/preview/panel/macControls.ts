import { PROTOCOL_VERSION } from '@/domain/protocol/constants';

import type { FakeHost } from '../../host/types';
import type { PreviewHandle } from '../previewHandle';

import { type Control, createActions, createChoice, createToggle } from './controlTypes';

const RESOLUTIONS = ['1280 × 800', '1280 × 720', '1024 × 768', '1920 × 1080', '800 × 1280'];
const HOST_NAMES = ['Studio MacBook Pro', 'Office iMac', 'ماك المكتب 🎨'];

function createOptions(values: string[]): Record<string, string> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

function describeResolution(host: FakeHost): Control[] {
  const [display] = host.virtualDisplays;
  if (!display) return [];
  const resolution = `${display.widthPx} × ${display.heightPx}`;
  return [
    createChoice('Resolution', resolution, createOptions([...RESOLUTIONS, resolution]), (value) => {
      const [widthText, heightText] = value.split('×');
      host.setResolution(Number(widthText), Number(heightText));
    }),
  ];
}

/** Returns the Mac that the panel stands for: one that is pairing, has a display, or the first. */
export function findActiveHost({ fakeHost, fakeHosts }: PreviewHandle): FakeHost {
  return (
    fakeHosts.find((host) => host.pairingCode !== null) ??
    fakeHosts.find((host) => host.virtualDisplays.length > 0) ??
    fakeHost
  );
}

export function describeMacControls(handle: PreviewHandle): Control[] {
  const host = findActiveHost(handle);
  const { isRunning, isBusy, latencyMs, isDesktopStatic, status, protocolVersion } = host.settings;
  return [
    ...describeResolution(host),
    {
      kind: 'slider',
      label: 'Added latency',
      value: latencyMs,
      range: { min: 0, max: 400, step: 10 },
      unit: ' ms',
      onChange: (value) => host.setLatency(value),
    },
    createChoice('Name', host.hostName, createOptions([...HOST_NAMES, host.hostName]), (name) =>
      host.setHostName(name),
    ),
    createToggle('Companion running', isRunning, (isOn) => host.setRunning(isOn)),
    createToggle('Busy with another tablet', isBusy, (isOn) => host.setBusy(isOn)),
    createToggle('Static desktop', isDesktopStatic, (isOn) => host.setDesktopStatic(isOn)),
    createToggle('Screen Recording allowed', status.isCapturePermitted, (isCapturePermitted) =>
      host.setHostStatus({ isCapturePermitted }),
    ),
    createToggle('Accessibility allowed', status.isInputPermitted, (isInputPermitted) =>
      host.setHostStatus({ isInputPermitted }),
    ),
    createToggle('Other protocol version', protocolVersion !== PROTOCOL_VERSION, (isOn) =>
      host.setProtocolVersion(isOn ? PROTOCOL_VERSION + 1 : PROTOCOL_VERSION),
    ),
    createActions({
      'Drop link': () => host.dropLink(),
      'End session': () => host.endSession(),
      'Forget tablets': () => host.forgetTablets(),
      'Use a wrong key': () => host.replaceHandshakeKey(),
    }),
  ];
}
