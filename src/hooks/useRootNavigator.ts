import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isActiveSession } from '@/domain/session/sessionStates';
import type { Session } from '@/domain/session/types';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

export type Approval = Extract<Session, { state: 'awaitingApproval' }>;

interface RootNavigatorModel {
  hasStream: boolean;
  approval: Approval | null;
  cancelApproval(): void;
}

export function useRootNavigator(): RootNavigatorModel {
  const { systemUi } = useServices();
  const { preferences, session: sessionStore, sessionController } = useStores();
  const hasStream = useStore(sessionStore, ({ session }) => isActiveSession(session));
  const approval = useStore(sessionStore, ({ session }) =>
    session.state === 'awaitingApproval' ? session : null,
  );
  const keepScreenOn = useStore(preferences, (state) => state.preferences.keepScreenOn);

  // A screen timeout suspends the app, which would cancel the pairing while the user is at the Mac.
  const isKeptAwake = approval !== null || (hasStream && keepScreenOn);
  useEffect(() => {
    if (!isKeptAwake) return;
    systemUi.setKeepAwake(true);
    return () => systemUi.setKeepAwake(false);
  }, [systemUi, isKeptAwake]);

  useEffect(
    () =>
      sessionStore.subscribe(({ session }, { session: previousSession }) => {
        if (session.state === previousSession.state) return;
        if (session.state === 'failed') systemUi.playHaptic('error');
        if (session.state === 'streaming' && previousSession.state === 'awaitingApproval') {
          systemUi.playHaptic('success');
        }
      }),
    [sessionStore, systemUi],
  );

  return { hasStream, approval, cancelApproval: () => sessionController.disconnect() };
}
