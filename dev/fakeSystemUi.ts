import { createEmitter, type Unsubscribe } from '@/domain/events';
import type { HapticKind, SystemPage, SystemUi } from '@/services/types';

/** Records what the app asks of the system. */
export class FakeSystemUi implements SystemUi {
  private readonly emitter = createEmitter<{ back(): void; pageOpened(page: SystemPage): void }>();
  readonly on = this.emitter.on;
  readonly openedPages: SystemPage[] = [];
  readonly playedHaptics: HapticKind[] = [];
  isSplashVisible = true;
  isLandscapeLocked = false;
  isImmersive = false;
  isKeptAwake = false;
  isWifiLockHeld = false;
  isBackIntercepted = false;

  hideSplashScreen(): void {
    this.isSplashVisible = false;
  }

  lockLandscape(): void {
    this.isLandscapeLocked = true;
  }

  setImmersive(isImmersive: boolean): void {
    this.isImmersive = isImmersive;
  }

  setKeepAwake(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
  }

  setWifiLock(isHeld: boolean): void {
    this.isWifiLockHeld = isHeld;
  }

  openSystemPage(page: SystemPage): void {
    this.openedPages.push(page);
    this.emitter.emit('pageOpened', page);
  }

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push(kind);
  }

  async getRecommendedTimeout(timeoutMs: number): Promise<number> {
    return timeoutMs;
  }

  interceptBack(listener: () => void): Unsubscribe {
    this.isBackIntercepted = true;
    const unsubscribe = this.emitter.on('back', listener);
    return () => {
      this.isBackIntercepted = false;
      unsubscribe();
    };
  }

  pressBack(): void {
    this.emitter.emit('back');
  }
}
