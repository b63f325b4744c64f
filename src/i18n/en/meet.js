export default {
  meetDetail: {
    scoreByEvent: 'Score by event',
    eventProgress: '{{scoredCount}} of {{expectedCount}}',
    statuses: {
      unscored: 'Not scored',
      partial: 'Partial',
      all: 'All',
    },
    noGymnasts: 'The teams in this meet have no gymnasts yet.',
    noneUnscored: 'Everyone has at least one score.',
    nonePartial: 'Nobody is partway through their events.',
    addLateEntry: 'Add a late entry',
    lateEntryTeam: 'Add to which team?',
    addTeam: 'Add a team to this meet',
    best: 'Best',
    lineups: 'Line-ups',
    finish: 'Finish meet',
    finished: 'Meet finished',
    finishTitle: 'Finish this meet?',
    finishTeamsMessage_one:
      '{{names}} has no gymnasts or totals here, and will be taken out of this meet.',
    finishTeamsMessage_other:
      'These teams have no gymnasts or totals here, and will be taken out of this meet: {{names}}.',
    finishMessage_one:
      '{{count}} routine has no score. It becomes a scratch, or the gymnast is marked absent. You can still add the score later.',
    finishMessage_other:
      '{{count}} routines have no score. They become scratches, and gymnasts with no score at all are marked absent. You can still add a score later.',
  },
  filters: {
    allTeams: 'All teams',
    allLevels: 'All levels',
    byTeam: 'Filter by team',
    byLevel: 'Filter by level',
    byName: 'Filter by name',
    noMatches: 'No gymnast matches these filters.',
    showAll: 'Show everyone',
    eachGroup: 'Each group',
    show: 'Filters',
    clear: 'Clear filters',
  },
  meetForm: {
    topNHint: '3 at club meets, 4 in high school, 5 in college',
    moreOptions: 'Hosting, places and events',
    ranksLevelsTogether: 'Rank all levels together',
    ranksLevelsTogetherHint: 'Otherwise each level has its own places',
    eventHasScores: 'Has scores in this meet',
    isHosted: 'I’m hosting this meet',
    isHostedHint: 'Adds divisions, numbers and awards',
    addOpponent: 'Add opponent',
    opponentName: 'School or club',
    opponentHint: 'No roster needed: you can enter just its event totals.',
  },
};
