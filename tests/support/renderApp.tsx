import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppShell } from '@/components/start/AppShell';

import type { Scenario } from '../../dev/scenarios/types';

import { createTestSimulation, type TestSimulation } from './createTestSimulation';

const TIME_STEP_MS = 100;

/** Advances fake timers in steps, so that React commits between them as it would on a device. */
export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIME_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Advances fake timers until `condition` holds, and throws if `timeoutMs` passes first. */
export async function advanceUntil(condition: () => boolean, timeoutMs = 10_000) {
  for (let elapsedMs = 0; !condition(); elapsedMs += TIME_STEP_MS) {
    if (elapsedMs >= timeoutMs) throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
    await advanceTime(TIME_STEP_MS);
  }
}

export function waitForText(text: string | RegExp, timeoutMs?: number) {
  return advanceUntil(() => screen.queryAllByText(text).length > 0, timeoutMs);
}

export function fireLayoutEvent(
  element: Parameters<typeof fireEvent>[0],
  width: number,
  height: number,
) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** Presses the control with this accessible name, then lets pending promises settle. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'switch' | 'radio' = 'button',
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Presses a dialog's button, which is rendered after the one of the same name that opened it. */
export async function confirmDialog(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(0);
}

export interface RenderOptions {
  scenario?: Scenario;
  initialUrl?: string;
  /** Called after each React commit. */
  onCommit?(): void;
}

async function launchApp(simulation: TestSimulation, options: RenderOptions) {
  render(
    <Profiler id="app" onRender={() => options.onCommit?.()}>
      <AppShell services={simulation.services}>
        <ExpoRoot context={getMockContext('./app')} location={options.initialUrl ?? '/'} />
      </AppShell>
    </Profiler>,
  );
  await advanceTime(0);
}

/** Starts the whole app under fake timers, on a 1280 × 800 dp tablet with a simulated Mac. */
export async function renderApp(options: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00') });
  const simulation = createTestSimulation();
  await options.scenario?.(simulation);
  await launchApp(simulation, options);
  return simulation;
}

/** Closes the app and starts it again with the same storage, network and Macs. */
export async function relaunchApp(simulation: TestSimulation, options: RenderOptions = {}) {
  screen.unmount();
  await advanceTime(0);
  await launchApp(simulation, options);
}
