import type { RecognizedLine } from '../../src/platform/transcriber';

const PAGE_WIDTH = 600;
const PAGE_HEIGHT = 800;

export interface SamplePhoto {
  label: string;
  uri: string;
  /** What a recognizer would return for the photo, misreads included. */
  lines: RecognizedLine[];
}

function createColumn(x: number, y: number, height: number, texts: string[]): RecognizedLine[] {
  return texts.map((text, index) => ({
    text,
    x,
    y: y + index * height * 1.5,
    width: text.length * height * 0.6,
    height,
  }));
}

function createPhoto(label: string, paperColor: string, fontStyle: string, lines: RecognizedLine[]): SamplePhoto {
  const texts = lines.map(
    ({ text, x, y, height }) =>
      `<text x="${x * PAGE_WIDTH}" y="${(y + height) * PAGE_HEIGHT}" font-size="${height * PAGE_HEIGHT}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}" font-family="serif" font-style="${fontStyle}">
    <rect width="100%" height="100%" fill="${paperColor}"/>${texts.join('')}</svg>`;
  // A recognizer returns lines from the top, across the columns.
  return {
    label,
    uri: `data:image/svg+xml,${encodeURIComponent(svg)}`,
    lines: [...lines].sort((first, second) => first.y - second.y),
  };
}

export const SAMPLE_PHOTOS = {
  cookbook: createPhoto('Cookbook page', '#F4EFE4', 'normal', [
    ...createColumn(0.07, 0.08, 0.05, ['Leek and potato soup']),
    ...createColumn(0.07, 0.17, 0.024, ['Serves 4']),
    ...createColumn(0.07, 0.26, 0.024, [
      '4O g butter',
      '2 leeks, finely',
      'sliced',
      '600 g potatoes, diced',
      '1 l vegetable stock',
      'l/2 tsp salt',
      '100 mI cream',
    ]),
    ...createColumn(0.47, 0.26, 0.024, [
      '1. Melt the butter and soften the',
      'leeks over a low heat for ten min-',
      'utes, without browning them.',
      '2. Add the potatoes, stock and salt',
      'and simmer for 20 minutes.',
      '3. Blend, then stir in the cream.',
    ]),
    ...createColumn(0.07, 0.94, 0.02, ['42']),
  ]),
  card: createPhoto('Handwritten card', '#FFF8DC', 'italic', [
    ...createColumn(0.1, 0.1, 0.055, ['Gran’s scones']),
    ...createColumn(0.1, 0.22, 0.036, [
      '3 cups self-raising flour',
      '75 g butter',
      'I 1/4 cups milk',
      'pinch of salt',
      'Rub in butter, add milk.',
      'Bake at 220 for 12 mins.',
    ]),
  ]),
  blank: createPhoto('Photo with no text', '#CFD8D2', 'normal', []),
};

export async function recognizeSampleText(imageUri: string): Promise<RecognizedLine[]> {
  return Object.values(SAMPLE_PHOTOS).find(photo => photo.uri === imageUri)?.lines ?? [];
}
