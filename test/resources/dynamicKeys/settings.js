import { LIST_PRESETS } from '../../../src/domain';
import { LANGUAGE_OPTIONS } from '../../../src/i18n';
import { THEME_IDS } from '../../../src/theme/palettes';

const PASSWORD_MODES = ['enable', 'change', 'disable'];

export default {
  'lists.presetHints': Object.keys(LIST_PRESETS),
  'lists.presets': Object.keys(LIST_PRESETS),
  languages: LANGUAGE_OPTIONS,
  'password.actions': PASSWORD_MODES,
  'password.fields': ['currentPassword', 'newPassword', 'confirmation'],
  'password.notices': PASSWORD_MODES,
  'password.titles': PASSWORD_MODES,
  themes: THEME_IDS,
};
