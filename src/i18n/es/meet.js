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
    best: 'Mejor',
    lineups: 'Alineaciones',
    finish: 'Terminar torneo',
    finished: 'Torneo terminado',
    finishTitle: '¿Terminar este torneo?',
    finishTeamsMessage_one:
      '{{names}} no tiene aquí gimnastas ni totales, y se quitará de este torneo.',
    finishTeamsMessage_other:
      'Estos equipos no tienen aquí gimnastas ni totales, y se quitarán de este torneo: {{names}}.',
    finishMessage_one:
      'Hay {{count}} rutina sin nota. Quedará como retirada o ausencia. Podrás añadir la nota más tarde.',
    finishMessage_other:
      'Hay {{count}} rutinas sin nota. Quedarán como retiradas, y quien no tenga ninguna nota, como ausente. Podrás añadir notas más tarde.',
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
    show: 'Filtros',
    clear: 'Quitar filtros',
  },
  meetForm: {
    topNHint: '3 en clubes, 4 en secundaria, 5 en la universidad',
    moreOptions: 'Organización, puestos y aparatos',
    ranksLevelsTogether: 'Clasificar todos los niveles juntos',
    ranksLevelsTogetherHint: 'Si no, cada nivel tiene sus puestos',
    eventHasScores: 'Tiene notas en este torneo',
    isHosted: 'Organizo este torneo',
    isHostedHint: 'Añade categorías, dorsales y premios',
    addOpponent: 'Añadir rival',
    opponentName: 'Escuela o club',
    opponentHint: 'No hace falta su plantilla: basta con sus totales por aparato.',
  },
};
