// Usage: node checkSourceMaps.mjs MAP_PATH...
// Fails if a production bundle contains development or test code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\./;

for (const mapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  // With another path format, the pattern would match nothing and the check would always pass.
  assert(sources.includes('/index.ts'), `${mapPath} does not list /index.ts.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(forbiddenSources.length === 0, `${mapPath} lists ${forbiddenSources.join(', ')}.`);
  console.log(`${mapPath}: ${sources.length} sources, all production code.`);
}
