import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const SOURCE_DIRECTORY = 'native';
const LANGUAGES_BY_EXTENSION = new Map([
  ['.kt', 'kotlin'],
  ['.swift', 'swift'],
]);

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an `ERROR` node, or by inserting an empty token. */
function listErrorLines(node: SgNode): number[] {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

for (const fileName of readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  const language = LANGUAGES_BY_EXTENSION.get(path.extname(fileName));
  if (!language) continue;
  const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');

  void test(`${fileName} parses, and does not without its last brace`, () => {
    const truncatedSource = source.slice(0, source.lastIndexOf('}'));

    assert.deepEqual(listErrorLines(parse(language, source).root()), []);
    assert.notDeepEqual(listErrorLines(parse(language, truncatedSource).root()), []);
  });
}
