import type {Claim} from '../claims/claim';

/** The fields of a claim that a set of QR codes carries. */
export type QrClaim = Pick<Claim, 'name' | 'kind' | 'points'>;

/** The fields of a claim that a KML or GPX file carries. */
export type ExportedClaim = Pick<Claim, 'name' | 'kind' | 'points' | 'notes'>;
