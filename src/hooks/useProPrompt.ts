import { useEffect, useState } from 'react';

import { useStores } from '@/providers/StoresProvider';

import { useAutoHide } from './useAutoHide';

const PROMPT_TIMEOUT_MS = 10_000;

export type ProPromptKind = 'proHint' | 'proExpired';

interface ProPromptModel {
  proPrompt: ProPromptKind | null;
  /** Shows the hint, unless it has ever been shown before. */
  showProHintOnce(): void;
  dismissProPrompt(): void;
}

/** Decides when Display mentions Pro: at a free user's first touch, and when Pro ends mid-stream. */
export function useProPrompt(): ProPromptModel {
  const { entitlement, preferences: preferencesStore } = useStores();
  const [proPrompt, setProPrompt] = useState<ProPromptKind | null>(null);
  const dismissProPrompt = (): void => setProPrompt(null);

  useAutoHide(proPrompt !== null, PROMPT_TIMEOUT_MS, dismissProPrompt);
  useEffect(
    () =>
      entitlement.subscribe(({ isPro }, { isPro: wasPro }) => {
        if (isPro !== wasPro) setProPrompt(isPro ? null : 'proExpired');
      }),
    [entitlement],
  );

  function showProHintOnce(): void {
    const { preferences, updatePreferences } = preferencesStore.getState();
    if (preferences.proHintShown) return;
    setProPrompt((current) => current ?? 'proHint');
    void updatePreferences({ proHintShown: true });
  }

  return { proPrompt, showProHintOnce, dismissProPrompt };
}
