import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PLUGIN_WARNING_PATTERN = /» (android|ios):/;

/** Runs `expo prebuild` on a copy of the app's configuration. Throws if it fails or warns. */
export function generateNativeProjects(repositoryRoot: string, outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(repositoryRoot, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );

  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install'],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', FORCE_COLOR: '0' },
      encoding: 'utf8',
    },
  );
  const output = stdout + stderr;
  assert.equal(status, 0, `expo prebuild exited with status ${status}:\n${output}`);
  assert.doesNotMatch(output, PLUGIN_WARNING_PATTERN, `expo prebuild warned:\n${output}`);
}
