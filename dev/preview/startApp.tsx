import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import { AppRoot } from '@/AppRoot';

import type { Scenario } from '../scenarios/types';
import { createSimulation } from '../simulation';
import { mapEscapeToBack, pressEscape, trackViewport } from './browserDevice';
import { applyFontScale } from './fontScale';
import { nobleCrypto } from './nobleCrypto';
import { createPointerCapture } from './pointer/createPointerCapture';
import { DEFAULT_MOUSE_EMULATION } from './pointer/pointerReading';
import { HANDLE_READY_EVENT, type PreviewHandle } from './previewHandle';
import { preservePreviewParameters } from './previewOptions';
import { createVideoSurface } from './video/createVideoSurface';
import { WebCodecsDecoder } from './video/webCodecsDecoder';
import { WebCodecsFrameSource } from './video/webCodecsFrameSource';

const useLaunchCount = create(() => 1);

function createPreviewHandle(): PreviewHandle {
  const videoDecoder = new WebCodecsDecoder();
  const mouseEmulation = { ...DEFAULT_MOUSE_EMULATION };
  let frameSource: WebCodecsFrameSource | null = null;
  return {
    ...createSimulation({
      crypto: nobleCrypto,
      createFrameSource: () => (frameSource = new WebCodecsFrameSource()),
      videoDecoder,
      VideoSurface: createVideoSurface(videoDecoder),
      PointerCapture: createPointerCapture(mouseEmulation),
    }),
    get desktop() {
      return frameSource?.scene.state ?? null;
    },
    mouseEmulation,
    pressBack: pressEscape,
    relaunchApp() {
      history.replaceState(null, '', '/');
      useLaunchCount.setState((launchCount) => launchCount + 1);
    },
  };
}

/** Runs the app in the whole viewport, on a new simulation that `scenario` has prepared. */
export async function startApp(scenario: Scenario | undefined, fontScale: number): Promise<void> {
  const handle = createPreviewHandle();
  trackViewport(handle.fakeDevice);
  mapEscapeToBack(handle.fakeSystemUi);
  applyFontScale(fontScale);
  preservePreviewParameters();
  await scenario?.(handle);

  window.sparepaneDev = handle;
  window.parent.dispatchEvent(new Event(HANDLE_READY_EVENT));
  registerRootComponent(function PreviewRoot(): ReactElement {
    return <AppRoot key={useLaunchCount()} services={handle.services} />;
  });
}
