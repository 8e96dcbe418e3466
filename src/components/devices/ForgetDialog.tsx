import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PairedHost } from '@/domain/storage/pairedHost';
import { useStores } from '@/providers/StoresProvider';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface Props {
  host: PairedHost;
  onClose(): void;
}

export function ForgetDialog({ host, onClose }: Props): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const forgetHost = useStore(useStores().pairedHosts, (state) => state.forgetHost);

  function confirmForget(): void {
    onClose();
    void forgetHost(host.id);
  }

  return (
    <Dialog
      title={t('forget.title', { hostName: host.displayName })}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:actions.cancel')} onPress={onClose} />
          <Button label={t('forget.action')} variant="destructive" onPress={confirmForget} />
        </>
      }
    >
      <Text color="secondary">{t('forget.message')}</Text>
    </Dialog>
  );
}
