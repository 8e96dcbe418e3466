import type { DesktopState } from '../desktop/desktopModel';
import type { Simulation } from '../simulation';
import type { MouseEmulation } from './pointer/pointerReading';

/** What scripts and the control panel drive, as `window.sparepaneDev`. */
export interface PreviewHandle extends Simulation {
  /** The desktop of the newest virtual display. Null until one exists. */
  readonly desktop: DesktopState | null;
  /** Assign to its fields to make the mouse act as a finger or a pen. */
  readonly mouseEmulation: MouseEmulation;
  /** Presses Android's Back, as the Escape key does. */
  pressBack(): void;
  /** Restarts the app with the same storage, network and Macs. */
  relaunchApp(): void;
}

/** Dispatched on the parent window once `window.sparepaneDev` is set. */
export const HANDLE_READY_EVENT = 'sparepaneDevReady';

declare global {
  interface Window {
    sparepaneDev?: PreviewHandle;
  }
}
