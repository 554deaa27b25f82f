import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

/** Returns the command's stdout. A non-zero exit code throws an error that includes its stderr. */
export function runCommand(command: string, args: string[], cwd: string = REPOSITORY_ROOT): string {
  return execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });
}

/** Returns the absolute paths below the repository's `directory` that have one of `extensions`. */
export function findFiles(directory: string, extensions: string[]): string[] {
  const absoluteDirectory = path.join(REPOSITORY_ROOT, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .map((relativePath) => path.join(absoluteDirectory, relativePath));
}
