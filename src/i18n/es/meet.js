export default {
  meetDetail: {
    scoreByEvent: 'Anotar por aparato',
    eventProgress: '{{scoredCount}} de {{expectedCount}}',
    statuses: {
      unscored: 'Sin nota',
      partial: 'Parcial',
      all: 'Todos',
    },
    noGymnasts: 'Los equipos de este torneo aún no tienen gimnastas.',
    noneUnscored: 'Todos tienen al menos una nota.',
    nonePartial: 'Nadie tiene aparatos a medias.',
    addLateEntry: 'Añadir inscripción tardía',
    lateEntryTeam: '¿A qué equipo?',
    addTeam: 'Añadir otro equipo',
  },
  filters: {
    allTeams: 'Equipos',
    allLevels: 'Niveles',
    byTeam: 'Filtrar por equipo',
    byLevel: 'Filtrar por nivel',
    byName: 'Filtrar por nombre',
    noMatches: 'Nadie coincide con estos filtros.',
    showAll: 'Mostrar a todos',
  },
};
