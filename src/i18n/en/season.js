export default {
  progress: {
    emptyTitle: 'Watch the season grow',
    tooFewScores: 'Add scores from two meets to see progress.',
    chooseGymnast: 'Choose a gymnast',
    chartType: 'Chart type',
    chartTypes: {
      line: 'Line',
      bar: 'Bar',
    },
    stats: {
      best: 'Best',
      average: 'Average',
      latest: 'Latest',
    },
    up: 'Up {{change}} over {{meetCount}} meets',
    down: 'Down {{change}} over {{meetCount}} meets',
    unchanged: 'No change over {{meetCount}} meets',
    scrollHint: 'Swipe for earlier meets',
    noTrend: 'Too few full totals for a trend',
    partialLegend: 'Partial All Around, left out of these figures',
    spokenSummary: 'Chart of {{title}} at {{meetCount}} meets. {{trend}}. {{stats}}.',
  },
};
