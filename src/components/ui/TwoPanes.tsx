import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

interface Props {
  /** The left pane, or the top one when stacked. Give its root the `grow` class. */
  hero: ReactNode;
  /** Turning true scrolls the right pane to its top, where the alert is. */
  hasAlert?: boolean;
  /** The right pane, or the bottom one when stacked. */
  children: ReactNode;
}

/** Two panes that scroll separately, or one scrolling column when the window is narrow. */
export function TwoPanes({ hero, hasAlert = false, children }: Props): ReactElement {
  const { isStacked, isShort } = useLayout();
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (hasAlert) scrollView.current?.scrollTo({ y: 0 });
  }, [hasAlert]);

  if (isStacked) {
    return (
      <ScrollView ref={scrollView} className="flex-1" contentContainerClassName="grow gap-6">
        {hero}
        <View className="grow-[3] gap-3">{children}</View>
      </ScrollView>
    );
  }
  return (
    <View className={`flex-1 flex-row ${isShort ? 'gap-6' : 'gap-8'}`}>
      <View className={isShort ? 'flex-[36]' : 'flex-[44]'}>
        <ScrollView contentContainerClassName="grow">{hero}</ScrollView>
      </View>
      <View className="flex-[54]">
        <ScrollView ref={scrollView} contentContainerClassName="grow gap-3">
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
