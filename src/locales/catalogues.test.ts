import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it as italian } from './it';
import { createI18n } from './createI18n';

/** Returns `[key, text]` pairs with dotted keys. */
function listEntries(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) => listEntries(child, [...path, name]));
}

const textsByLanguage = Object.fromEntries(
  Object.entries({ de, en, fr, it: italian }).map(([language, catalogue]) => [
    language,
    new Map(listEntries(catalogue)),
  ]),
);
const englishTexts = textsByLanguage.en;

/** Words that are spelled as in English. A text of only these counts as translated. */
const sharedWordPatterns = {
  de: /^(chf|senkli|pdf|original|total)$/i,
  fr: /^(chf|senkli|pdf|canton|conciliation|contact|notifications|original|page|parties|photos?|sources|total|version)$/i,
  it: /^(chf|senkli|pdf)$/i,
};

function findKeys(language, isOffending) {
  return [...textsByLanguage[language]]
    .filter(([key, text]) => isOffending(text, key))
    .map(([key, text]) => `${key}: ${text}`);
}

/** A singular form may spell its count out. */
function listPlaceholders(text, key) {
  const names = [...text.matchAll(/{{\s*(\w+)[^}]*}}/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => !(name === 'count' && key.endsWith('_one'))).sort();
}

function listWords(text) {
  return text.replace(/{{[^}]*}}/g, '').match(/\p{L}{2,}/gu) ?? [];
}

describe.each(['de', 'fr', 'it'])('the %s catalogue', (language) => {
  test('has the keys of the English one', () => {
    expect([...textsByLanguage[language].keys()].sort()).toEqual([...englishTexts.keys()].sort());
  });

  test('has the placeholders of the English one', () => {
    const hasOtherPlaceholders = (text, key) =>
      listPlaceholders(text, key).join() !== listPlaceholders(englishTexts.get(key), key).join();

    expect(findKeys(language, hasOtherPlaceholders)).toEqual([]);
  });

  test('has no untranslated text', () => {
    const isUntranslated = (text, key) =>
      text === englishTexts.get(key) &&
      listWords(text).some((word) => !sharedWordPatterns[language].test(word));

    expect(findKeys(language, isUntranslated)).toEqual([]);
  });
});

describe.each(['de', 'en', 'fr', 'it'])('the %s texts', (language) => {
  test.each([
    { rule: 'no ß', pattern: /ß/ },
    { rule: 'no straight quotation mark or apostrophe', pattern: /['"]/ },
    { rule: 'no empty text or double space', pattern: /^\s*$| {2}/ },
  ])('have $rule', ({ pattern }) => {
    expect(findKeys(language, (text) => pattern.test(text))).toEqual([]);
  });

  test('have both plural forms', () => {
    const lacksOtherForm = (_text, key) =>
      /_(one|other)$/.test(key) &&
      !['_one', '_other'].every((suffix) =>
        textsByLanguage[language].has(key.replace(/_(one|other)$/, suffix)),
      );

    expect(findKeys(language, lacksOtherForm)).toEqual([]);
  });
});

test('French has a no-break space before ? ! : and ;', () => {
  expect(findKeys('fr', (text) => /[^\u00a0\u202f][?!:;](\s|$)/.test(text))).toEqual([]);
});

test.each([
  { language: 'fr', count: 0, expected: 'singular' },
  { language: 'de', count: 0, expected: 'plural' },
  { language: 'it', count: 1, expected: 'singular' },
  { language: 'en', count: 2, expected: 'plural' },
])('$language uses the $expected for $count', ({ language, count, expected }) => {
  const i18n = createI18n(language);
  i18n.addResources(language, 'translation', { day_one: 'singular', day_other: 'plural' });

  expect(i18n.t('day', { count })).toBe(expected);
});
