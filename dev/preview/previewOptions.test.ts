import { parsePreviewOptions } from './previewOptions';

const SCENARIO_NAMES = ['first-run', 'paired'];

it('defaults to a first run beside the panel', () => {
  expect(parsePreviewOptions('', SCENARIO_NAMES)).toEqual({
    scenarioName: 'first-run',
    hasPanel: true,
    fontScale: 1,
    sizeId: '1280x800',
  });
});

it('reads every parameter', () => {
  const search = '?scenario=paired&panel=off&fontScale=1.3&size=960x600';
  expect(parsePreviewOptions(search, SCENARIO_NAMES)).toEqual({
    scenarioName: 'paired',
    hasPanel: false,
    fontScale: 1.3,
    sizeId: '960x600',
  });
});

it('lists the known scenarios for an unknown one', () => {
  expect(() => parsePreviewOptions('?scenario=constructor', SCENARIO_NAMES)).toThrow(
    'Unknown scenario "constructor". Known values: first-run, paired.',
  );
});

it.each(['large', '', '130'])('rejects fontScale "%s"', (text) => {
  expect(() => parsePreviewOptions(`?fontScale=${text}`, SCENARIO_NAMES)).toThrow(
    'fontScale must be a number from 0.8 to 2',
  );
});
