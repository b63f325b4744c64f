export default {
  home: {
    emptyTitle: 'Ready for the first meet?',
    emptyMessage: 'Add a school, team and gymnast to begin.',
    steps: {
      schools: 'Add a school',
      teams: 'Add a team',
      gymnasts: 'Add a gymnast',
    },
    today: 'Today',
    routinesScored: '{{scoredCount}} of {{expectedCount}} routines scored',
    startScoring: 'Start scoring',
    continueScoring: 'Continue scoring',
    openMeet: 'Open meet',
    recentMeets: 'Recent meets',
    nextMeet: 'Next meet',
    stepHints: {
      schools: 'Your school, club or gym',
      teams: 'Varsity, JV or a squad',
    },
  },
  meets: {
    emptyTitle: 'No meets yet',
    emptyMessage: 'Create a meet, pick its teams and start scoring.',
    createFirst: 'Create a meet',
    inProgress: 'In progress',
    wonBy: '{{name}} by {{margin}}',
    tomorrow: 'Tomorrow',
    inDays: 'In {{dayCount}} days',
    inWeeks: 'In {{weekCount}} weeks',
  },
};
