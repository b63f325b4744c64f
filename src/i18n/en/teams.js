export default {
  teamResults: {
    title: 'Team Results',
    topScores: 'Top scores',
    topScoresHint: 'Counted on each event',
    countFewer: 'Count fewer scores',
    countMore: 'Count more scores',
    teamTotal: 'Team total',
    incomplete: 'incomplete',
    expandHint: 'Tap a team for its scores',
    countedLegend: 'Shaded scores count',
    counted: '{{event}} {{score}}, counted',
    notCounted: '{{event}} {{score}}, dropped',
    share: 'Share standings',
    shareHeading_one: 'Team results, top score on each event',
    shareHeading_other: 'Team results, top {{count}} scores on each event',
    teamAllAround: 'Team All Around',
  },
};
