import { EVERYONE, REPORT_FORMATS, TOP_HALF } from '../../../src/domain';

export default {
  'awards.depths': [TOP_HALF, EVERYONE],
  'email.formatHints': ['html', 'csv'],
  'email.formats': REPORT_FORMATS,
};
