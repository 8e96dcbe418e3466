import { act, screen } from '@testing-library/react-native';

import { pairedHostSchema } from '@/domain/storage/pairedHost';
import { createRecordStorage } from '@/domain/storage/recordStorage';

import { usbScenarios } from '../../dev/scenarios/usb';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { waitForPicture } from '../support/startStreaming';

async function streamOverUsb() {
  const simulation = await renderApp({ scenario: usbScenarios['usb-linked-paired'] });
  await pressControl('Use USB');
  await waitForPicture();
  return simulation;
}

describe('Use USB', () => {
  it('streams with transport usb, without the steps, when the link is up', async () => {
    const { fakeSystemUi } = await streamOverUsb();
    await act(async () => fakeSystemUi.pressBack());
    expect(screen.getByText(/^USB · /)).toBeOnTheScreen();
  });

  it('pairs a new Mac by its handshake key, as on Wi-Fi', async () => {
    const { fakeHost, fakeLan, services } = await renderApp({
      scenario: usbScenarios['usb-linked'],
    });
    fakeLan.detachHost(fakeHost);
    await pressControl('Use USB');
    await advanceTime(500);
    expect(screen.getByText('Approve on Studio MacBook Pro')).toBeOnTheScreen();
    fakeHost.approvePairing();
    await waitForPicture();
    const storedHosts = await createRecordStorage(services.storage).readRecords(
      '',
      pairedHostSchema,
    );
    expect(storedHosts).toMatchObject([{ id: fakeHost.fingerprint, lastTransport: 'usb' }]);
  });

  it('opens the steps when no Mac answers', async () => {
    await renderApp({ scenario: usbScenarios['usb-unconfirmed'] });
    await pressControl('Use USB');
    expect(screen.getByRole('button', { name: 'Check connection' })).toBeOnTheScreen();
  });

  it('opens the upsell for a free user without dialing', async () => {
    const { fakeHost, fakeLan } = await renderApp();
    fakeLan.setUsbHost(fakeHost);
    await pressControl('Use USB');
    expect(screen.getByText('USB is part of Pro')).toBeOnTheScreen();
    expect(fakeHost.connectionCount).toBe(0);
  });
});

describe('a USB session', () => {
  it('returns to Connect, not to the steps, on Disconnect', async () => {
    const { fakeSystemUi } = await renderApp({
      scenario: usbScenarios['usb-linked-paired'],
      initialUrl: '/usb-setup',
    });
    await pressControl('Check connection');
    await waitForPicture();
    await act(async () => fakeSystemUi.pressBack());
    await pressControl('Disconnect');
    expect(screen.getByRole('button', { name: 'Use USB' })).toBeOnTheScreen();
  });

  it('continues after Pro expires', async () => {
    const { fakeBilling, fakeHost } = await streamOverUsb();
    await act(async () => fakeBilling.expireSubscription());
    await advanceTime(3_000);
    expect(fakeHost.virtualDisplays).toHaveLength(1);
    expect(fakeHost.connectionCount).toBe(1);
  });

  it('cannot be started again once it has ended without Pro', async () => {
    const { fakeBilling, fakeHost } = await streamOverUsb();
    await act(async () => fakeBilling.expireSubscription());
    fakeHost.endSession();
    await advanceTime(500);
    await pressControl('Use USB');
    expect(screen.getByText('USB is part of Pro')).toBeOnTheScreen();
  });
});
