import { TABLET_SIZES } from './tabletSizes';

const DEFAULT_SCENARIO_NAME = 'first-run';
const PARAMETER_NAMES = ['scenario', 'panel', 'fontScale'];
const MIN_FONT_SCALE = 0.8;
const MAX_FONT_SCALE = 2;

export interface PreviewOptions {
  scenarioName: string;
  hasPanel: boolean;
  fontScale: number;
  /** The tablet frame's entry in `TABLET_SIZES`. */
  sizeId: string;
}

function readChoice(
  parameters: URLSearchParams,
  name: string,
  values: string[],
  defaultValue: string,
): string {
  const value = parameters.get(name) ?? defaultValue;
  if (values.includes(value)) return value;
  throw new Error(`Unknown ${name} "${value}". Known values: ${values.join(', ')}.`);
}

function readFontScale(parameters: URLSearchParams): number {
  const text = parameters.get('fontScale') ?? '1';
  const fontScale = Number(text);
  if (fontScale >= MIN_FONT_SCALE && fontScale <= MAX_FONT_SCALE) return fontScale;
  throw new Error(
    `fontScale must be a number from ${MIN_FONT_SCALE} to ${MAX_FONT_SCALE}, got "${text}".`,
  );
}

/** Parses the page's query string. Throws an error whose message lists the valid values. */
export function parsePreviewOptions(search: string, scenarioNames: string[]): PreviewOptions {
  const parameters = new URLSearchParams(search);
  const sizeIds = TABLET_SIZES.map(({ id }) => id);
  return {
    scenarioName: readChoice(parameters, 'scenario', scenarioNames, DEFAULT_SCENARIO_NAME),
    hasPanel: readChoice(parameters, 'panel', ['on', 'off'], 'on') === 'on',
    fontScale: readFontScale(parameters),
    sizeId: readChoice(parameters, 'size', sizeIds, TABLET_SIZES[0].id),
  };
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
