import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStylusOptions } from '@/hooks/useStylusOptions';

import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

import { OptionSection } from './OptionSection';

const SWITCH_NAMES = ['hoverCursor', 'palmRejection', 'localStrokePreview'] as const;

interface Props {
  /** Layout classes only. */
  className?: string;
}

export function DrawingSwitches({ className }: Props): ReactElement {
  const { t } = useTranslation('stylus');
  const { preferences, updatePreferences } = useStylusOptions();
  return (
    <OptionSection label={t('switches.title')} className={className}>
      <RowGroup className="grow">
        {SWITCH_NAMES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`switches.${name}.title`)}
            description={t(`switches.${name}.description`)}
            isOn={preferences[name]}
            onChange={(isOn) => void updatePreferences({ [name]: isOn })}
          />
        ))}
      </RowGroup>
    </OptionSection>
  );
}
