export const share = {
  shareQr: 'Share QR',
  exportKml: 'Export KML',
  exportGpx: 'Export GPX',
  exportFailed:
    'The file could not be shared. Check that the phone has free space, then try again.',
  qrCode: 'QR code of the claim',
  codeNumber: 'Code {{number}} of {{total}}',
  previousCode: 'Previous code',
  nextCode: 'Next code',
  instructions:
    'On the other phone, open Markers in Cornerpost and tap the QR button. No signal is needed.',
  qrContents:
    'QR sharing sends only the name and the points, numbered from 1. Point labels, notes and photos are left out.',
  scan: {
    action: 'Scan',
    instructions:
      'On the other phone, open the claim and tap Share QR. Then point this camera at the code.',
    progress: '{{scanned}} of {{total}} scanned',
    nextCode: 'Now scan code {{number}} on the other phone.',
    restart: 'Start over',
    deniedTitle: 'Scanning needs the camera',
    deniedMessage:
      'Allow Cornerpost to use the camera in the phone’s settings, then come back.',
    cameraFailed:
      'The camera is not working. Close other apps that use it, then try again.',
    failure: {
      foreign: 'That QR code is not a Cornerpost claim.',
      damaged:
        'That code is damaged, so nothing was imported. Open Share QR on the other phone and scan again.',
      newerFormat:
        'That code comes from a newer Cornerpost. Update this app, then scan it again.',
      otherClaim:
        'That code belongs to another claim. Finish this one, or start over.',
    },
  },
  import: {
    title: 'Import claim',
    confirm: 'Import',
    confirmAnyway: 'Import anyway',
    done: 'Claim imported',
    openSaved: 'Open saved claim',
    duplicate: {
      points: 'These points are already on this phone, as “{{name}}”.',
      name: 'A different claim on this phone is also called “{{name}}”. Importing keeps both.',
    },
    moreWarnings_one: '{{count, number}} more warning',
    moreWarnings_other: '{{count, number}} more warnings',
  },
};
