import { fireEvent, screen } from '@testing-library/react-native';

import { packPointerSamples } from '../../dev/packPointerSamples';

import type { Sample } from './pointerSamples';
import { advanceTime } from './renderApp';

/** Delivers each sample to a capture view as its own batch, then lets the Mac receive the result. */
export async function sendSamples(samples: Sample[], testID = 'pointer-capture') {
  const captureView = screen.getByTestId(testID);
  for (const sample of samples) fireEvent(captureView, 'batch', packPointerSamples([sample]));
  await advanceTime(20);
}
