import type {Claim} from '../../../src/claims/claim';
export function ClaimShareRows(_props: {claim: Claim}) {
  return null;
}
