/** Generates the Android project in a temporary directory, and checks its release manifest. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { listLinkedProjects } from './autolinking';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const LOCAL_MODULES = ['device-status', 'display-surface', 'local-network'];

const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'sparepane-prebuild-'));
const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
const linkedProjects = listLinkedProjects();
let manifest: Manifest;

/** Applies the manifest merger's rule: every library's permissions, less those that the app removes. */
async function readMergedPermissions(): Promise<Record<string, string | undefined>[]> {
  const libraryManifests = await Promise.all(
    linkedProjects
      .flatMap((project) => ['main', 'release'].map((name) => path.join(project, 'src', name)))
      .map((sourceSet) => path.join(sourceSet, 'AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      // `readAndroidManifestAsync` rejects the empty manifest that many libraries have.
      .map(async (manifestPath) => (await XML.readXMLAsync({ path: manifestPath })) as Manifest),
  );
  const permissions = [manifest, ...libraryManifests]
    .flatMap((source) => source.manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const removedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  return permissions.filter((permission) => !removedNames.includes(permission['android:name']));
}

before(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  const args = [
    require.resolve('expo/bin/cli'),
    'prebuild',
    '--platform',
    'android',
    '--no-install',
  ];
  execFileSync(process.execPath, args, { cwd: projectDirectory, stdio: 'pipe' });
  manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('autolinking finds every local module', () => {
  for (const name of LOCAL_MODULES) {
    assert.ok(linkedProjects.includes(path.resolve('modules', name, 'android')), name);
  }
});

test('the merged manifest holds only the permissions that the app needs', async () => {
  const names = (await readMergedPermissions()).map((permission) => permission['android:name']);
  assert.deepEqual([...new Set(names)].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.NEARBY_WIFI_DEVICES',
    'android.permission.WAKE_LOCK',
  ]);
});

test('the permissions of androidx.biometric, whose manifest only Gradle sees, are removed', () => {
  for (const name of ['USE_BIOMETRIC', 'USE_FINGERPRINT']) {
    const element = manifest.manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );
    assert.equal(element?.$['tools:node'], 'remove', name);
  }
});

test('the nearby-devices permission is never used for location', async () => {
  const permission = (await readMergedPermissions()).find(
    (candidate) => candidate['android:name'] === 'android.permission.NEARBY_WIFI_DEVICES',
  );
  assert.equal(permission?.['android:usesPermissionFlags'], 'neverForLocation');
});

test('backup is off', () => {
  assert.equal(getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
});

test('a transfer to a new device excludes the database and the preferences', () => {
  const rulesResource = getMainApplicationOrThrow(manifest).$['android:dataExtractionRules'];
  const rulesPath = path.join(mainDirectory, 'res', `${rulesResource?.replace('@', '')}.xml`);
  assert.match(
    readFileSync(rulesPath, 'utf8'),
    /<device-transfer>.*<exclude domain="database".*<exclude domain="sharedpref".*<\/device-transfer>/s,
  );
});

test('over-the-air updates are off', () => {
  const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    manifest,
    'expo.modules.updates.ENABLED',
  );
  assert.equal(value, 'false');
});

test('the activity is locked to landscape', () => {
  assert.equal(getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'sensorLandscape');
});

test('the orientation lock also holds on large screens', () => {
  assert.match(
    readFileSync(path.join(mainDirectory, 'AndroidManifest.xml'), 'utf8'),
    /<property android:name="android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY" android:value="true"/,
  );
});

test('the activity survives folding and unfolding', () => {
  const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges']?.split('|');
  for (const name of ['density', 'screenLayout', 'screenSize', 'smallestScreenSize']) {
    assert.ok(configChanges?.includes(name), name);
  }
});
