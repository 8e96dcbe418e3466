import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/domain/input/pictureMapping';
import type { ActiveSession } from '@/domain/session/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/providers/ServicesProvider';

interface Props {
  stream: ActiveSession;
  /** Null until the stream's size is known. The surface then fills the screen. */
  rectDp: Rect | null;
  /** For screen readers, which keep the three-finger tap for themselves. */
  onShowControls(): void;
}

/** The video surface. It stays mounted for the whole stream, since a new surface costs a key frame. */
export function Picture({ stream, rectDp, onShowControls }: Props): ReactElement {
  const { t } = useTranslation('display');
  const { VideoSurface } = useServices();
  const { hostName, hasPicture, state } = stream;
  useAnnouncement(hasPicture && state === 'streaming' ? t('connected', { hostName }) : null);
  return (
    <View
      accessible
      role="img"
      aria-label={t('picture', { hostName })}
      accessibilityActions={[{ name: 'activate', label: t('showControls') }]}
      onAccessibilityAction={onShowControls}
      testID={hasPicture ? 'video-viewport' : undefined}
      style={[
        StyleSheet.absoluteFill,
        rectDp && { left: rectDp.x, top: rectDp.y, width: rectDp.width, height: rectDp.height },
      ]}
    >
      <VideoSurface style={StyleSheet.absoluteFill} />
    </View>
  );
}
