import { arabicTexts } from './ar/texts';
import { englishTexts } from './en/texts';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const english = new Map(listEntries(englishTexts));
const arabic = new Map(listEntries(arabicTexts));

/** Returns the English keys, with each plural key in every form that `language` has. */
function listRequiredKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...english.keys()].flatMap(key =>
    pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return [...new Set(keys)];
}

/** Omits `count`, which a plural form may spell out as a word. */
function getPlaceholderNames(text = '') {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]).filter(name => name !== 'count');
  return [...new Set(names)].sort().join();
}

test.each([
  ['en', english],
  ['ar', arabic],
])('%s has every text in every plural form', (language, texts) => {
  const missingKeys = listRequiredKeys(language).filter(key => !texts.get(key));

  expect(missingKeys).toEqual([]);
});

test('Arabic has no key that English lacks', () => {
  const requiredKeys = listRequiredKeys('ar');

  expect([...arabic.keys()].filter(key => !requiredKeys.includes(key))).toEqual([]);
});

test('Arabic texts have the placeholders of the English texts', () => {
  const mismatches = [...arabic].filter(([key, text]) => {
    const englishText = english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
    return getPlaceholderNames(text) !== getPlaceholderNames(englishText);
  });

  expect(mismatches).toEqual([]);
});

test('no Arabic sentence starts with a Latin letter, which would make it read left to right', () => {
  const leftToRightTexts = [...arabic].filter(([, text]) =>
    /^[^\p{Letter}\u200F]*[A-Za-z].*\p{Script=Arabic}/u.test(text.replace(/{{.*?}}|<.*?>/g, '')),
  );

  expect(leftToRightTexts).toEqual([]);
});
