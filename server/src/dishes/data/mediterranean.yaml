cuisine: mediterranean
mealTypes: [dinner]
dishes:
  - name: Moussaka
    servings: 6
    ingredients: 750 g lamb mince, 3 aubergines, 1 onion, 1 can chopped tomatoes, 1 tsp ground cinnamon, 50 g butter,
      50 g plain flour, 500 ml milk, 80 g parmesan, 4 tbsp olive oil
    steps:
      - Roast the sliced aubergines in the oil and simmer the mince with the onion, tomatoes and cinnamon.
      - Make a white sauce from the butter, flour and milk.
      - Layer, top with parmesan and bake at 180°C for 45 minutes.

  - name: Pastitsio
    servings: 6
    ingredients: 700 g beef mince, 400 g macaroni, 1 onion, 500 g passata, 1 tsp ground cinnamon, 60 g butter,
      60 g plain flour, 700 ml milk, 100 g parmesan
    steps:
      - Simmer the mince with the onion, passata and cinnamon and make a white sauce from the butter, flour and milk.
      - Layer with boiled macaroni, top with parmesan and bake at 180°C for 40 minutes.

  - name: Chicken souvlaki
    isEveryday: true
    baseNames: [souvlaki, gyros]
    bareNameReading: either
    ingredients: 700 g chicken thighs, 1 lemon, 3 cloves garlic, 1 tbsp dried oregano, 4 pita bread, 200 g tzatziki,
      2 tomatoes, 1 red onion, 3 tbsp olive oil
    steps:
      - Marinate the chicken in the oil, lemon, garlic and oregano, then skewer and grill.
      - Wrap in the pita bread with tzatziki, tomatoes and onion.

  - name: Chicken kebabs
    bareNameReading: either
    baseNames: [kebabs, skewers, kabobs, shish kebabs]
    ingredients: 700 g chicken breast, 2 red peppers, 1 red onion, 1 lemon, 2 cloves garlic, 2 tsp paprika, 3 tbsp olive oil
    steps:
      - Toss the cubed chicken in the oil, lemon, garlic and paprika.
      - Thread with the peppers and onion and grill for 12 minutes, turning.

  - name: Chicken shawarma
    baseNames: [shawarma, doner kebab]
    bareNameReading: either
    ingredients:
      700 g chicken thighs, 1 tbsp ground cumin, 1 tbsp paprika, 1 lemon, 3 cloves garlic, 200 g plain yoghurt,
      4 flatbreads, 2 tomatoes, 2 tbsp olive oil
    steps:
      - Marinate the chicken in the oil, spices, lemon and garlic and roast at 220°C for 25 minutes.
      - Slice and wrap in the flatbreads with yoghurt and tomatoes.

  - name: Lamb koftas
    isEveryday: true
    baseNames: [koftas, kofte, kofta kebabs]
    bareNameReading: either
    ingredients: 600 g lamb mince, 1 onion, 2 cloves garlic, 2 tsp ground cumin, 1 bunch mint, 200 g plain yoghurt,
      4 pita bread
    steps:
      - Knead the mince with the grated onion, garlic and cumin and shape around skewers.
      - Grill for 10 minutes and serve in pita bread with the yoghurt and mint.

  - name: Falafel
    isEveryday: true
    aliases: [falafel wraps]
    bareNameReading: either
    mealTypes: [lunch, dinner]
    ingredients: 2 cans chickpeas, 1 onion, 3 cloves garlic, 1 bunch parsley, 2 tsp ground cumin, 3 tbsp plain flour,
      4 pita bread, 4 tbsp tahini, 250 ml vegetable oil
    steps:
      - Pulse the dried-off chickpeas with the onion, garlic, parsley, cumin and flour and shape into balls.
      - Fry in the oil and serve in pita bread with tahini.

  - name: Lamb tagine
    aliases: [moroccan lamb]
    baseNames: [tagine]
    ingredients: 800 g lamb shoulder, 2 onions, 120 g dried apricots, 1 can chickpeas, 1 can chopped tomatoes,
      2 tsp ground cumin, 1 tsp ground cinnamon, 280 g couscous
    steps:
      - Brown the lamb with the onions and spices.
      - Simmer with the tomatoes, apricots, chickpeas and 300 ml water until tender.
      - Serve with soaked couscous.

  - name: Moroccan chicken
    isEveryday: true
    ingredients: 800 g chicken thighs, 1 onion, 1 lemon, 80 g olives, 2 tsp ground cumin, 1 tsp ground cinnamon,
      400 ml chicken stock, 280 g couscous
    steps:
      - Brown the chicken with the onion and spices and simmer with the stock, lemon and olives for 35 minutes.
      - Serve with soaked couscous.

  - name: Shakshuka
    isEveryday: true
    aliases: [shakshouka, eggs in purgatory]
    mealTypes: [breakfast, dinner]
    ingredients:
      8 eggs, 2 cans chopped tomatoes, 2 red peppers, 1 onion, 3 cloves garlic, 2 tsp ground cumin, 2 tsp paprika,
      2 tbsp olive oil, 1 baguette
    steps:
      - Soften the onion, peppers and garlic in the oil with the spices and simmer with the tomatoes for 12 minutes.
      - Crack in the eggs, cover and cook until just set.
      - Serve with the baguette.

  - name: Spanakopita
    aliases: [spinach and feta pie, spinach pie]
    servings: 6
    bareNameReading: either
    ingredients: 750 g spinach, 300 g feta, 3 eggs, 1 onion, 1 bunch dill, 270 g filo pastry, 80 g butter
    steps:
      - Wilt and squeeze the spinach and mix with the feta, eggs, softened onion and dill.
      - Enclose in layers of buttered pastry and bake at 180°C for 45 minutes.

  - name: Greek lemon chicken
    isEveryday: true
    aliases: [greek chicken, lemon chicken]
    ingredients: 1 kg chicken thighs, 800 g potatoes, 2 lemons, 5 cloves garlic, 1 tbsp dried oregano, 4 tbsp olive oil
    steps:
      - Toss the chicken and potato wedges with the oil, lemon juice, garlic and oregano.
      - Roast at 200°C for 55 minutes.

  - name: Paella
    aliases: [seafood paella]
    ingredients:
      320 g paella rice, 300 g chicken thighs, 250 g prawns, 400 g mussels, 120 g chorizo, 1 onion, 1 red pepper,
      120 g frozen peas, saffron, 1 l chicken stock
    steps:
      - Brown the chicken and chorizo with the onion and red pepper.
      - Add the rice, saffron and stock and simmer unstirred for 15 minutes.
      - Add the prawns, mussels and peas and cover for 6 minutes.

  - name: Spanish omelette
    isEveryday: true
    aliases: [tortilla espanola, spanish tortilla]
    mealTypes: [lunch, dinner]
    ingredients: 6 eggs, 600 g potatoes, 1 onion, 120 ml olive oil
    steps:
      - Cook the sliced potatoes and onion slowly in the oil, drain and mix with the beaten eggs.
      - Fry gently until nearly set, flip and finish.

  - name: Peri-peri chicken
    aliases: [piri piri chicken, portuguese chicken]
    bareNameReading: either
    ingredients: 1 kg chicken thighs, 4 red chillies, 1 red pepper, 4 cloves garlic, 1 lemon, 1 tbsp smoked paprika,
      4 tbsp olive oil
    steps:
      - Blend everything but the chicken and marinate the chicken in it.
      - Roast at 200°C for 40 minutes.

  - name: Baked feta pasta
    isEveryday: true
    aliases: [feta pasta]
    ingredients: 200 g feta, 500 g cherry tomatoes, 400 g pasta, 3 cloves garlic, 1 bunch basil, 4 tbsp olive oil
    steps:
      - Bake the feta, tomatoes and garlic in the oil at 200°C for 30 minutes.
      - Mash together and toss with boiled pasta and basil.

  - name: Mujadara
    aliases: [lentils and rice]
    ingredients: 250 g lentils, 200 g rice, 4 onions, 2 tsp ground cumin, 5 tbsp olive oil
    steps:
      - Fry the sliced onions slowly in the oil until dark.
      - Simmer the lentils for 15 minutes, add the rice and cumin and cook covered until tender.
      - Top with the onions.

  - name: Jollof rice
    aliases: [jollof]
    ingredients: 350 g rice, 1 can chopped tomatoes, 2 red peppers, 2 onions, 1 red chilli, 3 tbsp tomato paste,
      2 tsp curry powder, 500 ml vegetable stock, 4 tbsp vegetable oil
    steps:
      - Blend the tomatoes, peppers, onions and chilli and fry in the oil with the tomato paste and curry powder.
      - Add the rice and stock, cover and steam for 30 minutes.

  - name: Kleftiko
    aliases: [lamb kleftiko]
    servings: 6
    ingredients: 1.8 kg lamb shoulder, 1 kg potatoes, 2 lemons, 6 cloves garlic, 1 tbsp dried oregano, 3 tomatoes
    steps:
      - Wrap the lamb tightly with everything else in baking paper and foil.
      - Bake at 160°C for 4 hours.

  - name: Stifado
    aliases: [beef stifado]
    ingredients: 900 g stewing beef, 12 shallots, 1 can chopped tomatoes, 200 ml red wine, 1 cinnamon stick,
      2 tbsp red wine vinegar
    steps:
      - Brown the beef and whole shallots.
      - Simmer with everything else for 2 hours.

  - name: Dolmades
    aliases: [dolmas, stuffed grape leaves, stuffed vine leaves]
    bareNameReading: product
    servings: 6
    mealTypes: [snack]
    ingredients: 250 g vine leaves, 200 g rice, 2 onions, 1 bunch dill, 2 lemons, 100 ml olive oil
    steps:
      - Soften the onions in the oil with the rice and dill and roll in the vine leaves.
      - Pack into a pan, cover with lemon juice and water and simmer for 45 minutes.

  - name: Gözleme
    bareNameReading: either
    mealTypes: [lunch]
    ingredients: 300 g self-raising flour, 250 g plain yoghurt, 250 g spinach, 200 g feta, 2 tbsp olive oil
    steps:
      - Knead the flour and yoghurt and roll out thinly.
      - Fold around the spinach and feta and fry in the oil for 3 minutes a side.

  - name: Bobotie
    servings: 6
    ingredients:
      800 g beef mince, 2 onions, 2 tbsp curry powder, 3 tbsp mango chutney, 60 g sultanas, 2 slices bread, 3 eggs,
      300 ml milk
    steps:
      - Brown the mince with the onions and curry powder and add the chutney, sultanas and soaked bread.
      - Top with the eggs beaten with milk and bake at 180°C for 40 minutes.

  - name: Peanut stew
    aliases: [african peanut stew, groundnut stew]
    ingredients: 150 g peanut butter, 700 g sweet potatoes, 1 onion, 20 g ginger, 1 can chopped tomatoes,
      750 ml vegetable stock, 150 g spinach
    steps:
      - Simmer the onion, ginger, sweet potatoes, tomatoes and stock for 20 minutes.
      - Stir in the peanut butter and spinach.

  - name: Kibbeh
    bareNameReading: either
    ingredients: 600 g lamb mince, 180 g bulgur, 2 onions, 50 g pine nuts, 2 tsp allspice, 3 tbsp olive oil
    steps:
      - Blend two thirds of the mince with the soaked bulgur, one onion and the allspice.
      - Layer with the rest, fried with the other onion and the pine nuts, drizzle with the oil and bake at 190°C for 35 minutes.
