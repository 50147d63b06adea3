cuisine: east-asian
mealTypes: [dinner]
dishes:
  - name: Chicken stir-fry
    isEveryday: true
    aliases: [chicken stirfry]
    baseNames: [stir fry, stirfry, stir fried]
    ingredients:
      500 g chicken breast, 1 broccoli, 1 red pepper, 2 carrots, 2 cloves garlic, 20 g ginger, 4 tbsp soy sauce,
      1 tbsp cornflour, 300 g rice, 2 tbsp vegetable oil
    steps:
      - Sear the sliced chicken in the oil, then add the vegetables, garlic and ginger.
      - Stir in the soy sauce and cornflour mixed with a little water.
      - Serve with boiled rice.

  - name: Vegetable stir-fry
    isEveryday: true
    aliases: [veggie stir fry, veg stir fry, vegetable stirfry]
    ingredients: 1 broccoli, 2 carrots, 1 red pepper, 200 g mushrooms, 150 g snow peas, 2 cloves garlic, 20 g ginger,
      4 tbsp soy sauce, 300 g rice, 2 tbsp vegetable oil
    steps:
      - Stir-fry the sliced vegetables, garlic and ginger in the oil over high heat for 5 minutes.
      - Add the soy sauce and serve with boiled rice.

  - name: Egg fried rice
    isEveryday: true
    aliases: [fried rice, vegetable fried rice]
    ingredients: 300 g rice, 4 eggs, 150 g frozen peas, 1 carrot, 4 spring onions, 2 cloves garlic, 3 tbsp soy sauce,
      2 tsp sesame oil, 2 tbsp vegetable oil
    steps:
      - Boil the rice and cool it quickly.
      - Stir-fry the carrot, garlic and peas in the oil, scramble in the eggs and add the rice.
      - Season with soy sauce, sesame oil and spring onions.

  - name: Special fried rice
    bareNameReading: either
    ingredients: 300 g rice, 200 g prawns, 150 g ham, 3 eggs, 150 g frozen peas, 4 spring onions, 3 tbsp soy sauce,
      2 tbsp vegetable oil
    steps:
      - Boil the rice and cool it quickly.
      - Stir-fry the prawns, ham and peas in the oil and scramble in the eggs.
      - Toss with the rice, soy sauce and spring onions.

  - name: Chicken chow mein
    isEveryday: true
    baseNames: [chow mein, lo mein, yakisoba, noodle stir fry, stir fry noodles]
    bareNameReading: either
    ingredients: 450 g chicken breast, 300 g egg noodles, 250 g cabbage, 1 carrot, 150 g bean sprouts, 4 spring onions,
      4 tbsp soy sauce, 2 tsp sesame oil, 2 tbsp vegetable oil
    steps:
      - Boil the noodles.
      - Stir-fry the chicken in the oil, then the vegetables.
      - Toss with the noodles, soy sauce and sesame oil.

  - name: Sweet and sour chicken
    isEveryday: true
    baseNames: [sweet and sour]
    bareNameReading: either
    ingredients: 600 g chicken breast, 1 can pineapple, 1 red pepper, 1 onion, 4 tbsp ketchup, 3 tbsp rice vinegar,
      3 tbsp brown sugar, 3 tbsp cornflour, 300 g rice, 3 tbsp vegetable oil
    steps:
      - Toss the chicken in cornflour and fry in the oil, then add the red pepper and onion.
      - Simmer with the pineapple and its juice, ketchup, vinegar and sugar.
      - Serve with boiled rice.

  - name: Beef and broccoli
    isEveryday: true
    aliases: [broccoli beef]
    ingredients: 500 g beef steak, 500 g broccoli, 3 cloves garlic, 20 g ginger, 4 tbsp soy sauce, 2 tbsp oyster sauce,
      1 tbsp cornflour, 300 g rice, 2 tbsp vegetable oil
    steps:
      - Toss the sliced beef in cornflour and sear in the oil.
      - Add the broccoli, garlic, ginger, both sauces and a splash of water and cook for 4 minutes.
      - Serve with boiled rice.

  - name: Beef in black bean sauce
    aliases: [black bean beef, beef and black bean]
    ingredients: 500 g beef steak, 150 g black bean sauce, 2 green peppers, 1 onion, 300 g rice, 2 tbsp vegetable oil
    steps:
      - Sear the sliced beef in the oil, then the peppers and onion.
      - Stir in the sauce and serve with boiled rice.

  - name: Mongolian beef
    baseNames: [mongolian]
    ingredients: 600 g beef steak, 6 spring onions, 3 cloves garlic, 20 g ginger, 100 ml soy sauce, 70 g brown sugar,
      3 tbsp cornflour, 300 g rice, 3 tbsp vegetable oil
    steps:
      - Coat the sliced beef in cornflour and fry in the oil.
      - Add the garlic, ginger, soy sauce and sugar and boil until glossy.
      - Add the spring onions and serve with boiled rice.

  - name: Pepper steak
    aliases: [chinese pepper steak]
    bareNameReading: either
    ingredients:
      600 g beef steak, 2 green peppers, 1 onion, 2 cloves garlic, 4 tbsp soy sauce, 1 tbsp cornflour, 300 g rice,
      2 tbsp vegetable oil
    steps:
      - Sear the sliced steak in the oil, then the peppers, onion and garlic.
      - Thicken with the soy sauce, cornflour and a little water and serve with boiled rice.

  - name: Crispy chilli beef
    ingredients: 500 g beef steak, 5 tbsp cornflour, 1 red pepper, 2 red chillies, 5 tbsp sweet chilli sauce,
      2 tbsp soy sauce, 300 g rice, 200 ml vegetable oil
    steps:
      - Coat strips of beef in cornflour and fry in the oil until crisp.
      - Toss with the stir-fried red pepper, chillies and sauces and serve with boiled rice.

  - name: Kung pao chicken
    baseNames: [kung pao, szechuan, sichuan]
    ingredients: 600 g chicken thighs, 80 g peanuts, 1 red pepper, 3 red chillies, 3 cloves garlic, 3 tbsp soy sauce,
      2 tbsp rice vinegar, 1 tbsp sugar, 1 tbsp cornflour, 300 g rice
    steps:
      - Toss the chicken in cornflour and stir-fry with the chillies, garlic and red pepper.
      - Add the soy sauce, vinegar, sugar and peanuts and serve with boiled rice.

  - name: General Tso's chicken
    bareNameReading: either
    ingredients: 700 g chicken thighs, 70 g cornflour, 4 tbsp soy sauce, 3 tbsp rice vinegar, 4 tbsp sugar,
      1 tsp chilli flakes, 3 cloves garlic, 20 g ginger, 300 g rice, 250 ml vegetable oil
    steps:
      - Coat the chicken in cornflour and fry in the oil until crisp.
      - Boil the soy sauce, vinegar, sugar, chilli flakes, garlic and ginger until sticky and toss the chicken in it.
      - Serve with boiled rice.

  - name: Orange chicken
    bareNameReading: either
    ingredients:
      700 g chicken breast, 3 oranges, 70 g cornflour, 3 tbsp soy sauce, 2 tbsp rice vinegar, 4 tbsp brown sugar,
      2 cloves garlic, 300 g rice, 250 ml vegetable oil
    steps:
      - Coat the chicken in cornflour and fry in the oil.
      - Boil the orange juice and zest with the soy sauce, vinegar, sugar and garlic, toss in the chicken and serve with boiled rice.

  - name: Sesame chicken
    aliases: [honey sesame chicken]
    bareNameReading: either
    ingredients:
      700 g chicken breast, 60 g cornflour, 4 tbsp honey, 4 tbsp soy sauce, 1 tbsp sesame oil, 2 tbsp sesame seeds,
      300 g rice, 4 tbsp vegetable oil
    steps:
      - Coat the chicken in cornflour and fry in the vegetable oil.
      - Glaze with the honey, soy sauce and sesame oil, add the sesame seeds and serve with boiled rice.

  - name: Cashew chicken
    aliases: [chicken and cashews, chicken and cashew stir fry]
    ingredients: 600 g chicken breast, 100 g cashews, 1 red pepper, 4 spring onions, 2 cloves garlic, 3 tbsp soy sauce,
      2 tbsp hoisin sauce, 300 g rice, 2 tbsp vegetable oil
    steps:
      - Stir-fry the chicken in the oil, then the red pepper, spring onions, garlic and cashews.
      - Add the sauces and serve with boiled rice.

  - name: Honey soy chicken
    isEveryday: true
    aliases: [honey garlic chicken, sticky chicken]
    bareNameReading: either
    ingredients: 1 kg chicken drumsticks, 4 tbsp honey, 80 ml soy sauce, 4 cloves garlic, 300 g rice
    steps:
      - Coat the chicken in the honey, soy sauce and garlic.
      - Bake at 190°C for 45 minutes, basting, and serve with boiled rice.

  - name: Chop suey
    ingredients: 450 g chicken breast, 200 g bean sprouts, 2 sticks celery, 1 carrot, 150 g mushrooms, 3 tbsp soy sauce,
      1 tbsp cornflour, 300 g rice
    steps:
      - Stir-fry the chicken, then the vegetables.
      - Thicken with the soy sauce, cornflour and 150 ml water and serve with boiled rice.

  - name: Char siu
    aliases: [char siu pork, chinese bbq pork]
    ingredients: 900 g pork shoulder, 4 tbsp hoisin sauce, 3 tbsp honey, 3 tbsp soy sauce, 1 tsp five spice, 300 g rice
    steps:
      - Marinate thick strips of pork in the hoisin sauce, honey, soy sauce and five spice overnight.
      - Roast at 190°C for 45 minutes, basting, and serve with boiled rice.

  - name: Mapo tofu
    ingredients: 600 g tofu, 200 g pork mince, 2 tbsp chilli paste, 3 cloves garlic, 1 tbsp soy sauce, 1 tbsp cornflour,
      3 spring onions, 300 g rice
    steps:
      - Fry the mince with the chilli paste and garlic.
      - Simmer with the cubed tofu, soy sauce and 250 ml water, thicken with cornflour and add the spring onions.
      - Serve with boiled rice.

  - name: San choy bau
    isEveryday: true
    aliases: [san choy bow, lettuce wraps, lettuce cups]
    ingredients:
      500 g pork mince, 1 iceberg lettuce, 1 can water chestnuts, 2 cloves garlic, 20 g ginger, 2 tbsp soy sauce,
      2 tbsp hoisin sauce
    steps:
      - Brown the mince with the garlic and ginger and add the chopped water chestnuts and sauces.
      - Spoon into lettuce leaves.

  - name: Pork dumplings
    aliases: [pot stickers]
    bareNameReading: product
    baseNames: [dumplings, gyoza, potstickers, wontons]
    ingredients:
      400 g pork mince, 1 pack dumpling wrappers, 200 g cabbage, 3 spring onions, 20 g ginger, 3 tbsp soy sauce,
      2 tsp sesame oil
    steps:
      - Mix the mince with the chopped cabbage, spring onions, ginger, soy sauce and sesame oil and pleat into the wrappers.
      - Brown in a pan, add a splash of water and cover for 7 minutes.

  - name: Spring rolls
    aliases: [egg rolls]
    bareNameReading: product
    mealTypes: [snack]
    ingredients:
      250 g pork mince, 1 pack spring roll wrappers, 250 g cabbage, 1 carrot, 100 g bean sprouts, 2 tbsp soy sauce,
      500 ml vegetable oil
    steps:
      - Stir-fry the mince and shredded vegetables with the soy sauce and cool.
      - Roll in the wrappers and fry in the oil until golden.

  - name: Duck pancakes
    aliases: [peking duck, crispy duck]
    bareNameReading: either
    ingredients: 4 duck legs, 2 tsp five spice, 8 tortillas, 1 cucumber, 6 spring onions, 120 ml hoisin sauce
    steps:
      - Rub the duck with five spice and roast at 170°C for 90 minutes.
      - Shred and roll in the tortillas with cucumber, spring onions and hoisin sauce.

  - name: Singapore noodles
    ingredients: 250 g rice noodles, 250 g prawns, 200 g chicken breast, 2 eggs, 1 red pepper, 150 g bean sprouts,
      1 tbsp curry powder, 3 tbsp soy sauce, 2 tbsp vegetable oil
    steps:
      - Soak the noodles.
      - Stir-fry the chicken, prawns and red pepper in the oil and scramble in the eggs.
      - Toss with the noodles, bean sprouts, curry powder and soy sauce.

  - name: Sesame noodles
    isEveryday: true
    aliases: [peanut noodles, dan dan noodles]
    mealTypes: [lunch, dinner]
    ingredients: 350 g egg noodles, 4 tbsp peanut butter, 4 tbsp soy sauce, 2 tbsp sesame oil, 2 tbsp rice vinegar,
      1 cucumber, 3 spring onions
    steps:
      - Whisk the peanut butter, soy sauce, sesame oil and vinegar with a little hot water.
      - Toss with the boiled noodles, cucumber and spring onions.

  - name: Teriyaki chicken
    isEveryday: true
    baseNames: [teriyaki]
    bareNameReading: either
    ingredients: 700 g chicken thighs, 80 ml soy sauce, 60 ml mirin, 2 tbsp brown sugar, 20 g ginger, 1 broccoli, 300 g rice
    steps:
      - Brown the chicken, add the soy sauce, mirin, sugar and ginger and simmer until glazed and cooked through.
      - Serve with steamed broccoli and boiled rice.

  - name: Chicken katsu curry
    isEveryday: true
    baseNames: [katsu curry, katsu, japanese curry]
    bareNameReading: either
    ingredients: 600 g chicken breast, 120 g panko breadcrumbs, 2 eggs, 60 g plain flour, 1 onion, 2 carrots,
      2 tbsp curry powder, 500 ml chicken stock, 300 g rice, 120 ml vegetable oil
    steps:
      - Simmer the onion and carrots with the curry powder, a spoonful of flour and the stock, then blend.
      - Coat the chicken in flour, egg and breadcrumbs and fry in the oil.
      - Serve with the sauce and boiled rice.

  - name: Chicken ramen
    isEveryday: true
    baseNames: [ramen, udon]
    bareNameReading: either
    ingredients: 450 g chicken thighs, 350 g ramen noodles, 1.5 l chicken stock, 4 eggs, 3 tbsp soy sauce, 20 g ginger,
      2 bok choy, 4 spring onions
    steps:
      - Simmer the stock with the ginger, soy sauce and chicken for 15 minutes.
      - Boil the eggs for 7 minutes and cook the noodles and bok choy.
      - Assemble in bowls with the spring onions.

  - name: Miso salmon
    isEveryday: true
    aliases: [miso glazed salmon]
    ingredients: 600 g salmon, 3 tbsp miso paste, 2 tbsp mirin, 1 tbsp soy sauce, 2 bok choy, 300 g rice
    steps:
      - Spread the salmon with the miso, mirin and soy sauce and bake at 210°C for 12 minutes.
      - Serve with steamed bok choy and boiled rice.

  - name: Sushi rolls
    aliases: [sushi, maki]
    bareNameReading: product
    mealTypes: [lunch]
    ingredients: 350 g sushi rice, 6 sheets nori, 250 g salmon, 1 avocado, 1 cucumber, 4 tbsp rice vinegar, 3 tbsp soy sauce
    steps:
      - Cook the rice, season with the vinegar and cool.
      - Spread on the nori, add strips of sashimi-grade salmon, avocado and cucumber, roll and slice.
      - Serve with soy sauce.

  - name: Salmon poke bowls
    isEveryday: true
    baseNames: [poke bowls, poke, sushi bowls, rice bowls]
    mealTypes: [lunch, dinner]
    ingredients: 450 g salmon, 300 g sushi rice, 2 avocados, 1 cucumber, 150 g edamame, 4 tbsp soy sauce, 2 tsp sesame oil
    steps:
      - Cook the rice.
      - Dice the salmon, cooking it first unless it is sashimi grade, and dress with soy sauce and sesame oil.
      - Serve in bowls with the avocados, cucumber and edamame.

  - name: Okonomiyaki
    ingredients: 400 g cabbage, 150 g plain flour, 4 eggs, 4 spring onions, 120 g bacon, 4 tbsp mayonnaise,
      3 tbsp barbecue sauce
    steps:
      - Mix the shredded cabbage and spring onions with the flour, eggs and 120 ml water.
      - Fry thick rounds topped with bacon for 5 minutes a side and drizzle with mayonnaise and barbecue sauce.

  - name: Beef bulgogi
    isEveryday: true
    aliases: [korean beef, korean bbq beef]
    baseNames: [bulgogi]
    ingredients: 600 g beef steak, 1 pear, 5 tbsp soy sauce, 2 tbsp brown sugar, 1 tbsp sesame oil, 4 cloves garlic,
      4 spring onions, 300 g rice
    steps:
      - Marinate the thinly sliced beef in the grated pear, soy sauce, sugar, sesame oil and garlic.
      - Sear in batches and serve with spring onions and boiled rice.

  - name: Bibimbap
    ingredients: 300 g rice, 350 g beef mince, 4 eggs, 200 g spinach, 2 carrots, 150 g bean sprouts, 3 tbsp gochujang,
      2 tbsp soy sauce, 1 tbsp sesame oil
    steps:
      - Boil the rice, fry the mince with the soy sauce and cook each vegetable in a little sesame oil.
      - Arrange in bowls with a fried egg and gochujang.

  - name: Korean fried chicken
    bareNameReading: either
    ingredients: 1 kg chicken wings, 100 g cornflour, 3 tbsp gochujang, 3 tbsp honey, 2 tbsp soy sauce, 3 cloves garlic,
      750 ml vegetable oil
    steps:
      - Coat the chicken in cornflour and fry twice in the oil until very crisp.
      - Toss in the warmed gochujang, honey, soy sauce and garlic.

  - name: Japchae
    ingredients: 300 g glass noodles, 300 g beef steak, 200 g spinach, 2 carrots, 150 g mushrooms, 5 tbsp soy sauce,
      2 tbsp sugar, 2 tbsp sesame oil
    steps:
      - Boil the noodles and stir-fry the sliced beef and vegetables.
      - Toss everything with the soy sauce, sugar and sesame oil.

  - name: Kimchi jjigae
    aliases: [kimchi stew]
    ingredients: 400 g kimchi, 300 g pork belly, 300 g tofu, 1 onion, 1 tbsp gochujang, 300 g rice
    steps:
      - Fry the pork, onion and kimchi, add the gochujang and 700 ml water and simmer for 20 minutes.
      - Add the tofu and serve with boiled rice.

  - name: Korean short ribs
    aliases: [kalbi, galbi]
    ingredients: 1.2 kg beef ribs, 120 ml soy sauce, 80 g brown sugar, 1 pear, 5 cloves garlic, 2 tbsp sesame oil, 300 g rice
    steps:
      - Marinate thin-cut ribs overnight in the soy sauce, sugar, grated pear, garlic and sesame oil.
      - Grill for 4 minutes a side and serve with boiled rice.

  - name: Oyakodon
    ingredients: 500 g chicken thighs, 6 eggs, 1 onion, 4 tbsp soy sauce, 4 tbsp mirin, 300 ml chicken stock, 300 g rice
    steps:
      - Simmer the chicken and onion in the stock, soy sauce and mirin.
      - Pour in the beaten eggs, cover until just set and serve on boiled rice.

  - name: Gyudon
    aliases: [sukiyaki]
    ingredients: 500 g beef steak, 2 onions, 5 tbsp soy sauce, 4 tbsp mirin, 1 tbsp sugar, 300 g rice
    steps:
      - Simmer the onions in the soy sauce, mirin, sugar and 250 ml water.
      - Add the very thinly sliced beef for 3 minutes and serve on boiled rice.

  - name: Tonkatsu
    aliases: [katsudon]
    ingredients:
      600 g pork loin, 120 g panko breadcrumbs, 2 eggs, 50 g plain flour, 300 g cabbage, 5 tbsp tonkatsu sauce,
      400 ml vegetable oil
    steps:
      - Coat slices of pork in flour, egg and breadcrumbs and fry in the oil for 4 minutes a side.
      - Serve with shredded cabbage and the sauce.

  - name: Chicken karaage
    aliases: [karaage, japanese fried chicken]
    bareNameReading: either
    ingredients: 700 g chicken thighs, 4 tbsp soy sauce, 20 g ginger, 2 cloves garlic, 120 g cornflour, 600 ml vegetable oil
    steps:
      - Marinate pieces of chicken in the soy sauce, ginger and garlic.
      - Coat in cornflour and fry in the oil for 6 minutes.

  - name: Yakitori
    bareNameReading: either
    ingredients: 700 g chicken thighs, 8 spring onions, 100 ml soy sauce, 100 ml mirin, 2 tbsp sugar
    steps:
      - Boil the soy sauce, mirin and sugar to a glaze.
      - Skewer the chicken and spring onions and grill, brushing often.

  - name: Prawn tempura
    bareNameReading: either
    baseNames: [tempura]
    ingredients: 500 g prawns, 150 g plain flour, 1 egg, 220 ml sparkling water, 750 ml vegetable oil, 4 tbsp soy sauce
    steps:
      - Barely mix the flour, egg and cold sparkling water.
      - Dip the prawns, fry in the oil until crisp and serve with soy sauce.

  - name: Egg foo young
    aliases: [egg foo yung]
    ingredients: 8 eggs, 200 g bean sprouts, 150 g prawns, 4 spring onions, 2 tbsp soy sauce, 250 ml chicken stock,
      1 tbsp cornflour, 3 tbsp vegetable oil
    steps:
      - Mix the eggs, bean sprouts, prawns and spring onions and fry as small omelettes in the oil.
      - Thicken the stock and soy sauce with cornflour and pour over.

  - name: Moo shu pork
    aliases: [moo shu]
    ingredients: 450 g pork loin, 350 g cabbage, 150 g mushrooms, 3 eggs, 5 tbsp hoisin sauce, 2 tbsp soy sauce, 8 tortillas
    steps:
      - Stir-fry the shredded pork, cabbage and mushrooms and scramble in the eggs.
      - Add the sauces and roll in the tortillas.

  - name: Moo goo gai pan
    ingredients: 500 g chicken breast, 300 g mushrooms, 150 g snow peas, 1 can water chestnuts, 2 tbsp soy sauce,
      200 ml chicken stock, 1 tbsp cornflour, 300 g rice
    steps:
      - Stir-fry the chicken, then the vegetables.
      - Thicken with the stock, soy sauce and cornflour and serve with boiled rice.

  - name: Honey walnut shrimp
    ingredients: 500 g shrimp, 100 g walnuts, 3 tbsp honey, 5 tbsp mayonnaise, 80 g cornflour, 1 egg, 400 ml vegetable oil
    steps:
      - Coat the shrimp in egg and cornflour and fry in the oil.
      - Toss with the mayonnaise, honey and toasted walnuts.

  - name: Bang bang shrimp
    ingredients: 500 g shrimp, 120 g mayonnaise, 4 tbsp sweet chilli sauce, 1 tbsp sriracha, 90 g cornflour,
      400 ml vegetable oil
    steps:
      - Coat the shrimp in cornflour and fry in the oil.
      - Toss in the mayonnaise mixed with both sauces.

  - name: Hainanese chicken rice
    aliases: [hainanese chicken]
    ingredients: 1 whole chicken, 350 g jasmine rice, 60 g ginger, 5 cloves garlic, 4 spring onions, 1 cucumber,
      3 tbsp soy sauce, 1 tbsp sesame oil
    steps:
      - Poach the chicken with half the ginger and the spring onions for 50 minutes.
      - Cook the rice in the broth with the garlic and remaining ginger.
      - Serve with cucumber, soy sauce and sesame oil.

  - name: Crab rangoon
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 180 g crab, 220 g cream cheese, 1 pack wonton wrappers, 2 spring onions, 500 ml vegetable oil
    steps:
      - Mix the crab, cream cheese and spring onions and seal in the wrappers.
      - Fry in the oil for 2 minutes.

  - name: Pork bao
    aliases: [bao, bao buns, steamed pork buns]
    bareNameReading: either
    ingredients: 500 g pork belly, 350 g plain flour, 7 g yeast, 2 tbsp sugar, 5 tbsp hoisin sauce, 1 cucumber
    steps:
      - Knead the flour, yeast and sugar with 200 ml water, prove, fold into buns and steam for 10 minutes.
      - Fill with the roasted, sliced pork, hoisin sauce and cucumber.

  - name: Dak galbi
    aliases: [spicy korean chicken]
    ingredients: 700 g chicken thighs, 4 tbsp gochujang, 300 g cabbage, 1 sweet potato, 2 tbsp soy sauce, 300 g rice
    steps:
      - Coat the chicken in the gochujang and soy sauce.
      - Fry with the cabbage and sliced sweet potato until cooked through and serve with boiled rice.

  - name: California rolls
    bareNameReading: either
    ingredients: 300 g sushi rice, 200 g crab sticks, 2 avocados, 1 cucumber, 4 sheets nori, 3 tbsp rice vinegar, 1 tbsp sesame seeds
    steps:
      - Cook the rice and season it with the vinegar.
      - Spread it on the nori, sprinkle with sesame, turn over and roll around the crab sticks, avocado and cucumber.

  - name: Tteokbokki
    bareNameReading: either
    ingredients: 500 g korean rice cakes, 3 tbsp gochujang, 1 tbsp soy sauce, 1 tbsp sugar, 200 g fish cakes, 3 spring onions
    steps:
      - Simmer the rice cakes and fish cakes with the gochujang, soy sauce, sugar and 600 ml water for 12 minutes.
      - Top with the spring onions.
