import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runCommand } from './repository';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins', 'src'];
const EXPORT_ARGS_BY_FORMAT = { bytecode: [], javascript: ['--no-bytecode', '--no-minify'] };

type BundleFormat = keyof typeof EXPORT_ARGS_BY_FORMAT;

/** Prebuild writes into its project root, so it runs on a copy of its inputs. */
export function prebuildProjects(buildDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(buildDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(buildDirectory, 'node_modules'),
  );
  runCommand('npx', ['expo', 'prebuild', '--no-install'], buildDirectory);
}

export function exportBundles(buildDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  for (const [format, formatArgs] of Object.entries(EXPORT_ARGS_BY_FORMAT)) {
    const outputArgs = ['--source-maps', '--output-dir', path.join(buildDirectory, format)];
    runCommand('npx', ['expo', 'export', ...platformArgs, ...formatArgs, ...outputArgs]);
  }
}

export function getBundlePath(
  buildDirectory: string,
  platform: Platform,
  format: BundleFormat,
): string {
  const exportDirectory = path.join(buildDirectory, format);
  const metadata: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}
