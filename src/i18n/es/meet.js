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
    eachGroup: 'Cada grupo',
  },
  meetForm: {
    topNHint: '3 en clubes, 4 en secundaria, 5 en la universidad',
    moreOptions: 'Puestos y aparatos',
    ranksLevelsTogether: 'Clasificar todos los niveles juntos',
    ranksLevelsTogetherHint: 'Si no, cada nivel tiene sus puestos',
    eventHasScores: 'Tiene notas en este torneo',
  },
};
