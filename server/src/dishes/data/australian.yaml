cuisine: australian
mealTypes: [dinner]
dishes:
  - name: Meat pie
    aliases: [aussie meat pie, beef pie]
    bareNameReading: product
    ingredients:
      500 g beef mince, 1 onion, 300 ml beef stock, 2 tbsp tomato paste, 1 tbsp cornflour, 300 g shortcrust pastry,
      250 g puff pastry, 1 egg
    steps:
      - Brown the mince and onion and simmer with the stock, tomato paste and cornflour until thick.
      - Line tins with shortcrust pastry, fill and top with puff pastry.
      - Glaze with egg and bake at 200°C for 30 minutes.

  - name: Mince and cheese pie
    bareNameReading: either
    ingredients:
      500 g beef mince, 1 onion, 300 ml beef stock, 2 tbsp plain flour, 150 g cheddar cheese, 500 g puff pastry,
      1 egg
    steps:
      - Brown the mince and onion, thicken with the flour and stock and cool.
      - Enclose in pastry with the cheese, glaze with egg and bake at 200°C for 35 minutes.

  - name: Bacon and egg pie
    aliases: [egg and bacon pie]
    servings: 6
    mealTypes: [lunch, dinner]
    ingredients: 250 g bacon, 8 eggs, 400 g puff pastry, 1 onion, 100 g frozen peas
    steps:
      - Line a tin with half the pastry, scatter in the bacon, onion and peas and crack in the eggs.
      - Cover with pastry and bake at 200°C for 40 minutes.

  - name: Rissoles
    isEveryday: true
    aliases: [beef rissoles, beef patties]
    bareNameReading: either
    ingredients: 500 g beef mince, 1 onion, 1 carrot, 60 g breadcrumbs, 1 egg, 1 tbsp worcestershire sauce,
      1 tbsp vegetable oil, 800 g potatoes, 300 g green beans
    steps:
      - Mix the mince with the grated onion and carrot, breadcrumbs, egg and worcestershire sauce.
      - Shape into patties and fry in the oil for 6 minutes a side.
      - Serve with the potatoes, boiled and mashed, and the steamed green beans.

  - name: Curried sausages
    ingredients: 8 beef sausages, 1 onion, 2 carrots, 150 g frozen peas, 1 tbsp curry powder, 2 tbsp plain flour,
      500 ml chicken stock
    steps:
      - Brown and slice the sausages.
      - Fry the onion and carrots with the curry powder and flour, add the stock, peas and sausages and simmer for 15 minutes.

  - name: Devilled sausages
    ingredients:
      8 beef sausages, 2 onions, 2 apples, 1 can chopped tomatoes, 2 tbsp brown sugar, 1 tbsp worcestershire sauce,
      2 tsp dijon mustard
    steps:
      - Brown the sausages with the sliced onions and apples.
      - Add everything else and simmer for 20 minutes.

  - name: Apricot chicken
    ingredients: 800 g chicken thighs, 1 can apricots, 1 pack french onion soup mix, 1 onion, 300 g rice
    steps:
      - Brown the chicken and onion, stir in the apricots with their juice and the soup mix and simmer for 35 minutes.
      - Serve with boiled rice.

  - name: Tuna mornay
    baseNames: [mornay]
    ingredients: 425 g canned tuna, 50 g butter, 50 g plain flour, 600 ml milk, 150 g sweetcorn, 150 g cheddar cheese,
      50 g breadcrumbs
    steps:
      - Make a white sauce from the butter, flour and milk and add the tuna, sweetcorn and half the cheese.
      - Top with breadcrumbs and the remaining cheese and bake at 180°C for 20 minutes.

  - name: Tuna pasta bake
    isEveryday: true
    aliases: [tuna bake]
    ingredients: 400 g canned tuna, 400 g penne, 500 g passata, 200 g sweetcorn, 1 onion, 200 g cheddar cheese
    steps:
      - Boil the penne and mix with the softened onion, tuna, passata and sweetcorn.
      - Top with the cheese and bake at 200°C for 20 minutes.

  - name: Zucchini slice
    isEveryday: true
    servings: 6
    mealTypes: [lunch]
    ingredients: 400 g zucchini, 5 eggs, 150 g self-raising flour, 150 g bacon, 1 onion, 120 g cheddar cheese,
      60 ml vegetable oil
    steps:
      - Grate the zucchini, onion and cheese and mix with everything else.
      - Bake in a lined tin at 180°C for 35 minutes.

  - name: Corned silverside
    aliases: [corned beef and cabbage, corned beef dinner]
    servings: 6
    ingredients: 1.5 kg corned beef, 1 cabbage, 1 kg potatoes, 4 carrots, 1 onion, 2 bay leaves
    steps:
      - Simmer the corned beef in water with the onion and bay leaves for 2 hours.
      - Add the potatoes and carrots, then the cabbage for the last 15 minutes.

  - name: Crumbed lamb cutlets
    aliases: [crumbed cutlets]
    bareNameReading: either
    ingredients: 12 lamb cutlets, 2 eggs, 150 g breadcrumbs, 50 g plain flour, 4 tbsp olive oil
    steps:
      - Coat the lamb cutlets in flour, egg and breadcrumbs.
      - Fry in the oil for 3 minutes a side.

  - name: Sausage sizzle
    aliases: [snags in bread]
    mealTypes: [lunch]
    ingredients: 8 beef sausages, 8 slices bread, 2 onions, 4 tbsp ketchup
    steps:
      - Barbecue the sausages and sliced onions.
      - Serve in the bread with ketchup.

  - name: Boil-up
    aliases: [pork and puha]
    servings: 6
    ingredients: 1.5 kg pork ribs, 600 g sweet potatoes, 600 g potatoes, 2 bunches watercress
    steps:
      - Simmer the pork in salted water for 90 minutes.
      - Add the sweet potatoes and potatoes for 20 minutes, then the watercress for 10.

  - name: Salt and pepper squid
    aliases: [fried calamari, calamari rings, salt and pepper calamari]
    bareNameReading: either
    ingredients: 600 g squid, 100 g cornflour, 2 tsp black pepper, 2 tsp salt, 500 ml vegetable oil, 1 lemon
    steps:
      - Toss the sliced squid in the cornflour, salt and pepper.
      - Fry in the hot oil for 2 minutes and serve with lemon.

  - name: Garlic prawns
    aliases: [garlic butter prawns, gambas al ajillo]
    bareNameReading: either
    ingredients: 600 g prawns, 6 cloves garlic, 60 g butter, 2 tbsp olive oil, 1 bunch parsley, 1 baguette
    steps:
      - Sizzle the garlic in the butter and oil and cook the prawns for 3 minutes.
      - Add the parsley and serve with the baguette.
