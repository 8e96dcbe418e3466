import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors, fontFamilies, typeScale } from '@/theme/tokens';

const VARIANT_STYLES = {
  display: { ...typeScale.display, fontFamily: fontFamilies.bold },
  title: { ...typeScale.title, fontFamily: fontFamilies.bold },
  heading: { ...typeScale.heading, fontFamily: fontFamilies.bold },
  subheading: { ...typeScale.subheading, fontFamily: fontFamilies.semibold },
  action: { ...typeScale.body, fontFamily: fontFamilies.semibold },
  emphasis: { ...typeScale.body, fontFamily: fontFamilies.medium },
  body: { ...typeScale.body, fontFamily: fontFamilies.regular },
  caption: { ...typeScale.caption, fontFamily: fontFamilies.regular },
  small: { ...typeScale.small, fontFamily: fontFamilies.medium },
  badge: { ...typeScale.small, fontFamily: fontFamilies.semibold },
  label: { ...typeScale.label, fontFamily: fontFamilies.semibold, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_STYLES;
  color?: ColorName;
  /** Gives digits one width, so that a changing number does not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  isTabular = false,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      {...props}
      style={[VARIANT_STYLES[variant], { color: colors[color] }, isTabular && TABULAR_STYLE]}
    />
  );
}
