import { base64 } from '@scure/base';

import { launchStores, startSimulation } from '../../tests/support/launchStores';

// What release 1.0 stored. Never edit these values: every later release must still open them.
const HOST_ID = '8c0cc17a04942cc4f8e0fe0b302606d3108860c126428ba2ceeb5f9ed41c2b05';
const FORMAT_1_SECRETS = {
  'sparepane.identityKey': 'BwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwc=',
};
const FORMAT_1_RECORDS = {
  deviceIdentity:
    '{"formatVersion":1,"value":{"deviceId":"3f2b8c1e-5d47-4a9b-8e60-71c2d9a4f035","publicKey":"E75P6uryBMf9M1j8nAByGIHRdCeBKCJ+xnTzf3/pe20=","privateKeyRef":"sparepane.identityKey","createdAt":1800000000000}}',
  [`pairedHost/${HOST_ID}`]: `{"formatVersion":1,"value":{"id":"${HOST_ID}","displayName":"Büro","hostName":"Studio","hostPublicKey":"CQkJCQkJCQkJCQkJCQkJCQkJCQkJCQkJCQkJCQkJCQk=","pairedAt":1800000001000,"lastConnectedAt":1800000002000,"autoConnect":false,"lastTransport":"hotspot"}}`,
  preferences:
    '{"formatVersion":1,"value":{"pressureCurve":"firm","hoverCursor":false,"palmRejection":false,"localStrokePreview":true,"keepScreenOn":false,"autoConnectDefault":false,"quality":"smooth","proHintShown":true,"displayTipShown":true}}',
  entitlement:
    '{"formatVersion":1,"value":{"isPro":true,"productId":"yearly","periodType":"normal","expiresAt":1830000000000,"checkedAt":1800000003000}}',
};

let app;

beforeEach(async () => {
  const simulation = await startSimulation();
  simulation.fakeBilling.setOffline(true);
  for (const [key, text] of Object.entries(FORMAT_1_RECORDS)) {
    simulation.fakeStorage.entries.set(key, text);
  }
  for (const [alias, secret] of Object.entries(FORMAT_1_SECRETS)) {
    simulation.fakeKeyStore.entries.set(alias, secret);
  }
  app = await launchStores(simulation);
});

test('opens a format 1 identity', async () => {
  const createHostLink = jest.spyOn(app.services, 'createHostLink');
  await app.tapHost();
  const [{ deviceId, keyPair }] = createHostLink.mock.lastCall;
  expect(deviceId).toBe('3f2b8c1e-5d47-4a9b-8e60-71c2d9a4f035');
  expect(base64.encode(keyPair.publicKey)).toBe('E75P6uryBMf9M1j8nAByGIHRdCeBKCJ+xnTzf3/pe20=');
});

test('opens a format 1 paired host', () => {
  expect(app.getPairedHosts()).toMatchObject([
    {
      id: HOST_ID,
      displayName: 'Büro',
      hostName: 'Studio',
      hostPublicKey: 'CQkJCQkJCQkJCQkJCQkJCQkJCQkJCQkJCQkJCQkJCQk=',
      pairedAt: 1800000001000,
      lastConnectedAt: 1800000002000,
      autoConnect: false,
      lastTransport: 'hotspot',
    },
  ]);
});

test('opens format 1 preferences', () => {
  expect(app.stores.preferences.getState().preferences).toMatchObject({
    pressureCurve: 'firm',
    hoverCursor: false,
    palmRejection: false,
    localStrokePreview: true,
    keepScreenOn: false,
    autoConnectDefault: false,
    quality: 'smooth',
    proHintShown: true,
    displayTipShown: true,
  });
});

test('opens a format 1 entitlement', () => {
  expect(app.stores.entitlement.getState()).toMatchObject({
    isPro: true,
    entitlement: { productId: 'yearly', periodType: 'normal', expiresAt: 1830000000000 },
  });
});
