/**
 * Writes assets/notices.json: the license of every direct production dependency and of every
 * package in the Android bundle. With --check, fails instead if that file is out of date.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { dependencies } from '../package.json';

import { readBundledPackageDirectories } from './androidBundle';

const OUTPUT_PATH = 'assets/notices.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface PackageNotice {
  name: string;
  version: string;
  license: string;
  /** Empty if the package ships no license file. */
  text: string;
}

function readNotice(packageDirectory: string): PackageNotice {
  const manifestPath = path.join(packageDirectory, 'package.json');
  const { name, version, license } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  if (typeof license !== 'string') throw new Error(`${manifestPath} has no "license" field`);
  const text = readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readFileSync(path.join(packageDirectory, fileName), 'utf8').trim())
    .join('\n\n')
    .replaceAll('\r\n', '\n');
  return { name, version, license, text };
}

function buildNotices(): PackageNotice[] {
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const notices = [...directDirectories, ...readBundledPackageDirectories()].map(readNotice);
  const noticesById = new Map(
    notices.map((notice) => [`${notice.name} ${notice.version}`, notice]),
  );
  return [...noticesById].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, notice]) => notice);
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const expectedContent = `${JSON.stringify(buildNotices(), null, 2)}\n`;

if (!options.check) {
  writeFileSync(OUTPUT_PATH, expectedContent);
} else if (existsSync(OUTPUT_PATH) && readFileSync(OUTPUT_PATH, 'utf8') === expectedContent) {
  console.log(`${OUTPUT_PATH} is current`);
} else {
  console.error(`${OUTPUT_PATH} is out of date: run npm run generate:notices`);
  process.exitCode = 1;
}
