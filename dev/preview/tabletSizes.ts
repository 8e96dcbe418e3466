/** The window sizes, in dp, that screens are checked at. The first is the default. */
export const TABLET_SIZES = [
  { id: '1280x800', name: 'Tablet', width: 1280, height: 800 },
  { id: '1480x924', name: 'Large tablet', width: 1480, height: 924 },
  { id: '960x600', name: 'Small tablet', width: 960, height: 600 },
  { id: '841x701', name: 'Foldable', width: 841, height: 701 },
  { id: '800x1280', name: 'Portrait', width: 800, height: 1280 },
  { id: '640x800', name: 'Split screen', width: 640, height: 800 },
] as const;
