import { Fragment, type ReactElement } from 'react';
import { create } from 'zustand';

import { AppRoot } from '@/AppRoot';
import { PEN_COOLDOWN_MS } from '@/domain/input/palmFilter';

import type { Scenario } from '../scenarios/types';
import { createSimulation } from '../simulation';

import { mapEscapeToBack, pressEscape, trackViewport } from './browserDevice';
import { applyFontScale } from './fontScale';
import { nobleCrypto } from './nobleCrypto';
import { createPointerCapture } from './pointer/createPointerCapture';
import { DEFAULT_MOUSE_EMULATION } from './pointer/pointerReading';
import { tapThreeFingers } from './pointer/tapThreeFingers';
import { type PreviewHandle, publishHandle } from './previewHandle';
import { preservePreviewParameters } from './previewOptions';
import { Splash } from './Splash';
import { createVideoSurface } from './video/createVideoSurface';
import { WebCodecsDecoder } from './video/webCodecsDecoder';
import { WebCodecsFrameSource } from './video/webCodecsFrameSource';

const useLaunchCount = create(() => 1);

function createPreviewHandle(): PreviewHandle {
  const videoDecoder = new WebCodecsDecoder();
  const mouseEmulation = { ...DEFAULT_MOUSE_EMULATION };
  let frameSource: WebCodecsFrameSource | null = null;
  const simulation = createSimulation({
    crypto: nobleCrypto,
    createFrameSource: () => (frameSource = new WebCodecsFrameSource()),
    videoDecoder,
    VideoSurface: createVideoSurface(videoDecoder),
    PointerCapture: createPointerCapture(mouseEmulation),
  });
  const fakeHosts = [simulation.fakeHost];
  return {
    ...simulation,
    fakeHosts,
    addHost(hostName, attachment) {
      const host = simulation.addHost(hostName, attachment);
      fakeHosts.push(host);
      return host;
    },
    get desktop() {
      return frameSource?.scene.state ?? null;
    },
    mouseEmulation,
    pressBack: pressEscape,
    tapThreeFingers() {
      // A mouse that acts as a pen has just left range, so the fingers would count as a palm.
      if (mouseEmulation.device === 'pen') setTimeout(tapThreeFingers, PEN_COOLDOWN_MS);
      else tapThreeFingers();
    },
    relaunchApp() {
      simulation.fakeSystemUi.isSplashVisible = true;
      useLaunchCount.setState((launchCount) => launchCount + 1);
    },
  };
}

function RelaunchableApp({ handle }: { handle: PreviewHandle }): ReactElement {
  return (
    <Fragment key={useLaunchCount()}>
      <AppRoot services={handle.services} />
      <Splash systemUi={handle.fakeSystemUi} />
    </Fragment>
  );
}

/** Returns the app, for the whole viewport, on a new simulation that `scenario` has prepared. */
export async function createAppPage(
  scenario: Scenario | undefined,
  fontScale: number,
): Promise<ReactElement> {
  const handle = createPreviewHandle();
  trackViewport(handle.fakeDevice);
  mapEscapeToBack(handle.fakeSystemUi);
  applyFontScale(fontScale);
  preservePreviewParameters();
  await scenario?.(handle);
  publishHandle(handle);
  return <RelaunchableApp handle={handle} />;
}
