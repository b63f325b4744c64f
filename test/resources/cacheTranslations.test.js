import { cacheTranslations } from '../../src/i18n';

const createTranslator = () => jest.fn((key, params) => `${key} ${JSON.stringify(params)}`);

test.each([undefined, { count: 2 }])(
  'a text with the parameters %j is translated once',
  (params) => {
    const translate = createTranslator();
    const t = cacheTranslations(translate);
    t('key', params);
    t('key', params);
    expect(translate).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [{ count: 1 }, { count: 2 }],
  [
    { count: 1, name: 'Maya' },
    { count: 1, name: 'Tessa' },
  ],
])('the text for %j is not reused for %j', (firstParams, secondParams) => {
  const t = cacheTranslations(createTranslator());
  t('key', firstParams);
  expect(t('key', secondParams)).toBe(`key ${JSON.stringify(secondParams)}`);
});
