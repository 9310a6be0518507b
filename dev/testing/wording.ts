import { i18n } from '../../src/core/i18n';

/** The app's real wording, for tests of functions that take `t`. */
export const { t } = i18n;
