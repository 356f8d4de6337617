import get from 'lodash/get.js';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import english from '../../src/locales/en/index.js';

const KEY_PATTERN = /\bt\(\s*'([\w.-]+)'|'(validation\.\w+)'/g;

function listReferencedKeys(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(fileName => /\.jsx?$/.test(fileName))
    .flatMap(fileName => [...readFileSync(join(directory, fileName), 'utf8').matchAll(KEY_PATTERN)])
    .map(match => match[1] ?? match[2]);
}

test('has a translation for every literal key in the code', () => {
  const keys = [...listReferencedKeys('src'), ...listReferencedKeys('functions/shared')];

  const missingKeys = keys.filter(
    key => typeof (get(english, key) ?? get(english, `${key}_other`)) !== 'string',
  );

  expect(keys).toContain('common.back');
  expect(missingKeys).toEqual([]);
});
