/**
 * Fails if the exported bundle or the linked Gradle projects hold development code, an unreviewed
 * way to reach the network, or a reporting or billing library.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readBundledFiles } from './androidBundle';
import { listLinkedProjects } from './autolinking';
import {
  checkBundledFile,
  checkLibraryName,
  checkMavenDependency,
  listReleaseDependencies,
} from './bundleRules';
import { reportProblems } from './reportProblems';

function readGradleScripts(projectDirectory: string): string[] {
  return readdirSync(projectDirectory)
    .filter((fileName) => /^[^.].*\.gradle(\.kts)?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(projectDirectory, fileName), 'utf8'));
}

const files = readBundledFiles();
const projects = listLinkedProjects();
const coordinates = new Set(projects.flatMap(readGradleScripts).flatMap(listReleaseDependencies));

reportProblems(
  [
    ...files.flatMap(checkBundledFile),
    ...projects.flatMap((directory) => checkLibraryName(path.relative('.', directory))),
    ...[...coordinates].flatMap(checkMavenDependency),
  ],
  `Checked ${files.length} bundled files, ${projects.length} Gradle projects and ${coordinates.size} Maven dependencies`,
);
