import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import type { Preferences } from '@/domain/storage/preferences';
import { type InputGateOptions, useInputGate } from '@/hooks/useInputGate';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { StoresProvider } from '@/providers/StoresProvider';

import { packPointerSamples } from '../../dev/packPointerSamples';
import { seedPairing, seedPreferences } from '../../dev/seedStorage';

import { advanceTimers } from './advanceTimers';
import { launchStores, startSimulation } from './launchStores';
import type { Sample } from './pointerSamples';

/** The props of an `InputLayer` over a picture that fills the screen. */
export const INPUT_LAYER_PROPS = {
  viewSizeDp: { width: 1280, height: 800 },
  pictureRectDp: { x: 0, y: 0, width: 1280, height: 800 },
  isInputSwitchOn: true,
  isCovered: false,
  onOverlayGesture() {},
  onLockedInput() {},
};

/** Streams for a Pro user without rendering. `wrapper` provides the services and stores. */
export async function launchProStream(preferences: Partial<Preferences> = {}) {
  const simulation = await startSimulation();
  simulation.fakeBilling.grantSubscription();
  await seedPairing(simulation);
  await seedPreferences(simulation, preferences);
  const app = await launchStores(simulation);
  await app.tapHost();
  await advanceTimers(100);
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider value={app.services}>
      <StoresProvider value={app.stores}>{children}</StoresProvider>
    </ServicesProvider>
  );
  return { ...app, wrapper };
}

/** Mounts Display's input gate, and nothing else, on the real stores and link. */
export async function startStreamingInput(initialChanges: Partial<InputGateOptions> = {}) {
  const app = await launchProStream();
  app.fakeHost.setDesktopStatic(true);
  let options = { ...INPUT_LAYER_PROPS, ...initialChanges };
  const { result, rerender, unmount } = renderHook(() => useInputGate(options), {
    wrapper: app.wrapper,
  });

  return {
    ...app,
    unmount,
    feedBatch: (samples: Sample[]) =>
      result.current.pipeline.handleBatch(packPointerSamples(samples)),
    setOptions(changes: Partial<InputGateOptions>) {
      options = { ...options, ...changes };
      rerender(undefined);
    },
  };
}
