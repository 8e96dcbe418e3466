import { checkBundledFile, checkMavenDependency, listReleaseDependencies } from './bundleRules';

describe('checkBundledFile', () => {
  test.each(['dev/fakeBilling.ts', 'tests/support/a.ts', 'node_modules/react-native-web/index.js'])(
    'rejects %s as development code',
    (path) => {
      expect(checkBundledFile({ path, content: '' })).toEqual([`${path} is development code`]);
    },
  );

  test.each(['fetch(url)', 'globalThis.fetch(url)', 'new XMLHttpRequest()', 'new WebSocket(url)'])(
    'rejects %s in an unreviewed file',
    (content) => {
      expect(checkBundledFile({ path: 'node_modules/a/index.js', content })).toEqual([
        expect.stringContaining('can reach the network'),
      ]);
    },
  );

  test('ignores a network call in a comment', () => {
    expect(checkBundledFile({ path: 'src/a.ts', content: '// fetch(url)' })).toEqual([]);
  });

  test('rejects a URL in the code of the app', () => {
    expect(checkBundledFile({ path: 'src/a.ts', content: "'https://a.test/b.png'" })).toEqual([
      'src/a.ts contains the URL https://a.test',
    ]);
  });

  test.each(['@sentry/react-native', 'react-native-iap', 'expo-updates'])(
    'rejects the package %s',
    (name) => {
      expect(checkBundledFile({ path: `node_modules/${name}/index.js`, content: '' })).toEqual([
        `${name} is a reporting or billing library`,
      ]);
    },
  );
});

test('listReleaseDependencies reads Groovy and Kotlin, and skips debug and test dependencies', () => {
  const gradleScript = `
    implementation 'a.b:groovy:1'
    "api"("a.b:kotlin:1")
    implementation(platform("a.b:bom:1"))
    debugOnly "a.b:debug:1"
    testImplementation 'a.b:test:1'`;
  expect(listReleaseDependencies(gradleScript)).toEqual(['a.b:groovy', 'a.b:kotlin', 'a.b:bom']);
});

test.each(['com.android.billingclient:billing', 'androidx.privacysandbox.ads:ads-adservices'])(
  'checkMavenDependency rejects %s',
  (coordinate) => {
    expect(checkMavenDependency(coordinate)).toEqual([expect.stringContaining(coordinate)]);
  },
);
