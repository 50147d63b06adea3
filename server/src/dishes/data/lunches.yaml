mealTypes: [lunch]
dishes:
  - name: Ham sandwiches
    isEveryday: true
    bareNameReading: either
    baseNames: [sandwiches, sarnies, butties, subs]
    ingredients: 200 g ham, 8 slices bread, 30 g butter, 1 lettuce
    steps:
      - Butter the bread.
      - Fill with the ham, cooked first if it needs it, and the lettuce.

  - name: Grilled cheese
    isEveryday: true
    aliases:
      [
        grilled cheese sandwiches,
        cheese toasties,
        cheese on toast,
        toasted cheese sandwiches,
        toasties,
        toasted sandwiches,
        jaffles,
        paninis,
      ]
    ingredients: 240 g cheddar cheese, 8 slices bread, 50 g butter
    steps:
      - Butter the outside of the bread and sandwich the cheese inside.
      - Fry for 3 minutes a side.

  - name: BLT
    isEveryday: true
    aliases: [blt sandwiches]
    ingredients: 300 g bacon, 1 lettuce, 2 tomatoes, 8 slices bread, 4 tbsp mayonnaise
    steps:
      - Fry the bacon and toast the bread.
      - Layer with mayonnaise, lettuce and tomatoes.

  - name: Club sandwiches
    bareNameReading: either
    ingredients: 350 g chicken breast, 200 g bacon, 12 slices bread, 1 lettuce, 2 tomatoes, 5 tbsp mayonnaise
    steps:
      - Cook the chicken and bacon and toast the bread.
      - Stack in three layers with mayonnaise, lettuce and tomatoes.

  - name: Tuna melts
    isEveryday: true
    ingredients: 320 g canned tuna, 8 slices bread, 160 g cheddar cheese, 5 tbsp mayonnaise, 3 spring onions
    steps:
      - Mix the tuna, mayonnaise and spring onions and spread on the bread.
      - Top with cheese and grill.

  - name: Reuben sandwiches
    aliases: [reuben]
    ingredients:
      400 g corned beef, 8 slices rye bread, 200 g sauerkraut, 160 g swiss cheese, 5 tbsp thousand island dressing,
      40 g butter
    steps:
      - Fill the bread with the corned beef, sauerkraut, cheese and dressing.
      - Fry in the butter until the cheese melts.

  - name: French dip sandwiches
    aliases: [french dip]
    ingredients: 700 g beef steak, 4 bread rolls, 1 onion, 500 ml beef stock, 120 g provolone
    steps:
      - Sear and thinly slice the beef and simmer the onion in the stock.
      - Fill the rolls with beef and provolone, toast and dip in the stock.

  - name: Cuban sandwiches
    aliases: [cubanos]
    ingredients: 350 g pork loin, 160 g ham, 160 g swiss cheese, 80 g gherkins, 4 bread rolls, 3 tbsp yellow mustard
    steps:
      - Roast and slice the pork.
      - Layer in the rolls with everything else and press in a hot pan.

  - name: Croque monsieur
    aliases: [croque madame]
    ingredients: 8 slices bread, 200 g ham, 200 g gruyere, 30 g butter, 2 tbsp plain flour, 250 ml milk
    steps:
      - Make a thick white sauce from the butter, flour and milk.
      - Fill the bread with ham and half the gruyere, top with the sauce and the rest and grill.

  - name: Welsh rarebit
    aliases: [rarebit]
    ingredients: 250 g cheddar cheese, 4 slices bread, 80 ml ale, 2 tsp dijon mustard, 1 tbsp worcestershire sauce
    steps:
      - Melt the cheese with the ale, mustard and worcestershire sauce.
      - Spread on the toasted bread and grill.

  - name: Lobster rolls
    ingredients: 500 g lobster, 4 hot dog buns, 4 tbsp mayonnaise, 1 stick celery, 1 lemon, 30 g butter
    steps:
      - Mix the cooked lobster meat with the mayonnaise, celery and lemon juice.
      - Pile into the buns, toasted in the butter.

  - name: Peanut butter and jelly sandwiches
    aliases: [pb and j, pbj]
    ingredients: 8 slices bread, 120 g peanut butter, 100 g jam
    steps:
      - Spread half the bread with peanut butter and half with jam.
      - Press together.

  - name: Chicken wraps
    isEveryday: true
    bareNameReading: either
    baseNames: [wraps]
    ingredients: 450 g chicken breast, 4 tortillas, 1 lettuce, 2 tomatoes, 4 tbsp mayonnaise
    steps:
      - Cook and slice the chicken.
      - Roll up in the tortillas with the lettuce, tomatoes and mayonnaise.

  - name: Beans on toast
    isEveryday: true
    mealTypes: [breakfast, lunch]
    ingredients: 2 cans baked beans, 8 slices bread, 30 g butter
    steps:
      - Heat the beans.
      - Toast and butter the bread and spoon them over.

  - name: Ploughman's lunch
    aliases: [ploughmans]
    ingredients: 250 g cheddar cheese, 200 g ham, 1 baguette, 4 tbsp chutney, 2 apples, 40 g butter
    steps:
      - Slice the cheese, ham and apples.
      - Serve with the buttered baguette and chutney.

  - name: Sausage rolls
    bareNameReading: product
    servings: 6
    ingredients: 600 g pork sausages, 375 g puff pastry, 1 onion, 1 egg
    steps:
      - Mix the skinned sausages with the grated onion and roll up in the pastry.
      - Cut, glaze with egg and bake at 200°C for 25 minutes.

  - name: Scotch eggs
    bareNameReading: product
    ingredients: 5 eggs, 400 g pork sausages, 100 g breadcrumbs, 40 g plain flour, 750 ml vegetable oil
    steps:
      - Soft-boil all but one of the eggs and wrap in the skinned sausages.
      - Coat in flour, beaten egg and breadcrumbs and fry in the oil for 8 minutes.

  - name: Corn fritters
    isEveryday: true
    baseNames: [fritters]
    bareNameReading: either
    ingredients: 400 g sweetcorn, 130 g self-raising flour, 2 eggs, 80 ml milk, 3 spring onions, 3 tbsp vegetable oil
    steps:
      - Whisk the flour, eggs and milk and stir in the sweetcorn and spring onions.
      - Fry spoonfuls in the oil for 3 minutes a side.

  - name: Spinach frittata
    isEveryday: true
    baseNames: [frittata]
    mealTypes: [breakfast, lunch, dinner]
    ingredients: 200 g spinach, 8 eggs, 1 onion, 100 g cheddar cheese, 80 ml milk, 1 tbsp olive oil
    steps:
      - Cook the onion and spinach in the oil.
      - Pour in the eggs beaten with the milk, add the cheese and bake at 190°C for 18 minutes.

  - name: Monte Cristo
    aliases: [monte cristo sandwiches]
    ingredients: 8 slices bread, 160 g ham, 160 g sliced turkey, 160 g swiss cheese, 3 eggs, 80 ml milk, 40 g butter
    steps:
      - Fill the bread with the ham, turkey and cheese.
      - Dip in the eggs beaten with milk and fry in the butter.

  - name: Patty melts
    ingredients: 500 g beef mince, 8 slices rye bread, 2 onions, 160 g swiss cheese, 50 g butter
    steps:
      - Caramelise the onions and fry patties of the mince.
      - Sandwich in the bread with the cheese and fry in the butter.

  - name: Shrimp po' boys
    aliases: [po boys]
    ingredients: 500 g shrimp, 2 baguettes, 120 g cornmeal, 150 ml buttermilk, 1 lettuce, 5 tbsp mayonnaise,
      500 ml vegetable oil
    steps:
      - Dip the shrimp in buttermilk and cornmeal and fry in the oil.
      - Pile into the baguettes with lettuce and mayonnaise.

  - name: Meatball subs
    aliases: [meatball sandwiches]
    ingredients: 500 g meatballs, 4 bread rolls, 450 g pasta sauce, 160 g mozzarella
    steps:
      - Brown the meatballs and simmer in the sauce until cooked through.
      - Fill the rolls, top with mozzarella and grill.

  - name: Italian subs
    aliases: [hoagies, muffuletta, italian sandwiches]
    ingredients: 4 bread rolls, 150 g salami, 150 g ham, 150 g provolone, 2 tomatoes, 1 lettuce, 60 g olives
    steps:
      - Split the rolls and layer with everything else.

  - name: Ham and cheese sliders
    servings: 6
    ingredients: 12 bread rolls, 300 g ham, 220 g swiss cheese, 80 g butter, 1 tbsp dijon mustard
    steps:
      - Fill the rolls with ham and cheese and brush with the melted butter and mustard.
      - Bake at 180°C for 18 minutes.

  - name: Steak sandwiches
    aliases: [steak sanga]
    ingredients: 500 g beef steak, 8 slices bread, 2 onions, 1 lettuce, 2 tomatoes, 4 tbsp barbecue sauce
    steps:
      - Fry the onions and sear the steak.
      - Layer in the toasted bread with lettuce, tomatoes and the sauce.

  - name: Cheese rolls
    aliases: [southland cheese rolls]
    bareNameReading: product
    ingredients: 8 slices bread, 250 g cheddar cheese, 150 ml evaporated milk, 1 onion, 30 g butter
    steps:
      - Melt the cheese with the evaporated milk and grated onion and spread on the bread.
      - Roll up, grill and butter.

  - name: Spam musubi
    aliases: [musubi]
    ingredients: 1 can luncheon meat, 300 g sushi rice, 4 sheets nori, 3 tbsp soy sauce, 2 tbsp sugar
    steps:
      - Cook the rice, and fry slices of the luncheon meat with the soy sauce and sugar.
      - Stack on blocks of rice and wrap in the nori.

  - name: Kentucky hot brown
    aliases: [hot brown]
    ingredients: 400 g sliced turkey, 4 slices bread, 8 slices bacon, 2 tomatoes, 400 ml milk, 80 g parmesan, 40 g butter, 30 g plain flour
    steps:
      - Make a sauce of the butter, flour, milk and parmesan.
      - Pour it over the turkey and tomato on toast, grill and top with the crisp bacon.

  - name: Tortilla pinwheels
    aliases: [pinwheels]
    bareNameReading: either
    ingredients: 4 flour tortillas, 200 g cream cheese, 150 g ham, 100 g cheddar cheese, 2 spring onions
    steps:
      - Spread the tortillas with the cream cheese and top with the ham, cheese and onions.
      - Roll up, chill and slice.
