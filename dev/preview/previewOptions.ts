const DEFAULT_SCENARIO_NAME = 'first-run';
const PARAMETER_NAMES = ['scenario', 'panel', 'fontScale'];
const MIN_FONT_SCALE = 0.8;
const MAX_FONT_SCALE = 2;

export interface PreviewOptions {
  scenarioName: string;
  hasPanel: boolean;
  fontScale: number;
}

/** Parses the page's query string. Throws an error whose message lists the valid values. */
export function parsePreviewOptions(search: string, scenarioNames: string[]): PreviewOptions {
  const parameters = new URLSearchParams(search);
  const scenarioName = parameters.get('scenario') ?? DEFAULT_SCENARIO_NAME;
  if (!scenarioNames.includes(scenarioName)) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Known scenarios: ${scenarioNames.join(', ')}.`,
    );
  }
  const fontScaleText = parameters.get('fontScale') ?? '1';
  const fontScale = Number(fontScaleText);
  if (!(fontScale >= MIN_FONT_SCALE && fontScale <= MAX_FONT_SCALE)) {
    throw new Error(
      `fontScale must be a number from ${MIN_FONT_SCALE} to ${MAX_FONT_SCALE}, got "${fontScaleText}".`,
    );
  }
  return { scenarioName, hasPanel: parameters.get('panel') !== 'off', fontScale };
}

/** Adds the preview's parameters to every URL that the router writes, so that a reload keeps them. */
export function preservePreviewParameters(): void {
  const entries = [...new URLSearchParams(location.search)].filter(([name]) =>
    PARAMETER_NAMES.includes(name),
  );
  for (const methodName of ['pushState', 'replaceState'] as const) {
    const writeHistory = history[methodName].bind(history);
    history[methodName] = (state, title, url) => {
      const nextUrl = new URL(url ?? location.href, location.href);
      for (const [name, value] of entries) nextUrl.searchParams.set(name, value);
      writeHistory(state, title, nextUrl);
    };
  }
}
