import { advanceTimers } from '../../tests/support/advanceTimers';
import { connectPaired } from '../../tests/support/protocolFixtures';
import { createPenEvent } from '../penEvent';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function sendPhases({ link }, ...phases) {
  link.send(phases.map((phase) => createPenEvent({ phase })));
  await advanceTimers();
}

function getAppliedPhases({ host }) {
  return host.appliedInputEvents.map((event) => event.phase);
}

async function startStroke() {
  const connection = await connectPaired();
  await sendPhases(connection, 'begin');
  return connection;
}

test('applies only the events that are legal for their contact', async () => {
  const connection = await connectPaired();

  await sendPhases(connection, 'move', 'begin', 'begin', 'hover', 'move', 'end', 'cancel');

  expect(getAppliedPhases(connection)).toEqual(['begin', 'move', 'end']);
});

test.each([
  ['the link drops', ({ host }) => host.dropLink()],
  ['the tablet disconnects', ({ link }) => link.close('userDisconnected')],
  ['the link is silent', ({ setPaused }) => setPaused(true)],
  ['another connection replaces it', ({ host, tablet }) => connectPaired(host, { tablet })],
  ['input is no longer permitted', ({ host }) => host.setHostStatus({ isInputPermitted: false })],
])('releases a pressed pen exactly once when %s', async (_name, interrupt) => {
  const connection = await startStroke();

  await interrupt(connection);
  await advanceTimers(20_000);

  expect(getAppliedPhases(connection)).toEqual(['begin', 'cancel']);
});

test('releases each of two overlapping contacts', async () => {
  const { link, host } = await startStroke();
  link.send([createPenEvent({ type: 'touch', phase: 'begin' })]);
  await advanceTimers();

  host.dropLink();

  expect(host.appliedInputEvents.slice(2)).toMatchObject([
    { type: 'pen', phase: 'cancel' },
    { type: 'touch', phase: 'cancel' },
  ]);
});

test('takes a hovering pen out of range when the link drops', async () => {
  const connection = await connectPaired();
  await sendPhases(connection, 'hover');

  connection.host.dropLink();

  expect(getAppliedPhases(connection)).toEqual(['hover', 'exit']);
});

describe('after a stall', () => {
  async function tapDuringOutage() {
    const connection = await startStroke();
    connection.setPaused(true);
    await sendPhases(connection, 'end', 'begin', 'end');
    await advanceTimers(5000);
    connection.setPaused(false);
    await advanceTimers();
    return connection;
  }

  test('does not replay input that was written during the outage', async () => {
    expect(getAppliedPhases(await tapDuringOutage())).toEqual(['begin', 'cancel']);
  });

  test('applies the next stroke', async () => {
    const connection = await tapDuringOutage();

    await sendPhases(connection, 'begin', 'end');

    expect(getAppliedPhases(connection).slice(2)).toEqual(['begin', 'end']);
  });
});
