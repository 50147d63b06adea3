cuisine: southeast-asian
mealTypes: [dinner]
dishes:
  - name: Thai green curry
    isEveryday: true
    aliases: [thai green chicken curry]
    baseNames: [green curry, thai curry]
    bareNameReading: either
    ingredients:
      600 g chicken thighs, 4 tbsp green curry paste, 1 can coconut milk, 200 g green beans, 1 tbsp fish sauce,
      1 lime, 1 bunch basil, 300 g jasmine rice
    steps:
      - Fry the curry paste, add the coconut milk and chicken and simmer for 12 minutes.
      - Add the green beans, fish sauce, lime juice and basil.
      - Serve with boiled rice.

  - name: Thai red curry
    isEveryday: true
    aliases: [thai red chicken curry]
    baseNames: [red curry, panang curry, panang, yellow curry]
    bareNameReading: either
    ingredients: 600 g chicken thighs, 4 tbsp red curry paste, 1 can coconut milk, 1 red pepper, 150 g green beans,
      1 tbsp fish sauce, 1 lime, 300 g jasmine rice
    steps:
      - Fry the curry paste, add the coconut milk and chicken and simmer for 12 minutes.
      - Add the vegetables, fish sauce and lime juice.
      - Serve with boiled rice.

  - name: Beef massaman curry
    baseNames: [massaman curry, massaman]
    bareNameReading: either
    ingredients:
      800 g stewing beef, 4 tbsp massaman curry paste, 1 can coconut milk, 500 g potatoes, 1 onion, 50 g peanuts,
      300 g jasmine rice
    steps:
      - Brown the beef with the curry paste and onion and simmer in the coconut milk until nearly tender.
      - Add the potatoes for 25 minutes, then the peanuts.
      - Serve with boiled rice.

  - name: Pad Thai
    isEveryday: true
    aliases: [phad thai]
    ingredients: 300 g rice noodles, 400 g chicken breast, 2 eggs, 150 g bean sprouts, 60 g peanuts, 3 tbsp fish sauce,
      2 tbsp tamarind paste, 2 tbsp brown sugar, 1 lime, 2 tbsp vegetable oil
    steps:
      - Soak the noodles.
      - Stir-fry the chicken in the oil and scramble in the eggs.
      - Toss with the noodles, fish sauce, tamarind, sugar and bean sprouts and top with peanuts and lime.

  - name: Pad see ew
    ingredients: 350 g rice noodles, 400 g chicken thighs, 300 g broccoli, 2 eggs, 3 cloves garlic, 3 tbsp soy sauce,
      2 tbsp oyster sauce, 2 tbsp vegetable oil
    steps:
      - Soak the noodles.
      - Stir-fry the garlic, chicken and broccoli in the oil and scramble in the eggs.
      - Add the noodles and sauces and let them char a little.

  - name: Thai basil chicken
    aliases: [pad kra pao, pad krapow]
    ingredients:
      500 g chicken mince, 1 bunch basil, 3 red chillies, 4 cloves garlic, 2 tbsp oyster sauce, 1 tbsp fish sauce,
      1 tbsp soy sauce, 300 g jasmine rice
    steps:
      - Stir-fry the garlic, chillies and mince over high heat.
      - Add the sauces and basil and serve with boiled rice.

  - name: Larb
    aliases: [larb gai, laab]
    ingredients: 500 g chicken mince, 2 limes, 3 tbsp fish sauce, 2 shallots, 1 red chilli, 1 bunch mint, 1 lettuce
    steps:
      - Cook the mince and toss with the lime juice, fish sauce, shallots, chilli and mint.
      - Serve in lettuce leaves.

  - name: Chicken satay
    isEveryday: true
    baseNames: [satay]
    bareNameReading: either
    ingredients: 700 g chicken thighs, 120 g peanut butter, 200 ml coconut milk, 3 tbsp soy sauce, 1 tbsp curry powder,
      1 lime, 300 g jasmine rice
    steps:
      - Toss the chicken in the curry powder and half the soy sauce, skewer and grill.
      - Warm the peanut butter with the coconut milk, lime juice and remaining soy sauce.
      - Serve with boiled rice.

  - name: Chicken laksa
    baseNames: [laksa]
    ingredients: 500 g chicken thighs, 150 g laksa paste, 1 can coconut milk, 750 ml chicken stock, 250 g rice noodles,
      150 g bean sprouts, 1 lime
    steps:
      - Fry the paste, add the coconut milk, stock and chicken and simmer for 12 minutes.
      - Pour over soaked noodles and top with bean sprouts and lime.

  - name: Beef rendang
    baseNames: [rendang]
    bareNameReading: either
    ingredients: 900 g stewing beef, 1 can coconut milk, 2 lemongrass, 4 shallots, 4 red chillies, 30 g ginger,
      40 g desiccated coconut, 300 g jasmine rice
    steps:
      - Blend the lemongrass, shallots, chillies and ginger and fry with the beef.
      - Simmer with the coconut milk for 2 hours until nearly dry and add the toasted coconut.
      - Serve with boiled rice.

  - name: Nasi goreng
    isEveryday: true
    ingredients:
      300 g rice, 350 g chicken thighs, 4 eggs, 3 shallots, 3 cloves garlic, 1 red chilli, 4 tbsp kecap manis,
      3 tbsp vegetable oil
    steps:
      - Boil the rice and cool it quickly.
      - Stir-fry the shallots, garlic, chilli and chicken in the oil, then the rice and kecap manis.
      - Top with fried eggs.

  - name: Mee goreng
    aliases: [mie goreng]
    ingredients: 350 g egg noodles, 350 g chicken thighs, 250 g cabbage, 2 eggs, 3 cloves garlic, 4 tbsp kecap manis,
      2 tbsp vegetable oil
    steps:
      - Boil the noodles.
      - Stir-fry the chicken, garlic and cabbage in the oil, scramble in the eggs and toss with the noodles and kecap manis.

  - name: Beef pho
    baseNames: [pho]
    ingredients:
      400 g beef steak, 300 g rice noodles, 2 l beef stock, 1 onion, 40 g ginger, 3 star anise, 2 tbsp fish sauce,
      150 g bean sprouts, 1 lime, 1 bunch basil
    steps:
      - Simmer the stock with the charred onion and ginger, star anise and fish sauce for 30 minutes.
      - Cook the thinly sliced beef in it and pour over soaked noodles.
      - Top with bean sprouts, basil and lime.

  - name: Pork banh mi
    baseNames: [banh mi]
    mealTypes: [lunch]
    ingredients: 500 g pork loin, 2 baguettes, 2 carrots, 1 cucumber, 3 tbsp rice vinegar, 2 tbsp soy sauce,
      4 tbsp mayonnaise, 1 bunch coriander
    steps:
      - Pickle the shredded carrots in the vinegar and fry the sliced pork with the soy sauce.
      - Fill the baguettes with mayonnaise, pork, carrots, cucumber and coriander.

  - name: Rice paper rolls
    aliases: [summer rolls, fresh spring rolls]
    bareNameReading: either
    mealTypes: [lunch]
    ingredients: 300 g prawns, 12 sheets rice paper, 100 g rice noodles, 1 carrot, 1 cucumber, 1 bunch mint,
      4 tbsp hoisin sauce
    steps:
      - Cook the prawns and soak the noodles.
      - Dip each sheet of rice paper in water and roll up with the prawns, noodles, vegetables and mint.
      - Dip in hoisin sauce.

  - name: Chicken adobo
    baseNames: [adobo]
    ingredients: 1 kg chicken thighs, 120 ml soy sauce, 120 ml white vinegar, 8 cloves garlic, 3 bay leaves,
      1 tsp black pepper, 300 g rice
    steps:
      - Brown the chicken and add the soy sauce, vinegar, garlic, bay leaves and pepper.
      - Simmer for 35 minutes and serve with boiled rice.

  - name: Tom yum
    aliases: [tom yum soup, tom yum goong]
    bareNameReading: either
    ingredients: 400 g prawns, 1.2 l chicken stock, 2 lemongrass, 200 g mushrooms, 2 red chillies, 3 tbsp fish sauce, 2 limes
    steps:
      - Simmer the stock with the lemongrass and chillies for 10 minutes.
      - Add the mushrooms and prawns for 4 minutes and season with fish sauce and lime juice.

  - name: Tom kha gai
    aliases: [tom kha, thai coconut soup]
    ingredients:
      450 g chicken breast, 2 cans coconut milk, 500 ml chicken stock, 2 lemongrass, 30 g ginger, 200 g mushrooms,
      3 tbsp fish sauce, 2 limes
    steps:
      - Simmer the coconut milk and stock with the lemongrass and ginger.
      - Add the sliced chicken and mushrooms for 10 minutes and season with fish sauce and lime juice.

  - name: Pancit
    aliases: [pancit bihon]
    ingredients: 300 g rice noodles, 400 g chicken thighs, 300 g cabbage, 2 carrots, 3 cloves garlic, 5 tbsp soy sauce,
      400 ml chicken stock
    steps:
      - Stir-fry the chicken, garlic and vegetables.
      - Add the stock, soy sauce and soaked noodles and toss until absorbed.

  - name: Lumpia
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 450 g pork mince, 1 pack spring roll wrappers, 1 carrot, 1 onion, 3 cloves garlic, 1 tbsp soy sauce,
      500 ml vegetable oil
    steps:
      - Mix the mince with the minced vegetables and soy sauce and roll thinly in the wrappers.
      - Fry in the oil for 6 minutes.

  - name: Khao soi
    ingredients:
      600 g chicken thighs, 350 g egg noodles, 2 cans coconut milk, 4 tbsp red curry paste, 2 tsp curry powder,
      2 tbsp fish sauce, 1 lime
    steps:
      - Fry the curry paste and powder and simmer with the coconut milk and chicken for 25 minutes.
      - Season with fish sauce and lime and pour over boiled noodles.

  - name: Char kway teow
    ingredients: 400 g rice noodles, 300 g prawns, 2 eggs, 200 g bean sprouts, 3 cloves garlic, 4 tbsp soy sauce,
      3 tbsp vegetable oil
    steps:
      - Stir-fry the garlic and prawns in the oil over high heat.
      - Add the soaked noodles and soy sauce, then the eggs and bean sprouts.

  - name: Bun cha
    aliases: [vietnamese noodle bowls]
    ingredients: 500 g pork mince, 300 g rice noodles, 5 tbsp fish sauce, 3 tbsp sugar, 2 limes, 1 lettuce, 1 bunch mint
    steps:
      - Season the mince with a little fish sauce, shape into patties and grill.
      - Serve with the noodles, lettuce, mint and a dip of the remaining fish sauce, sugar and lime juice.

  - name: Gado gado
    mealTypes: [lunch, dinner]
    ingredients: 400 g potatoes, 4 eggs, 300 g tofu, 200 g green beans, 150 g bean sprouts, 150 g peanut butter,
      3 tbsp kecap manis, 1 lime
    steps:
      - Boil the potatoes, eggs and beans and fry the tofu.
      - Serve with the bean sprouts and a sauce of the peanut butter, kecap manis, lime juice and hot water.

  - name: Drunken noodles
    aliases: [pad kee mao]
    ingredients: 300 g rice noodles, 500 g chicken thighs, 1 bunch thai basil, 3 red chillies, 4 cloves garlic, 3 tbsp oyster sauce, 2 tbsp soy sauce, 1 tbsp fish sauce
    steps:
      - Soak the noodles, and stir-fry the garlic, chillies and chicken.
      - Toss with the noodles and sauces and finish with the basil.

  - name: Sinigang
    aliases: [pork sinigang]
    ingredients: 800 g pork ribs, 4 tbsp tamarind paste, 2 tomatoes, 1 onion, 1 daikon, 150 g green beans, 2 tbsp fish sauce
    steps:
      - Simmer the pork with the onion and tomatoes in 2 l water for 1 hour.
      - Add the tamarind, vegetables and fish sauce for 10 minutes more.
