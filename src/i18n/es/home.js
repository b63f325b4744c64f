export default {
  home: {
    emptyTitle: '¿Todo listo para competir?',
    emptyMessage: 'Añade una escuela, un equipo y un gimnasta para empezar.',
    steps: {
      schools: 'Añade una escuela',
      teams: 'Añade un equipo',
      gymnasts: 'Añade un gimnasta',
    },
    today: 'Hoy',
    routinesScored: '{{scoredCount}} de {{expectedCount}} rutinas con nota',
    startScoring: 'Empezar a anotar',
    continueScoring: 'Seguir anotando',
    openMeet: 'Abrir torneo',
    recentMeets: 'Torneos recientes',
    nextMeet: 'Próximo torneo',
    stepHints: {
      schools: 'Tu escuela, club o gimnasio',
      teams: 'Titular, juvenil o un grupo',
    },
  },
  meets: {
    emptyTitle: 'Aún no hay torneos',
    emptyMessage: 'Crea un torneo, elige sus equipos y empieza a anotar.',
    createFirst: 'Crear un torneo',
    inProgress: 'En curso',
    wonBy: 'Ganó {{name}} por {{margin}}',
    tomorrow: 'Mañana',
    inDays: 'En {{dayCount}} días',
    inWeeks: 'En {{weekCount}} semanas',
  },
};
