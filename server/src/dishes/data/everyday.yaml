mealTypes: [dinner]
dishes:
  - name: Baked chicken
    baseNames: [baked, roasted, roast, oven baked]
    bareNameReading: either
    ingredients: 700 g chicken breast, 2 cloves garlic, 1 lemon, 2 tbsp olive oil, salt, black pepper
    steps:
      - Rub the chicken with the oil, garlic, salt and pepper.
      - Bake at 200°C until browned and cooked through, and finish with lemon.

  - name: Grilled chicken
    baseNames: [grilled, barbecued, chargrilled, broiled]
    bareNameReading: either
    ingredients: 700 g chicken breast, 1 lemon, 2 cloves garlic, 1 tsp dried oregano, 2 tbsp olive oil, salt
    steps:
      - Marinate the chicken in the oil, lemon, garlic, oregano and salt.
      - Grill over high heat, turning, until cooked through.

  - name: Pan-fried salmon
    baseNames: [pan fried, seared, pan seared, sauteed, fried]
    ingredients: 600 g salmon, 30 g butter, 2 cloves garlic, 1 lemon, 1 tbsp olive oil, salt
    steps:
      - Season the salmon and fry in the oil until golden and cooked through.
      - Add the butter and garlic, baste and finish with lemon.

  - name: Blackened fish
    baseNames: [blackened]
    ingredients: 600 g white fish, 2 tbsp cajun seasoning, 40 g butter, 1 lemon
    steps:
      - Brush the fish with melted butter and coat in the seasoning.
      - Sear in a very hot pan until cooked through and serve with lemon.

  - name: Crumbed fish
    aliases: [fish fingers, fish sticks, fried fish]
    baseNames: [crumbed, breaded]
    bareNameReading: product
    ingredients: 600 g white fish, 120 g breadcrumbs, 2 eggs, 50 g plain flour, 1 lemon, 5 tbsp vegetable oil
    steps:
      - Coat the fish in flour, egg and breadcrumbs.
      - Fry in the oil until golden and cooked through and serve with lemon.

  - name: Stuffed chicken breasts
    aliases: [stuffed chicken]
    bareNameReading: either
    ingredients: 700 g chicken breast, 120 g cream cheese, 100 g spinach, 2 cloves garlic, 1 tsp paprika, 1 tbsp olive oil
    steps:
      - Fill pockets cut in the chicken with the cream cheese, wilted spinach and garlic.
      - Rub with oil and paprika and bake at 190°C for 28 minutes.

  - name: Creamy mushroom chicken
    isEveryday: true
    aliases: [chicken in mushroom sauce, chicken and mushrooms]
    ingredients: 600 g chicken breast, 300 g mushrooms, 3 cloves garlic, 250 ml double cream, 150 ml chicken stock,
      30 g butter, 300 g basmati rice
    steps:
      - Brown the chicken, then the mushrooms and garlic, in the butter.
      - Add the stock and cream and simmer for 12 minutes.
      - Serve with boiled rice.

  - name: Honey mustard chicken
    isEveryday: true
    ingredients: 800 g chicken thighs, 4 tbsp honey, 3 tbsp dijon mustard, 2 cloves garlic, 700 g potatoes, 1 tbsp olive oil
    steps:
      - Coat the chicken in the honey, mustard and garlic.
      - Roast with the oiled potatoes at 190°C for 45 minutes.

  - name: Pork chops with apples
    isEveryday: true
    aliases: [pork chops and apples, pork and apple]
    ingredients: 4 pork chops, 2 apples, 1 onion, 150 ml apple juice, 2 tsp dijon mustard, 30 g butter, 800 g potatoes, 300 g green beans
    steps:
      - Brown the pork chops in the butter, then the sliced apples and onion.
      - Add the juice and mustard and simmer for 10 minutes.
      - Serve with the potatoes, boiled and mashed, and the steamed green beans.

  - name: Crispy pork belly
    aliases: [roast pork belly]
    bareNameReading: either
    ingredients: 1.2 kg pork belly, 2 tsp salt, 1 tsp fennel seeds, 1 tbsp olive oil
    steps:
      - Score and dry the pork rind and rub with the oil, salt and fennel seeds.
      - Roast at 230°C for 30 minutes, then at 160°C for 90 minutes.

  - name: Salmon and vegetables
    isEveryday: true
    aliases: [salmon traybake, salmon and veg]
    ingredients: 600 g salmon, 700 g potatoes, 250 g asparagus, 200 g cherry tomatoes, 1 lemon, 2 tbsp olive oil
    steps:
      - Roast the potatoes in the oil at 200°C for 25 minutes.
      - Add the salmon, asparagus, tomatoes and lemon for 12 minutes.

  - name: Coconut shrimp
    bareNameReading: either
    ingredients: 500 g shrimp, 80 g desiccated coconut, 80 g panko breadcrumbs, 2 eggs, 50 g plain flour,
      300 ml vegetable oil
    steps:
      - Coat the shrimp in flour, egg and the coconut mixed with breadcrumbs.
      - Fry in the oil for 3 minutes.

  - name: Buddha bowls
    isEveryday: true
    aliases: [grain bowls, quinoa bowls]
    mealTypes: [lunch, dinner]
    ingredients: 220 g quinoa, 500 g sweet potatoes, 1 can chickpeas, 1 avocado, 120 g spinach, 4 tbsp tahini, 1 lemon,
      2 tbsp olive oil
    steps:
      - Roast the sweet potatoes and chickpeas in the oil at 200°C for 30 minutes and boil the quinoa.
      - Serve with the spinach, avocado and tahini thinned with lemon juice.

  - name: Vegetable lasagne
    isEveryday: true
    aliases: [veggie lasagne, vegetarian lasagne, veg lasagne]
    bareNameReading: either
    servings: 6
    ingredients:
      2 courgettes, 1 aubergine, 2 red peppers, 200 g spinach, 250 g lasagne sheets, 700 g passata, 400 g ricotta,
      200 g mozzarella, 3 tbsp olive oil
    steps:
      - Roast the diced courgettes, aubergine and peppers in the oil and mix with the passata and spinach.
      - Layer with the lasagne sheets and ricotta, top with mozzarella and bake at 180°C for 45 minutes.

  - name: Stuffed courgettes
    aliases: [zucchini boats, stuffed zucchini]
    baseNames: [stuffed]
    ingredients: 4 courgettes, 350 g beef mince, 1 onion, 300 g passata, 120 g mozzarella
    steps:
      - Hollow the halved courgettes and fill with the mince cooked with the onion and passata.
      - Top with mozzarella and bake at 190°C for 25 minutes.

  - name: Stuffed squash
    aliases: [stuffed acorn squash, stuffed butternut squash]
    ingredients: 2 butternut squash, 150 g quinoa, 1 onion, 50 g dried cranberries, 100 g feta, 2 tbsp olive oil
    steps:
      - Roast the halved squash in the oil at 200°C for 45 minutes.
      - Fill with the boiled quinoa, fried onion, cranberries and feta and bake for 10 minutes more.

  - name: Braised beef
    baseNames: [braised, slow roasted]
    bareNameReading: either
    ingredients: 1 kg stewing beef, 2 onions, 2 carrots, 3 cloves garlic, 500 ml beef stock, 2 tbsp olive oil
    steps:
      - Brown the beef in the oil with the onions, carrots and garlic.
      - Add the stock, cover and cook at 160°C until tender.

  - name: Steamed fish
    baseNames: [steamed, poached]
    ingredients: 600 g white fish, 1 lemon, 30 g butter, salt
    steps:
      - Cook the fish gently over or in simmering water until just done.
      - Finish with the butter, lemon and salt.
