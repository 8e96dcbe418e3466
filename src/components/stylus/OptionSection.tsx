import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStylusOptions } from '@/hooks/useStylusOptions';

import { Badge } from '../ui/Badge';
import { Section } from '../ui/Section';

/** A section of options that reach the Mac only with Pro. Free users see a badge that says so. */
export function OptionSection(
  props: Omit<ComponentProps<typeof Section>, 'accessory'>,
): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useStylusOptions();
  return <Section {...props} accessory={!isPro && <Badge label={t('proBadge')} tone="accent" />} />;
}
