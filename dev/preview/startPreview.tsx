import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { fontAssets } from '@/theme/fonts';

import { scenarios } from '../scenarios/scenarios';

import { createAppPage } from './createAppPage';
import { PanelPage } from './panel/PanelPage';
import { parsePreviewOptions } from './previewOptions';
import { StartError } from './StartError';
import { isH264Supported } from './video/h264';

async function createPage(): Promise<ReactElement> {
  const scenarioNames = Object.keys(scenarios);
  const options = parsePreviewOptions(location.search, scenarioNames);
  if (!(await isH264Supported())) {
    throw new Error(
      'This browser cannot encode and decode H.264 with WebCodecs. Open the preview on localhost, in Chromium or Chrome.',
    );
  }
  if (!options.hasPanel) return createAppPage(scenarios[options.scenarioName], options.fontScale);
  await loadFonts(fontAssets);
  return <PanelPage options={options} scenarioNames={scenarioNames} />;
}

/** Renders the control panel's page, the app alone, or the reason why neither can start. */
export async function startPreview(): Promise<void> {
  const page = await createPage().catch((error: unknown) => <StartError error={error} />);
  registerRootComponent(() => page);
}
