export default {
  progress: {
    emptyTitle: 'Sigue la temporada',
    tooFewScores: 'Añade notas de dos torneos para ver el progreso.',
    chooseGymnast: 'Elegir gimnasta',
    chartType: 'Tipo de gráfico',
    chartTypes: {
      line: 'Línea',
      bar: 'Barras',
    },
    stats: {
      best: 'Mejor',
      average: 'Media',
      latest: 'Última',
    },
    up: 'Sube {{change}} en {{meetCount}} torneos',
    down: 'Baja {{change}} en {{meetCount}} torneos',
    unchanged: 'Sin cambio en {{meetCount}} torneos',
    scrollHint: 'Desliza para ver torneos anteriores',
    noTrend: 'Faltan totales completos para ver la tendencia',
    partialLegend: 'General parcial, excluida de estas cifras',
    spokenSummary: 'Gráfico de {{title}} en {{meetCount}} torneos. {{trend}}. {{stats}}.',
  },
};
