cuisine: european
mealTypes: [dinner]
dishes:
  - name: Beef stroganoff
    isEveryday: true
    baseNames: [stroganoff]
    ingredients: 600 g beef steak, 300 g mushrooms, 1 onion, 40 g butter, 250 ml beef stock, 200 g sour cream,
      2 tsp dijon mustard, 350 g egg noodles
    steps:
      - Sear the sliced beef in the butter and set aside, then fry the onion and mushrooms.
      - Add the stock, mustard and sour cream and return the beef.
      - Serve on boiled noodles.

  - name: Beef bourguignon
    aliases: [boeuf bourguignon, beef burgundy]
    bareNameReading: either
    servings: 6
    baseNames: [bourguignon]
    ingredients:
      1.2 kg stewing beef, 180 g bacon, 300 g mushrooms, 3 carrots, 2 onions, 600 ml red wine, 300 ml beef stock,
      2 tbsp plain flour
    steps:
      - Brown the bacon and floured beef, then the onions and carrots.
      - Add the wine and stock and cook covered at 160°C for 2½ hours.
      - Add the fried mushrooms.

  - name: Coq au vin
    ingredients: 1 kg chicken thighs, 150 g bacon, 250 g mushrooms, 8 shallots, 500 ml red wine, 250 ml chicken stock,
      2 tbsp plain flour, 1 bunch thyme
    steps:
      - Brown the bacon, chicken, shallots and mushrooms and stir in the flour.
      - Add the wine, stock and thyme and simmer for 1 hour.

  - name: Chicken chasseur
    ingredients: 800 g chicken thighs, 250 g mushrooms, 3 shallots, 200 ml white wine, 2 tbsp tomato paste,
      300 ml chicken stock, 30 g butter
    steps:
      - Brown the chicken, shallots and mushrooms in the butter.
      - Add the wine, tomato paste and stock and simmer for 40 minutes.

  - name: Chicken cordon bleu
    aliases: [cordon bleu]
    bareNameReading: either
    ingredients: 700 g chicken breast, 120 g ham, 120 g swiss cheese, 120 g breadcrumbs, 2 eggs, 40 g plain flour
    steps:
      - Flatten the chicken and roll it around the ham and cheese.
      - Coat in flour, egg and breadcrumbs and bake at 190°C for 35 minutes.

  - name: Chicken Kiev
    aliases: [chicken kyiv]
    bareNameReading: product
    ingredients: 700 g chicken breast, 100 g butter, 4 cloves garlic, 1 bunch parsley, 150 g breadcrumbs, 2 eggs,
      40 g plain flour
    steps:
      - Mash the butter with the garlic and parsley and seal it in pockets cut in the chicken.
      - Coat in flour, egg and breadcrumbs and bake at 200°C for 28 minutes.

  - name: Chicken francese
    aliases: [chicken francaise]
    ingredients: 600 g chicken breast, 2 eggs, 60 g plain flour, 2 lemons, 125 ml white wine, 200 ml chicken stock,
      60 g butter
    steps:
      - Dip thin slices of chicken in flour, then egg, and fry in the butter.
      - Simmer in the wine, stock and lemon juice for 5 minutes.

  - name: Chicken schnitzel
    aliases: [chicken cutlets]
    bareNameReading: either
    baseNames: [schnitzel, milanese, escalopes]
    ingredients: 600 g chicken breast, 150 g breadcrumbs, 2 eggs, 60 g plain flour, 1 lemon, 150 ml vegetable oil
    steps:
      - Pound the chicken thin and coat in flour, egg and breadcrumbs.
      - Fry in the oil for 3 minutes a side and serve with lemon.

  - name: Goulash
    aliases: [beef goulash, hungarian goulash]
    ingredients: 800 g stewing beef, 2 onions, 2 red peppers, 3 tbsp paprika, 1 can chopped tomatoes, 400 ml beef stock,
      120 g sour cream
    steps:
      - Brown the beef and onions and stir in the paprika.
      - Simmer with the peppers, tomatoes and stock for 2 hours.
      - Serve with sour cream.

  - name: Chicken paprikash
    aliases: [paprikash]
    ingredients: 900 g chicken thighs, 2 onions, 3 tbsp paprika, 300 ml chicken stock, 200 g sour cream, 350 g egg noodles
    steps:
      - Brown the chicken and onions, add the paprika and stock and simmer for 35 minutes.
      - Stir in the sour cream and serve on boiled noodles.

  - name: Swedish meatballs
    isEveryday: true
    bareNameReading: either
    ingredients: 300 g beef mince, 300 g pork mince, 1 onion, 50 g breadcrumbs, 1 egg, 40 g butter, 2 tbsp plain flour,
      400 ml beef stock, 150 ml double cream, 800 g potatoes, 300 g green beans
    steps:
      - Mix both minces with the onion, breadcrumbs and egg, roll into balls and brown in the butter.
      - Whisk the flour, stock and cream into the pan and simmer the meatballs for 10 minutes.
      - Serve with the potatoes, boiled and mashed, and the steamed green beans.

  - name: Cabbage rolls
    aliases: [stuffed cabbage, golabki, stuffed cabbage rolls]
    bareNameReading: either
    servings: 6
    ingredients: 1 cabbage, 700 g beef mince, 150 g rice, 1 onion, 1 egg, 700 g passata
    steps:
      - Blanch the cabbage leaves and roll them around the mince mixed with parboiled rice, onion and egg.
      - Cover with passata and bake at 180°C for 80 minutes.

  - name: Pierogi
    bareNameReading: product
    ingredients: 600 g potatoes, 350 g plain flour, 1 egg, 150 g cheddar cheese, 2 onions, 50 g butter, 150 g sour cream
    steps:
      - Knead the flour, egg and 150 ml water, cut rounds and fill with the mashed potatoes and cheese.
      - Boil for 3 minutes, fry with the onions in the butter and serve with sour cream.

  - name: Ratatouille
    isEveryday: true
    bareNameReading: either
    ingredients:
      1 aubergine, 2 courgettes, 2 red peppers, 1 onion, 3 cloves garlic, 1 can chopped tomatoes, 1 bunch basil,
      5 tbsp olive oil, 1 baguette
    steps:
      - Brown the aubergine, courgettes, peppers and onion in the oil, in batches.
      - Simmer with the garlic and tomatoes for 30 minutes and add the basil.
      - Serve with the baguette.

  - name: Cassoulet
    servings: 6
    ingredients: 3 cans cannellini beans, 6 pork sausages, 3 duck legs, 150 g bacon, 1 onion, 1 can chopped tomatoes,
      400 ml chicken stock, 60 g breadcrumbs
    steps:
      - Brown the duck, sausages, bacon and onion.
      - Add the beans, tomatoes and stock, top with breadcrumbs and bake at 160°C for 2 hours.

  - name: Moules marinière
    aliases: [steamed mussels, mussels in white wine, moules frites]
    ingredients: 2 kg mussels, 3 shallots, 3 cloves garlic, 250 ml white wine, 40 g butter, 1 bunch parsley, 1 baguette
    steps:
      - Soften the shallots and garlic in the butter, add the wine and mussels and cover for 4 minutes.
      - Discard any that stay shut and serve with parsley and the baguette.

  - name: Steak Diane
    aliases: [steak au poivre, peppercorn steak]
    ingredients: 800 g beef steak, 2 shallots, 150 g mushrooms, 50 ml brandy, 200 ml double cream, 2 tsp dijon mustard,
      2 tsp black pepper, 30 g butter
    steps:
      - Pepper the steak, sear in the butter and rest it.
      - Fry the shallots and mushrooms, boil off the brandy and add the cream and mustard for a sauce.

  - name: Quiche Lorraine
    bareNameReading: either
    servings: 6
    mealTypes: [lunch, dinner]
    ingredients: 200 g bacon, 320 g shortcrust pastry, 4 eggs, 300 ml double cream, 120 g gruyere
    steps:
      - Line a tin with the pastry and bake blind at 190°C for 15 minutes.
      - Add the fried bacon and gruyere, pour in the beaten eggs and cream and bake for 30 minutes.

  - name: Spinach quiche
    bareNameReading: either
    servings: 6
    mealTypes: [lunch, dinner]
    baseNames: [quiche]
    ingredients: 250 g spinach, 320 g shortcrust pastry, 4 eggs, 300 ml double cream, 120 g cheddar cheese, 1 onion
    steps:
      - Bake the pastry blind at 190°C for 15 minutes.
      - Add the cooked spinach and onion and the cheese, pour in the beaten eggs and cream and bake for 30 minutes.

  - name: Cheese fondue
    aliases: [fondue]
    bareNameReading: either
    ingredients: 400 g gruyere, 300 g swiss cheese, 300 ml white wine, 1 tbsp cornflour, 1 clove garlic, 2 baguettes
    steps:
      - Warm the wine with the garlic and melt in the grated cheese tossed with cornflour.
      - Dip cubes of baguette.

  - name: Cheese soufflé
    aliases: [souffle]
    mealTypes: [lunch]
    ingredients: 150 g gruyere, 4 eggs, 300 ml milk, 50 g butter, 40 g plain flour
    steps:
      - Make a thick sauce from the butter, flour and milk and beat in the gruyere and egg yolks.
      - Fold in the whisked whites and bake at 190°C for 25 minutes.

  - name: Tartiflette
    ingredients: 1 kg potatoes, 200 g bacon, 1 onion, 150 ml double cream, 250 g camembert
    steps:
      - Parboil and slice the potatoes and fry the bacon and onion.
      - Layer with the cream, top with camembert and bake at 200°C for 25 minutes.

  - name: Bouillabaisse
    servings: 6
    ingredients: 800 g white fish, 600 g mussels, 300 g prawns, 1 fennel, 1 onion, 1 can chopped tomatoes, saffron,
      1.2 l fish stock
    steps:
      - Simmer the fennel, onion, tomatoes, saffron and stock for 30 minutes.
      - Add the fish, mussels and prawns for 7 minutes.

  - name: Sole meunière
    aliases: [fish meuniere]
    ingredients: 600 g sole, 50 g plain flour, 90 g butter, 1 lemon, 1 bunch parsley
    steps:
      - Dust the sole with flour and fry in a little of the butter.
      - Brown the remaining butter and pour over with lemon juice and parsley.

  - name: Duck à l'orange
    aliases: [duck a l orange]
    ingredients: 4 duck breasts, 3 oranges, 3 tbsp sugar, 2 tbsp red wine vinegar, 200 ml chicken stock
    steps:
      - Render the duck skin side down, turn and cook for 5 minutes.
      - Caramelise the sugar, add the vinegar, orange juice and stock and reduce for a sauce.

  - name: Duck confit
    aliases: [confit duck]
    bareNameReading: either
    ingredients: 4 duck legs, 700 g duck fat, 4 cloves garlic, 1 bunch thyme, 2 tbsp salt
    steps:
      - Cure the duck overnight in the salt, garlic and thyme and rinse.
      - Cook in the fat at 130°C for 3 hours and crisp in a pan.

  - name: Lobster thermidor
    ingredients: 2 lobsters, 2 shallots, 100 ml white wine, 200 ml double cream, 2 tsp dijon mustard, 60 g gruyere
    steps:
      - Boil the shallots and wine down and add the cream and mustard.
      - Fold in the cooked lobster meat, refill the shells, top with gruyere and grill.

  - name: Sauerbraten
    servings: 6
    ingredients: 1.5 kg beef roast, 300 ml red wine vinegar, 250 ml red wine, 2 onions, 2 carrots, 3 bay leaves,
      80 g ginger biscuits
    steps:
      - Marinate the beef in the vinegar, wine, vegetables and bay leaves for 3 days.
      - Brown, braise in the marinade for 3 hours and thicken with the crushed biscuits.

  - name: Rouladen
    aliases: [beef olives]
    ingredients: 700 g beef steak, 150 g bacon, 100 g gherkins, 2 onions, 3 tbsp dijon mustard, 500 ml beef stock
    steps:
      - Spread thin slices of beef with mustard and roll around the bacon, gherkins and onions.
      - Brown and simmer in the stock for 90 minutes.

  - name: Wiener schnitzel
    bareNameReading: either
    ingredients: 600 g veal, 150 g breadcrumbs, 2 eggs, 60 g plain flour, 1 lemon, 200 ml vegetable oil
    steps:
      - Pound the veal thin and coat in flour, egg and breadcrumbs.
      - Fry in the oil for 2 minutes a side and serve with lemon.

  - name: Haluski
    aliases: [cabbage and noodles]
    ingredients: 1 cabbage, 350 g egg noodles, 2 onions, 100 g butter
    steps:
      - Cook the cabbage and onions slowly in the butter until golden.
      - Toss with the boiled noodles.

  - name: Chicken fricassee
    ingredients: 900 g chicken thighs, 250 g mushrooms, 1 onion, 2 carrots, 150 ml white wine, 300 ml chicken stock, 200 ml double cream, 30 g butter
    steps:
      - Brown the chicken, mushrooms, onion and carrots in the butter.
      - Simmer in the wine and stock for 30 minutes and stir in the cream.

  - name: Chicken Provençal
    ingredients: 900 g chicken thighs, 1 can chopped tomatoes, 100 g black olives, 1 onion, 4 cloves garlic, 150 ml white wine, 2 tsp herbes de provence
    steps:
      - Brown the chicken with the onion and garlic.
      - Simmer with the wine, tomatoes, olives and herbs for 35 minutes.

  - name: Steak tartare
    aliases: [beef tartare]
    ingredients: 450 g fillet steak, 4 eggs, 2 shallots, 2 tbsp capers, 1 tbsp dijon mustard, 1 tbsp worcestershire sauce
    steps:
      - Chop the very fresh steak finely and mix with the shallots, capers, mustard and sauce.
      - Top each portion with an egg yolk.

  - name: Coquilles St Jacques
    aliases: [coquilles saint jacques]
    bareNameReading: either
    ingredients: 450 g scallops, 150 g mushrooms, 120 ml white wine, 200 ml double cream, 60 g gruyère, 40 g breadcrumbs, 30 g butter
    steps:
      - Poach the scallops in the wine, then reduce it with the cream and the mushrooms fried in the butter.
      - Top with the cheese and breadcrumbs and grill until golden.

  - name: Bratwurst and sauerkraut
    aliases: [brats and sauerkraut, sausage and sauerkraut, kielbasa and sauerkraut]
    ingredients: 8 bratwurst, 500 g sauerkraut, 1 onion, 1 apple, 1 tsp caraway seeds
    steps:
      - Brown the bratwurst with the onion.
      - Simmer with the sauerkraut, apple and caraway for 25 minutes.

  - name: Kielbasa and cabbage
    aliases: [sausage and cabbage, cabbage and sausage]
    ingredients: 450 g kielbasa, 1 cabbage, 1 onion, 2 cloves garlic, 30 g butter
    steps:
      - Brown the sliced kielbasa in the butter.
      - Add the onion, garlic and cabbage and cook for 15 minutes.
