import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HostRowModel } from '@/hooks/useHostRows';

import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { Pulse } from '../ui/Pulse';

import { HostRow } from './HostRow';

function SkeletonRow({ className }: { className: string }): ReactElement {
  return (
    <Pulse>
      <Card className={`flex-row items-center gap-4 px-5 py-[18px] ${className}`}>
        <View className="h-12 w-12 rounded-tile bg-control" />
        <View className="flex-1 gap-2.5">
          <View className="h-3.5 w-2/5 rounded-full bg-control" />
          <View className="h-2.5 w-1/4 rounded-full bg-control" />
        </View>
      </Card>
    </Pulse>
  );
}

interface Props {
  rows: HostRowModel[];
  onConnect(hostId: string): void;
  onCancel(): void;
}

/** The discovered hosts, or skeleton rows while there are none. */
export function HostList({ rows, onConnect, onCancel }: Props): ReactElement {
  if (rows.length === 0) {
    return (
      <>
        <SkeletonRow className="opacity-100" />
        <SkeletonRow className="opacity-60" />
        <SkeletonRow className="opacity-30" />
      </>
    );
  }
  return (
    <>
      {rows.map((row) => (
        <Entrance key={row.hostId}>
          <HostRow row={row} onConnect={onConnect} onCancel={onCancel} />
        </Entrance>
      ))}
    </>
  );
}
