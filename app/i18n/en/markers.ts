export const markers = {
  search: 'Search by name',
  scan: 'Scan a QR code',
  scanFromColleague: 'Scan a colleague’s QR code',
  capture: 'Capture a table',
  emptyTitle: 'No claims yet — capture a table',
  emptyMessage:
    'Photograph the corner coordinates on your concession paper, and the claim will be listed here.',
  noMatchTitle: 'No claim has that name',
  noMatchMessage: 'Check the spelling, or try part of the name.',
  longPressHint: 'Press and hold a claim to download its map for offline use.',
  unreadableRecords_one:
    '{{count}} saved item could not be opened. It is still on this phone; an app update may open it.',
  unreadableRecords_other:
    '{{count}} saved items could not be opened. They are still on this phone; an app update may open them.',
};
