export const capture = {
  title: 'Capture a table',
  tip: 'Lay the paper flat and fit the whole page in the picture. The headings and the text around the table help to place the corners.',
  takePhoto: 'Take a photo',
  opening: 'Opening…',
  pickImage: 'Choose a photo',
  pickPdf: 'Open a PDF',
  type: 'Type the points',
  paste: {
    title: 'Paste a table',
    label: 'Table text',
    placeholder:
      'Paste from a message or a spreadsheet, with the headings if it has any.',
    submit: 'Read the text',
    noCoordinates:
      'No new coordinates were found in this text. Each corner needs a latitude and a longitude, or a UTM easting and northing.',
    textTooLarge: 'This text is over 2 MB. Paste just the table.',
    tooManyCorners: 'A claim can have at most 10,000 corners. Split the table.',
  },
  pdf: {
    title: 'Choose the pages',
    hint: 'Pick the pages with the table, and any page that names the country, zone or datum.',
    page: 'Page {{number}}',
    read_zero: 'Read the chosen pages',
    read_one: 'Read {{count}} page',
    read_other: 'Read {{count}} pages',
  },
  problems: {
    cameraDenied:
      'Cornerpost may not use the camera. Allow it in the phone’s settings, or choose a photo or a PDF below.',
    emptyFile: 'This file is empty. Download it again, or ask for a new copy.',
    fileTooLarge:
      'This file is over 100 MB. Use a smaller copy, or photograph the page with the table.',
    imageTooLarge:
      'This picture is over 120 megapixels, too large to open safely. Take it again at a lower resolution.',
    damagedFile:
      'This file is damaged, or is not a photo or a PDF. Try another copy.',
    passwordProtected:
      'This PDF needs a password. Save a copy without one, or take a screenshot of the table.',
    importFailed:
      'The page could not be brought in. Check that the phone has free space, and try again.',
  },
  readFailures: {
    offline:
      'No connection. The photo is kept, and your server will read it when you are back online.',
    cancelled: 'Reading was cancelled. The photo is kept.',
    timeout: 'Reading took longer than 30 seconds and was stopped.',
    interrupted:
      'The app closed twice while reading this page. Close other apps and retry, or type the points.',
    readerFailed: 'The photo could not be read. Retry, or type the points.',
    tooManyCorners: 'This page would take the list past 10,000 corners.',
    unreachable:
      'Your server could not be reached. Check its address and your connection. On an iPhone, also allow Local Network access.',
    unauthorized:
      'Your server did not accept the key. Check it under Settings, Photo reader.',
    rateLimited: 'Your server is too busy just now.',
    serverError: 'Your server reported an error.',
    badRequest:
      'Your server turned the request down. Check the address and the model under Settings, Photo reader.',
    refused: 'Your server’s model refused to read the picture.',
    truncated:
      'Your server’s answer was cut off, so none of it was used. Photograph the table in parts.',
    malformed: 'Your server’s answer could not be understood.',
  },
  drafts: {
    title: 'Drafts',
    status: {
      queued: 'Waiting to be read',
      reading: 'Reading…',
      read: 'Not saved yet',
      failed: 'Not read',
    },
    delete: 'Delete draft',
    deleteTitle: 'Delete this draft?',
    deleteMessage:
      'Its photos and unsaved points will be deleted. Saved claims stay as they are.',
  },
};
