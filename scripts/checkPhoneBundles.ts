import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['android', 'ios'];

/** The Android bytecode of an app that only imports the run-time libraries. */
const EMPTY_APP_BYTE_COUNT = 4_168_028;
const MAX_SIZE_RATIO = 1.15;

const DEVELOPMENT_SOURCE = /^\/(?:benchmarks|dev|scripts|test)\//;
const ICON_FONT_SOURCE = /@expo\/vector-icons\/.*\.ttf$/;

function exportBundles(flags: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    cwd: REPOSITORY_ROOT,
  });
}

function getBundlePath(platform: string): string {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

function checkBundleSources(): void {
  exportBundles(['--no-bytecode', '--source-maps']);
  for (const platform of PLATFORMS) {
    const sources: string[] = JSON.parse(
      readFileSync(`${getBundlePath(platform)}.map`, 'utf8'),
    ).sources;
    const iconFonts = sources.filter((source) => ICON_FONT_SOURCE.test(source));
    assert.ok(
      sources.includes('/src/App.tsx'),
      `/src/App.tsx is missing from the ${platform} bundle`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
    assert.deepEqual(
      iconFonts.map((source) => path.basename(source)),
      ['Ionicons.ttf'],
    );
  }
  console.log('The Android and iOS bundles contain no development code.');
}

function checkBytecodeSize(): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `Skipped the bytecode size: the Hermes compiler has no build for linux-${process.arch}.`,
    );
    return;
  }
  exportBundles([]);
  const byteCount = statSync(getBundlePath('android')).size;
  const sizeRatio = byteCount / EMPTY_APP_BYTE_COUNT;
  console.log(`Android bytecode: ${byteCount} bytes, ${sizeRatio.toFixed(3)} times an empty app.`);
  assert.ok(sizeRatio <= MAX_SIZE_RATIO, `sizeRatio exceeds ${MAX_SIZE_RATIO}`);
}

checkBundleSources();
checkBytecodeSize();
