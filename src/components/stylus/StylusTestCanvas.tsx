import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { PenTester } from '@/hooks/penTester';
import { useStylusOptions } from '@/hooks/useStylusOptions';

import { HoverCursor } from '../input/HoverCursor';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

import { CanvasEmptyState } from './CanvasEmptyState';
import { CanvasInk } from './CanvasInk';
import { DotGrid } from './DotGrid';
import { PalmNotice } from './PalmNotice';
import { PenReadouts } from './PenReadouts';
import { PenTestSurface } from './PenTestSurface';

interface Props {
  tester: PenTester;
  /** Layout classes only. */
  className?: string;
}

/** "Try your pen": draws through the same pipeline as Display, and sends nothing. */
export function StylusTestCanvas({ tester, className }: Props): ReactElement {
  const { t } = useTranslation('stylus');
  const { preferences, isPro } = useStylusOptions();
  const surfaceRectDp = useStore(tester.store, (state) => state.surfaceRectDp);
  const isEmpty = useStore(tester.store, (state) => state.chunks.length === 0);
  const isPalmNoticeShown = useStore(tester.store, (state) => state.isPalmNoticeShown);
  return (
    <Section label={t('canvas.title')} className={className}>
      <Card className="flex-1">
        <View className="flex-1 overflow-hidden bg-panel">
          <DotGrid size={surfaceRectDp} />
          {isEmpty ? <CanvasEmptyState isPro={isPro} /> : <CanvasInk tester={tester} />}
          <PenTestSurface tester={tester} />
          {preferences.hoverCursor && <HoverCursor source={tester} pictureRectDp={surfaceRectDp} />}
          {isPalmNoticeShown && <PalmNotice />}
          {!isEmpty && (
            <Button
              label={t('canvas.clear')}
              onPress={() => tester.clearDrawing()}
              className="absolute right-3 top-3"
            />
          )}
        </View>
        <PenReadouts tester={tester} />
      </Card>
    </Section>
  );
}
