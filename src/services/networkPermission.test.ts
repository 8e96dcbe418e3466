import { PermissionsAndroid } from 'react-native';

import { FakeStorage } from '../../dev/fakeStorage';

import { createNetworkPermission } from './networkPermission';

const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
const showPrompt = jest.spyOn(PermissionsAndroid, 'request');
let storage;

const launchApp = (apiLevel = 33) => createNetworkPermission(storage, apiLevel);

beforeEach(() => {
  storage = new FakeStorage();
  checkPermission.mockResolvedValue(false);
  showPrompt.mockReset().mockResolvedValue('denied');
});

test('is granted without a prompt below API 33', async () => {
  expect(await launchApp(32).getPermissionStatus()).toBe('granted');
  expect(await launchApp(32).requestPermission()).toBe('granted');
  expect(showPrompt).not.toHaveBeenCalled();
});

test('is undetermined before the first prompt', async () => {
  expect(await launchApp().getPermissionStatus()).toBe('undetermined');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'denied'],
])('maps the answer %s to %s', async (answer, expectedStatus) => {
  showPrompt.mockResolvedValue(answer);
  expect(await launchApp().requestPermission()).toBe(expectedStatus);
});

test('is still denied after a restart', async () => {
  await launchApp().requestPermission();
  expect(await launchApp().getPermissionStatus()).toBe('denied');
});

test('is granted once the user allows it in Settings', async () => {
  await launchApp().requestPermission();
  checkPermission.mockResolvedValue(true);
  expect(await launchApp().getPermissionStatus()).toBe('granted');
});

test('is undetermined again after Android resets a granted permission', async () => {
  await launchApp().requestPermission();
  checkPermission.mockResolvedValueOnce(true);
  await launchApp().getPermissionStatus();
  expect(await launchApp().getPermissionStatus()).toBe('undetermined');
});

test('remembers a refusal until the restart if storage fails', async () => {
  storage.isReadFailing = true;
  storage.isWriteFailing = true;
  const permission = launchApp();
  await permission.requestPermission();
  expect(await permission.getPermissionStatus()).toBe('denied');
});
