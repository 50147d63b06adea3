mealTypes: [lunch, dinner]
dishes:
  - name: Carrot soup
    aliases: [carrot and coriander soup]
    bareNameReading: product
    baseNames: [soup, veloute]
    ingredients: 700 g carrots, 1 onion, 1 potato, 2 cloves garlic, 1.2 l vegetable stock, 30 g butter
    steps:
      - Soften the onion and garlic in the butter and add the carrots, potato and stock.
      - Simmer until tender, and blend if you like it smooth.

  - name: Tomato soup
    isEveryday: true
    aliases: [tomato basil soup, tomato and basil soup, tomato bisque]
    bareNameReading: product
    ingredients: 1.2 kg tomatoes, 1 onion, 2 cloves garlic, 600 ml vegetable stock, 100 ml double cream, 1 bunch basil,
      2 tbsp olive oil
    steps:
      - Soften the onion and garlic in the oil, add the tomatoes and stock and simmer for 25 minutes.
      - Blend with the cream and basil.

  - name: Pumpkin soup
    isEveryday: true
    bareNameReading: product
    ingredients: 1.2 kg pumpkin, 1 onion, 2 cloves garlic, 1 l vegetable stock, 100 ml double cream, 1 tbsp olive oil
    steps:
      - Soften the onion and garlic in the oil, add the pumpkin and stock and simmer for 25 minutes.
      - Blend with the cream.

  - name: Vegetable soup
    aliases: [veggie soup, veg soup]
    bareNameReading: product
    ingredients: 3 carrots, 2 potatoes, 2 sticks celery, 1 onion, 150 g green beans, 1 can chopped tomatoes,
      1.2 l vegetable stock, 1 tbsp olive oil
    steps:
      - Soften the diced vegetables in the oil.
      - Add the tomatoes and stock and simmer for 25 minutes.

  - name: Chicken soup
    bareNameReading: product
    ingredients: 600 g chicken thighs, 3 carrots, 2 sticks celery, 1 onion, 1.5 l chicken stock, 1 bunch parsley
    steps:
      - Simmer the chicken and chopped vegetables in the stock for 35 minutes.
      - Shred the chicken and return it with the parsley.

  - name: Chicken noodle soup
    isEveryday: true
    bareNameReading: product
    baseNames: [noodle soup]
    ingredients: 500 g chicken breast, 200 g egg noodles, 2 carrots, 2 sticks celery, 1 onion, 1.5 l chicken stock
    steps:
      - Simmer the chicken and chopped vegetables in the stock for 20 minutes.
      - Add the noodles and cook for 6 minutes more.

  - name: Chicken and sweetcorn soup
    aliases: [chicken and corn soup]
    bareNameReading: product
    ingredients: 350 g chicken breast, 1 can creamed corn, 1.2 l chicken stock, 2 eggs, 3 spring onions, 1 tbsp soy sauce
    steps:
      - Poach the chicken in the stock and shred it.
      - Add the corn and soy sauce, stir in the beaten eggs in a stream and top with spring onions.

  - name: Chicken tortilla soup
    aliases: [tortilla soup]
    bareNameReading: either
    ingredients: 500 g chicken breast, 1 can black beans, 1 can chopped tomatoes, 200 g sweetcorn, 1 onion,
      2 tsp ground cumin, 1 l chicken stock, 100 g tortilla chips, 1 lime
    steps:
      - Simmer the chicken with the onion, beans, tomatoes, sweetcorn, cumin and stock for 25 minutes and shred it.
      - Serve with tortilla chips and lime.

  - name: Taco soup
    ingredients: 500 g beef mince, 2 tbsp taco seasoning, 1 can kidney beans, 2 cans chopped tomatoes, 200 g sweetcorn,
      1 onion, 500 ml beef stock
    steps:
      - Brown the mince with the onion and seasoning.
      - Add everything else and simmer for 25 minutes.

  - name: Leek and potato soup
    isEveryday: true
    aliases: [potato and leek soup, potato leek soup, vichyssoise]
    bareNameReading: product
    ingredients: 3 leeks, 600 g potatoes, 1 l vegetable stock, 40 g butter, 100 ml double cream
    steps:
      - Soften the leeks in the butter, add the potatoes and stock and simmer for 20 minutes.
      - Blend with the cream.

  - name: Potato soup
    aliases: [baked potato soup, loaded potato soup]
    bareNameReading: product
    ingredients: 1 kg potatoes, 150 g bacon, 1 onion, 750 ml chicken stock, 350 ml milk, 120 g cheddar cheese
    steps:
      - Fry the bacon and onion, add the potatoes and stock and simmer for 20 minutes.
      - Mash roughly and stir in the milk and cheese.

  - name: Minestrone
    isEveryday: true
    aliases: [minestrone soup]
    bareNameReading: either
    ingredients: 1 can cannellini beans, 120 g macaroni, 2 carrots, 2 sticks celery, 1 onion, 1 courgette,
      1 can chopped tomatoes, 1.2 l vegetable stock, 2 tbsp olive oil
    steps:
      - Soften the diced vegetables in the oil and simmer with the tomatoes and stock for 20 minutes.
      - Add the beans and macaroni for 10 minutes.

  - name: Pasta e fagioli
    aliases: [pasta fagioli]
    ingredients: 2 cans cannellini beans, 200 g macaroni, 1 onion, 1 carrot, 1 stick celery, 1 can chopped tomatoes,
      1 l vegetable stock, 40 g parmesan
    steps:
      - Simmer the chopped vegetables, tomatoes, beans and stock for 20 minutes.
      - Cook the macaroni in the soup and serve with parmesan.

  - name: French onion soup
    aliases: [onion soup]
    bareNameReading: either
    ingredients: 6 onions, 60 g butter, 1.2 l beef stock, 150 ml white wine, 1 baguette, 150 g gruyere
    steps:
      - Cook the sliced onions slowly in the butter for 45 minutes, add the wine and stock and simmer for 20.
      - Top with baguette slices and gruyere and grill.

  - name: Mushroom soup
    aliases: [cream of mushroom soup]
    bareNameReading: product
    ingredients: 600 g mushrooms, 1 onion, 2 cloves garlic, 50 g butter, 2 tbsp plain flour, 900 ml vegetable stock,
      150 ml double cream
    steps:
      - Fry the mushrooms, onion and garlic in the butter and stir in the flour and stock.
      - Simmer for 15 minutes and blend with the cream.

  - name: Broccoli and cheddar soup
    aliases: [broccoli cheddar soup, broccoli cheese soup]
    bareNameReading: product
    ingredients: 600 g broccoli, 200 g cheddar cheese, 1 onion, 40 g butter, 3 tbsp plain flour, 700 ml vegetable stock,
      350 ml milk
    steps:
      - Soften the onion in the butter and stir in the flour, stock and milk.
      - Simmer the broccoli in it for 15 minutes and melt in the cheese.

  - name: Lentil soup
    isEveryday: true
    bareNameReading: product
    ingredients: 280 g lentils, 2 carrots, 2 sticks celery, 1 onion, 1 can chopped tomatoes, 1 tsp ground cumin,
      1.3 l vegetable stock, 1 tbsp olive oil
    steps:
      - Soften the vegetables in the oil with the cumin.
      - Add the lentils, tomatoes and stock and simmer for 35 minutes.

  - name: Pea and ham soup
    aliases: [split pea soup, split pea and ham soup]
    bareNameReading: product
    servings: 6
    ingredients: 450 g split peas, 700 g ham hock, 2 carrots, 2 sticks celery, 1 onion, 2 bay leaves
    steps:
      - Simmer everything in 2 litres of water for 2 hours.
      - Shred the ham and stir it back in.

  - name: Ham and bean soup
    aliases: [bean soup, navy bean soup, white bean soup, ham and beans]
    bareNameReading: product
    ingredients: 3 cans cannellini beans, 250 g ham, 2 carrots, 2 sticks celery, 1 onion, 1 l chicken stock
    steps:
      - Simmer the diced vegetables and ham in the stock for 20 minutes.
      - Add the beans, mash a few and cook for 15 minutes more.

  - name: Scotch broth
    aliases: [lamb and barley soup]
    bareNameReading: product
    servings: 6
    ingredients: 600 g lamb shoulder, 120 g pearl barley, 2 carrots, 1 leek, 250 g swede, 2 l chicken stock
    steps:
      - Simmer the diced lamb and barley in the stock for 1 hour.
      - Add the vegetables and cook for 30 minutes more.

  - name: Beef and barley soup
    aliases: [beef barley soup, vegetable beef soup]
    bareNameReading: product
    ingredients: 500 g stewing beef, 120 g pearl barley, 2 carrots, 2 sticks celery, 1 onion, 1.5 l beef stock
    steps:
      - Brown the beef and onion.
      - Add everything else and simmer for 90 minutes.

  - name: Clam chowder
    aliases: [new england clam chowder]
    bareNameReading: either
    ingredients:
      400 g clams, 500 g potatoes, 120 g bacon, 1 onion, 2 sticks celery, 3 tbsp plain flour, 500 ml fish stock,
      300 ml double cream
    steps:
      - Fry the bacon, onion and celery and stir in the flour and stock.
      - Simmer the potatoes in it until tender, then add the shelled clams and cream for 5 minutes.

  - name: Corn chowder
    bareNameReading: either
    baseNames: [chowder]
    ingredients: 500 g sweetcorn, 400 g potatoes, 1 onion, 40 g butter, 2 tbsp plain flour, 600 ml vegetable stock,
      400 ml milk
    steps:
      - Soften the onion in the butter and stir in the flour and stock.
      - Simmer the potatoes in it until tender, then add the sweetcorn and milk for 8 minutes.

  - name: Seafood chowder
    aliases: [fish chowder, cullen skink]
    bareNameReading: either
    ingredients: 400 g smoked haddock, 200 g prawns, 500 g potatoes, 1 leek, 40 g butter, 500 ml fish stock, 500 ml milk
    steps:
      - Soften the leek in the butter and simmer with the potatoes and stock until tender.
      - Add the milk, haddock and prawns for 6 minutes.

  - name: Italian wedding soup
    aliases: [wedding soup, meatball soup]
    bareNameReading: either
    ingredients: 400 g beef mince, 40 g breadcrumbs, 1 egg, 120 g orzo, 150 g spinach, 2 carrots, 1.5 l chicken stock,
      40 g parmesan
    steps:
      - Roll the mince, breadcrumbs, egg and parmesan into tiny meatballs.
      - Simmer in the stock with the carrots and orzo for 12 minutes and wilt in the spinach.

  - name: Zuppa toscana
    ingredients: 450 g pork sausages, 600 g potatoes, 150 g kale, 1 onion, 1.2 l chicken stock, 200 ml double cream
    steps:
      - Brown the crumbled sausages with the onion and simmer with the potatoes and stock for 15 minutes.
      - Add the kale and cream for 5.

  - name: Gazpacho
    bareNameReading: either
    mealTypes: [lunch]
    ingredients: 1 kg tomatoes, 1 cucumber, 1 red pepper, 1 clove garlic, 2 tbsp red wine vinegar, 5 tbsp olive oil
    steps:
      - Blend everything until smooth.
      - Chill for 2 hours.

  - name: Borscht
    aliases: [beetroot soup]
    bareNameReading: either
    ingredients: 600 g beetroot, 300 g cabbage, 2 potatoes, 1 carrot, 1 onion, 1.4 l vegetable stock, 120 g sour cream,
      1 bunch dill
    steps:
      - Simmer the shredded vegetables in the stock for 40 minutes.
      - Serve with sour cream and dill.

  - name: Miso soup
    bareNameReading: product
    mealTypes: [side]
    ingredients: 4 tbsp miso paste, 250 g tofu, 2 sheets nori, 3 spring onions, 1 l vegetable stock
    steps:
      - Warm the cubed tofu and torn nori in the stock.
      - Whisk in the miso off the heat and add the spring onions.

  - name: Egg drop soup
    bareNameReading: either
    mealTypes: [side]
    ingredients: 3 eggs, 1 l chicken stock, 2 tbsp cornflour, 3 spring onions, 1 tsp sesame oil
    steps:
      - Thicken the simmering stock with the cornflour.
      - Stir in the beaten eggs in a thin stream and add the spring onions and sesame oil.

  - name: Hot and sour soup
    bareNameReading: either
    ingredients: 250 g tofu, 200 g mushrooms, 2 eggs, 1.2 l chicken stock, 4 tbsp rice vinegar, 3 tbsp soy sauce,
      2 tbsp cornflour, 1 tsp black pepper
    steps:
      - Simmer the mushrooms and tofu in the stock with the vinegar, soy sauce and pepper.
      - Thicken with cornflour and stir in the beaten eggs.

  - name: Wonton soup
    bareNameReading: either
    ingredients:
      300 g pork mince, 1 pack wonton wrappers, 1.5 l chicken stock, 2 bok choy, 20 g ginger, 2 tbsp soy sauce,
      3 spring onions
    steps:
      - Mix the mince with the ginger, soy sauce and spring onions and fold into the wrappers.
      - Simmer in the stock with the bok choy for 6 minutes.

  - name: Mulligatawny
    aliases: [mulligatawny soup]
    bareNameReading: either
    ingredients: 400 g chicken thighs, 100 g red lentils, 1 apple, 2 carrots, 1 onion, 2 tbsp curry powder,
      1.2 l chicken stock, 200 ml coconut milk
    steps:
      - Fry the chicken, onion, carrots and apple with the curry powder.
      - Simmer with the lentils and stock for 30 minutes and add the coconut milk.

  - name: Pozole
    aliases: [posole]
    servings: 6
    ingredients: 1 kg pork shoulder, 2 cans hominy, 1 onion, 4 cloves garlic, 2 tbsp chilli powder, 2 l chicken stock,
      2 limes
    steps:
      - Simmer the diced pork with the onion, garlic, chilli powder and stock for 90 minutes.
      - Add the hominy for 20 minutes and serve with lime.

  - name: Congee
    aliases: [rice porridge, jook]
    mealTypes: [breakfast, lunch]
    ingredients: 200 g rice, 350 g chicken thighs, 2 l chicken stock, 30 g ginger, 3 spring onions, 2 tbsp soy sauce
    steps:
      - Simmer the rice, chicken and ginger in the stock for 75 minutes, stirring.
      - Shred the chicken and top with spring onions and soy sauce.

  - name: Lasagne soup
    ingredients:
      450 g beef mince, 200 g lasagne sheets, 1 onion, 2 cans chopped tomatoes, 1 l chicken stock, 200 g ricotta,
      100 g mozzarella
    steps:
      - Brown the mince and onion and simmer with the tomatoes and stock for 15 minutes.
      - Cook the broken lasagne sheets in the soup and top with ricotta and mozzarella.

  - name: Chicken and rice soup
    aliases: [chicken rice soup, chicken and wild rice soup, chicken wild rice soup]
    bareNameReading: product
    ingredients: 500 g chicken breast, 150 g rice, 2 carrots, 2 sticks celery, 1 onion, 1.5 l chicken stock
    steps:
      - Simmer the chicken and vegetables in the stock for 15 minutes.
      - Add the rice, cook until tender and shred the chicken.

  - name: Tortellini soup
    bareNameReading: either
    ingredients: 500 g tortellini, 1 onion, 3 cloves garlic, 1 can chopped tomatoes, 1.2 l chicken stock, 150 g spinach
    steps:
      - Simmer the onion, garlic, tomatoes and stock for 15 minutes.
      - Add the tortellini and spinach for 4.

  - name: Cheeseburger soup
    ingredients: 450 g beef mince, 600 g potatoes, 1 onion, 2 carrots, 750 ml chicken stock, 350 ml milk,
      220 g cheddar cheese
    steps:
      - Brown the mince and onion and simmer with the potatoes, carrots and stock until tender.
      - Stir in the milk and cheese.

  - name: Hamburger soup
    ingredients: 450 g beef mince, 3 potatoes, 2 carrots, 2 sticks celery, 1 onion, 1 can chopped tomatoes, 1 l beef stock
    steps:
      - Brown the mince and onion.
      - Add everything else and simmer for 30 minutes.

  - name: Stuffed pepper soup
    ingredients: 450 g beef mince, 3 green peppers, 1 onion, 2 cans chopped tomatoes, 120 g rice, 900 ml beef stock
    steps:
      - Brown the mince with the peppers and onion.
      - Add everything else and simmer for 25 minutes.

  - name: Black bean soup
    bareNameReading: product
    ingredients: 3 cans black beans, 1 onion, 3 cloves garlic, 2 tsp ground cumin, 750 ml vegetable stock, 1 lime
    steps:
      - Simmer the beans with the onion, garlic, cumin and stock for 25 minutes.
      - Blend half and add the lime juice.

  - name: Cabbage soup
    bareNameReading: either
    ingredients: 1 cabbage, 2 carrots, 2 sticks celery, 1 onion, 1 can chopped tomatoes, 1.5 l vegetable stock
    steps:
      - Chop the vegetables and simmer with the tomatoes and stock for 35 minutes.

  - name: Lobster bisque
    bareNameReading: either
    baseNames: [bisque]
    ingredients:
      500 g lobster, 1 onion, 1 carrot, 2 tbsp tomato paste, 60 ml sherry, 900 ml fish stock, 250 ml double cream,
      50 g butter
    steps:
      - Soften the onion and carrot in the butter and simmer with the tomato paste, sherry and stock for 25 minutes.
      - Blend, then cook the lobster in it with the cream.

  - name: Manhattan clam chowder
    bareNameReading: either
    ingredients: 400 g clams, 400 g potatoes, 2 cans chopped tomatoes, 2 sticks celery, 1 onion, 600 ml fish stock
    steps:
      - Simmer the vegetables with the tomatoes and stock until tender.
      - Add the shelled clams for 5 minutes.

  - name: Matzo ball soup
    bareNameReading: either
    servings: 6
    ingredients: 700 g chicken thighs, 120 g matzo, 4 eggs, 3 carrots, 2 sticks celery, 2 l chicken stock,
      4 tbsp vegetable oil
    steps:
      - Mix the ground matzo, eggs and oil, chill and roll into balls.
      - Simmer with the chicken and vegetables in the stock for 40 minutes.

  - name: Avgolemono
    aliases: [greek lemon chicken soup]
    ingredients: 450 g chicken breast, 120 g rice, 3 eggs, 2 lemons, 1.5 l chicken stock
    steps:
      - Cook the chicken and rice in the stock and shred the chicken.
      - Whisk the eggs with lemon juice and a ladle of broth and stir in off the heat.

  - name: Albóndigas
    aliases: [albondigas soup]
    ingredients: 500 g beef mince, 60 g rice, 1 egg, 2 carrots, 2 potatoes, 1 can chopped tomatoes, 1.4 l beef stock
    steps:
      - Roll the mince, rice and egg into balls.
      - Simmer with the vegetables, tomatoes and stock for 35 minutes.

  - name: Caldo verde
    aliases: [portuguese kale soup]
    ingredients: 700 g potatoes, 200 g kale, 180 g chorizo, 1 onion, 1.3 l chicken stock
    steps:
      - Simmer the potatoes and onion in the stock and mash roughly.
      - Add the fried chorizo and shredded kale for 6 minutes.

  - name: Cock-a-leekie
    aliases: [cock a leekie soup]
    bareNameReading: either
    ingredients: 600 g chicken thighs, 4 leeks, 80 g rice, 60 g prunes, 1.5 l chicken stock
    steps:
      - Simmer the chicken and leeks in the stock for 30 minutes.
      - Add the rice and prunes for 15 and shred the chicken.

  - name: She-crab soup
    aliases: [cream of crab soup]
    ingredients: 300 g crab, 500 ml milk, 200 ml double cream, 1 onion, 40 g butter, 30 g plain flour, 3 tbsp sherry
    steps:
      - Soften the onion in the butter, stir in the flour and whisk in the milk and cream.
      - Add the crab and sherry and simmer for 10 minutes.

  - name: Oyster stew
    ingredients: 24 oysters, 600 ml milk, 200 ml double cream, 1 onion, 2 sticks celery, 50 g butter
    steps:
      - Soften the onion and celery in the butter and add the milk and cream.
      - Add the oysters and heat until their edges curl.

  - name: Beer cheese soup
    aliases: [beer and cheese soup]
    ingredients: 300 g cheddar cheese, 330 ml beer, 500 ml chicken stock, 250 ml milk, 1 onion, 2 carrots, 50 g butter, 40 g plain flour
    steps:
      - Soften the onion and carrots in the butter and stir in the flour, beer, stock and milk.
      - Simmer for 15 minutes and melt in the cheese.

  - name: Menudo
    bareNameReading: either
    servings: 6
    ingredients: 1 kg tripe, 2 cans hominy, 4 dried chillies, 1 onion, 4 cloves garlic, 2 tsp dried oregano
    steps:
      - Simmer the tripe with the onion and garlic for 3 hours.
      - Add the soaked and blended chillies, the hominy and the oregano for 30 minutes more.

  - name: Chicken enchilada soup
    aliases: [enchilada soup]
    bareNameReading: either
    ingredients: 500 g chicken breast, 1 jar enchilada sauce, 1 can black beans, 200 g sweetcorn, 1 onion, 750 ml chicken stock, 120 g cheddar cheese
    steps:
      - Simmer the chicken with the onion, sauce and stock for 20 minutes, then shred it.
      - Add the beans and corn and stir in the cheese.

  - name: Sopa de fideo
    aliases: [fideo soup]
    ingredients: 200 g fideo, 4 tomatoes, 1 onion, 2 cloves garlic, 1 l chicken stock, 2 tbsp vegetable oil
    steps:
      - Toast the fideo in the oil.
      - Add the tomatoes blended with the onion and garlic, then the stock, and simmer for 12 minutes.
