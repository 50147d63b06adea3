import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const { icons } = require('@iconify-json/fluent-emoji-flat/icons.json');
const { categories } = require('@iconify-json/fluent-emoji-flat/metadata.json');

const DRAWING_DIRECTORY = new URL('../assets/illustrations/', import.meta.url);
const OUTPUT_FILE = new URL('../src/components/illustrations/illustrations.generated.json', import.meta.url);

/** The Fluent Emoji that the app uses besides the whole "Food & Drink" category. */
const OTHER_EMOJI_NAMES = `
  adhesive-bandage basket battery bell bird bone bouquet broom bubbles bucket camera candle check-mark-button cloud
  convenience-store droplet envelope fire fish glasses gloves herb hourglass-done house-with-garden label light-bulb
  link lipstick locked lotion-bottle magnifying-glass-tilted-left mans-shoe memo microphone newspaper open-book
  party-popper pen pill potted-plant razor receipt ribbon roll-of-paper scissors sheaf-of-rice shopping-bags
  shopping-cart snowflake soap socks sparkles spiral-notepad sponge sun t-shirt thermometer toilet toothbrush umbrella
  warning wastebasket wrapped-gift`
  .trim()
  .split(/\s+/);

function getEmojiSvg(name) {
  if (!icons[name]) throw new Error(`Fluent Emoji has no icon named "${name}"`);
  return `<svg viewBox="0 0 32 32">${icons[name].body}</svg>`;
}

function readDrawing(fileName) {
  const svg = readFileSync(new URL(fileName, DRAWING_DIRECTORY), 'utf8');
  return svg.replace(/ xmlns="[^"]*"|\n */g, '');
}

const emojiEntries = [...categories['Food & Drink'], ...OTHER_EMOJI_NAMES].map(name => [name, getEmojiSvg(name)]);
const drawingEntries = readdirSync(DRAWING_DIRECTORY)
  .filter(fileName => fileName.endsWith('.svg'))
  .map(fileName => [path.basename(fileName, '.svg'), readDrawing(fileName)]);
const entries = [...emojiEntries, ...drawingEntries].sort(([a], [b]) => a.localeCompare(b, 'en'));

writeFileSync(OUTPUT_FILE, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
console.log(`Wrote ${entries.length} illustrations`);
