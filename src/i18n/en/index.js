import builtIn from './builtIn';
import common from './common';
import data from './data';
import home from './home';
import meet from './meet';
import reports from './reports';
import roster from './roster';
import scoring from './scoring';
import season from './season';
import settings from './settings';
import spreadsheets from './spreadsheets';
import teams from './teams';

export default {
  ...builtIn,
  ...common,
  ...data,
  ...home,
  ...meet,
  ...reports,
  ...roster,
  ...scoring,
  ...season,
  ...settings,
  ...spreadsheets,
  ...teams,
};
