import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getConfig } from 'expo/config';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkIosProject } from './native/checkIosProject';
import { generateNativeProjects } from './native/generateNativeProjects';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Generates android/ and ios/ in a temporary directory and throws on the first broken rule. */
async function checkNativeProjects(): Promise<void> {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'syllamint-native-'));
  try {
    generateNativeProjects(REPOSITORY_ROOT, projectRoot);
    const { extra } = getConfig(projectRoot).exp;
    assert.equal(extra?.router?.sitemap, false, 'The expo-router option sitemap must be false');
    await checkAndroidProject(projectRoot);
    checkIosProject(projectRoot);
    console.log('The generated Android and iOS projects passed all checks.');
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

void checkNativeProjects();
