import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { getBundlePath, PLATFORMS } from './support/nativeBuild';

const MAX_BYTECODE_MB = 5;
const BYTES_PER_MB = 1_000_000;

export function checkBundleSizes(buildDirectory: string): void {
  const sizesMb = PLATFORMS.map((platform) => {
    const bundlePath = getBundlePath(buildDirectory, platform, 'bytecode');
    assert.ok(bundlePath.endsWith('.hbc'), `The ${platform} bundle is not Hermes bytecode.`);

    const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
    console.log(`     ${platform} bytecode: ${sizeMb.toFixed(2)} MB`);
    return sizeMb;
  });

  assert.ok(Math.max(...sizesMb) <= MAX_BYTECODE_MB, `A bundle exceeds ${MAX_BYTECODE_MB} MB.`);
}
