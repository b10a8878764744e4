export const map = {
  tilt: '3D view',
  download: 'Download this area',
  followUser: 'Follow me',
  fixedTrack: 'Fixed track',
  noConnection: 'No connection: saved maps only',
  northUp: 'Turn north up',
  gps: {
    searching: 'Finding GPS…',
    accuracy: 'GPS ±{{distance}}',
    stale: 'Old position, from {{time}}',
    denied: 'Location not allowed',
    unavailable: 'Location is off',
  },
  cannotFollow: {
    denied:
      'Allow Cornerpost to use your precise location to see where you are.',
    unavailable: 'Turn on the phone’s location to see where you are.',
  },
  ruler: {
    title: 'Ruler',
    total: 'Total {{distance}}',
    segment: 'Point {{from}} to {{to}}',
    clear: 'Clear',
    hint: 'Tap the map to add points.',
  },
};
