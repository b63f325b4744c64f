export default {
  teamResults: {
    title: 'Por equipos',
    topScores: 'Mejores notas',
    topScoresHint: 'Cuentan en cada aparato',
    countFewer: 'Contar menos notas',
    countMore: 'Contar más notas',
    teamTotal: 'Total del equipo',
    incomplete: 'incompleto',
    expandHint: 'Toca un equipo para ver sus notas',
    countedLegend: 'Cuentan las resaltadas',
    counted: '{{event}} {{score}}, cuenta',
    notCounted: '{{event}} {{score}}, no cuenta',
    share: 'Compartir clasificación',
    shareHeading_one: 'Resultados por equipos, la mejor nota por aparato',
    shareHeading_other: 'Resultados por equipos, las {{count}} mejores notas por aparato',
    teamAllAround: 'General del equipo',
  },
};
