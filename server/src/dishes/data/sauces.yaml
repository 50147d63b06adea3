mealTypes: [sauce]
dishes:
  - name: Guacamole
    aliases: [guac]
    bareNameReading: product
    ingredients: 3 avocados, 1 lime, 1 tomato, 0.5 red onion, 1 bunch coriander, salt
    steps:
      - Mash the avocados with lime juice and salt.
      - Stir in the chopped tomato, onion and coriander.

  - name: Salsa
    aliases: [pico de gallo, tomato salsa]
    bareNameReading: product
    ingredients: 5 tomatoes, 1 red onion, 1 jalapeno, 1 lime, 1 bunch coriander
    steps:
      - Chop the tomatoes, onion, jalapeno and coriander finely.
      - Mix with the lime juice.

  - name: Hummus
    aliases: [houmous, hommus]
    bareNameReading: product
    ingredients: 1 can chickpeas, 3 tbsp tahini, 1 lemon, 1 clove garlic, 3 tbsp olive oil
    steps:
      - Blend everything with a splash of cold water until smooth.

  - name: Baba ganoush
    aliases: [baba ghanoush]
    bareNameReading: product
    ingredients: 2 aubergines, 3 tbsp tahini, 1 lemon, 2 cloves garlic, 2 tbsp olive oil
    steps:
      - Char the aubergines until they collapse.
      - Mash the flesh with everything else.

  - name: Tzatziki
    bareNameReading: product
    ingredients: 350 g greek yoghurt, 1 cucumber, 1 clove garlic, 1 lemon, 1 bunch dill
    steps:
      - Grate and squeeze the cucumber.
      - Stir into the yoghurt with the garlic, lemon juice and dill.

  - name: Raita
    bareNameReading: product
    ingredients: 350 g plain yoghurt, 1 cucumber, 1 bunch mint, 0.5 tsp ground cumin
    steps:
      - Grate the cucumber and chop the mint.
      - Stir into the yoghurt with the cumin.

  - name: Pesto
    aliases: [basil pesto]
    bareNameReading: product
    ingredients: 2 bunches basil, 40 g pine nuts, 50 g parmesan, 1 clove garlic, 120 ml olive oil
    steps:
      - Toast the pine nuts.
      - Blend with everything else.

  - name: Chimichurri
    bareNameReading: product
    ingredients: 1 bunch parsley, 3 cloves garlic, 1 red chilli, 2 tsp dried oregano, 2 tbsp red wine vinegar,
      100 ml olive oil
    steps:
      - Chop the parsley, garlic and chilli finely.
      - Stir with the oregano, vinegar and oil.

  - name: Marinara sauce
    aliases: [marinara, pasta sauce, spaghetti sauce, pizza sauce, tomato sauce]
    bareNameReading: product
    ingredients: 2 cans chopped tomatoes, 1 onion, 3 cloves garlic, 1 tsp dried oregano, 3 tbsp olive oil
    steps:
      - Soften the onion and garlic in the oil.
      - Add the tomatoes and oregano and simmer for 25 minutes.

  - name: White sauce
    aliases: [bechamel, bechamel sauce]
    bareNameReading: product
    ingredients: 500 ml milk, 40 g butter, 40 g plain flour
    steps:
      - Cook the butter and flour for 2 minutes.
      - Whisk in the milk and simmer until thick.

  - name: Cheese sauce
    aliases: [queso, queso dip]
    bareNameReading: product
    ingredients: 200 g cheddar cheese, 450 ml milk, 30 g butter, 30 g plain flour
    steps:
      - Cook the butter and flour and whisk in the milk until thick.
      - Melt in the cheese.

  - name: Alfredo sauce
    bareNameReading: product
    ingredients: 300 ml double cream, 100 g parmesan, 60 g butter, 2 cloves garlic
    steps:
      - Simmer the butter, garlic and cream for 3 minutes.
      - Melt in the parmesan.

  - name: Hollandaise sauce
    aliases: [hollandaise]
    bareNameReading: product
    ingredients: 3 eggs, 150 g butter, 1 lemon
    steps:
      - Whisk the egg yolks with lemon juice over barely simmering water.
      - Add the melted butter in a thin stream.

  - name: Gravy
    aliases: [onion gravy]
    bareNameReading: product
    ingredients: 500 ml beef stock, 1 onion, 40 g butter, 3 tbsp plain flour
    steps:
      - Brown the onion in the butter and stir in the flour.
      - Whisk in the stock and simmer for 10 minutes.

  - name: Cranberry sauce
    bareNameReading: product
    servings: 8
    ingredients: 350 g cranberries, 150 g sugar, 1 orange
    steps:
      - Simmer the cranberries with the sugar and orange juice until they burst.
      - Cool.

  - name: Apple sauce
    aliases: [applesauce]
    bareNameReading: product
    ingredients: 5 apples, 2 tbsp sugar, 0.5 tsp ground cinnamon
    steps:
      - Cook the chopped apples with the sugar, cinnamon and a splash of water until soft.
      - Mash.

  - name: Ranch dressing
    bareNameReading: product
    servings: 8
    ingredients: 150 g mayonnaise, 120 g sour cream, 100 ml buttermilk, 1 bunch dill, 1 tsp garlic powder
    steps:
      - Chop the dill and whisk everything together.
      - Chill.

  - name: Vinaigrette
    aliases: [french dressing, salad dressing]
    bareNameReading: product
    ingredients: 6 tbsp olive oil, 2 tbsp red wine vinegar, 1 tsp dijon mustard
    steps:
      - Shake everything in a jar until thick.

  - name: Spinach and artichoke dip
    aliases: [spinach artichoke dip, artichoke dip]
    bareNameReading: either
    servings: 8
    ingredients: 300 g spinach, 1 can artichokes, 250 g cream cheese, 120 g sour cream, 120 g mozzarella, 50 g parmesan
    steps:
      - Wilt and chop the spinach and mix with everything else.
      - Bake at 190°C for 22 minutes.

  - name: Buffalo chicken dip
    bareNameReading: either
    servings: 8
    ingredients: 450 g chicken breast, 250 g cream cheese, 120 ml hot sauce, 120 ml ranch dressing, 150 g cheddar cheese
    steps:
      - Poach and shred the chicken and mix with everything else.
      - Bake at 180°C for 22 minutes.

  - name: Seven-layer dip
    aliases: [7 layer dip, taco dip, bean dip]
    bareNameReading: either
    servings: 8
    ingredients: 1 can refried beans, 3 avocados, 300 g sour cream, 300 g salsa, 150 g cheddar cheese, 60 g olives,
      300 g tortilla chips
    steps:
      - Layer the beans, mashed avocados, sour cream, salsa, cheese and olives.
      - Serve with the tortilla chips.

  - name: Kiwi onion dip
    aliases: [onion dip, french onion dip]
    bareNameReading: product
    servings: 6
    ingredients: 300 g sour cream, 1 pack french onion soup mix, 1 lemon
    steps:
      - Stir the soup mix and a squeeze of lemon into the sour cream.
      - Chill for 1 hour.

  - name: Strawberry jam
    bareNameReading: product
    servings: 20
    baseNames: [jam]
    ingredients: 1 kg strawberries, 800 g sugar, 1 lemon
    steps:
      - Warm the strawberries with the sugar and lemon juice until dissolved.
      - Boil to 105°C and pour into sterilised jars.

  - name: Lemon curd
    bareNameReading: product
    servings: 10
    ingredients: 4 lemons, 200 g sugar, 100 g butter, 4 eggs
    steps:
      - Whisk the lemon juice and zest with the sugar, butter and eggs over low heat until thick.
      - Chill.

  - name: Pimento cheese
    bareNameReading: product
    servings: 8
    ingredients: 350 g cheddar cheese, 120 g cream cheese, 120 g mayonnaise, 120 g roasted red peppers
    steps:
      - Grate the cheddar and chop the peppers.
      - Beat with everything else and chill.

  - name: Crab dip
    bareNameReading: either
    servings: 8
    ingredients: 350 g crab, 220 g cream cheese, 80 g mayonnaise, 120 g cheddar cheese, 1 lemon
    steps:
      - Mix everything together.
      - Bake at 180°C for 25 minutes.

  - name: Cowboy caviar
    aliases: [texas caviar]
    servings: 8
    ingredients: 1 can black beans, 1 can black-eyed peas, 250 g sweetcorn, 3 tomatoes, 1 red onion, 2 limes,
      4 tbsp olive oil
    steps:
      - Dice the tomatoes and onion.
      - Toss with everything else and chill.

  - name: Salsa verde
    bareNameReading: product
    ingredients: 500 g tomatillos, 2 jalapenos, 1 onion, 1 bunch coriander, 1 lime
    steps:
      - Char the tomatillos, jalapenos and onion.
      - Blend with the coriander and lime juice.

  - name: Barbecue sauce
    bareNameReading: product
    servings: 8
    ingredients: 350 ml ketchup, 90 g brown sugar, 80 ml apple cider vinegar, 2 tbsp worcestershire sauce,
      2 tsp smoked paprika
    steps:
      - Simmer everything for 15 minutes.

  - name: Teriyaki sauce
    bareNameReading: product
    ingredients: 120 ml soy sauce, 4 tbsp brown sugar, 15 g ginger, 2 cloves garlic, 1 tbsp cornflour
    steps:
      - Simmer everything with 200 ml water until thick.

  - name: Peanut sauce
    aliases: [satay sauce]
    bareNameReading: product
    ingredients: 150 g peanut butter, 200 ml coconut milk, 2 tbsp soy sauce, 1 lime, 1 tbsp brown sugar
    steps:
      - Whisk everything over low heat until smooth.

  - name: Tartare sauce
    aliases: [tartar sauce]
    bareNameReading: product
    ingredients: 200 g mayonnaise, 50 g gherkins, 1 tbsp capers, 1 lemon
    steps:
      - Chop the gherkins and capers.
      - Stir into the mayonnaise with lemon juice.

  - name: Mayonnaise
    bareNameReading: product
    servings: 8
    ingredients: 2 eggs, 250 ml vegetable oil, 1 tsp dijon mustard, 1 lemon
    steps:
      - Whisk the egg yolks and mustard, adding the oil in a thin stream.
      - Season with lemon juice.

  - name: Aioli
    bareNameReading: product
    servings: 8
    ingredients: 4 cloves garlic, 2 eggs, 250 ml olive oil, 1 lemon
    steps:
      - Whisk the egg yolks and crushed garlic, adding the oil in a thin stream.
      - Season with lemon juice.

  - name: Tapenade
    bareNameReading: product
    servings: 6
    ingredients: 220 g olives, 2 tbsp capers, 20 g anchovies, 1 clove garlic, 4 tbsp olive oil
    steps:
      - Pulse everything to a coarse paste.

  - name: Caramel sauce
    aliases: [salted caramel sauce]
    bareNameReading: product
    servings: 8
    ingredients: 200 g sugar, 80 g butter, 130 ml double cream, 0.5 tsp salt
    steps:
      - Melt the sugar to a deep amber.
      - Whisk in the butter, cream and salt.

  - name: Buttercream
    aliases: [buttercream frosting, buttercream icing]
    bareNameReading: product
    servings: 12
    ingredients: 220 g butter, 450 g icing sugar, 2 tsp vanilla extract, 2 tbsp milk
    steps:
      - Beat the butter until pale, then beat in everything else.

  - name: Cob loaf dip
    aliases: [spinach cob loaf, spinach dip]
    bareNameReading: either
    servings: 8
    ingredients: 1 cob loaf, 250 g frozen spinach, 250 g cream cheese, 300 ml sour cream, 1 pack french onion soup mix
    steps:
      - Hollow out the loaf and fill with the spinach, cream cheese, sour cream and soup mix.
      - Bake at 180°C for 20 minutes with the torn bread beside it.

  - name: Meat sauce
    bareNameReading: product
    ingredients: 500 g beef mince, 2 cans chopped tomatoes, 1 onion, 3 cloves garlic, 2 tbsp tomato paste, 2 tsp dried oregano
    steps:
      - Brown the mince with the onion and garlic.
      - Simmer with the tomatoes, tomato paste and oregano for 40 minutes.

  - name: Cream cheese frosting
    aliases: [cream cheese icing]
    bareNameReading: product
    servings: 12
    ingredients: 250 g cream cheese, 110 g butter, 450 g icing sugar, 1 tsp vanilla extract
    steps:
      - Beat the cream cheese and butter, then the sugar and vanilla, until smooth.

  - name: Whipped cream
    aliases: [chantilly cream]
    bareNameReading: product
    servings: 6
    ingredients: 300 ml double cream, 2 tbsp icing sugar, 1 tsp vanilla extract
    steps:
      - Whip the cream with the sugar and vanilla to soft peaks.

  - name: Chocolate ganache
    aliases: [ganache]
    bareNameReading: product
    servings: 12
    ingredients: 250 g dark chocolate, 250 ml double cream
    steps:
      - Pour the hot cream over the chopped chocolate and stir until smooth.

  - name: Apple butter
    bareNameReading: product
    servings: 16
    ingredients: 2 kg apples, 300 g brown sugar, 1 tbsp ground cinnamon
    steps:
      - Cook the apples with the sugar and cinnamon over low heat for 4 hours.
      - Blend until smooth.

  - name: Dill pickles
    aliases: [refrigerator pickles]
    bareNameReading: product
    servings: 8
    ingredients: 4 cucumbers, 350 ml white vinegar, 1 bunch dill, 4 cloves garlic, 1 tbsp sugar, salt
    steps:
      - Pack the cucumbers, dill and garlic into jars.
      - Cover with the vinegar boiled with the sugar, salt and as much water, and chill for 2 days.

  - name: Pickled onions
    aliases: [pickled red onions]
    bareNameReading: product
    servings: 8
    ingredients: 2 red onions, 250 ml apple cider vinegar, 2 tbsp sugar, salt
    steps:
      - Cover the sliced onions with the hot vinegar, sugar and salt.
      - Leave for 1 hour.

  - name: Honey mustard
    aliases: [honey mustard dressing, honey mustard sauce]
    bareNameReading: product
    servings: 8
    ingredients: 4 tbsp honey, 4 tbsp dijon mustard, 60 g mayonnaise, 1 tbsp lemon juice
    steps:
      - Whisk the honey, mustard, mayonnaise and lemon juice together.

  - name: Cranberry relish
    aliases: [cranberry orange relish]
    bareNameReading: product
    servings: 8
    ingredients: 350 g cranberries, 1 orange, 150 g sugar
    steps:
      - Chop the cranberries and the whole orange finely with the sugar.
      - Chill for 2 hours.

  - name: Clam dip
    bareNameReading: product
    servings: 8
    ingredients: 250 g clams, 225 g cream cheese, 120 ml sour cream, 1 lemon, 1 tsp worcestershire sauce
    steps:
      - Chop the cooked clams and beat with the cream cheese, sour cream, lemon juice and sauce.
      - Chill for 1 hour.
