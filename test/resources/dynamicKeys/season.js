import { GYMNAST_GENDERS, SEASON_STATISTICS } from '../../../src/domain';

export default {
  'firstSteps.defaultTeamNames': GYMNAST_GENDERS,
  'nextSeason.moveTo': ['levels', 'teams'],
  'progress.chartTypes': ['line', 'bar'],
  'progress.stats': ['best', 'average', 'latest'],
  'season.medals': ['gold', 'silver', 'bronze'],
  'season.statistics': SEASON_STATISTICS,
};
