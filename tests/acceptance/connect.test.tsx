import { act, screen } from '@testing-library/react-native';

import { connectScenarios } from '../../dev/scenarios/connect';
import { pairedScenario } from '../../dev/scenarios/pairing';
import { HOST_NAME } from '../support/pairingSteps';
import { advanceTime, pressControl, renderApp, waitForText } from '../support/renderApp';

const HOTSPOT_TITLE = 'Network isolates devices? Turn on hotspot';

test('acceptance check 1: on a fresh install the Mac appears within 5 s', async () => {
  await renderApp();
  await advanceTime(5000);
  expect(screen.getByRole('button', { name: HOST_NAME })).toHaveTextContent(/New/);
});

test('acceptance check 2: with no Mac, Connect shows the empty state and hotspot help', async () => {
  await renderApp({ scenario: connectScenarios['no-host'] });
  await advanceTime(5000);
  expect(screen.getByText('No computer found.')).toBeOnTheScreen();
  expect(
    screen.getByText('Install and open the companion app on your Mac, and join the same network.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(HOTSPOT_TITLE)).toBeOnTheScreen();
});

test('shows that it is searching before it reports that no Mac was found', async () => {
  await renderApp({ scenario: connectScenarios['no-host'] });
  await advanceTime(2500);
  expect(screen.getByText('Looking for your Mac')).toBeOnTheScreen();
});

test('lists paired Macs before new ones, the most recently connected first', async () => {
  await renderApp({ scenario: connectScenarios['several-hosts'] });
  await waitForText('Mac mini');
  const names = screen.getAllByText(/^(Studio MacBook Pro|Office iMac|Mac mini)$/);
  expect(names.map((name) => name.props.children)).toEqual([HOST_NAME, 'Office iMac', 'Mac mini']);
});

test('tells two Macs of one name apart by address', async () => {
  await renderApp({
    scenario: ({ addHost }) => void addHost(HOST_NAME, { address: '192.168.1.77' }),
  });
  await waitForText(HOST_NAME);
  expect(screen.getAllByText(HOST_NAME)).toHaveLength(2);
  expect(screen.getByText('Tap to pair · 192.168.1.77')).toBeOnTheScreen();
});

test.each([
  ['dots and emoji', 'Mac.mini.2 🎨', 'Mac.mini.2 🎨'],
  ['right-to-left text', 'ماك المكتب', 'ماك المكتب'],
  ['a line break', 'Front\ndesk', 'Front desk'],
])('shows a name with %s as plain text on one line', async (_, hostName, expectedText) => {
  await renderApp({ scenario: ({ fakeHost }) => fakeHost.setHostName(hostName) });
  await waitForText(expectedText);
  expect(screen.getByText(expectedText).props).toMatchObject({
    children: expectedText,
    numberOfLines: 1,
  });
});

test('keeps translation syntax in a Mac’s name as text', async () => {
  const hostName = '$t(title) {{hostName}} <b>';
  await renderApp({ scenario: ({ fakeHost }) => fakeHost.setHostName(hostName) });
  await waitForText(hostName);
  await pressControl(/Tap to pair/);
  await advanceTime(500);
  expect(screen.getByText(`Approve on ${hostName}`)).toBeOnTheScreen();
});

test('Cancel during the countdown keeps the app from connecting', async () => {
  const { fakeHost } = await renderApp({ scenario: pairedScenario });
  await waitForText('Connecting in 2 s');

  await pressControl('Cancel');
  await advanceTime(10_000);

  expect(fakeHost.connectionCount).toBe(0);
});

test('does not auto-connect while another tab is in front', async () => {
  const { fakeHost } = await renderApp({ scenario: pairedScenario, initialUrl: '/devices' });
  await advanceTime(10_000);
  expect(fakeHost.connectionCount).toBe(0);
});

test('shows the retry count while a paired Mac does not answer', async () => {
  await renderApp({ scenario: connectScenarios['paired-unreachable'] });
  await advanceTime(10_000);
  expect(screen.getByText('No answer yet. Trying again (1 of 4)')).toBeOnTheScreen();
});

test('finds the Mac once the user grants the permission', async () => {
  await renderApp({ scenario: connectScenarios['permission-request'] });
  await pressControl('Continue');
  await advanceTime(3000);
  expect(screen.getByText(HOST_NAME)).toBeOnTheScreen();
});

test.each([
  ['permission-denied', 'Settings', 'appSettings'],
  ['no-network', 'Open Wi-Fi settings', 'wifi'],
  ['no-host', 'Open hotspot settings', 'hotspot'],
] as const)('in the %s state, "%s" opens the system page %s', async (scenarioName, label, page) => {
  const { fakeSystemUi } = await renderApp({ scenario: connectScenarios[scenarioName] });
  await advanceTime(4000);
  await pressControl(label);
  expect(fakeSystemUi.openedPages).toEqual([page]);
});

test('lists a Mac on the hotspot of a tablet that has no other network', async () => {
  await renderApp({
    scenario: ({ fakeLan, fakeHost }) => {
      fakeLan.setSegmentUp('wifi', false);
      fakeLan.setSegmentUp('hotspot', true);
      fakeLan.attachHost(fakeHost, { segment: 'hotspot' });
    },
  });
  await advanceTime(3000);
  expect(screen.getByText(HOST_NAME)).toBeOnTheScreen();
});

test('opens hotspot help from the list', async () => {
  await renderApp();
  await pressControl(HOTSPOT_TITLE);
  expect(screen.getByText('No hotspot on this tablet?')).toBeOnTheScreen();
});

test('asks the user to unfold a folded device', async () => {
  const { fakeDevice } = await renderApp();
  act(() => fakeDevice.setFolded(true));
  expect(screen.getByText('Unfold to use as display')).toBeOnTheScreen();
});
