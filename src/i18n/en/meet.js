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
  },
  meetForm: {
    topNHint: '3 at club meets, 4 in high school, 5 in college',
    moreOptions: 'Places and events',
    ranksLevelsTogether: 'Rank all levels together',
    ranksLevelsTogetherHint: 'Otherwise each level has its own places',
    eventHasScores: 'Has scores in this meet',
  },
};
