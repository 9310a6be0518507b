import { i18n } from '.';

describe('wording', () => {
  it('is ready as soon as it is imported', () => {
    expect(i18n.t('common.cancel')).toBe('Cancel');
  });

  it.each(['<b>Tom & "Jo"</b>', '$t(common.cancel)', '{{name}}', '$& $1 $$'])(
    'keeps the name %s as it was typed',
    (name) => {
      expect(i18n.t('common.removeNamed', { name })).toBe(`Remove ${name}`);
    },
  );
});
