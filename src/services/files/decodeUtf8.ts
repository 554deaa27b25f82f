/** Retains a byte-order mark and replaces invalid bytes with U+FFFD, which the parsers report. */
export function decodeUtf8(bytes: Uint8Array | ArrayBuffer): string {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
}
