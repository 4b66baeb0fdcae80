import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Asserts that the file at `filePath` contains `expectedText`, ignoring whitespace. */
export function assertFileContains(filePath: string, expectedText: string): void {
  const contents = readFileSync(filePath, 'utf8');
  assert.ok(
    removeWhitespace(contents).includes(removeWhitespace(expectedText)),
    `${filePath} does not contain: ${expectedText}`,
  );
}
