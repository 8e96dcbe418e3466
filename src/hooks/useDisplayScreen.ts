import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isActiveSession } from '@/domain/session/sessionStates';
import type { ActiveSession } from '@/domain/session/types';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

import { useAutoHide } from './useAutoHide';

const OVERLAY_TIMEOUT_MS = 6000;

/** What is open over the picture. While anything is, no input reaches the Mac. */
type DisplayPanel = 'overlay' | 'stylus' | 'pro';

interface DisplayScreenModel {
  /** Null for the moment between the end of a stream and the change of route. */
  stream: ActiveSession | null;
  isFolded: boolean;
  panel: DisplayPanel | null;
  setPanel(panel: DisplayPanel | null): void;
  isInputSwitchOn: boolean;
  setInputSwitch(isOn: boolean): void;
  disconnect(): void;
}

/** Hides the system bars and holds the Wi-Fi lock, and restores both when Display closes. */
function useStreamSystemState(isWireless: boolean): void {
  const { systemUi } = useServices();

  useEffect(() => {
    systemUi.setImmersive(true);
    return () => systemUi.setImmersive(false);
  }, [systemUi]);

  useEffect(() => {
    if (!isWireless) return;
    systemUi.setWifiLock(true);
    return () => systemUi.setWifiLock(false);
  }, [systemUi, isWireless]);
}

export function useDisplayScreen(): DisplayScreenModel {
  const { systemUi } = useServices();
  const { session: sessionStore, sessionController } = useStores();
  const stream = useStore(sessionStore, ({ session }) =>
    isActiveSession(session) ? session : null,
  );
  const isFolded = useStore(sessionStore, (state) => state.isFolded);
  const [panel, setPanel] = useState<DisplayPanel | null>(null);
  const [isInputSwitchOn, setIsInputSwitchOn] = useState(true);

  useStreamSystemState(stream !== null && stream.transport !== 'usb');
  const restartOverlayTimeout = useAutoHide(panel === 'overlay', OVERLAY_TIMEOUT_MS, () =>
    setPanel(null),
  );
  useEffect(
    () =>
      systemUi.interceptBack(() => setPanel((current) => (current === null ? 'overlay' : null))),
    [systemUi],
  );

  return {
    stream,
    isFolded,
    panel,
    setPanel,
    isInputSwitchOn,
    setInputSwitch(isOn) {
      setIsInputSwitchOn(isOn);
      restartOverlayTimeout();
    },
    disconnect: () => sessionController.disconnect(),
  };
}
