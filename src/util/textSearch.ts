/** Removes case, accents and full-width forms. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a function that finds the items whose text has every word of a query. */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const texts = items.map(item => normalizeSearchText(getText(item)));
  return query => {
    const words = normalizeSearchText(query).split(/\s+/);
    return items.filter((_item, index) =>
      words.every(word => texts[index].includes(word)),
    );
  };
}
