import type { InputEvent } from '@/domain/input/inputEvent';
import type { Hello } from '@/domain/protocol/handshakePayloads';
import type { Message } from '@/domain/protocol/messages';

import { chooseDisplayMode, type DisplayMode } from './displayMode';
import type { HostContext } from './hostContext';
import { InputInjector } from './inputInjector';
import type { CloseCause, TabletConnection } from './tabletConnection';
import type { FrameSource, VirtualDisplay } from './types';
import { VideoSender } from './videoSender';

/** Windows stay on the display for this long after its tablet is lost or suspended. */
const RETENTION_MS = 60_000;

/** One tablet's virtual display, across that tablet's connections. */
export class ExtendedDisplay {
  private readonly source: FrameSource;
  private readonly videoSender: VideoSender;
  private readonly injector: InputInjector;
  private connection: TabletConnection | null = null;
  private retentionTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private hello: Hello,
    private readonly context: HostContext,
    private readonly onRemoved: () => void,
  ) {
    this.source = context.createFrameSource();
    this.videoSender = new VideoSender(this.source, context);
    this.injector = new InputInjector((event) => {
      context.recordAppliedInput(event);
      this.source.applyInput(event);
    });
  }

  get description(): VirtualDisplay {
    const { deviceId, deviceName, quality } = this.hello;
    return { ...this.mode.config, deviceId, deviceName, mode: 'extended', quality };
  }

  /** Accepts the session on `connection`, and closes the connection that it replaces. */
  attachConnection(connection: TabletConnection): void {
    this.connection?.close();
    clearTimeout(this.retentionTimer);
    this.connection = connection;
    this.hello = connection.hello;
    connection.owner = {
      onMessage: (message) => this.receiveMessage(connection, message),
      onStalled: () => this.injector.releaseAll(),
      onClosed: (cause) => this.detachConnection(cause),
    };
    connection.channel.sendControl({ type: 'sessionAccepted', body: {} });
    this.applyStatus();
    this.applyMode();
  }

  applyStatus(): void {
    const { status } = this.context.settings;
    if (!status.isInputPermitted) this.injector.releaseAll();
    this.connection?.channel.sendControl({ type: 'hostStatus', body: status });
  }

  applyMode(): void {
    if (this.connection) this.videoSender.start(this.connection.channel, this.mode);
  }

  /** Call once the display has no connection. */
  remove(): void {
    clearTimeout(this.retentionTimer);
    this.source.close();
    this.onRemoved();
  }

  private get mode(): DisplayMode {
    return chooseDisplayMode(this.hello, this.context.settings.resolution);
  }

  private receiveMessage(connection: TabletConnection, message: Message): boolean {
    switch (message.type) {
      case 'frameAck':
        this.videoSender.recordAck(message);
        return true;
      case 'keyFrameRequest':
        this.videoSender.requestKeyFrame();
        return true;
      case 'inputBatch':
        this.receiveInput(connection, message.events);
        return true;
      default:
        return false;
    }
  }

  private receiveInput(connection: TabletConnection, events: InputEvent[]): void {
    const isInjected = this.context.settings.status.isInputPermitted && !connection.isInputStale;
    for (const event of events) {
      this.context.recordReceivedInput(event);
      if (isInjected) this.injector.injectEvent(event);
    }
  }

  private detachConnection(cause: CloseCause): void {
    this.connection = null;
    this.videoSender.stop();
    this.injector.releaseAll();
    if (cause === 'userDisconnected') this.remove();
    else this.retentionTimer = setTimeout(() => this.remove(), RETENTION_MS);
  }
}
