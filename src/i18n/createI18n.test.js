import { createI18n } from './createI18n';

test.each(['en-GB', 'de-DE', 'ar-EG'])(
  'English texts have English numbers on a phone set to %s',
  (languageTag) => {
    expect(createI18n(languageTag).t('airports:openFaultCount', { count: 6000 })).toBe('6,000 open faults');
  },
);

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('en-GB');
  const texts = [0, 1, 2].map((count) => t('airports:openFaultCount', { count }));
  pluralRules.mockRestore();
  expect(texts).toEqual(['No open faults', '1 open fault', '2 open faults']);
});
