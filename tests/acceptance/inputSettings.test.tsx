import { screen } from '@testing-library/react-native';

import { MotionToolType } from '@/domain/input/rawPointerSample';

import { pairedProScenario } from '../../dev/scenarios/pairing';
import { createPenSample, createTap, createThreeFingerTap } from '../support/pointerSamples';
import {
  advanceTime,
  fireLayoutEvent,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { sendSamples } from '../support/sendSamples';
import { startStreaming } from '../support/startStreaming';

const SURFACE_ID = 'pen-test-surface';
const ON_SURFACE = { xPx: 200, yPx: 200 };
const EMPTY_TITLE = 'Draw something';

const pen = (action, timeMs, fields) =>
  createPenSample(action, timeMs, { ...ON_SURFACE, ...fields });
const sendToSurface = (samples) => sendSamples(samples, SURFACE_ID);
const countInkChunks = () =>
  screen.queryAllByTestId('ink-chunk', { includeHiddenElements: true }).length;

async function openStylusSettings(scenario) {
  const simulation = await renderApp({ scenario, initialUrl: '/settings' });
  fireLayoutEvent(screen.getByTestId(SURFACE_ID), 460, 500);
  return simulation;
}

describe('the options', () => {
  test('carry a Pro badge for a free user only', async () => {
    const { fakeBilling } = await openStylusSettings();
    const freeCount = screen.getAllByText('Pro').length;
    fakeBilling.grantSubscription();
    await advanceTime(0);
    expect(freeCount - screen.getAllByText('Pro').length).toBe(2);
  });

  test.each([
    ['Firm', 'radio', true],
    ['Hover cursor', 'switch', false],
    ['Palm rejection', 'switch', false],
    ['Instant ink', 'switch', true],
  ])('keep a change to %s across a relaunch', async (name, role, checked) => {
    const simulation = await openStylusSettings();
    await pressControl(name, role);
    await relaunchApp(simulation, { initialUrl: '/settings' });
    expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
  });

  test('move the dot along the chosen curve', async () => {
    await openStylusSettings();
    // 100 × 100 dp inside the padding.
    fireLayoutEvent(screen.getByRole('img', { name: /Graph of/ }), 132, 132);
    await pressControl('Firm', 'radio');
    await sendToSurface([pen('down', 0, { pressure: 0.25 })]);
    expect(screen.getByTestId('pressure-dot').props.style.transform).toEqual([
      { translateX: expect.closeTo(4 + 25, 1) },
      { translateY: expect.closeTo(104 - 43.53, 1) },
    ]);
  });

  test('send nothing to the Mac when the pen tries the graph over the stream', async () => {
    const { fakeHost } = await startStreaming({ scenario: pairedProScenario });
    await sendSamples(createThreeFingerTap(0));
    await pressControl('Stylus');
    fireLayoutEvent(screen.getByTestId(SURFACE_ID), 490, 176);
    await sendToSurface([pen('down', 1000), pen('up', 1050)]);
    expect(fakeHost.receivedInputEvents).toEqual([]);
  });
});

describe('the test canvas', () => {
  test('replaces its empty state with a free user’s ink', async () => {
    await openStylusSettings();
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    await sendToSurface([pen('down', 0), pen('move', 5, { xPx: 240 })]);
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
    expect(countInkChunks()).toBe(1);
  });

  test('shows the pressure after the curve, the tilt, the state and the sample rate', async () => {
    await openStylusSettings();
    await pressControl('Firm', 'radio');
    const axes = { pressure: 0.25, tiltRad: Math.PI / 6 };
    await sendToSurface(
      Array.from({ length: 120 }, (_, index) =>
        pen(index === 0 ? 'down' : 'move', (index * 1000) / 240, axes),
      ),
    );
    for (const text of ['44%', '30°', 'Touching', '240 Hz']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows hovering with the hover cursor off', async () => {
    await openStylusSettings();
    await pressControl('Hover cursor', 'switch');
    await sendToSurface([pen('hoverEnter', 0)]);
    expect(screen.getByText('Hovering')).toBeOnTheScreen();
  });

  test('draws nothing for a rejected palm', async () => {
    await openStylusSettings();
    await sendToSurface([pen('hoverEnter', 0), ...createTap(10, ON_SURFACE)]);
    expect(countInkChunks()).toBe(0);
  });

  test('reports a rejected palm for 2.5 s', async () => {
    await openStylusSettings();
    await sendToSurface([pen('hoverEnter', 0), ...createTap(10, ON_SURFACE)]);
    expect(screen.getByText('Palm ignored')).toBeOnTheScreen();

    await advanceTime(2500);
    expect(screen.queryByText('Palm ignored')).toBeNull();
  });

  test('draws the same contact with palm rejection off', async () => {
    await openStylusSettings();
    await pressControl('Palm rejection', 'switch');
    await sendToSurface([pen('hoverEnter', 0), ...createTap(10, ON_SURFACE)]);
    expect(countInkChunks()).toBe(1);
  });

  test('erases with the pen’s eraser', async () => {
    await openStylusSettings();
    await sendToSurface([pen('down', 0), pen('up', 50)]);
    await sendToSurface([pen('down', 900, { toolType: MotionToolType.eraser })]);
    expect(countInkChunks()).toBe(0);
  });

  test('is empty again after Clear', async () => {
    await openStylusSettings();
    await sendToSurface([pen('down', 0), pen('up', 50)]);
    await pressControl('Clear');
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});
