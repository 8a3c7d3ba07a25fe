import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package name, so that it is the same for the source and for the bundle.
const serverDirectory = path.dirname(createRequire(import.meta.url).resolve('@pawmanac/server/package.json'));

export function resolveServerPath(relativePath: string): string {
  return path.join(serverDirectory, relativePath);
}
