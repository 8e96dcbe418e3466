import type { InputEvent } from './inputEvent';
import { computeLean } from './tilt';

const RATE_WINDOW_MS = 250;

interface PenReading {
  state: 'away' | 'hovering' | 'touching' | 'erasing' | 'sideButton';
  /** 0–1, after the pressure curve. Null unless the pen is in contact. */
  pressure: number | null;
  /** Null while the pen is out of range. */
  leanDeg: number | null;
  /** The rate of the latest `RATE_WINDOW_MS` of contact. Null until one has been measured. */
  sampleRateHz: number | null;
}

function getPenState({ phase, toolType, button }: InputEvent): PenReading['state'] {
  if (phase === 'exit' || phase === 'cancel') return 'away';
  if (phase === 'hover' || phase === 'end') return 'hovering';
  if (toolType === 'eraser') return 'erasing';
  return button === 'secondary' ? 'sideButton' : 'touching';
}

/** Summarizes pen events for the test canvas. */
export class PenMonitor {
  private lastEvent: InputEvent | null = null;
  private windowStartMs = 0;
  private windowSampleCount = 0;
  private sampleRateHz: number | null = null;

  addEvent(event: InputEvent): void {
    if (event.type !== 'pen') return;
    this.lastEvent = event;
    if (event.phase === 'begin') this.startWindow(event.t);
    if (event.phase !== 'move') return;

    this.windowSampleCount += 1;
    const elapsedMs = event.t - this.windowStartMs;
    if (elapsedMs < RATE_WINDOW_MS) return;
    this.sampleRateHz = Math.round((this.windowSampleCount * 1000) / elapsedMs);
    this.startWindow(event.t);
  }

  getReading(): PenReading {
    const { lastEvent, sampleRateHz } = this;
    const state = lastEvent ? getPenState(lastEvent) : 'away';
    if (!lastEvent || state === 'away') {
      return { state, pressure: null, leanDeg: null, sampleRateHz };
    }
    return {
      state,
      pressure: state === 'hovering' ? null : lastEvent.pressure,
      leanDeg: computeLean(lastEvent).angleDeg,
      sampleRateHz,
    };
  }

  private startWindow(timeMs: number): void {
    this.windowStartMs = timeMs;
    this.windowSampleCount = 0;
  }
}
