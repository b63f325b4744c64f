export default {
  'progress.chartTypes': ['line', 'bar'],
  'progress.stats': ['best', 'average', 'latest'],
};
