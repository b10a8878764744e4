import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';

const CHECKSUM_BYTES = 8;

const headerSchema = z.object({
  format: z.string(),
  version: z.int().positive(),
});

/** A JSON object that starts with its format's name and version. */
export interface EnvelopeFormat<Body> {
  name: string;
  version: number;
  bodySchema: z.ZodType<Body>;
}

export type DecodeFailure = 'foreign' | 'damaged' | 'newerFormat';
export type DecodeResult<Value> = {value: Value} | {failure: DecodeFailure};

/** Returns the start of the SHA-256 of `value` as compact JSON, in hex. */
export function computeChecksum(value: unknown): string {
  const digest = sha256(utf8ToBytes(JSON.stringify(value)));
  return bytesToHex(digest.slice(0, CHECKSUM_BYTES));
}

export function encodeEnvelope<Body>(
  {name, version}: EnvelopeFormat<Body>,
  body: Body,
): string {
  return JSON.stringify({format: name, version, ...body});
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Also true for text that was truncated inside the signature. */
function hasSignature(text: string, formatName: string): boolean {
  const signature = `{"format":"${formatName}"`;
  return signature.startsWith(text.slice(0, signature.length));
}

export function decodeEnvelope<Body>(
  {name, version, bodySchema}: EnvelopeFormat<Body>,
  text: string,
): DecodeResult<Body> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (header?.format !== name) {
    return {failure: hasSignature(text, name) ? 'damaged' : 'foreign'};
  }
  if (header.version > version) {
    return {failure: 'newerFormat'};
  }
  const body = bodySchema.safeParse(json);
  return body.success ? {value: body.data} : {failure: 'damaged'};
}
