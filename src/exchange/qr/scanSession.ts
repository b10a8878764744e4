import {claimNameSchema, getMinPointCount} from '../../claims/claim';
import {MAX_POINT_COUNT} from '../../claims/point';
import type {Point} from '../../claims/point';
import {decodeEnvelope} from '../envelope';
import type {DecodeFailure} from '../envelope';
import type {QrClaim} from '../types';
import {computeQrChecksum, QR_FORMAT} from './qrFormat';
import type {QrPart, QrPosition} from './qrFormat';

interface ScanSession {
  /** Distinct parts of one incomplete claim, in scan order. */
  parts: QrPart[];
  /** Why the latest code was rejected. */
  failure?: DecodeFailure | 'otherClaim';
  /** Set once every part is scanned and the checksum matches. */
  claim?: QrClaim;
}

export const EMPTY_SCAN_SESSION: ScanSession = {parts: []};

function buildPoint([lat, lng]: QrPosition, index: number): Point {
  return {
    index,
    label: String(index + 1),
    rawText: `${lat} ${lng}`,
    lat,
    lng,
    format: 'decimal',
  };
}

/** Discards all parts on failure, because the damaged one cannot be identified. */
function assembleParts(parts: QrPart[]): ScanSession {
  const sortedParts = [...parts].sort((a, b) => a.part - b.part);
  const [{kind, checksum}] = sortedParts;
  const name = sortedParts.map(part => part.name).join('');
  const points = sortedParts.flatMap(part => part.points);
  const isValid =
    computeQrChecksum({name, kind, points}) === checksum &&
    claimNameSchema.safeParse(name).success &&
    points.length >= getMinPointCount(kind) &&
    points.length <= MAX_POINT_COUNT;
  return isValid
    ? {parts: [], claim: {name, kind, points: points.map(buildPoint)}}
    : {parts: [], failure: 'damaged'};
}

function setFailure(
  session: ScanSession,
  failure: ScanSession['failure'],
): ScanSession {
  return session.failure === failure ? session : {...session, failure};
}

/** Returns `session` itself if `text` changes nothing, as on most camera frames. */
export function addScannedText(
  session: ScanSession,
  text: string,
): ScanSession {
  if (session.claim) {
    return session;
  }
  if (text === '') {
    return setFailure(session, 'foreign');
  }
  const decoded = decodeEnvelope(QR_FORMAT, text);
  if ('failure' in decoded) {
    return setFailure(session, decoded.failure);
  }
  const {checksum, part, partCount} = decoded.value;
  const parts = [...session.parts, decoded.value];
  if (checksum !== parts[0].checksum || partCount !== parts[0].partCount) {
    return setFailure(session, 'otherClaim');
  }
  if (session.parts.some(scanned => scanned.part === part)) {
    return setFailure(session, undefined);
  }
  return parts.length === partCount ? assembleParts(parts) : {parts};
}

/** Returns the lowest part number that is not among `parts`. */
export function findMissingPartNumber(parts: readonly QrPart[]): number {
  const scannedNumbers = new Set(parts.map(({part}) => part));
  let partNumber = 1;
  while (scannedNumbers.has(partNumber)) {
    partNumber++;
  }
  return partNumber;
}
