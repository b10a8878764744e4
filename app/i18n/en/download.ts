export const download = {
  start: 'Start download',
  retryFailed: 'Retry failed',
  keepZoom: 'Keep it at zoom {{zoom}}',
  extent:
    'Zoom {{minZoom}}–{{maxZoom}} · {{tileCount, number}} tiles · {{size}}',
  estimate: 'about {{size}}',
  progress: '{{doneCount, number}} of {{tileCount, number}} tiles',
  progressLabel: 'Download progress',
  checking: 'Checking the saved tiles…',
  stale:
    'Some saved tiles were missing or damaged. The map is not ready until they are downloaded again.',
  offline: 'No connection. Connect to the internet to download.',
  paused: 'No connection. The download continues when you are back online.',
  noImagery:
    'This version of the app has no satellite imagery, so there is no map to download.',
  imageryEnds:
    'Full imagery of this place goes no closer than zoom {{zoom}}. You can keep the map at that zoom.',
  startFailed:
    'The download could not start. The phone may be full: free up some space and try again.',
  failure: {
    tiles_one: '{{count, number}} tile is missing. The map is not complete.',
    tiles_other:
      '{{count, number}} tiles are missing. The map is not complete.',
    diskFull:
      'The phone is full, so the download stopped. Free up some space, then retry.',
    storage: 'The tiles could not be saved on this phone. Please retry.',
  },
  badge: {
    stored: 'Saved offline',
    notStored: 'Not saved offline',
  },
  status: {
    ready: 'Offline Ready',
    partial: 'Partial',
    none: 'No offline map',
    retry: 'Failed · Retry',
    retryPartial: 'Partial · Retry',
    checking: 'Checking…',
    downloading: 'Downloading {{percent}}%',
    paused: 'Paused at {{percent}}%',
    failed: 'Download incomplete',
  },
  area: {
    center: 'Centre {{position}}',
    tooLarge: 'Zoom in. One download holds at most {{max, number}} tiles.',
    complete: 'This area is saved, up to zoom {{zoom}}.',
    previousComplete: 'The previous download is complete.',
  },
  claim: {
    title: 'The claim, in detail',
    only: 'Download the claim only',
    zoomLowered:
      'This claim is large, so its map stops at zoom {{zoom}}. For more detail, download a part of it from the Map.',
  },
  route: {
    title: {
      unplanned: 'The way there',
      driving: 'The way there, by road',
      straight: 'The way there, in a straight line',
    },
    description: 'From where you are, {{distance}} to each side',
    again: 'Download the way from here',
    finding: 'Finding the way…',
    straight:
      'This map follows a straight line, not a road. The road you take may run outside it.',
    roadEnds:
      'The known road ends {{distance}} from the claim. From there the map follows a straight line.',
    tooLong:
      'The way from here is too long for one download. Download it when you are closer.',
  },
  consent: {
    message:
      'To find the road, your position and the claim’s centre are sent to the route server at {{host}}. A straight line sends nothing to it.',
    allow: 'Send and find the road',
    decline: 'Use a straight line',
  },
  origin: {
    searching: 'Waiting for GPS. The way there starts from your position.',
    denied:
      'The way there cannot be downloaded, because Cornerpost is not allowed to use your location.',
    unavailable:
      'The way there cannot be downloaded, because the phone’s location is off. Turn it on to continue.',
    coarse:
      'Your position is too rough to start from. Allow precise location, or wait under open sky.',
    allow: 'Allow location',
  },
  readiness: {
    ready: 'The claim and the way there are saved on the phone.',
    offRoute:
      'The claim is saved, but the saved way there does not pass where you are now.',
    claimOnly: 'The claim is saved. The way there is not.',
    routeOnly: 'The way there is saved. The claim itself is not.',
  },
  storage: {
    title: 'Offline maps',
    used: 'Storage used by tiles',
    measuring: 'Measuring…',
    unknown: 'Could not be measured',
    clear: 'Clear tiles',
    clearTitle: 'Clear all tiles?',
    clearMessage:
      'Every offline map is removed from this phone, and no claim stays Offline Ready. Your claims are kept.',
  },
};
