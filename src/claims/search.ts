import type {Claim} from './claim';

/** Removes case, accents and full-width forms. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a function that finds the claims whose name has every word of a query. */
export function createClaimSearch(
  claims: readonly Claim[],
): (query: string) => Claim[] {
  const names = claims.map(claim => normalizeSearchText(claim.name));
  return query => {
    const words = normalizeSearchText(query).split(/\s+/);
    return claims.filter((_claim, index) =>
      words.every(word => names[index].includes(word)),
    );
  };
}
