import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, illustrationColors as palette } from '@/theme/tokens';

import { FLOURISH_PATH } from './flourishPath';
import { Illustration } from './Illustration';

const LAPTOP_BODY = { x: 16, y: 2, width: 232, height: 152, rx: 11 };
const LAPTOP_SCREEN = { x: 23, y: 9, width: 218, height: 138, rx: 5 };
const LAPTOP_BASE_PATH = 'M0 154h264a9 9 0 0 1-9 9H9a9 9 0 0 1-9-9Z';
const TABLET_BODY = { x: 272, y: 50, width: 164, height: 112, rx: 13 };
const TABLET_SCREEN = { x: 279, y: 57, width: 150, height: 98, rx: 7 };
const TABLET_CENTER = { cx: 354, cy: 106 };

/** One wallpaper and one window run across both screens. */
function SharedDesktop(): ReactElement {
  const wallpaperId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient
          id={wallpaperId}
          gradientUnits="userSpaceOnUse"
          x1={23}
          y1={9}
          x2={429}
          y2={155}
        >
          <Stop offset={0} stopColor={palette.wallpaperStart} />
          <Stop offset={0.55} stopColor={palette.wallpaperMiddle} />
          <Stop offset={1} stopColor={palette.wallpaperEnd} />
        </LinearGradient>
      </Defs>
      <Rect {...LAPTOP_SCREEN} fill={`url(#${wallpaperId})`} />
      <Rect {...TABLET_SCREEN} fill={`url(#${wallpaperId})`} />
      <Rect x={40} y={26} width={98} height={72} rx={6} fill={palette.paper} opacity={0.2} />
      <Path
        d="M52 46h52M52 60h74M52 74h40"
        stroke={palette.paper}
        strokeOpacity={0.35}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M241 70h-61a6 6 0 0 0-6 6v56a6 6 0 0 0 6 6h61Z" fill={palette.paper} />
      <Path d="M279 70h97a6 6 0 0 1 6 6v56a6 6 0 0 1-6 6h-97Z" fill={palette.paper} />
      <Path d="M174 84h67M279 84h103" stroke={palette.paperDetail} strokeOpacity={0.6} />
      {[183, 191, 199].map((cx) => (
        <Circle key={cx} cx={cx} cy={77} r={2.4} fill={palette.paperDetail} />
      ))}
      <Path
        d="M186 98h42M186 110h30M186 122h36"
        stroke={palette.paperDetail}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <G transform="translate(285 96) scale(0.2 0.26)">
        <Path d={FLOURISH_PATH} fill={palette.ink} />
      </G>
      <G transform="translate(363 111) rotate(-54)">
        <Path
          d="M0 0l12-3.6h70a3.6 3.6 0 0 1 0 7.2H12Z"
          fill={palette.paper}
          stroke={colors.background}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d="M26 0h12" stroke={palette.paperDetail} strokeWidth={2.4} strokeLinecap="round" />
      </G>
    </G>
  );
}

function SearchingScreens(): ReactElement {
  return (
    <G>
      <Rect {...LAPTOP_SCREEN} fill={colors.card} />
      <Rect {...TABLET_SCREEN} fill={colors['accent-tint']} />
      <Circle {...TABLET_CENTER} r={6} fill={colors['accent-fill']} />
      <G fill="none" stroke={colors['accent-fill']} strokeWidth={2}>
        <Circle {...TABLET_CENTER} r={19} strokeOpacity={0.6} />
        <Circle {...TABLET_CENTER} r={35} strokeOpacity={0.25} />
      </G>
    </G>
  );
}

interface Props {
  variant: 'connected' | 'searching' | 'cable';
}

export function DevicesIllustration({ variant }: Props): ReactElement {
  const isSearching = variant === 'searching';
  return (
    <Illustration width={438} height={variant === 'cable' ? 196 : 165}>
      {variant === 'cable' && (
        <G fill="none" stroke={colors.accent}>
          <Path d="M226 168c0 34 128 34 128 0" strokeWidth={3} />
          <Path d="M226 163v9M354 162v10" strokeWidth={9} />
        </G>
      )}
      <G fill={colors.background} stroke={palette.bezel} strokeWidth={2}>
        <Rect {...LAPTOP_BODY} strokeDasharray={isSearching ? '6 6' : undefined} />
        <Rect {...TABLET_BODY} />
      </G>
      <Path d={LAPTOP_BASE_PATH} fill={colors.track} />
      {isSearching ? <SearchingScreens /> : <SharedDesktop />}
    </Illustration>
  );
}
