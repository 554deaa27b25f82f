import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { APP_TARGET } from './support/iosProject';
import { findFiles, REPOSITORY_ROOT } from './support/repository';

const PATCHED_SOURCE_PATTERN = /(?<=^\+\+\+ b\/).+\.(?:swift|kt)$/gm;

registerDynamicLanguage({ kotlin, swift });

function findPatchedSourcePaths(): string[] {
  return findFiles('patches', ['.patch'])
    .flatMap((patchPath) => readFileSync(patchPath, 'utf8').match(PATCHED_SOURCE_PATTERN) ?? [])
    .map((relativePath) => path.join(REPOSITORY_ROOT, relativePath));
}

/** The parser wraps an unexpected token in an ERROR node and gives a missing token zero width. */
function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  const isError = node.kind() === 'ERROR' || start.index === end.index;
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function findErrorLocations(sourcePath: string): string[] {
  const language = sourcePath.endsWith('.swift') ? 'swift' : 'kotlin';
  const rootNode = parse(language, readFileSync(sourcePath, 'utf8')).root();
  return findErrorNodes(rootNode).map((node) => `${sourcePath}:${node.range().start.line + 1}`);
}

/** Finds syntax errors only. Type errors require the native compilers. */
export function checkNativeSyntax(buildDirectory: string): void {
  const errorLocations = [
    ...findFiles('modules', ['.swift', '.kt']),
    ...findPatchedSourcePaths(),
    path.join(buildDirectory, 'ios', APP_TARGET, 'AppDelegate.swift'),
  ].flatMap(findErrorLocations);

  assert.deepEqual(errorLocations, [], `Syntax errors at:\n${errorLocations.join('\n')}`);
}
