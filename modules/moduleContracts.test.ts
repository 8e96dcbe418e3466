import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '../scripts/listFiles';

/** No compiler checks the two sides of a module against each other, so these tests compare their text. */
function findAll(source, pattern, format = (match) => match[1]) {
  return [...new Set([...source.matchAll(pattern)].map(format))].sort();
}

function readKotlinContract(source) {
  const listStrings = (text) => findAll(text, /"(\w+)"/g);
  return {
    moduleNames: findAll(source, /ModuleDefinition \{\s+Name\("(\w+)"\)/g),
    viewNames: findAll(source, /View\(\w+::class\) \{\s+Name\("(\w+)"\)/g),
    propNames: findAll(source, /Prop\("(\w+)"\)/g),
    eventNames: listStrings(/Events\(([^)]*)\)/.exec(source)?.[1] ?? ''),
    sentEventNames: findAll(source, /sendEvent\(\s*"(\w+)"/g),
    functions: findAll(
      source,
      /(Async)?Function\("(\w+)"\) \{((?: \w+: \w+,?)*)/g,
      ([, isAsync, name, parameters]) =>
        formatSignature(name, parameters, isAsync, {
          Int: 'number',
          Double: 'number',
          Boolean: 'boolean',
          String: 'string',
          ByteArray: 'Uint8Array',
        }),
    ),
    fieldNames: findAll(source, /"(\w+)" to /g),
  };
}

function readTypeScriptContract(source) {
  const classBody = /declare class .*?\n\}/s.exec(source)[0];
  const propsBody = /interface \w+Props .*?\n\}/s.exec(source)?.[0] ?? '';
  const eventNames = findAll(source, /^ {2}(on[A-Z]\w+)\(/gm);
  const payloadTypes = source
    .replace(propsBody, '')
    .replace(classBody, classBody.replace(/\([^)]*\)/g, '()'))
    .replace(/\/\*.*?\*\/|\(event:/gs, '');
  return {
    moduleNames: findAll(source, /requireNative(?:Module|View)<\w+>\(\s*'(\w+)'/g),
    viewNames: findAll(source, /requireNativeView<\w+>\(\s*'\w+',\s*'(\w+)'/g),
    propNames: findAll(propsBody, /(\w+): /g),
    eventNames,
    sentEventNames: eventNames,
    functions: findAll(
      classBody,
      /(\w+)\(([^)]*)\): (Promise)?/g,
      ([, name, parameters, isAsync]) => formatSignature(name, parameters, isAsync),
    ),
    fieldNames: findAll(payloadTypes, /(\w+): /g),
  };
}

function formatSignature(name, parameters, isAsync, typeNames = {}) {
  const typedParameters = [...parameters.matchAll(/(\w+): (\w+)/g)].map(
    ([, parameterName, type]) => `${parameterName}: ${typeNames[type] ?? type}`,
  );
  return `${isAsync ? 'async ' : ''}${name}(${typedParameters.join(', ')})`;
}

describe.each(['device-status', 'display-surface', 'local-network'])('%s', (moduleName) => {
  const directory = path.join(__dirname, moduleName);
  const readMatchingFile = (pattern) => readFileSync(listFiles(directory, pattern)[0], 'utf8');
  const kotlinSource = readMatchingFile(/src\/main\/.*Module\.kt$/);

  test('Kotlin and TypeScript declare the same functions, events, views, props and fields', () => {
    const kotlinContract = readKotlinContract(kotlinSource);
    expect(kotlinContract.functions).not.toHaveLength(0);
    expect(kotlinContract).toEqual(readTypeScriptContract(readMatchingFile(/Module\.ts$/)));
  });

  test('expo-module.config.json names the Kotlin class', () => {
    const [, packageName, className] = /package (\S+).*class (\w+) : Module/s.exec(kotlinSource);
    const config = JSON.parse(readMatchingFile(/expo-module\.config\.json$/));
    expect(config.android.modules).toEqual([`${packageName}.${className}`]);
  });
});
