cuisine: indian
mealTypes: [dinner]
dishes:
  - name: Chicken curry
    isEveryday: true
    baseNames: [curry, masala, karahi]
    bareNameReading: either
    ingredients:
      700 g chicken thighs, 2 onions, 3 cloves garlic, 20 g ginger, 2 tbsp curry powder, 1 can chopped tomatoes,
      1 can coconut milk, 300 g basmati rice, 2 tbsp vegetable oil
    steps:
      - Soften the onions, garlic and ginger in the oil, then add the curry powder and chicken.
      - Simmer with the tomatoes and coconut milk until tender.
      - Serve with boiled rice.

  - name: Chicken tikka masala
    isEveryday: true
    baseNames: [tikka masala]
    bareNameReading: either
    ingredients: 700 g chicken breast, 150 g plain yoghurt, 1 onion, 3 cloves garlic, 20 g ginger, 2 tbsp garam masala,
      1 can chopped tomatoes, 150 ml double cream, 300 g basmati rice
    steps:
      - Marinate the chicken in the yoghurt and half the garam masala, then grill it.
      - Simmer the onion, garlic, ginger, remaining spice and tomatoes for 15 minutes.
      - Add the cream and chicken and serve with boiled rice.

  - name: Butter chicken
    isEveryday: true
    aliases: [murgh makhani, chicken makhani]
    baseNames: [makhani, butter masala]
    ingredients: 700 g chicken thighs, 60 g butter, 120 g plain yoghurt, 1 onion, 3 cloves garlic, 20 g ginger,
      2 tbsp garam masala, 400 g passata, 200 ml double cream, 300 g basmati rice
    steps:
      - Marinate the chicken in the yoghurt and garam masala, then brown it in the butter with the onion, garlic and ginger.
      - Simmer with the passata and cream for 20 minutes.
      - Serve with boiled rice.

  - name: Chicken korma
    isEveryday: true
    baseNames: [korma, pasanda]
    bareNameReading: either
    ingredients: 700 g chicken breast, 2 onions, 3 cloves garlic, 20 g ginger, 1 tbsp garam masala, 60 g ground almonds,
      150 g plain yoghurt, 150 ml double cream, 300 g basmati rice
    steps:
      - Soften the onions, garlic and ginger, add the garam masala and chicken and fry for 5 minutes.
      - Simmer gently with the almonds, yoghurt and cream for 15 minutes.
      - Serve with boiled rice.

  - name: Chicken jalfrezi
    baseNames: [jalfrezi, balti, bhuna, dopiaza]
    bareNameReading: either
    ingredients:
      700 g chicken breast, 2 onions, 2 green peppers, 2 green chillies, 3 cloves garlic, 2 tbsp curry powder,
      1 can chopped tomatoes, 300 g basmati rice, 2 tbsp vegetable oil
    steps:
      - Fry the chicken, onions, peppers, chillies and garlic in the oil with the curry powder.
      - Add the tomatoes and cook for 15 minutes.
      - Serve with boiled rice.

  - name: Lamb rogan josh
    baseNames: [rogan josh]
    bareNameReading: either
    ingredients: 800 g lamb shoulder, 2 onions, 4 cloves garlic, 20 g ginger, 1 tbsp garam masala, 1 tbsp paprika,
      1 can chopped tomatoes, 150 g plain yoghurt, 300 g basmati rice
    steps:
      - Brown the lamb with the onions, garlic, ginger and spices.
      - Add the tomatoes and yoghurt and simmer until tender, about 90 minutes.
      - Serve with boiled rice.

  - name: Beef madras
    baseNames: [madras]
    bareNameReading: either
    ingredients: 800 g stewing beef, 2 onions, 4 cloves garlic, 20 g ginger, 3 tbsp curry powder, 1 tsp chilli powder,
      1 can chopped tomatoes, 300 g basmati rice
    steps:
      - Brown the beef with the onions, garlic, ginger and spices.
      - Add the tomatoes and 250 ml water and simmer until tender.
      - Serve with boiled rice.

  - name: Pork vindaloo
    baseNames: [vindaloo]
    ingredients: 800 g pork shoulder, 2 onions, 6 cloves garlic, 80 ml white vinegar, 1 tbsp chilli powder,
      1 tbsp ground cumin, 1 can chopped tomatoes, 300 g basmati rice
    steps:
      - Marinate the pork in the vinegar, garlic and spices.
      - Brown with the onions, add the tomatoes and simmer until tender.
      - Serve with boiled rice.

  - name: Chicken biryani
    isEveryday: true
    baseNames: [biryani, pulao]
    bareNameReading: either
    ingredients: 700 g chicken thighs, 350 g basmati rice, 2 onions, 150 g plain yoghurt, 3 cloves garlic, 20 g ginger,
      2 tbsp garam masala, 1 tsp turmeric, 40 g ghee
    steps:
      - Brown the onions in the ghee and cook the chicken with the yoghurt, garlic, ginger and spices.
      - Layer with parboiled rice, cover tightly and steam for 25 minutes.

  - name: Tandoori chicken
    aliases: [chicken tikka]
    baseNames: [tandoori, tikka]
    bareNameReading: either
    ingredients: 1 kg chicken thighs, 200 g plain yoghurt, 1 lemon, 3 cloves garlic, 20 g ginger, 1 tbsp garam masala,
      1 tbsp paprika
    steps:
      - Marinate the chicken in everything else for at least 2 hours.
      - Roast at 230°C until charred and cooked through.

  - name: Saag paneer
    isEveryday: true
    aliases: [palak paneer]
    baseNames: [saag]
    bareNameReading: either
    ingredients:
      400 g paneer, 500 g spinach, 1 onion, 3 cloves garlic, 20 g ginger, 2 tsp garam masala, 80 ml double cream,
      30 g ghee, 300 g basmati rice
    steps:
      - Fry the paneer in the ghee until golden.
      - Soften the onion, garlic and ginger with the garam masala, wilt in the spinach and blend.
      - Stir in the cream and paneer.
      - Serve with boiled rice.

  - name: Matar paneer
    aliases: [mutter paneer]
    ingredients: 400 g paneer, 300 g frozen peas, 1 onion, 1 can chopped tomatoes, 20 g ginger, 2 tsp garam masala,
      2 tbsp vegetable oil
    steps:
      - Brown the paneer in the oil.
      - Simmer the onion, ginger, garam masala and tomatoes for 10 minutes, then add the peas and paneer for 5.

  - name: Chana masala
    isEveryday: true
    aliases: [chickpea curry, chole]
    bareNameReading: either
    ingredients: 2 cans chickpeas, 1 onion, 3 cloves garlic, 20 g ginger, 1 tbsp garam masala, 1 can chopped tomatoes,
      300 g basmati rice, 2 tbsp vegetable oil
    steps:
      - Fry the onion, garlic, ginger and garam masala in the oil.
      - Add the tomatoes and chickpeas and simmer for 20 minutes.
      - Serve with boiled rice.

  - name: Dal
    isEveryday: true
    aliases: [dhal, dahl, daal, lentil dal, red lentil dal, lentil dahl, lentil curry, tarka dal]
    ingredients:
      300 g red lentils, 1 onion, 3 cloves garlic, 20 g ginger, 1 tsp turmeric, 2 tsp ground cumin, 2 tomatoes,
      2 tbsp vegetable oil, 280 g basmati rice
    steps:
      - Simmer the lentils with the turmeric in 1 litre of water for 20 minutes.
      - Fry the onion, garlic, ginger, cumin and tomatoes in the oil and stir in.
      - Serve with boiled rice.

  - name: Dal makhani
    aliases: [black dal]
    bareNameReading: either
    ingredients:
      300 g lentils, 1 can kidney beans, 1 onion, 20 g ginger, 300 g passata, 2 tsp garam masala, 60 g butter,
      100 ml double cream
    steps:
      - Boil the lentils until soft.
      - Add the onion and ginger fried in the butter, the beans, passata and garam masala and simmer for 45 minutes.
      - Stir in the cream.

  - name: Rajma
    aliases: [kidney bean curry]
    ingredients:
      2 cans kidney beans, 1 onion, 3 cloves garlic, 20 g ginger, 1 tbsp garam masala, 1 can chopped tomatoes,
      300 g basmati rice
    steps:
      - Fry the onion, garlic, ginger and garam masala.
      - Simmer with the tomatoes and beans for 25 minutes and serve with boiled rice.

  - name: Aloo gobi
    isEveryday: true
    ingredients: 500 g potatoes, 1 cauliflower, 1 onion, 2 tomatoes, 20 g ginger, 1 tsp turmeric, 2 tsp ground cumin,
      3 tbsp vegetable oil
    steps:
      - Fry the onion, ginger and spices in the oil.
      - Add the potatoes, cauliflower, tomatoes and a splash of water, cover and cook for 20 minutes.

  - name: Saag aloo
    bareNameReading: either
    mealTypes: [side]
    ingredients: 600 g potatoes, 300 g spinach, 1 onion, 2 cloves garlic, 1 tsp turmeric, 2 tsp ground cumin,
      2 tbsp vegetable oil
    steps:
      - Fry the onion, garlic and spices in the oil.
      - Add the diced potatoes and a splash of water, cover until tender and wilt in the spinach.

  - name: Bombay potatoes
    aliases: [bombay aloo]
    bareNameReading: either
    mealTypes: [side]
    ingredients: 800 g potatoes, 1 onion, 2 tomatoes, 1 tbsp curry powder, 3 tbsp vegetable oil
    steps:
      - Parboil the potatoes.
      - Fry in the oil with the onion, curry powder and tomatoes until crisp.

  - name: Vegetable curry
    isEveryday: true
    aliases: [veggie curry, veg curry, vegetarian curry, vegan curry]
    bareNameReading: either
    ingredients: 1 cauliflower, 400 g sweet potatoes, 1 can chickpeas, 150 g spinach, 1 onion, 2 tbsp curry powder,
      1 can chopped tomatoes, 1 can coconut milk, 300 g basmati rice
    steps:
      - Fry the onion with the curry powder.
      - Add the cauliflower, sweet potatoes, chickpeas, tomatoes and coconut milk and simmer for 25 minutes.
      - Wilt in the spinach and serve with boiled rice.

  - name: Keema
    isEveryday: true
    aliases: [keema curry, keema matar]
    ingredients: 500 g lamb mince, 200 g frozen peas, 1 onion, 3 cloves garlic, 20 g ginger, 2 tbsp garam masala,
      1 can chopped tomatoes, 4 naan
    steps:
      - Brown the mince with the onion, garlic, ginger and garam masala.
      - Simmer with the tomatoes and peas for 20 minutes and serve with naan.

  - name: Samosas
    aliases: [vegetable samosas]
    bareNameReading: product
    mealTypes: [snack]
    ingredients: 500 g potatoes, 150 g frozen peas, 1 onion, 1 tbsp garam masala, 250 g filo pastry, 4 tbsp vegetable oil
    steps:
      - Crush the boiled potatoes with the fried onion, peas and garam masala.
      - Fold into triangles of oiled pastry and bake at 200°C for 25 minutes.

  - name: Onion bhajis
    aliases: [bhajis, pakoras]
    bareNameReading: product
    mealTypes: [snack]
    ingredients: 3 onions, 150 g chickpea flour, 1 tsp turmeric, 1 tsp ground cumin, 500 ml vegetable oil
    steps:
      - Mix the flour and spices with water to a thick batter and stir in the sliced onions.
      - Fry spoonfuls in the hot oil for 4 minutes.

  - name: Chicken dhansak
    aliases: [dhansak]
    bareNameReading: either
    ingredients: 600 g chicken thighs, 150 g red lentils, 1 can chopped tomatoes, 2 onions, 3 cloves garlic, 2 tbsp curry powder, 1 lemon, 300 g basmati rice
    steps:
      - Fry the onions, garlic, curry powder and chicken.
      - Add the lentils, tomatoes and 400 ml water and simmer for 35 minutes.
      - Finish with lemon and serve with the rice.

  - name: Aloo paratha
    bareNameReading: either
    ingredients: 500 g potatoes, 300 g wholemeal flour, 2 green chillies, 1 tsp garam masala, 50 g ghee
    steps:
      - Mash the boiled potatoes with the chillies and garam masala.
      - Wrap in a dough of the flour and water, roll flat and fry in the ghee.
