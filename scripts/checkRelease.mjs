// Exports the release entry point for both phones and checks what it ships.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_500_000;
// Ionicons, two weights of Zen Maru Gothic and three of Nunito.
const FONT_COUNT = 6;
// Hermes ships no compiler for Linux on Arm.
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(filename) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filename), 'utf8'));
}

function checkPlatform(platform, { bundle, assets }) {
  const { sources } = readJson(`${bundle}.map`);
  assert(sources.includes('/src/App.tsx'), `${platform}: the source map lacks /src/App.tsx.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `${platform}: the bundle has files from dev/.`);

  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  assert.equal(fontCount, FONT_COUNT, `${platform}: ${fontCount} fonts, expected ${FONT_COUNT}.`);

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  if (HAS_BYTECODE) {
    assert(size <= MAX_BYTECODE_BYTES, `${platform}: ${size} bytes exceed ${MAX_BYTECODE_BYTES}.`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${fontCount} fonts, nothing from dev/`);
}

const exportOptions = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(
  'npx',
  ['expo', 'export', ...exportOptions, ...(HAS_BYTECODE ? [] : ['--no-bytecode'])],
  {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);
const { fileMetadata } = readJson('metadata.json');
checkPlatform('ios', fileMetadata.ios);
checkPlatform('android', fileMetadata.android);
