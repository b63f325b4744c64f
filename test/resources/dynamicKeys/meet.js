export default {
  'meetDetail.statuses': ['unscored', 'partial', 'all'],
};
