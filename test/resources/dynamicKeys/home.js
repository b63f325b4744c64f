const STEP_TABLE_NAMES = ['schools', 'teams', 'gymnasts'];

export default {
  'home.stepHints': STEP_TABLE_NAMES,
  'home.steps': STEP_TABLE_NAMES,
};
