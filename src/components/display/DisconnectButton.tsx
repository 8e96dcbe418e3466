import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

interface Props {
  onPress(): void;
  /** Layout classes only. */
  className?: string;
}

export function DisconnectButton(props: Props): ReactElement {
  const { t } = useTranslation('display');
  return <Button label={t('disconnect')} icon="power" variant="destructive" {...props} />;
}
