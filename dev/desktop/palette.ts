export const palette = {
  paper: '#fafaf8',
  titleBar: '#ecebe8',
  separator: '#dddcd8',
  text: '#1f2933',
  secondaryText: '#66707a',
  accent: '#0284c7',
  pressedAccent: '#075985',
  penInk: '#0c4a6e',
  touchInk: '#f97316',
} as const;
