import type { PackSize } from '../catalog/catalog.types';
import { parsePackSize, removeSizes } from '../catalog/classification/pack-size';
import { isContainerUnit } from '../parsing/amounts/unit-names';

const NOTE_SEPARATOR_PATTERN = /[,;] /;
/** What may stand beside a size: "about 400 g", "15 oz each", "400 g/14 oz". */
const SIZE_REMAINDER_PATTERN = /^(?:about|approx|each|[\s./])*$/i;

/**
 * Returns the contents of one `unit` when a part of `note` states only that: "6 pack", "400 g" or "6 x 330 ml". The
 * parser writes a container's size there.
 */
export function findContainerSize(note: string | null | undefined, unit: string | null): PackSize | null {
  if (!note || !unit || !isContainerUnit(unit)) return null;
  const size = note
    .replace(/(?<=\d)-(?=\p{L})/gu, ' ')
    .split(NOTE_SEPARATOR_PATTERN)
    .find(part => /\d/.test(part) && SIZE_REMAINDER_PATTERN.test(removeSizes(part)));
  const packSize = size ? parsePackSize({ name: '', size, pricingUnit: 'each' }) : null;
  return packSize && (packSize.grams ?? packSize.millilitres ?? packSize.count) ? packSize : null;
}
