const MAX_LISTED_NAMES = 3;

/** Returns the first few names, one a line. */
export function formatNameList(items: readonly {name: string}[]): string {
  const names = items.slice(0, MAX_LISTED_NAMES).map(item => item.name);
  return names.join('\n') + (items.length > names.length ? '\n…' : '');
}
