import { REPORT_FORMATS } from '../../../src/domain';

export default {
  'email.formatHints': ['html', 'csv'],
  'email.formats': REPORT_FORMATS,
};
