import { screen } from '@testing-library/react-native';

import { applyDesktopInput, createDesktopState } from '../../dev/desktop/desktopModel';
import { desktopLayout, getPointInRect } from '../../dev/desktop/layout';
import { pairedProScenario } from '../../dev/scenarios/pairing';
import { describeEvents } from '../support/pipelineHarness';
import {
  createEdgeSwipe,
  createFingerSample as finger,
  createPenSample as pen,
  createTap,
  createThreeFingerTap,
  getOffsetPosition,
} from '../support/pointerSamples';
import { advanceTime, pressControl, relaunchApp } from '../support/renderApp';
import { sendSamples } from '../support/sendSamples';
import { startStreaming, waitForPicture } from '../support/startStreaming';

const PRO_HINT = 'Touch and draw with Pro';

const startProStreaming = () => startStreaming({ scenario: pairedProScenario });

describe('a free user', () => {
  test('acceptance check 6: a tap does not click on the Mac, and the Pro hint appears once', async () => {
    const { fakeHost } = await startStreaming();

    await sendSamples(createTap(0));
    expect(screen.getByText(PRO_HINT)).toBeOnTheScreen();
    await pressControl('Dismiss');
    await sendSamples(createTap(5000));

    expect(screen.queryByText(PRO_HINT)).toBeNull();
    expect(fakeHost.receivedInputEvents).toEqual([]);
  });

  test('does not get the hint again after a relaunch', async () => {
    const simulation = await startStreaming();
    await sendSamples([pen('down', 0), pen('up', 50)]);
    expect(screen.getByText(PRO_HINT)).toBeOnTheScreen();

    await relaunchApp(simulation);
    await waitForPicture();
    await sendSamples(createTap(9000));

    expect(screen.queryByText(PRO_HINT)).toBeNull();
  });

  test('opens the overlay with three fingers, without the hint', async () => {
    await startStreaming();
    await sendSamples(createThreeFingerTap(0));
    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
    expect(screen.queryByText(PRO_HINT)).toBeNull();
  });
});

describe('a Pro user', () => {
  test('acceptance check 7: a tap on a button in the picture clicks it on the Mac', async () => {
    const { fakeHost } = await startProStreaming();
    const desktop = createDesktopState();
    const { x, y } = getPointInRect(desktopLayout.counterButton);

    await sendSamples(createTap(0, { xPx: x * 2560, yPx: y * 1600 }));

    fakeHost.appliedInputEvents.forEach((event) => applyDesktopInput(desktop, event));
    expect(desktop.counter.clickCount).toBe(1);
  });

  test('acceptance check 8: with a palm resting, only the stylus stroke reaches the Mac', async () => {
    const { fakeHost } = await startProStreaming();

    await sendSamples([
      finger('down', 0, getOffsetPosition(40, 30)),
      pen('hoverEnter', 40),
      pen('hoverExit', 200),
      pen('down', 200),
      finger('move', 300, getOffsetPosition(50, 30)),
      pen('move', 300, getOffsetPosition(10)),
      pen('up', 400, getOffsetPosition(20)),
      finger('up', 450, getOffsetPosition(50, 30)),
    ]);

    expect(describeEvents(fakeHost.receivedInputEvents)).toEqual([
      'pen hover',
      'pen begin',
      'pen move',
      'pen end',
    ]);
  });

  test('draws without a React commit anywhere in the app', async () => {
    const onCommit = jest.fn();
    const { fakeHost } = await startStreaming({ scenario: pairedProScenario, onCommit });
    await advanceTime(2000);
    onCommit.mockClear();

    for (let index = 0; index < 50; index += 1) {
      await sendSamples([pen(index === 0 ? 'down' : 'move', index * 20, getOffsetPosition(index))]);
    }

    expect(fakeHost.receivedInputEvents).toHaveLength(50);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('touches the right point of a letterboxed picture', async () => {
    const { fakeHost } = await startProStreaming();
    fakeHost.setResolution(1920, 1080);
    await advanceTime(200);

    await sendSamples([...createTap(0, { yPx: 40 }), ...createTap(1000, { yPx: 80 })]);

    expect(fakeHost.receivedInputEvents).toMatchObject([
      { x: 0.5, y: 0 },
      { x: 0.5, y: 0 },
    ]);
  });

  test('opens the overlay with an edge swipe, and the Mac gets nothing', async () => {
    const { fakeHost } = await startProStreaming();
    await sendSamples(createEdgeSwipe(0, 'right'));
    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
    expect(fakeHost.receivedInputEvents).toEqual([]);
  });

  test('sends nothing with the Input switch off', async () => {
    const { fakeHost } = await startProStreaming();
    await sendSamples(createThreeFingerTap(0));
    await pressControl('Input', 'switch');
    await pressControl('Hide controls');

    await sendSamples([...createTap(1000), pen('down', 2000), pen('up', 2050)]);

    expect(fakeHost.receivedInputEvents).toEqual([]);
  });

  test('changes the curve over the stream, and the next stroke uses it', async () => {
    const { fakeHost } = await startProStreaming();
    await sendSamples(createThreeFingerTap(0));
    await pressControl('Stylus');
    await pressControl('Soft', 'radio');
    await pressControl('Close');

    await sendSamples([pen('down', 2000, { pressure: 0.25 })]);

    expect(fakeHost.receivedInputEvents).toMatchObject([{ pressure: expect.closeTo(0.1088, 4) }]);
  });
});
