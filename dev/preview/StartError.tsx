import type { CSSProperties, ReactElement } from 'react';

import { colors } from '@/theme/tokens';

const PAGE_STYLE: CSSProperties = {
  display: 'grid',
  flex: 1,
  placeContent: 'center',
  gap: 12,
  padding: 24,
  background: colors.background,
  color: colors.primary,
};

export function StartError({ error }: { error: unknown }): ReactElement {
  return (
    <div role="alert" style={PAGE_STYLE}>
      <h1 style={{ fontSize: 24, fontWeight: 700 }}>The preview cannot start</h1>
      <p style={{ maxWidth: 720 }}>{error instanceof Error ? error.message : String(error)}</p>
    </div>
  );
}
