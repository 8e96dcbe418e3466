import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { TitledText } from './TitledText';

interface Props {
  icon: IconName;
  title: string;
  description: string;
}

/** A row for a `RowGroup` that only informs. */
export function InfoRow({ icon, title, description }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-4 py-4">
      <IconTile icon={icon} />
      <TitledText title={title} description={description} />
    </View>
  );
}
