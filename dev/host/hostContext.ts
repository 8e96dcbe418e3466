import type { InputEvent } from '@/domain/input/inputEvent';

import type { FakeHostOptions, HostSettings } from './types';

/** What the displays of one simulated Mac share. */
export interface HostContext extends Required<
  Pick<FakeHostOptions, 'createFrameSource' | 'createFlowControl'>
> {
  readonly settings: Readonly<HostSettings>;
  recordReceivedInput(event: InputEvent): void;
  recordAppliedInput(event: InputEvent): void;
}
