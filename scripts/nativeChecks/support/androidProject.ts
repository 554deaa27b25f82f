import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

export function getAndroidSourcePath(buildDirectory: string, relativePath: string): string {
  return path.join(buildDirectory, 'android/app/src/main', relativePath);
}

export function readAndroidManifest(buildDirectory: string): Promise<AndroidManifest> {
  const manifestPath = getAndroidSourcePath(buildDirectory, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

export async function readAndroidApplication(
  buildDirectory: string,
): Promise<AndroidConfig.Manifest.ManifestApplication> {
  const manifest = await readAndroidManifest(buildDirectory);
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}
