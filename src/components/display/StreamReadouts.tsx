import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';

import { Text } from '../ui/Text';

import { LatencyChart } from './LatencyChart';

function Readout({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="min-w-18">
      <Text variant="subheading" isTabular>
        {value}
      </Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** The only subscriber to the full statistics, so they cause renders only while the overlay is open. */
export function StreamReadouts(): ReactElement {
  const { t } = useTranslation('display');
  const statistics = useStore(useStores().session, (state) => state.statistics);
  const unmeasured = t('overlay.unmeasured');
  return (
    <View className="flex-row items-center gap-4 border-l border-border pl-5">
      <Readout
        label={t('overlay.latency')}
        value={
          statistics
            ? t('overlay.latencyValue', { latencyMs: Math.round(statistics.latencyMs) })
            : unmeasured
        }
      />
      <LatencyChart historyMs={statistics?.latencyHistoryMs ?? []} />
      <Readout
        label={t('overlay.frameRate')}
        value={
          statistics ? t('overlay.frameRateValue', { fps: Math.round(statistics.fps) }) : unmeasured
        }
      />
    </View>
  );
}
