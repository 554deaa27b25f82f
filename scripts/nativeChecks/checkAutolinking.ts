import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { type Platform, PLATFORMS } from './support/nativeBuild';
import { findFiles, runCommand } from './support/repository';

const EXPECTED_MODULE_NAMES: Record<Platform, string[]> = {
  ios: ['store-billing'],
  android: ['store-billing', 'exact-alarm'],
};
const SOURCE_EXTENSIONS: Record<Platform, string> = { ios: '.swift', android: '.kt' };

type IosModule = { packageName: string; modules: { class: string }[] };
type AndroidModule = { packageName: string; projects: { modules: { classifier: string }[] }[] };
type LinkedModule = IosModule | AndroidModule;

function resolveLinkedModules(platform: Platform): LinkedModule[] {
  const platformArgs = ['--platform', platform === 'ios' ? 'apple' : platform];
  const output = runCommand('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--json',
    ...platformArgs,
  ]);
  return JSON.parse(output).modules;
}

function getClassNames(linkedModule: LinkedModule): string[] {
  return 'projects' in linkedModule
    ? linkedModule.projects.flatMap((project) => project.modules).map((entry) => entry.classifier)
    : linkedModule.modules.map((entry) => entry.class);
}

/** `qualifiedName` has a package prefix in Kotlin and none in Swift. */
function declaresModuleClass(source: string, qualifiedName: string): boolean {
  const packageName = source.match(/^package (\S+)/m)?.[1];
  const className = source.match(/\bclass (\w+)\s*: Module\b/)?.[1];
  return qualifiedName === (packageName ? `${packageName}.${className}` : className);
}

export function checkAutolinking(): void {
  for (const platform of PLATFORMS) {
    const linkedModules = resolveLinkedModules(platform);

    for (const moduleName of EXPECTED_MODULE_NAMES[platform]) {
      const linkedModule = linkedModules.find(({ packageName }) => packageName === moduleName);
      const classNames = linkedModule ? getClassNames(linkedModule) : [];
      assert.ok(classNames.length > 0, `${moduleName} is not linked on ${platform}.`);

      // Autolinking copies class names from expo-module.config.json without resolving them.
      const sourcePaths = findFiles(`modules/${moduleName}`, [SOURCE_EXTENSIONS[platform]]);
      const sources = sourcePaths.map((sourcePath) => readFileSync(sourcePath, 'utf8'));
      for (const className of classNames) {
        assert.ok(
          sources.some((source) => declaresModuleClass(source, className)),
          `${moduleName} declares no module class ${className} on ${platform}.`,
        );
      }
    }
  }
}
