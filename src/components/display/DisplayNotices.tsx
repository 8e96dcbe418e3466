import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActiveSession } from '@/domain/session/types';
import { useDisplayNotices } from '@/hooks/useDisplayNotices';
import type { ProPromptKind } from '@/hooks/useProPrompt';

import { PairingCode } from '../connect/PairingCode';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { NoticeStack } from '../ui/NoticeStack';

import { WeakNetworkBanner } from './WeakNetworkBanner';

const ADVICE_APPEARANCES = {
  inputNotPermitted: { icon: 'accessibility-outline', tone: 'warning' },
  rotate: { icon: 'tablet-landscape-outline', tone: 'accent' },
  tip: { icon: 'albums-outline', tone: 'accent' },
} as const;

interface Props {
  stream: ActiveSession;
  /** True while a message covers the picture. Only the pairing code shows above it. */
  isInterrupted: boolean;
  isPortrait: boolean;
  proPrompt: ProPromptKind | null;
  onOpenPro(): void;
  onDismissProPrompt(): void;
}

export function DisplayNotices({
  stream,
  isInterrupted,
  isPortrait,
  proPrompt,
  onOpenPro,
  onDismissProPrompt,
}: Props): ReactElement {
  const { t } = useTranslation('display');
  const { isNetworkWeak, advice, dismissAdvice } = useDisplayNotices(stream, isPortrait);
  const { hostName, pairingCode } = stream;
  const isAdviceVisible = !isInterrupted && pairingCode === null && proPrompt === null;
  return (
    <NoticeStack>
      {!isInterrupted && isNetworkWeak && <WeakNetworkBanner />}
      {pairingCode !== null && (
        <Notice
          icon="shield-checkmark-outline"
          tone="success"
          title={t('paired.title', { hostName })}
          message={t('paired.message')}
        >
          <PairingCode code={pairingCode} />
        </Notice>
      )}
      {!isInterrupted && proPrompt && (
        <Notice
          icon="sparkles-outline"
          tone={proPrompt === 'proHint' ? 'accent' : 'warning'}
          title={t(`${proPrompt}.title`)}
          message={t(`${proPrompt}.message`)}
          inlineAction={
            <Button label={t('proHint.action')} variant="primary" onPress={onOpenPro} />
          }
          onDismiss={onDismissProPrompt}
        />
      )}
      {isAdviceVisible && advice && (
        <Notice
          {...ADVICE_APPEARANCES[advice]}
          title={t(`${advice}.title`)}
          message={t(`${advice}.message`)}
          onDismiss={() => dismissAdvice(advice)}
        />
      )}
    </NoticeStack>
  );
}
