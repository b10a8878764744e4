export const sync = {
  title: 'Sync',
  switch: 'Cloud sync',
  introduction:
    'Choose a folder on your own cloud drive. Phones that use the same folder share their claims.',
  directory: 'Folder',
  lastSync: 'Last sync',
  never: 'Not yet',
  pending_one: '{{count, number}} change waiting',
  pending_other: '{{count, number}} changes waiting',
  nothingPending: 'No changes waiting',
  syncNow: 'Sync now',
  running: 'Syncing…',
  offline: 'No connection. Sync continues when you are back online.',
  failure: {
    readFailed:
      'The folder could not be reached. Your changes are safe on this phone, and sync will try again. If the folder has moved, choose it again.',
    writeFailed:
      'The folder did not accept your changes. They are safe on this phone. Check that the drive has space and that you may edit the folder.',
    localWriteFailed:
      'Sync could not save to this phone. Free up some space, and it will try again.',
  },
  skipped: {
    unavailable_one:
      'Skipped {{count, number}} file that your drive has not downloaded yet:',
    unavailable_other:
      'Skipped {{count, number}} files that your drive has not downloaded yet:',
    damaged_one:
      'Skipped {{count, number}} unfinished or damaged file. If this lasts, delete it from the folder:',
    damaged_other:
      'Skipped {{count, number}} unfinished or damaged files. If this lasts, delete them from the folder:',
    newerFormat_one:
      'Skipped {{count, number}} file from a newer Cornerpost. Update this app to open it:',
    newerFormat_other:
      'Skipped {{count, number}} files from a newer Cornerpost. Update this app to open them:',
    foreign_one: 'Skipped {{count, number}} file that is not a claim:',
    foreign_other: 'Skipped {{count, number}} files that are not claims:',
  },
  conflict: {
    severalKept: {
      message:
        '“{{name}}” was changed on more than one phone. Each version was kept. Compare them, and delete any you do not need.',
      open: 'Version {{number}}',
    },
    oneKept: {
      message:
        '“{{name}}” was changed on more than one phone, and a version was deleted. Check the one that is left.',
      open: 'Open',
    },
    dismiss: 'Dismiss',
  },
};
