import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { getBundlePath, PLATFORMS } from './support/nativeBuild';

// Source map paths start with a slash and are relative to the project root.
const PRODUCTION_ENTRY = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

export function checkBundleSources(buildDirectory: string): void {
  for (const platform of PLATFORMS) {
    // The bytecode's source map omits JSON and image modules.
    const sourceMapPath = `${getBundlePath(buildDirectory, platform, 'javascript')}.map`;
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    assert.ok(
      sources.includes(PRODUCTION_ENTRY),
      `The ${platform} bundle lacks ${PRODUCTION_ENTRY}.`,
    );

    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    assert.deepEqual(
      forbiddenSources,
      [],
      `The ${platform} bundle includes ${forbiddenSources.join(', ')}.`,
    );
  }
}
