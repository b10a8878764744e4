import {utf8ToBytes} from '@noble/hashes/utils.js';

export function countUtf8Bytes(text: string): number {
  return utf8ToBytes(text).length;
}
