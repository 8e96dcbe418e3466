import type { StoreApi } from 'zustand/vanilla';

import type { DiscoveredHost, PermissionStatus } from '@/domain/discovery/types';
import type { SessionController, SessionSnapshot } from '@/domain/session/types';
import type { PairedHost } from '@/domain/storage/pairedHost';
import type { Preferences } from '@/domain/storage/preferences';

import type { EntitlementState } from './entitlementStore';

export type SessionState = SessionSnapshot;

export interface DiscoveredHostsState {
  /** In order of first appearance. Replaced only when more than `seenAt` changes. */
  hosts: DiscoveredHost[];
  /** Null until the first check. */
  permissionStatus: PermissionStatus | null;
  /** False when no interface can reach a host. */
  hasNetwork: boolean;
  /** Shows the system prompt, and starts discovery if the user grants the permission. */
  requestPermission(): Promise<void>;
}

/** Each action resolves to false, and leaves `hosts` unchanged, if the write fails. */
export interface PairedHostsState {
  /** Most recently connected first. */
  hosts: PairedHost[];
  renameHost(hostId: string, displayName: string): Promise<boolean>;
  setAutoConnect(hostId: string, autoConnect: boolean): Promise<boolean>;
  forgetHost(hostId: string): Promise<boolean>;
}

export interface PreferencesState {
  preferences: Preferences;
  /** Resolves to false, and leaves `preferences` unchanged, if the write fails. */
  updatePreferences(changes: Partial<Preferences>): Promise<boolean>;
}

export interface SaveStatusState {
  /** Set when any record fails to be written or removed. */
  hasSaveFailed: boolean;
  dismissSaveFailure(): void;
}

export interface Stores {
  session: StoreApi<SessionState>;
  discoveredHosts: StoreApi<DiscoveredHostsState>;
  pairedHosts: StoreApi<PairedHostsState>;
  preferences: StoreApi<PreferencesState>;
  entitlement: StoreApi<EntitlementState>;
  saveStatus: StoreApi<SaveStatusState>;
  sessionController: SessionController;
  /** Ends the session and removes every timer and listener. */
  dispose(): void;
}
