/** Whether `bytes` hold `mark`, which is written with one character for each byte. */
function holds(bytes: Uint8Array, mark: string): boolean {
  const wanted = Array.from(mark, (character) => character.charCodeAt(0));
  const first = mark.charCodeAt(0);
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (wanted.every((byte, offset) => bytes[at + offset] === byte)) return true;
  }
  return false;
}

/** A false alarm only costs a redrawing, so whatever may hide a position counts too. */
const POSITION_MARKS = [
  // Exif's pointer to its GPS block, in both byte orders and with both of its types.
  '\x88\x25\0\x04\0\0\0\x01',
  '\x88\x25\0\x0d\0\0\0\x01',
  '\x25\x88\x04\0\x01\0\0\0',
  '\x25\x88\x0d\0\x01\0\0\0',
  // In XMP, or in a PNG's text.
  'GPSLatitude',
  'GpsLatitude',
  // A PNG's packed text and packed XMP.
  'zTXt',
  'Raw profile type',
  'XML:com.adobe.xmp\0\x01',
  // The film inside a motion photo.
  'ftyp',
];

export const mayHoldPosition = (bytes: Uint8Array): boolean => POSITION_MARKS.some((mark) => holds(bytes, mark));

export const isPng = (bytes: Uint8Array): boolean => holds(bytes.subarray(0, 4), '\x89PNG');

const COLOUR_TYPE_AT = 25;
const COLOUR_TYPES_WITH_ALPHA = [4, 6];

/** A PNG has an alpha channel, or else names its transparent colours. */
export function mayBeTransparent(png: Uint8Array): boolean {
  return COLOUR_TYPES_WITH_ALPHA.includes(png[COLOUR_TYPE_AT] ?? 0) || holds(png, 'tRNS');
}
