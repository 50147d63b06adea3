const EMOJI_NAMES = `🍎 apples,🍏 green apples,🍐 pears,🍊 oranges,🍋 lemons,🍌 bananas,🍉 watermelon,🍇 grapes,🍓 strawberries,
  🫐 blueberries,🍈 melon,🍒 cherries,🍑 peaches,🥭 mango,🍍 pineapple,🥥 coconut,🥝 kiwi fruit,🍅 tomatoes,🍆 aubergine,
  🥑 avocados,🥦 broccoli,🥬 lettuce,🥒 cucumber,🌶 chillies,🫑 peppers,🌽 sweetcorn,🥕 carrots,🫒 olives,🧄 garlic,🧅 onions,
  🥔 potatoes,🍠 sweet potatoes,🍄 mushrooms,🥜 peanuts,🥐 croissants,🥯 bagels,🍞 bread,🥖 baguette,🧀 cheese,🥚 eggs,
  🧈 butter,🥓 bacon,🥩 steak,🍗 chicken,🌭 hot dogs,🍕 pizza,🍝 spaghetti,🍚 rice,🐟 fish,🦐 prawns,🍦 ice cream,🍫 chocolate,
  🍪 cookies,🍿 popcorn,🍯 honey,🥛 milk,☕ coffee,🍵 tea,🧃 juice,🍺 beer,🍷 wine,🧂 salt,🧻 toilet paper,🧼 soap,🧽 sponges,
  🪥 toothbrush,🔋 batteries`;
const NAME_BY_EMOJI = new Map(
  EMOJI_NAMES.split(',').map(entry => {
    const [emoji = '', ...words] = entry.trim().split(' ');
    return [emoji, words.join(' ')];
  }),
);
const EMOJI_PATTERN = /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu;

/** As decoration, this emoji would leave plain butter and hide the allergen. */
const PEANUT_MODIFIER_PATTERN = /🥜\s*(?=(butter|sauce|oil)\b)/giu;

function replaceFragmentEmoji(fragment: string): string {
  const hasWords = /\p{L}{2}/u.test(fragment);
  return fragment.replace(EMOJI_PATTERN, emoji => {
    const name = hasWords ? undefined : NAME_BY_EMOJI.get(emoji);
    return name ? ` ${name} ` : ' | ';
  });
}

/** Beside words, an emoji is decoration and becomes a separator. Alone between commas, a food emoji becomes its name. */
export function replaceEmoji(line: string): string {
  return line.replace(PEANUT_MODIFIER_PATTERN, ' peanut ').replace(/[^,;]+/g, replaceFragmentEmoji);
}
