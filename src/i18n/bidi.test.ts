import { isolateLeftToRight, isolateText, joinDetails } from './bidi';
import { i18n } from './i18n';

describe('in English', () => {
  beforeEach(() => i18n.changeLanguage('en'));

  test('left-to-right details are joined without control characters', () => {
    expect(joinDetails(['Chrome', '', 'Work'])).toBe('Chrome · Work');
  });

  test('the isolate format wraps an Arabic value', () => {
    expect(i18n.t('Deleted {{name, isolate}}', { name: 'عمل' })).toBe('Deleted \u2068عمل\u2069');
  });

  test('a value that looks like markup or a placeholder stays text', () => {
    const name = '<b> {{name}} $t(general.back) $&';

    expect(i18n.t('Deleted {{name, isolate}}', { name })).toBe(`Deleted ${name}`);
  });

  test('text cannot close its own isolate', () => {
    expect(isolateText('a\u2069\u202Eb')).toBe('\u2068a\u202Eb\u2069');
  });

  test('text cannot leave an isolate open', () => {
    expect(isolateText('a\u2067b')).toBe('\u2068a\u2067b\u2069\u2069');
  });
});

describe('in Arabic', () => {
  beforeEach(() => i18n.changeLanguage('ar'));

  test('Latin details are ordered right to left', () => {
    expect(joinDetails(['Chrome', 'Work'])).toBe('\u200F\u2068Chrome\u2069 · \u2068Work\u2069');
  });

  test('a URL stays left to right', () => {
    expect(isolateLeftToRight('example.com/')).toBe('\u2066example.com/\u2069');
  });
});
