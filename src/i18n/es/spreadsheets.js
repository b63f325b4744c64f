export default {
  csv: {
    importTitle: 'Importar CSV',
    exportTitle: 'Exportar CSV',
    export: 'Exportar',
    fileTitle: 'Plantilla {{name}}',
    templateTitle: 'Modelo de plantilla',
    getTemplate: 'Obtener un modelo',
    schoolsAndTeams: 'Escuelas y equipos',
    selectedCount_one: 'Selección: {{count}} gimnasta',
    selectedCount_other: 'Selección: {{count}} gimnastas',
    columnsTitle: 'Un gimnasta por fila',
    columnsMessage:
      'Usa estas columnas en tu hoja de cálculo y guárdala como «CSV UTF-8». Verás una vista previa antes de cambiar nada.',
    examples: {
      school: 'Escuela, club o gimnasio',
      team: 'Equipo de la escuela',
      team_gender: 'F, M, Mixto o en blanco',
      first_name: 'Nombre',
      last_name: 'Apellido',
      gender: 'F o M',
      level: '4, Nivel 4, Elite u otro',
    },
    newRows: {
      schools: 'Escuelas',
      teams: 'Equipos',
      gymnasts: 'Gimnastas',
    },
    newSchool: 'Escuela nueva',
    existingSchool: 'Ya está en tu plantilla',
    newTeam: 'Equipo nuevo',
    newGymnastCount_one: '{{count}} alta',
    newGymnastCount_other: '{{count}} altas',
    existingCount_one: '{{count}} ya está',
    existingCount_other: '{{count}} ya están',
    newLevels_one: 'Se creará este nivel: {{names}}.',
    newLevels_other: 'Se crearán estos niveles: {{names}}.',
    updateLevels_one: 'Actualizar el nivel de {{count}} gimnasta',
    updateLevels_other: 'Actualizar el nivel de {{count}} gimnastas',
    namesakesTitle: 'Ya está en otro equipo',
    namesakesMessage:
      'Se añadirá por segunda vez a {{names}}. Si es un cambio de equipo, cancela y hazlo antes en la plantilla.',
    nothingNew: 'No hay nada nuevo que importar.',
    skippedCount_one: 'Se omitirá {{count}} fila',
    skippedCount_other: 'Se omitirán {{count}} filas',
    line: 'Línea {{line}}',
    showMore: 'Mostrar más',
  },
  skipReasons: {
    blank: '{{column}} está en blanco',
    tooLong: '{{column}} tiene más de {{maxLength}} caracteres',
    gender: 'gender debe ser F o M, no «{{value}}»',
    teamGender: 'team_gender debe ser F, M, Mixto o quedar en blanco, no «{{value}}»',
    duplicate: 'Repite al gimnasta de la línea {{firstLine}}',
    extraFields: 'Hay más valores que columnas. Pon entre comillas los nombres con coma.',
    enclosedRows:
      'Unas comillas sueltas llegan hasta la línea {{lastLine}}, así que esas líneas también se omiten',
    noColumns: 'Esta línea no está dividida en columnas',
    spreadsheetError: '{{column}} contiene el error de hoja de cálculo {{value}}',
    unmatchedQuote: 'Hay unas comillas sin cerrar',
  },
  sheetErrors: {
    workbook:
      'Esto es un libro de hoja de cálculo, no un CSV. Guárdalo como «CSV UTF-8» e inténtalo de nuevo.',
    notUtf8: 'El archivo no es texto UTF-8. Guárdalo como «CSV UTF-8» e inténtalo de nuevo.',
    emptyCsv:
      'El archivo no tiene filas que importar. Añade un gimnasta por fila bajo los nombres de las columnas.',
    missingColumns_one:
      'Falta la columna {{columns}}. Añádela al encabezado y guarda como «CSV UTF-8».',
    missingColumns_other:
      'Faltan estas columnas: {{columns}}. Añádelas al encabezado y guarda como «CSV UTF-8».',
    repeatedColumn: 'La línea {{line}} tiene dos veces la columna {{column}}. Quita una.',
  },
};
