export const review = {
  title: 'Check the corners',
  addPoint: 'Add a point',
  addPage: 'Add another page',
  retake: 'Retake',
  swap: 'Swap the columns',
  swappedByHand: 'You swapped the columns.',
  swapBack: 'Swap back',
  choose: 'Choose',
  change: 'Change',
  show: 'Show',
  showSkippedRows: 'Show the {{rowCount, number}} earlier rows',
  putInOrder: 'Put in order',
  atSea: 'At sea',
  noPoints: 'No points on the map yet',
  openPhoto: 'See it on the paper',
  flaggedRows_one: '{{count, number}} row needs checking.',
  flaggedRows_other: '{{count, number}} rows need checking.',
  draftNotStored:
    'This draft could not be stored, and will be lost if the app closes. Free up some space on the phone.',
  tooBlurred:
    'The photo is too blurred to read. Hold the phone still in good light, and take it again.',
  noCoordinates:
    'No coordinates were found. Take a sharp photo of the page with the table, or type the points.',
  emptyPages_one:
    'No corners were found on page {{numbers}}. If it has any, add it again or type them.',
  emptyPages_other:
    'No corners were found on pages {{numbers}}. If they have any, add them again or type the corners.',
  readByServer:
    'Your server read this, and it cannot tell when it is unsure. Compare every row with the paper.',
  reading: {
    title: 'Reading…',
    pagePrefix: 'Page {{number}} of {{total}}. ',
    onDevice: 'The photo stays on this phone.',
    onServer: 'The photo goes to your server.',
    useDevice: 'Read on this phone',
  },
  late: {
    message: 'The photo has now been read. What you typed is unchanged.',
    dismiss: 'Keep mine',
    append: 'Add its rows',
    replace: 'Replace mine',
  },
  fixes: {
    revert: 'Revert',
    applyAgain: 'Apply again',
    swap: {
      suriname: 'Columns swapped for a Surinamese document',
      range: 'Columns swapped, because a latitude cannot be over 90°',
      region: 'Columns swapped, so that the corners land in {{country}}',
    },
    hemisphere: {
      south: 'Latitudes taken as south, because the paper is from {{country}}',
      west: 'Longitudes taken as west, because the paper is from {{country}}',
      both: 'Values taken as south and west, because the paper is from {{country}}',
    },
    datum:
      'Corners moved {{distance}}, from the paper’s {{datum}} datum to the WGS84 that GPS uses',
    reverted: {
      swap: 'The columns are in their printed order',
      hemisphere:
        'The values are taken as printed, with no south or west added',
      datum: 'The paper’s datum is ignored, and the values are taken as WGS84',
    },
  },
  zone: {
    question:
      'These are UTM metres, but the zone is not given in full. Choose it to place the corners.',
    choose: 'Choose the zone',
    title: 'Where is the claim?',
    search: 'Search by country or zone',
    noMatch:
      'No zone puts these numbers there. Check the numbers and the column order.',
    likely: 'Likely',
    north: 'UTM zone {{number}} north',
    south: 'UTM zone {{number}} south',
    surinameTm: 'Suriname TM (national grid)',
  },
  parcel: {
    question:
      'This paper seems to hold more than one parcel. Choose the one to save.',
    choose: 'Choose a parcel',
    unnamed: 'Parcel {{number}}',
    current: '{{name}}, one of {{total}} parcels on the paper',
    oneBoundary: 'It is all one boundary',
    joined: '{{total}} lists are joined into one boundary',
    saved: 'Saved. The next parcel is in Capture.',
  },
  formats: {
    dms: 'DMS',
    decimal: 'Decimal',
    utm: 'UTM',
  },
  axes: {
    lat: 'Latitude',
    lng: 'Longitude',
    easting: 'Easting',
    northing: 'Northing',
  },
  symbols: {
    degrees: 'Degree sign',
    minutes: 'Minute sign',
    seconds: 'Second sign',
    minus: 'Minus sign',
    decimalPoint: 'Decimal point',
  },
  row: {
    label: 'Label',
    rawText: 'Read as: {{text}}',
    noPosition: 'No position yet',
    editHint: 'Edits this point',
    confirm: 'It matches the paper',
    delete: 'Delete this point',
    deleted: 'Point {{label}} deleted.',
    moveUp: 'Move up',
    moveDown: 'Move down',
    next: 'Next point',
    done: 'Done',
  },
  photo: {
    title: 'The paper',
    missingTitle: 'This photo is not on this phone',
    missingMessage:
      'A backup can restore a claim without its photos. The corners are not affected.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  save: {
    title: 'Save as',
    kinds: {
      polygon: 'Claim',
      markers: 'Markers',
    },
    kindHints: {
      polygon: 'The corners are joined into a boundary, with its area.',
      markers: 'Each point is a separate pin, with no boundary.',
    },
    submit: {
      polygon: 'Save claim',
      markers: 'Save markers',
    },
    tooFew: {
      polygon:
        'A claim needs at least 3 corners. Add more, or save as markers.',
      markers: 'No point has a position yet. Complete at least one.',
    },
    confirmTitle: 'Save with warnings?',
    anyway: 'Save anyway',
    goBack: 'Go back and check',
    omittedRows_one: 'Row {{labels}} cannot be read and will be left out.',
    omittedRows_other:
      '{{count, number}} rows cannot be read and will be left out: {{labels}}',
    unreadPages_one:
      '{{count}} page has not been read into the list. Its corners will be left out unless you typed them.',
    unreadPages_other:
      '{{count}} pages have not been read into the list. Their corners will be left out unless you typed them.',
    outdated:
      'This claim was changed after you began editing. Saving replaces its name and corners with yours.',
    moreWarnings_one: 'And {{count, number}} more warning.',
    moreWarnings_other: 'And {{count, number}} more warnings.',
  },
};
