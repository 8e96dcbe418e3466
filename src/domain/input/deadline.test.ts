import { Deadline } from './deadline';

function startDeadline(delayMs) {
  jest.useFakeTimers();
  const onExpire = jest.fn();
  const deadline = new Deadline(onExpire);
  deadline.start(delayMs);
  return { deadline, onExpire };
}

test('expires once, at the postponed time', () => {
  const { deadline, onExpire } = startDeadline(100);
  jest.advanceTimersByTime(60);
  deadline.start(100);
  jest.advanceTimersByTime(99);
  expect(onExpire).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('can be brought forward', () => {
  const { deadline, onExpire } = startDeadline(2000);
  deadline.start(50);
  jest.advanceTimersByTime(50);
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('leaves no timer once cleared', () => {
  startDeadline(100).deadline.clear();
  expect(jest.getTimerCount()).toBe(0);
});
