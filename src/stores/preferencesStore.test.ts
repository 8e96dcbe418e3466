import { createRecordStorage } from '@/domain/storage/recordStorage';

import { FakeStorage } from '../../dev/fakeStorage';

import { loadPreferencesStore } from './preferencesStore';

let storage;

beforeEach(() => {
  storage = new FakeStorage();
});

function loadStore() {
  return loadPreferencesStore(createRecordStorage(storage));
}

async function loadPreferences() {
  return (await loadStore()).getState().preferences;
}

test('starts with the defaults', async () => {
  expect(await loadPreferences()).toEqual({
    pressureCurve: 'normal',
    hoverCursor: true,
    palmRejection: true,
    localStrokePreview: false,
    keepScreenOn: true,
    autoConnectDefault: true,
    quality: 'balanced',
    proHintShown: false,
    displayTipShown: false,
  });
});

test('keeps the other fields when one is corrupt', async () => {
  storage.entries.set(
    'preferences',
    '{"formatVersion":1,"value":{"quality":7,"pressureCurve":"soft"}}',
  );
  expect(await loadPreferences()).toMatchObject({ quality: 'balanced', pressureCurve: 'soft' });
});

test('stores every one of several concurrent updates', async () => {
  const { updatePreferences } = (await loadStore()).getState();
  await Promise.all([
    updatePreferences({ quality: 'sharp' }),
    updatePreferences({ hoverCursor: false }),
  ]);
  expect(await loadPreferences()).toMatchObject({ quality: 'sharp', hoverCursor: false });
});

test('changes nothing when the write fails', async () => {
  const store = await loadStore();
  storage.isWriteFailing = true;
  expect(await store.getState().updatePreferences({ quality: 'sharp' })).toBe(false);
  expect(store.getState().preferences.quality).toBe('balanced');
});
