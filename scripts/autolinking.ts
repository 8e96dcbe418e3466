import { execFileSync } from 'node:child_process';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function queryAutolinking<Result>(command: string): Result {
  const args = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    'android',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/** Returns the absolute directory of every Gradle project that the Android build links. */
export function listLinkedProjects(): string[] {
  const { modules } = queryAutolinking<ExpoModules>('resolve');
  const { dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return [...new Set(projects.map((project) => project.sourceDir))];
}
