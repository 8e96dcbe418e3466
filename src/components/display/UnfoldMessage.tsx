import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from '../ui/FullScreenMessage';
import { IconTile } from '../ui/IconTile';

export function UnfoldMessage({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      graphic={<IconTile icon="book-outline" isLarge />}
      title={t('unfold.title')}
      message={t('unfold.message')}
    >
      {children}
    </FullScreenMessage>
  );
}
