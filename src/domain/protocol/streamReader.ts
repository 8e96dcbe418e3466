import type { Emitter } from '../events';
import type { VideoFrame } from '../video/types';

import { FrameAssembler } from './frameAssembler';
import { createViolation } from './linkError';
import type { Message } from './messages';
import type { HostLinkEvents } from './types';

/** Turns the messages of an accepted session into link events. */
export class StreamReader {
  private readonly assembler = new FrameAssembler();
  private hasConfig = false;
  /** True while assembling a frame that began under the previous `streamConfig`. */
  private isFrameOutdated = false;

  constructor(
    private readonly emitter: Emitter<HostLinkEvents>,
    private readonly discardFrame: (frame: VideoFrame) => void,
  ) {}

  receiveMessage(message: Message): void {
    switch (message.type) {
      case 'frameStart':
        if (!this.hasConfig) throw createViolation('frameStart is illegal before streamConfig');
        return this.deliverFrame(this.assembler.startFrame(message));
      case 'frameContinuation':
        return this.deliverFrame(this.assembler.continueFrame(message.fragment));
      case 'streamConfig':
        this.hasConfig = true;
        this.isFrameOutdated = this.assembler.isAssembling;
        return this.emitter.emit('streamConfig', message.body);
      case 'hostStatus':
        return this.emitter.emit('hostStatus', message.body);
      default:
        throw createViolation(`${message.type} is illegal in state accepted`);
    }
  }

  private deliverFrame(frame: VideoFrame | null): void {
    if (!frame) return;
    if (this.isFrameOutdated) this.discardFrame(frame);
    else this.emitter.emit('videoFrame', frame);
    this.isFrameOutdated = false;
  }
}
