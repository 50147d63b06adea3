import { tokenizeWords } from '../foods/text';

/** Words in a dish's name that say what it looks like on the plate, by illustration. */
const DISH_WORDS = {
  burrito: 'burrito wrap enchilada fajita quesadilla chimichanga',
  cooking: 'omelette frittata shakshuka',
  cookie: 'cookie biscuit brownie shortbread',
  cupcake: 'cupcake muffin',
  'curry-rice': 'curry korma masala vindaloo dal dhal rendang katsu madras jalfrezi',
  dumpling: 'dumpling gyoza wonton',
  'green-salad': 'salad slaw coleslaw',
  hamburger: 'burger cheeseburger hamburger slider',
  pancakes: 'pancake pikelet crepe',
  pie: 'pie quiche tart crumble cobbler',
  pizza: 'pizza calzone',
  'pot-of-food': 'soup stew casserole chowder tagine hotpot goulash gumbo carne',
  sandwich: 'sandwich toastie',
  'shallow-pan-of-food': 'paella risotto jambalaya biryani pilaf',
  shortcake: 'cake cheesecake pavlova trifle',
  spaghetti: 'spaghetti pasta lasagne bolognese carbonara linguine penne macaroni',
  'steaming-bowl': 'noodle ramen pho laksa mein',
  'stuffed-flatbread': 'kebab gyro souvlaki shawarma falafel',
  sushi: 'sushi',
  taco: 'taco nacho tostada',
};

const illustrationByWord = new Map(
  Object.entries(DISH_WORDS).flatMap(([illustration, words]) => tokenizeWords(words).map(word => [word, illustration])),
);

/** The last such word wins: "taco salad" is a salad. */
export function findDishIllustration(dishName: string): string | undefined {
  return tokenizeWords(dishName)
    .map(word => illustrationByWord.get(word))
    .findLast(Boolean);
}
