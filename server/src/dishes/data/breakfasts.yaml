mealTypes: [breakfast]
dishes:
  - name: Pancakes
    isEveryday: true
    aliases: [american pancakes, hotcakes]
    bareNameReading: either
    ingredients: 250 g plain flour, 2 eggs, 350 ml milk, 2 tbsp sugar, 1 tbsp baking powder, 40 g butter, 80 ml maple syrup
    steps:
      - Whisk the flour, sugar and baking powder with the eggs, milk and melted butter.
      - Fry ladlefuls for 2 minutes a side and serve with maple syrup.

  - name: Buttermilk pancakes
    bareNameReading: either
    ingredients: 250 g plain flour, 450 ml buttermilk, 2 eggs, 2 tbsp sugar, 2 tsp baking powder, 40 g butter
    steps:
      - Whisk the flour, sugar and baking powder with the buttermilk, eggs and melted butter.
      - Fry ladlefuls for 2 minutes a side.

  - name: Crêpes
    aliases: [english pancakes]
    bareNameReading: either
    ingredients: 150 g plain flour, 3 eggs, 400 ml milk, 30 g butter, 1 lemon, 3 tbsp sugar
    steps:
      - Whisk the flour, eggs and milk and rest for 20 minutes.
      - Fry thin layers in the butter and serve with lemon and sugar.

  - name: Pikelets
    aliases: [drop scones, scotch pancakes]
    bareNameReading: product
    ingredients: 150 g self-raising flour, 1 egg, 180 ml milk, 2 tbsp sugar, 20 g butter
    steps:
      - Whisk the flour, sugar, egg and milk.
      - Fry spoonfuls in the butter for 1 minute a side.

  - name: Waffles
    aliases: [belgian waffles]
    bareNameReading: product
    ingredients: 250 g plain flour, 2 eggs, 400 ml milk, 90 g butter, 2 tbsp sugar, 1 tbsp baking powder
    steps:
      - Whisk the dry ingredients with the eggs, milk and melted butter.
      - Cook in a hot waffle iron until crisp.

  - name: Dutch baby
    aliases: [german pancake]
    ingredients: 4 eggs, 120 g plain flour, 240 ml milk, 40 g butter, 2 tbsp sugar
    steps:
      - Blend the eggs, flour, milk and sugar.
      - Pour into a hot pan with the butter and bake at 220°C for 18 minutes.

  - name: French toast
    isEveryday: true
    aliases: [eggy bread, french toast casserole]
    ingredients: 8 slices bread, 4 eggs, 200 ml milk, 1 tsp ground cinnamon, 40 g butter, 80 ml maple syrup
    steps:
      - Soak the bread in the eggs beaten with the milk and cinnamon.
      - Fry in the butter and serve with maple syrup.

  - name: Scrambled eggs
    isEveryday: true
    aliases: [scrambled eggs on toast]
    ingredients: 8 eggs, 60 ml milk, 30 g butter, 4 slices bread
    steps:
      - Beat the eggs with the milk and stir gently in the butter until just set.
      - Serve on the toasted bread.

  - name: Poached eggs
    isEveryday: true
    aliases: [eggs on toast, poached eggs on toast]
    bareNameReading: either
    ingredients: 8 eggs, 4 slices bread, 1 tbsp white vinegar, 20 g butter
    steps:
      - Slip the eggs into barely simmering water with the vinegar for 3 minutes.
      - Serve on the toasted, buttered bread.

  - name: Omelette
    isEveryday: true
    mealTypes: [breakfast, lunch]
    ingredients: 8 eggs, 100 g cheddar cheese, 30 g butter, black pepper
    steps:
      - Beat the eggs with the pepper and cook in batches in the butter.
      - Add the cheese and fold.

  - name: Denver omelette
    aliases: [western omelette]
    ingredients: 8 eggs, 150 g ham, 1 green pepper, 1 onion, 100 g cheddar cheese, 30 g butter
    steps:
      - Fry the diced ham, green pepper and onion in the butter.
      - Add the beaten eggs, top with cheese and fold.

  - name: Eggs Benedict
    aliases: [eggs benny]
    ingredients: 10 eggs, 4 english muffins, 200 g ham, 150 g butter, 1 lemon
    steps:
      - Whisk a fifth of the eggs' yolks with lemon juice over low heat, adding the melted butter slowly.
      - Poach the remaining eggs and serve on the toasted muffins with ham and the sauce.

  - name: Eggs Florentine
    ingredients: 8 eggs, 4 english muffins, 300 g spinach, 200 g hollandaise sauce
    steps:
      - Wilt the spinach and poach the eggs.
      - Serve on the toasted muffins with warm hollandaise sauce.

  - name: Full English breakfast
    aliases: [full english, fry up, cooked breakfast, big breakfast]
    ingredients: 8 pork sausages, 250 g bacon, 4 eggs, 1 can baked beans, 200 g mushrooms, 2 tomatoes, 4 slices bread
    steps:
      - Fry the sausages, bacon, mushrooms and tomatoes, then the eggs.
      - Serve with the hot beans and toasted bread.

  - name: Breakfast burritos
    isEveryday: true
    aliases: [breakfast tacos]
    bareNameReading: either
    ingredients: 8 eggs, 4 tortillas, 200 g bacon, 120 g cheddar cheese, 150 g salsa
    steps:
      - Fry the bacon and scramble the eggs.
      - Roll up in the tortillas with the cheese and salsa.

  - name: Breakfast casserole
    aliases: [egg casserole, strata, egg bake]
    servings: 6
    ingredients: 10 eggs, 450 g pork sausages, 6 slices bread, 450 ml milk, 200 g cheddar cheese
    steps:
      - Brown the crumbled sausages and mix with the cubed bread and cheese.
      - Pour over the eggs beaten with milk and bake at 180°C for 45 minutes.

  - name: Huevos rancheros
    ingredients: 8 eggs, 8 corn tortillas, 1 can black beans, 300 g salsa, 1 avocado
    steps:
      - Warm the tortillas, beans and salsa and fry the eggs.
      - Stack them and top with avocado.

  - name: Chilaquiles
    aliases: [migas]
    ingredients: 250 g tortilla chips, 450 g salsa, 4 eggs, 100 g feta, 1 avocado
    steps:
      - Simmer the salsa and fold in the tortilla chips.
      - Top with fried eggs, feta and avocado.

  - name: Biscuits and gravy
    aliases: [sausage gravy]
    ingredients: 450 g pork sausages, 330 g self-raising flour, 100 g butter, 200 ml buttermilk, 650 ml milk
    steps:
      - Keep back a little flour, rub the butter into the rest, bind with buttermilk, cut rounds and bake at 220°C for 14 minutes.
      - Brown the crumbled sausages and thicken with the reserved flour and the milk.

  - name: Hash browns
    bareNameReading: product
    ingredients: 800 g potatoes, 1 onion, 1 egg, 4 tbsp vegetable oil
    steps:
      - Grate the potatoes and onion, squeeze dry and mix with the egg.
      - Fry flat rounds in the oil for 5 minutes a side.

  - name: Avocado toast
    isEveryday: true
    aliases: [avocado on toast, smashed avo, smashed avocado, avo toast]
    ingredients: 3 avocados, 4 slices bread, 1 lemon, 0.5 tsp chilli flakes
    steps:
      - Mash the avocados with lemon juice.
      - Pile on the toasted bread and add the chilli flakes.

  - name: Porridge
    isEveryday: true
    aliases: [oatmeal]
    bareNameReading: product
    ingredients: 200 g rolled oats, 900 ml milk, 3 tbsp honey
    steps:
      - Simmer the oats in the milk for 5 minutes, stirring.
      - Serve with honey.

  - name: Overnight oats
    isEveryday: true
    aliases: [bircher muesli, bircher]
    bareNameReading: either
    ingredients: 200 g rolled oats, 400 ml milk, 250 g plain yoghurt, 2 tbsp chia seeds, 2 tbsp honey, 200 g blueberries
    steps:
      - Stir the oats, milk, yoghurt, chia seeds and honey together and chill overnight.
      - Top with the blueberries.

  - name: Baked oatmeal
    aliases: [baked oats]
    servings: 6
    ingredients: 250 g rolled oats, 450 ml milk, 2 eggs, 80 ml maple syrup, 2 bananas, 1 tsp baking powder
    steps:
      - Mash the bananas and mix with everything else.
      - Bake at 180°C for 35 minutes.

  - name: Granola
    bareNameReading: product
    servings: 8
    ingredients: 400 g rolled oats, 120 g almonds, 120 g honey, 80 ml vegetable oil, 100 g raisins
    steps:
      - Toss the oats and almonds with the honey and oil.
      - Bake at 150°C for 35 minutes, stirring once, and add the raisins.

  - name: Chia pudding
    bareNameReading: either
    ingredients: 100 g chia seeds, 600 ml coconut milk, 2 tbsp maple syrup, 200 g raspberries
    steps:
      - Stir the chia seeds into the coconut milk and maple syrup and chill overnight.
      - Top with the raspberries.

  - name: Yoghurt parfaits
    isEveryday: true
    aliases: [parfait]
    bareNameReading: either
    ingredients: 600 g greek yoghurt, 160 g granola, 300 g strawberries, 2 tbsp honey
    steps:
      - Layer the yoghurt, granola and sliced strawberries in glasses.
      - Drizzle with honey.

  - name: Banana smoothie
    isEveryday: true
    bareNameReading: product
    baseNames: [smoothie, smoothie bowls]
    mealTypes: [breakfast, drink]
    ingredients: 4 bananas, 700 ml milk, 250 g plain yoghurt, 2 tbsp honey
    steps:
      - Blend the bananas with the milk, yoghurt and honey until smooth.

  - name: Bacon and egg muffins
    isEveryday: true
    aliases: [breakfast sandwiches, bacon and egg rolls]
    bareNameReading: either
    ingredients: 4 english muffins, 4 eggs, 160 g bacon, 80 g cheddar cheese
    steps:
      - Fry the bacon and eggs.
      - Stack in the toasted muffins with the cheese.

  - name: Egg muffins
    aliases: [egg bites, egg cups, mini frittatas]
    bareNameReading: either
    ingredients: 8 eggs, 1 red pepper, 80 g spinach, 100 g cheddar cheese
    steps:
      - Beat the eggs with the chopped vegetables and cheese.
      - Bake in a greased muffin tin at 180°C for 20 minutes.

  - name: Cinnamon toast
    ingredients: 8 slices bread, 60 g butter, 4 tbsp sugar, 2 tsp ground cinnamon
    steps:
      - Spread the bread with the butter, sugar and cinnamon.
      - Grill until bubbling.

  - name: Cheese blintzes
    aliases: [blintzes]
    ingredients: 130 g plain flour, 4 eggs, 300 ml milk, 400 g ricotta, 3 tbsp sugar, 50 g butter
    steps:
      - Fry thin pancakes of the flour, milk and three quarters of the eggs.
      - Fold around the ricotta mixed with the sugar and remaining egg and brown in the butter.

  - name: Açaí bowls
    bareNameReading: either
    ingredients: 400 g acai, 3 bananas, 200 g blueberries, 200 ml apple juice, 120 g granola
    steps:
      - Blend the frozen acai with the bananas and juice.
      - Top with blueberries and granola.

  - name: Green smoothie
    bareNameReading: product
    mealTypes: [breakfast, drink]
    ingredients: 120 g spinach, 3 bananas, 300 g pineapple, 700 ml almond milk
    steps:
      - Blend everything until smooth.

  - name: Bran muffins
    bareNameReading: product
    servings: 12
    ingredients: 120 g bran, 160 g plain flour, 130 g brown sugar, 2 eggs, 260 ml buttermilk, 80 ml vegetable oil,
      1 tsp baking soda, 90 g raisins
    steps:
      - Soak the bran in the buttermilk and stir in everything else.
      - Bake in cases at 190°C for 18 minutes.

  - name: Tofu scramble
    aliases: [scrambled tofu]
    ingredients: 600 g tofu, 1 onion, 120 g spinach, 1 tsp turmeric, 2 tbsp olive oil
    steps:
      - Soften the onion in the oil.
      - Crumble in the tofu with the turmeric, fry for 6 minutes and wilt in the spinach.

  - name: Eggs in a basket
    aliases: [egg in a hole]
    ingredients: 4 eggs, 4 slices bread, 40 g butter
    steps:
      - Cut a hole in each slice of bread and fry in the butter.
      - Crack an egg into each and cook for 2 minutes a side.

  - name: Steak and eggs
    ingredients: 600 g sirloin steak, 8 eggs, 30 g butter, salt, black pepper
    steps:
      - Season the steak, sear it in half the butter and let it rest.
      - Fry the eggs in the remaining butter.
