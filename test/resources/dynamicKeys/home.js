export default {
  'home.steps': ['schools', 'teams', 'gymnasts'],
};
