import fs from 'node:fs';
import path from 'node:path';

import en from './locales/en';
import it from './locales/it';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readProductSource() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !/\.test\.|^i18n/.test(name))
    .map((name) => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
}

function listPlaceholders(messages) {
  return flattenMessages(messages).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]);
}

test('both languages have the same keys and placeholders', () => {
  expect(Object.fromEntries(listPlaceholders(it))).toEqual(Object.fromEntries(listPlaceholders(en)));
});

test('the source uses every key', () => {
  const source = readProductSource();
  // A key such as `sync.step.${step}` is used when its last part is a value that appears in the source.
  const isUsed = (key) => {
    const separatorIndex = key.lastIndexOf('.');
    const group = key.slice(0, separatorIndex);
    const name = key.slice(separatorIndex + 1);
    return (
      source.includes(`'${key}'`) ||
      (source.includes(`\`${group}.\${`) && new RegExp(`['"]${name}['"]|\\b${name}:`).test(source))
    );
  };

  const keys = flattenMessages(en).map(([key]) => key.replace(/_(one|other)$/, ''));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  let t;
  jest.isolateModules(() => (t = jest.requireActual('./index').i18n.getFixedT('it')));

  const texts = [1, 2].map((count) => t('projects.count', { count }));
  Intl.PluralRules = PluralRules;

  expect(texts).toEqual(['1 progetto', '2 progetti']);
});
