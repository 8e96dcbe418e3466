import { createEmitter } from '../events';

import type { InputEvent } from './inputEvent';
import { InputPipeline } from './inputPipeline';

interface InputConditions {
  isPro: boolean;
  isStreaming: boolean;
  /** The overlay's Input switch. */
  isInputSwitchOn: boolean;
  /** The overlay or a sheet is open. */
  isCovered: boolean;
}

interface InputGateEvents {
  /** `events` were passed to `sendInput`. */
  events(events: readonly InputEvent[]): void;
  /** A press or gesture was withheld because the user lacks Pro. */
  lockedInput(): void;
  overlayGesture(): void;
}

type GateState = 'open' | 'locked' | 'closed';

function getGateState(conditions: InputConditions): GateState {
  if (!conditions.isStreaming || conditions.isCovered) return 'closed';
  if (!conditions.isPro) return 'locked';
  return conditions.isInputSwitchOn ? 'open' : 'closed';
}

/**
 * The only path from pointer samples to the host. The pipeline runs in every state, so palms and
 * overlay gestures are recognized for free users too. It starts closed.
 */
export class InputGate {
  private readonly emitter = createEmitter<InputGateEvents>();
  readonly on = this.emitter.on;
  readonly pipeline: InputPipeline;
  private state: GateState = 'closed';

  constructor(private readonly sendInput: (events: readonly InputEvent[]) => void) {
    this.pipeline = new InputPipeline({
      onEvents: (events) => this.routeEvents(events),
      onOverlayGesture: () => this.emitter.emit('overlayGesture'),
    });
  }

  /** A contact never spans two states: its release goes wherever its `begin` went. */
  setConditions(conditions: InputConditions): void {
    const state = getGateState(conditions);
    if (state === this.state) return;
    this.pipeline.release();
    this.state = state;
  }

  private routeEvents(events: readonly InputEvent[]): void {
    if (this.state === 'open') {
      this.sendInput(events);
      this.emitter.emit('events', events);
    } else if (this.state === 'locked' && events.some(({ phase }) => phase === 'begin')) {
      this.emitter.emit('lockedInput');
    }
  }
}
