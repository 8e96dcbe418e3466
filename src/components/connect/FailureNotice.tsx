import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailedSession, SessionErrorCode } from '@/domain/session/types';
import { useFailureActions } from '@/hooks/useFailureActions';

import { ForgetDialog } from '../devices/ForgetDialog';
import { Button } from '../ui/Button';
import { Entrance } from '../ui/Entrance';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/tones';

const APPEARANCES: Record<SessionErrorCode, { icon: IconName; tone: Tone }> = {
  declined: { icon: 'hand-left-outline', tone: 'error' },
  approvalTimeout: { icon: 'timer-outline', tone: 'warning' },
  versionMismatch: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  identityChanged: { icon: 'shield-half-outline', tone: 'error' },
  unreachable: { icon: 'unlink-outline', tone: 'warning' },
  hostBusy: { icon: 'hourglass-outline', tone: 'warning' },
  connectionLost: { icon: 'unlink-outline', tone: 'error' },
  hostEnded: { icon: 'power-outline', tone: 'neutral' },
  videoUnsupported: { icon: 'tv-outline', tone: 'error' },
  protocolViolation: { icon: 'shield-half-outline', tone: 'error' },
};

interface Props {
  failure: FailedSession;
  onHotspotHelp(): void;
}

export function FailureNotice({ failure, onHotspotHelp }: Props): ReactElement {
  const { t } = useTranslation('connect');
  const { conflictingHost, retry, pairAsDifferentHost, dismiss } = useFailureActions(failure);
  const [isForgetOpen, setIsForgetOpen] = useState(false);
  const { errorCode, hostName } = failure;
  return (
    <Entrance offsetYDp={-12}>
      <Notice
        {...APPEARANCES[errorCode]}
        title={t(`errors.${errorCode}.title`, { hostName })}
        message={t(`errors.${errorCode}.message`, { hostName })}
        onDismiss={dismiss}
      >
        {retry && <Button label={t('errorActions.tryAgain')} icon="refresh" onPress={retry} />}
        {errorCode === 'unreachable' && (
          <Button
            label={t('errorActions.hotspotHelp')}
            icon="radio-outline"
            onPress={onHotspotHelp}
          />
        )}
        {conflictingHost && (
          <Button
            label={t('errorActions.forget')}
            icon="trash-outline"
            variant="destructive"
            onPress={() => setIsForgetOpen(true)}
          />
        )}
        {pairAsDifferentHost && (
          <Button label={t('errorActions.pairAsDifferent')} onPress={pairAsDifferentHost} />
        )}
      </Notice>
      {isForgetOpen && conflictingHost && (
        <ForgetDialog host={conflictingHost} onClose={() => setIsForgetOpen(false)} />
      )}
    </Entrance>
  );
}
