import type { ActiveSession, PendingSession, Session } from './types';

export function isPendingSession(session: Session): session is PendingSession {
  return session.state === 'connecting' || session.state === 'awaitingApproval';
}

export function isActiveSession(session: Session): session is ActiveSession {
  return session.state === 'streaming' || session.state === 'reconnecting';
}
