import '@expo/metro-runtime';

import { scenarios } from '../scenarios/scenarios';
import { parsePreviewOptions } from './previewOptions';
import { startApp } from './startApp';
import { isH264Supported } from './video/h264';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search, Object.keys(scenarios));
  if (!(await isH264Supported())) {
    throw new Error(
      'This browser cannot encode and decode H.264 with WebCodecs. Open the preview on localhost in Chromium, Chrome or Edge.',
    );
  }
  await startApp(scenarios[options.scenarioName], options.fontScale);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
});
