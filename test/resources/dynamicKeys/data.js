export default {
  'merge.totals': ['added', 'changed', 'removed'],
};
