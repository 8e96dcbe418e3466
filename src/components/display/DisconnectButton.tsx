import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function DisconnectButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('display');
  return <Button label={t('disconnect')} icon="power" variant="destructive" onPress={onPress} />;
}
