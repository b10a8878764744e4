export const claim = {
  area: 'Area',
  perimeter: 'Perimeter',
  points: {
    polygon: 'Corners',
    markers: 'Markers',
  },
  pointList: {
    polygon: 'Corners (WGS84)',
    markers: 'Markers (WGS84)',
  },
  showOnMap: 'Show on map',
  download: 'Download offline',
  editPoints: 'Edit points',
  rename: 'Rename',
  notes: 'Notes',
  notesPlaceholder: 'Licence number, access, who to call…',
  notesFull: 'The notes are full. No more text fits.',
  notesNotSaved:
    'The notes were not saved. Free up some space on the phone and try again.',
  sourcePhoto_one: 'Source photo',
  sourcePhoto_other: 'Source photos',
  openPage: 'Open page {{number}}',
  savedWithWarning: 'Saved with a warning',
  deleteTitle: 'Delete this claim?',
  deleteMessage:
    '“{{name}}” will be deleted, with its photo and its offline maps. If you use sync, it is deleted on the other phones too. This cannot be undone.',
  deleted: 'Claim deleted',
};
