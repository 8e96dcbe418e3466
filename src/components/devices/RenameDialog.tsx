import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MAX_DISPLAY_NAME_LENGTH, parseDisplayName } from '@/domain/storage/displayName';
import type { PairedHost } from '@/domain/storage/pairedHost';
import { useStores } from '@/providers/StoresProvider';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface Props {
  host: PairedHost;
  onClose(): void;
}

export function RenameDialog({ host, onClose }: Props): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const renameHost = useStore(useStores().pairedHosts, (state) => state.renameHost);
  const [text, setText] = useState(host.displayName);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const parsedName = parseDisplayName(text);

  async function saveName(): Promise<void> {
    if (parsedName.status !== 'valid') return;
    const isSaved = await renameHost(host.id, parsedName.displayName);
    if (isSaved) onClose();
    else setHasSaveFailed(true);
  }

  function getError(): string | null {
    if (parsedName.status !== 'valid') {
      return t(`rename.${parsedName.status}`, { maxLength: MAX_DISPLAY_NAME_LENGTH });
    }
    return hasSaveFailed ? t('rename.saveFailed') : null;
  }

  return (
    <Dialog
      title={t('rename.title')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:actions.cancel')} onPress={onClose} />
          <Button
            label={t('rename.save')}
            variant="primary"
            isDisabled={parsedName.status !== 'valid'}
            onPress={saveName}
          />
        </>
      }
    >
      <TextField
        label={t('rename.field')}
        value={text}
        hint={t('rename.hint')}
        error={getError()}
        onChangeText={setText}
        onSubmit={saveName}
      />
    </Dialog>
  );
}
