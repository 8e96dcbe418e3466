import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { TitledText } from './TitledText';

interface Props {
  icon?: IconName;
  title: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** Replaces `title` for screen readers, where several rows share one title. */
  accessibilityLabel?: string;
}

/** A row for a `RowGroup`. The whole row is the switch's touch target. */
export function SwitchRow({
  icon,
  title,
  description,
  isOn,
  onChange,
  accessibilityLabel = title,
}: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      className="min-h-15 flex-row items-center gap-4 py-3 active:opacity-70"
    >
      {icon && <Icon name={icon} color="secondary" />}
      <TitledText title={title} description={description} />
      <SwitchTrack isOn={isOn} />
    </Pressable>
  );
}
