import type { DesktopState } from '../desktop/desktopModel';
import type { FakeHost } from '../host/types';
import type { Simulation } from '../simulation';

import type { MouseEmulation } from './pointer/pointerReading';

const HANDLE_READY_EVENT = 'sparepaneDevReady';

/** What scripts and the control panel drive, as `window.sparepaneDev`. */
export interface PreviewHandle extends Simulation {
  /** `fakeHost`, then every Mac from `addHost`. */
  readonly fakeHosts: readonly FakeHost[];
  /** The desktop of the newest virtual display. Null until one exists. */
  readonly desktop: DesktopState | null;
  /** Assign to its fields to make the mouse act as a finger or a pen. */
  readonly mouseEmulation: MouseEmulation;
  /** Presses Android's Back, as the Escape key does. */
  pressBack(): void;
  tapThreeFingers(): void;
  /** Restarts the app with the same storage, network and Macs. */
  relaunchApp(): void;
}

declare global {
  interface Window {
    sparepaneDev?: PreviewHandle;
  }
}

/** Sets `window.sparepaneDev`, also on the control panel's page when the app is in its iframe. */
export function publishHandle(handle: PreviewHandle): void {
  window.sparepaneDev = handle;
  window.parent.sparepaneDev = handle;
  window.parent.dispatchEvent(new Event(HANDLE_READY_EVENT));
}

export function subscribeToHandle(onPublished: () => void): () => void {
  window.addEventListener(HANDLE_READY_EVENT, onPublished);
  return () => window.removeEventListener(HANDLE_READY_EVENT, onPublished);
}
