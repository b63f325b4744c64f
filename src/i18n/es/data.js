export default {
  fileErrors: {
    unreadable: 'No se pudo leer el archivo. Guárdalo en este dispositivo e inténtalo de nuevo.',
    tooLarge: 'El archivo es demasiado grande. El límite es de {{maxMegabytes}} MB.',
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
    notBackup: 'Este archivo no es una copia de seguridad reconocida.',
    newerVersion: 'El archivo es de una versión más reciente. Actualiza Chalkbook para abrirlo.',
    isFreeEdition:
      'El archivo es de la edición gratuita. Ábrelo con «Importar de la edición gratuita», en Ajustes.',
    isFullBackup: 'Es una copia de Chalkbook. Ábrela con Restaurar o Sincronizar, en Ajustes.',
    invalidJson:
      'El archivo está dañado: está incompleto o alterado. Haz otra copia e inténtalo de nuevo.',
    invalidSection: 'El archivo está dañado: «{{section}}» falta o no es válido.',
    invalidField:
      'El archivo está dañado: en {{section}}, el campo «{{field}}» de la entrada {{position}} falta o no es válido.',
    repeatedId:
      'El archivo está dañado: en {{section}}, la entrada {{position}} repite un id anterior.',
    brokenReference:
      'El archivo está dañado: en {{section}}, el «{{field}}» de la entrada {{position}} no está en el archivo.',
    conflictingScore:
      'El archivo tiene dos notas distintas para un mismo gimnasta, torneo y aparato: mira la entrada {{position}} de {{section}}.',
  },
  restore: {
    title: 'Restaurar',
    summary: 'Sustituye todo por una copia',
    message:
      'Elige una copia de seguridad. Verás qué contiene antes de cambiar nada, y se guardarán tus datos actuales para que puedas volver a ellos.',
    confirmTitle: '¿Restaurar esta copia?',
    fileHolds: 'El archivo contiene',
    nothing: 'Ningún dato',
    replaces: 'Sustituye a',
    replacedCounts: '{{counts}}. Se guarda una copia.',
    copiesTitle: 'Volver a datos sustituidos',
    copyTitle: 'Sustituidos el {{date}}',
  },
  sync: {
    title: 'Sincronizar',
    summary: 'Combina un archivo de otro dispositivo',
    sendTitle: 'Envía el archivo de este dispositivo',
    sendMessage: 'Compártelo con el otro dispositivo por AirDrop, Quick Share, mensaje o correo.',
    send: 'Enviar archivo',
    mergeTitle: 'Combina el archivo del otro dispositivo',
    mergeMessage: 'Elige el archivo que te enviaron. Verás cada cambio antes de aplicarlo.',
    note: 'Haz los dos pasos en ambos dispositivos, tantas veces como quieras. Los torneos se unen si coinciden nombre y fecha. Si los dos cambiaron lo mismo, vale el cambio más reciente.',
  },
  freeEdition: {
    title: 'Edición gratuita',
    exportTitle: 'Exporta desde la edición gratuita',
    exportMessage: 'Haz allí una copia de seguridad y guarda el archivo en este dispositivo.',
    chooseTitle: 'Elige aquí ese archivo',
    chooseMessage:
      'Sus gimnastas, torneos y notas se suman a los tuyos. No se sobrescribe ninguna nota.',
  },
  merge: {
    fileDate: 'Archivo del {{date}}',
    totals: {
      added: 'Altas',
      changed: 'Cambios',
      removed: 'Bajas',
    },
    newHere: 'Nuevo en este dispositivo',
    willChange: 'Datos que cambiarán',
    willBeRemoved: 'Se eliminará',
    scoreChanges: 'Notas que cambiarán',
    cleared: 'borrada',
    affiliationChanged: 'otro equipo o nivel',
    removalWarning:
      'Las bajas se eliminaron en el otro dispositivo. Puedes deshacer esta sincronización con Restaurar, en Ajustes.',
    upToDate: 'Todo está al día',
    nothingToDo: 'Este dispositivo ya tiene todo lo de ese archivo. No hay nada que hacer.',
    onlyMatching:
      'No cambiará nada visible. Al sincronizar se enlazan los registros comunes para que los cambios futuros se transmitan.',
  },
  recovery: {
    title: 'No se pudieron leer tus datos',
    message:
      'No se ha cambiado ni borrado nada. Reinténtalo, o cierra y abre la app. Si sigue pasando, restaura una copia.',
    restore: 'Restaurar una copia',
  },
};
