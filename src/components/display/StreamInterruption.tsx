import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SILENCE_TIMEOUT_MS } from '@/domain/protocol/constants';
import type { ActiveSession } from '@/domain/session/types';

import { Backdrop } from '../ui/Backdrop';
import { CountdownBar } from '../ui/CountdownBar';
import { FullScreenMessage } from '../ui/FullScreenMessage';
import { IconTile } from '../ui/IconTile';
import { Spinner } from '../ui/Spinner';

import { DisconnectButton } from './DisconnectButton';
import { UnfoldMessage } from './UnfoldMessage';

type Interruption = 'folded' | 'reconnecting' | 'captureNotPermitted' | 'waiting';

/** Returns why there is no live picture, or null if there is one. */
export function getInterruption(stream: ActiveSession, isFolded: boolean): Interruption | null {
  if (isFolded) return 'folded';
  if (stream.state === 'reconnecting') return 'reconnecting';
  if (!stream.hostStatus.isCapturePermitted) return 'captureNotPermitted';
  return stream.hasPicture ? null : 'waiting';
}

interface Props {
  kind: Interruption;
  stream: ActiveSession;
  onDisconnect(): void;
}

/** Covers the picture. While reconnecting, the last picture shows through, dimmed. */
export function StreamInterruption({ kind, stream, onDisconnect }: Props): ReactElement {
  const { t } = useTranslation('display');
  const expiresAt = stream.state === 'reconnecting' ? stream.expiresAt : null;
  return (
    <View className="absolute inset-0 bg-scrim">
      {kind !== 'reconnecting' && <Backdrop />}
      {kind === 'folded' ? (
        <UnfoldMessage>
          <DisconnectButton onPress={onDisconnect} />
        </UnfoldMessage>
      ) : (
        <FullScreenMessage
          graphic={
            kind === 'captureNotPermitted' ? (
              <IconTile icon="videocam-off-outline" tone="warning" isLarge />
            ) : (
              <Spinner isLarge />
            )
          }
          hasPanel={kind === 'reconnecting'}
          title={t(`${kind}.title`, { hostName: stream.hostName })}
          message={t(`${kind}.message`, { hostName: stream.hostName })}
        >
          {expiresAt !== null && (
            <View className="self-stretch">
              <CountdownBar endsAt={expiresAt} durationMs={SILENCE_TIMEOUT_MS} />
            </View>
          )}
          <DisconnectButton onPress={onDisconnect} />
        </FullScreenMessage>
      )}
    </View>
  );
}
