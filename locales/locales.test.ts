import { createI18n } from './createI18n';
import { en } from './en';
import { es } from './es';

const PLACEHOLDER_PATTERN = /\{\{[^{}]+\}\}/g;

/** Returns each string of `node` with its dotted key. An array index is a key segment. */
function flattenStrings(node: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenStrings(value, `${keyPrefix}${name}.`),
  );
}

/** Maps each key to its sorted placeholders, formats included. */
function collectPlaceholders(strings: Map<string, string>): Record<string, string[]> {
  return Object.fromEntries(
    [...strings].map(([key, text]) => [key, (text.match(PLACEHOLDER_PATTERN) ?? []).sort()]),
  );
}

const englishStrings = new Map(flattenStrings(en));
const spanishStrings = new Map(flattenStrings(es));

it('has the same keys in English and Spanish', () => {
  expect([...spanishStrings.keys()].sort()).toEqual([...englishStrings.keys()].sort());
});

it('has the same placeholders in English and Spanish', () => {
  expect(collectPlaceholders(spanishStrings)).toEqual(collectPlaceholders(englishStrings));
});

describe.each([
  ['en', englishStrings],
  ['es', spanishStrings],
])('locale %s', (_, strings) => {
  function findKeys(predicate: (text: string, key: string) => boolean): string[] {
    return [...strings].filter(([key, text]) => predicate(text, key)).map(([key]) => key);
  }

  it('has no empty string', () => {
    expect(findKeys(text => text.trim() === '')).toEqual([]);
  });

  it('has no brace outside a placeholder', () => {
    expect(findKeys(text => /[{}]/.test(text.replace(PLACEHOLDER_PATTERN, '')))).toEqual([]);
  });

  it('has both forms of every plural', () => {
    const incompleteKeys = findKeys((_text, key) =>
      ['_one', '_other'].some(suffix => !strings.has(key.replace(/_(one|other)$/, suffix))),
    );

    expect(incompleteKeys).toEqual([]);
  });
});

it.each([
  [0, '0 preguntas'],
  [1, '1 pregunta'],
  [2, '2 preguntas'],
])('selects the Spanish plural for a count of %i', (count, expectedText) => {
  expect(createI18n('es').t('common.questionCount', { count })).toBe(expectedText);
});

it('formats a time in the time zone that the device has moved to', () => {
  const { t } = createI18n('en');
  const utcOffsetMinutes = -9 * 60;
  t('common.time', { date: new Date(0) });
  const date = Object.assign(new Date('2027-03-10T10:00:00Z'), {
    getTimezoneOffset: () => utcOffsetMinutes,
  });

  expect(t('common.time', { date })).toMatch(/^7:00\sPM$/);
});
