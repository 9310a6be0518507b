import { i18n } from '.';

describe('wording', () => {
  it('is ready as soon as it is imported', () => {
    expect(i18n.t('common.cancel')).toBe('Cancel');
  });

  it('keeps a sentence left to right when it starts with a right-to-left name', () => {
    expect(i18n.t('knocks.knocked', { name: 'ليلى' })).toBe('\u200E\u2068ليلى\u2069 knocked');
  });

  it.each(['<b>Tom & "Jo"</b>', '$t(common.cancel)', '{{name}}', '$& $1 $$'])(
    'keeps the name %s as it was typed',
    (name) => {
      expect(i18n.t('common.removeNamed', { name })).toBe(`Remove ${name}`);
    },
  );
});
