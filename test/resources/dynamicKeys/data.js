import { TABLES } from '../../../src/domain';
import { MAX_POINT_COUNTS } from '../../../src/redux/persistence/restorePointStore';

export default {
  'changes.fields': Object.values(TABLES).flatMap((table) => table.visibleNames),
  fileSteps: ['reading', 'checking', 'comparing'],
  'merge.totals': ['added', 'changed', 'removals', 'conflicts'],
  'recovery.parts': ['index', 'settings', 'lockout', 'drafts', 'journal'],
  'restore.reasons': [...Object.keys(MAX_POINT_COUNTS), 'version1'],
};
