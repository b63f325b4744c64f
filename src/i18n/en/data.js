export default {
  fileErrors: {
    unreadable: 'This file could not be read. Save it to this device and try again.',
    tooLarge: 'This file is too large. The limit is {{maxMegabytes}} MB.',
    workbook:
      'This is a spreadsheet workbook, not a CSV file. Save it as “CSV UTF-8” and try again.',
    notUtf8: 'This file is not UTF-8 text. Save it as “CSV UTF-8” and try again.',
    emptyCsv: 'This file has no rows to import. Add one gymnast per row under the column names.',
    missingColumns_one:
      'The column {{columns}} is missing. Add it to the header row and save as “CSV UTF-8”.',
    missingColumns_other:
      'These columns are missing: {{columns}}. Add them to the header row and save as “CSV UTF-8”.',
    repeatedColumn: 'Line {{line}} has the column {{column}} twice. Remove one of them.',
    notBackup: 'This file is not a recognised backup.',
    newerVersion: 'This file is from a newer version. Update Chalkbook to open it.',
    isFreeEdition:
      'This file is from the free edition. Open it with “Import from the free edition” in Settings.',
    isFullBackup: 'This is a Chalkbook backup. Open it with Restore or Sync in Settings.',
    invalidJson: 'This file is damaged: it is cut short or garbled. Make a new copy and try again.',
    invalidSection: 'This file is damaged: “{{section}}” is missing or invalid.',
    invalidField:
      'This file is damaged: in {{section}}, entry {{position}} has a missing or invalid “{{field}}”.',
    repeatedId: 'This file is damaged: in {{section}}, entry {{position}} repeats an earlier id.',
    brokenReference:
      'This file is damaged: in {{section}}, the “{{field}}” of entry {{position}} is not in the file.',
    conflictingScore:
      'This file has two different scores for one gymnast, meet and event: see entry {{position}} of {{section}}.',
  },
  restore: {
    title: 'Restore',
    summary: 'Replace everything from a backup',
    message:
      'Choose a backup file. You see what it holds before anything changes, and a copy of your current data is kept so that you can go back.',
    confirmTitle: 'Restore this backup?',
    fileHolds: 'The file holds',
    nothing: 'No data',
    replaces: 'It replaces',
    replacedCounts: '{{counts}}. A copy is kept.',
    copiesTitle: 'Go back to replaced data',
    copyTitle: 'Replaced {{date}}',
  },
  sync: {
    title: 'Sync',
    summary: 'Merge a file from another device',
    sendTitle: 'Send this device’s file',
    sendMessage: 'Share it with the other device by AirDrop, Quick Share, a message or email.',
    send: 'Send file',
    mergeTitle: 'Merge the other device’s file',
    mergeMessage: 'Choose the file that they sent you. You see every change before it is made.',
    note: 'Do both steps on both devices, as often as you like. Meets join up when their name and date match. Where both changed the same thing, the later change wins.',
  },
  freeEdition: {
    title: 'Free edition import',
    exportTitle: 'Export from the free edition',
    exportMessage: 'Make a backup there, and save the file to this device.',
    chooseTitle: 'Choose that file here',
    chooseMessage:
      'Its gymnasts, meets and scores are added to yours. No score here is overwritten.',
  },
  merge: {
    fileDate: 'File made {{date}}',
    totals: {
      added: 'Added',
      changed: 'Changed',
      removed: 'Removed',
    },
    newHere: 'New on this device',
    willChange: 'Details that will change',
    willBeRemoved: 'Will be removed',
    scoreChanges: 'Scores that will change',
    cleared: 'cleared',
    affiliationChanged: 'new team or level',
    removalWarning:
      'What is removed was deleted on the other device. Restore in Settings can undo this sync.',
    upToDate: 'Already up to date',
    nothingToDo: 'This device has everything in that file. There is nothing to do.',
    onlyMatching:
      'Nothing that you see will change. Syncing links the records that both devices have, so that later edits carry over.',
  },
  recovery: {
    title: 'Your data could not be read',
    message:
      'Nothing has been changed or erased. Try again, or close and reopen the app. If it keeps happening, restore a backup.',
    restore: 'Restore a backup',
  },
};
