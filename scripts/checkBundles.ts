// Checks the output of `npm run build`: no development code, and bytecode within the size limit.
import fs from 'node:fs';
import path from 'node:path';

const BUNDLES_DIRECTORY = 'dist/_expo/static/js';
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e|scripts|content\/reviews)\//;
const APP_SOURCE_PATTERN = /^\/?App\.tsx$/;

function findBundleFaults(platform: string): string[] {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  const bundlePaths = fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.hbc'))
    .map(name => path.join(directory, name));
  const byteCount = bundlePaths.reduce(
    (total, bundlePath) => total + fs.statSync(bundlePath).size,
    0,
  );
  const sources = bundlePaths.flatMap(
    (bundlePath): string[] => JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );

  const faults = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `the bundle contains ${source}`);
  if (!sources.some(source => APP_SOURCE_PATTERN.test(source))) {
    faults.push('the source map does not list App.tsx, so its paths cannot be checked');
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    faults.push(`byteCount ${byteCount} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
  }
  return faults.map(fault => `${platform}: ${fault}`);
}

const faults = ['android', 'ios'].flatMap(findBundleFaults);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
