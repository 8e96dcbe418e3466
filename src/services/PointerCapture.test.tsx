import { render, screen } from '@testing-library/react-native';

import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

const nativeModule = installFakeExpoModule('DisplaySurface', []);
const { PointerCapture } = jest.requireActual('./PointerCapture');

const BATCH = Uint8Array.of(1);

const getCaptureId = (testID) => screen.getByTestId(testID).props.captureId;
const emitBatch = (captureId) => nativeModule.emit('onPointerBatch', { captureId, batch: BATCH });

test('gives a batch only to the view that captured it', () => {
  const [onDisplayBatch, onCanvasBatch] = [jest.fn(), jest.fn()];
  render(
    <>
      <PointerCapture testID="display" onBatch={onDisplayBatch} />
      <PointerCapture testID="canvas" onBatch={onCanvasBatch} />
    </>,
  );
  emitBatch(getCaptureId('canvas'));
  expect(onCanvasBatch.mock.calls).toEqual([[BATCH]]);
  expect(onDisplayBatch).not.toHaveBeenCalled();
});

test('calls the onBatch of the latest render', () => {
  const onBatch = jest.fn();
  render(<PointerCapture testID="display" onBatch={() => {}} />);
  const captureId = getCaptureId('display');
  screen.rerender(<PointerCapture testID="display" onBatch={onBatch} />);
  emitBatch(captureId);
  expect(onBatch).toHaveBeenCalledWith(BATCH);
});

test('stops listening when it unmounts', () => {
  const onBatch = jest.fn();
  render(<PointerCapture testID="display" onBatch={onBatch} />);
  const captureId = getCaptureId('display');
  screen.unmount();
  emitBatch(captureId);
  expect(onBatch).not.toHaveBeenCalled();
});
