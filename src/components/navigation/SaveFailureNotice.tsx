import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';

import { Notice } from '../ui/Notice';
import { NoticeStack } from '../ui/NoticeStack';

export function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { hasSaveFailed, dismissSaveFailure } = useStore(useStores().saveStatus);
  if (!hasSaveFailed) return null;
  return (
    <NoticeStack>
      <Notice
        icon="save-outline"
        tone="error"
        title={t('saveFailed.title')}
        message={t('saveFailed.message')}
        onDismiss={dismissSaveFailure}
      />
    </NoticeStack>
  );
}
