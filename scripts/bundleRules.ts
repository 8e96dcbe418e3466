import type { BundledFile } from './androidBundle';

const DEVELOPMENT_PATH = /^(dev|tests|benchmarks|scripts)\/|(^|\/)node_modules\/react-native-web\//;

const NETWORK_CALL =
  /\bfetch\s*\(|new\s+(\w+\.)?(XMLHttpRequest|WebSocket|EventSource)\b|\bsendBeacon\b|Networking\w*\.sendRequest\(|\bdownloadAsync\(|\bsendDatagram\(|TcpSockets\.connect\(|from 'react-native-tcp-socket'/;

/** Every bundled file that can reach the network, with the reason why it reaches only the Mac. */
const REVIEWED_NETWORK_FILES: [pathPattern: RegExp, reason: string][] = [
  [/^src\/services\/tcp(Dialer|Stream)\.ts$/, 'the connection to the Mac'],
  [/^node_modules\/react-native-tcp-socket\/src\/Socket\.js$/, 'the connection to the Mac'],
  [/^src\/services\/localNetworkAdapter\.ts$|^modules\/local-network\//, 'discovery queries'],
  [/^node_modules\/react-native\/Libraries\/Network\//, 'implements XMLHttpRequest'],
  [/^node_modules\/(whatwg-fetch|expo\/src\/winter\/fetch)\//, 'implements fetch'],
  [/^node_modules\/@expo\/metro-runtime\/src\/location\//, 'wraps fetch for relative URLs'],
  [/^node_modules\/expo-(asset|font)\//, 'loads assets, which are all inside the app'],
  [/^node_modules\/expo-router\/build\/loaders\//, 'route loaders, which no route has'],
  [/^node_modules\/react-native-svg\/src\/(xml|utils\/fetchData)\./, 'loads an SVG by URL'],
];

/** With no other URL in the app's own code, nothing can be given to those libraries to load. */
const STORE_PAGE_ORIGIN = 'https://play.google.com';

const REPORTING_OR_BILLING_NAME =
  /analytics|telemetry|crashlytics|firebase|datatransport|play-services|installreferrer|sentry|bugsnag|datadog|newrelic|appcenter|instabug|amplitude|mixpanel|posthog|@segment|appsflyer|expo-(insights|observe|updates)(\/|$)|privacysandbox|\bads\b|billing|purchases|revenuecat|\biap\b|stripe/i;

/** The Maven groups of the release build: interface, image, HTTP, cryptography and language support. */
const REVIEWED_MAVEN_GROUP =
  /^(androidx\.|com\.facebook\.(react|fbjni|fresco|yoga)$|com\.google\.(android\.material|code\.gson)$|com\.squareup\.|commons-(codec|io)$|io\.github\.(lukmccall\.pika|ronickg)$|org\.(bouncycastle|brotli|jetbrains\.kotlinx?)$)/;

/** Debug, test and compile-only configurations never reach a release build. */
const RELEASE_DEPENDENCY =
  /^\s*"?(?:implementation|api|runtimeOnly|release[A-Z]\w*)"?[\s(]+(?:platform[\s(]+)?["']([\w.-]+:[\w.-]+)/gm;

function removeCommentLines(content: string): string {
  return content.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
}

/** Returns one message for each rule that `file` breaks. */
export function checkBundledFile({ path, content }: BundledFile): string[] {
  const problems: string[] = [];
  const code = removeCommentLines(content);
  const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];

  if (DEVELOPMENT_PATH.test(path)) problems.push(`${path} is development code`);
  if (NETWORK_CALL.test(code) && !REVIEWED_NETWORK_FILES.some(([pattern]) => pattern.test(path))) {
    problems.push(`${path} can reach the network and is not in REVIEWED_NETWORK_FILES`);
  }
  if (packageName) return [...problems, ...checkLibraryName(packageName)];

  // JSON files are text for people, such as the licenses.
  const urls = path.endsWith('.json') ? [] : (code.match(/\b(https?|wss?):\/\/[\w.-]+/g) ?? []);
  const otherUrls = urls.filter((url) => url !== STORE_PAGE_ORIGIN);
  return [...problems, ...otherUrls.map((url) => `${path} contains the URL ${url}`)];
}

export function checkLibraryName(name: string): string[] {
  return REPORTING_OR_BILLING_NAME.test(name) ? [`${name} is a reporting or billing library`] : [];
}

/** Returns the `group:artifact` of each dependency that `gradleScript` adds to a release build. */
export function listReleaseDependencies(gradleScript: string): string[] {
  return [...gradleScript.matchAll(RELEASE_DEPENDENCY)].flatMap((match) => match[1] ?? []);
}

export function checkMavenDependency(coordinate: string): string[] {
  const [group = ''] = coordinate.split(':');
  if (REVIEWED_MAVEN_GROUP.test(group)) return checkLibraryName(coordinate);
  return [`${coordinate} is not in REVIEWED_MAVEN_GROUP`];
}
