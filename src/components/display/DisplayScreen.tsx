import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { fitPicture } from '@/domain/input/pictureMapping';
import { useDisplayScreen } from '@/hooks/useDisplayScreen';
import { useProPrompt } from '@/hooks/useProPrompt';

import { InputLayer } from '../input/InputLayer';
import { ProSheet } from '../pro/ProSheet';
import { StylusOptions } from '../stylus/StylusOptions';
import { Sheet } from '../ui/Sheet';

import { DisplayNotices } from './DisplayNotices';
import { DisplayOverlay } from './DisplayOverlay';
import { Picture } from './Picture';
import { getInterruption, StreamInterruption } from './StreamInterruption';

export function DisplayScreen(): ReactElement {
  const { t } = useTranslation('display');
  const { stream, isFolded, panel, setPanel, isInputSwitchOn, setInputSwitch, disconnect } =
    useDisplayScreen();
  const { proPrompt, showProHintOnce, dismissProPrompt } = useProPrompt();
  const { width, height } = useWindowDimensions();
  const [viewSizeDp, setViewSizeDp] = useState({ width, height });

  const config = stream?.config;
  const pictureRectDp = useMemo(
    () =>
      config ? fitPicture(viewSizeDp, { width: config.widthPx, height: config.heightPx }) : null,
    [viewSizeDp, config],
  );

  if (!stream) return <View className="flex-1 bg-black" />;

  const interruption = getInterruption(stream, isFolded);
  const closePanel = (): void => setPanel(null);
  const openOverlay = (): void => setPanel('overlay');
  const openPro = (): void => {
    dismissProPrompt();
    setPanel('pro');
  };

  return (
    <View
      testID="display"
      className="flex-1 bg-black"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewSizeDp({ width: layout.width, height: layout.height })
      }
    >
      <Picture stream={stream} rectDp={pictureRectDp} onShowControls={openOverlay} />
      <InputLayer
        viewSizeDp={viewSizeDp}
        pictureRectDp={stream.hasPicture ? pictureRectDp : null}
        isInputSwitchOn={isInputSwitchOn}
        isCovered={panel !== null || interruption !== null}
        onOverlayGesture={openOverlay}
        onLockedInput={showProHintOnce}
      />
      {interruption && (
        <StreamInterruption kind={interruption} stream={stream} onDisconnect={disconnect} />
      )}
      {!interruption && panel === 'overlay' && (
        <DisplayOverlay
          stream={stream}
          isInputSwitchOn={isInputSwitchOn}
          onInputSwitchChange={setInputSwitch}
          onOpenStylus={() => setPanel('stylus')}
          onOpenPro={openPro}
          onDisconnect={disconnect}
          onClose={closePanel}
        />
      )}
      <DisplayNotices
        stream={stream}
        isInterrupted={interruption !== null}
        isPortrait={viewSizeDp.height > viewSizeDp.width}
        proPrompt={proPrompt}
        onOpenPro={openPro}
        onDismissProPrompt={dismissProPrompt}
      />
      {!interruption && panel === 'stylus' && (
        <Sheet title={t('stylusSheetTitle')} maxWidthDp={880} onClose={closePanel}>
          <StylusOptions />
        </Sheet>
      )}
      {/* Stays open through an interruption, because the store's own screen causes one. */}
      {panel === 'pro' && <ProSheet onClose={closePanel} />}
    </View>
  );
}
