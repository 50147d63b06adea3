cuisine: american
mealTypes: [dinner]
dishes:
  - name: Macaroni cheese
    isEveryday: true
    aliases: [mac and cheese, mac n cheese, macaroni and cheese, mac cheese]
    ingredients: 400 g macaroni, 300 g cheddar cheese, 750 ml milk, 50 g butter, 50 g plain flour, 40 g breadcrumbs
    steps:
      - Boil the macaroni.
      - Cook the butter and flour, whisk in the milk and melt in the cheese.
      - Combine, top with breadcrumbs and bake at 190°C for 20 minutes.

  - name: Meatloaf
    isEveryday: true
    aliases: [meat loaf]
    servings: 6
    ingredients: 900 g beef mince, 1 onion, 100 g breadcrumbs, 2 eggs, 100 ml milk, 120 ml ketchup,
      1 tbsp worcestershire sauce, 800 g potatoes, 300 g green beans
    steps:
      - Mix the mince with the onion, breadcrumbs, eggs, milk and worcestershire sauce and shape into a loaf.
      - Spread with ketchup and bake at 180°C for 1 hour.
      - Serve with the potatoes, boiled and mashed, and the steamed green beans.

  - name: Beef burgers
    isEveryday: true
    aliases: [hamburgers]
    bareNameReading: either
    baseNames: [burgers, sliders]
    ingredients: 600 g beef mince, 4 burger buns, 1 lettuce, 2 tomatoes, 1 red onion, 4 tbsp ketchup, 1 tbsp vegetable oil
    steps:
      - Shape the mince into patties and fry in the oil until cooked through.
      - Serve in toasted buns with the lettuce, tomatoes, onion and ketchup.

  - name: Cheeseburgers
    aliases: [cheese burgers, smash burgers]
    ingredients: 600 g beef mince, 4 burger buns, 100 g cheddar cheese, 1 onion, 60 g gherkins, 1 lettuce, 4 tbsp ketchup
    steps:
      - Shape the mince into patties, fry until cooked through and melt the cheese on top.
      - Serve in the buns with onion, gherkins, lettuce and ketchup.

  - name: Chicken burgers
    isEveryday: true
    aliases: [fried chicken sandwich]
    bareNameReading: either
    ingredients: 600 g chicken breast, 4 burger buns, 100 g breadcrumbs, 1 egg, 1 lettuce, 4 tbsp mayonnaise,
      3 tbsp vegetable oil
    steps:
      - Flatten the chicken, coat in egg and breadcrumbs and fry in the oil for 5 minutes a side.
      - Serve in the buns with lettuce and mayonnaise.

  - name: Black bean burgers
    isEveryday: true
    aliases: [bean burgers, veggie burgers]
    bareNameReading: either
    ingredients: 2 cans black beans, 80 g breadcrumbs, 1 egg, 1 onion, 1 tsp ground cumin, 4 burger buns, 1 lettuce,
      2 tbsp olive oil
    steps:
      - Mash the beans with the breadcrumbs, egg, onion and cumin and shape into patties.
      - Fry in the oil for 4 minutes a side and serve in the buns with lettuce.

  - name: Sloppy joes
    ingredients: 500 g beef mince, 1 onion, 1 green pepper, 180 ml ketchup, 1 tbsp brown sugar, 2 tsp yellow mustard,
      4 burger buns
    steps:
      - Brown the mince with the onion and green pepper.
      - Simmer with the ketchup, sugar and mustard for 15 minutes and spoon into the buns.

  - name: Hot dogs
    aliases: [hotdogs]
    bareNameReading: product
    ingredients: 8 frankfurters, 8 hot dog buns, 2 onions, 4 tbsp ketchup, 2 tbsp yellow mustard
    steps:
      - Heat the frankfurters and fry the onions.
      - Serve in the buns with ketchup and mustard.

  - name: Chilli con carne
    isEveryday: true
    aliases: [beef chilli, texas chilli]
    baseNames: [chilli]
    ingredients: 500 g beef mince, 1 onion, 1 red pepper, 2 cloves garlic, 2 cans chopped tomatoes, 1 can kidney beans,
      2 tsp chilli powder, 2 tsp ground cumin, 300 g rice
    steps:
      - Brown the mince with the onion, red pepper, garlic and spices.
      - Add the tomatoes and beans and simmer for 40 minutes.
      - Serve with boiled rice.

  - name: Three-bean chilli
    isEveryday: true
    aliases: [bean chilli, chilli sin carne, vegetarian chilli, veggie chilli, vegan chilli]
    ingredients:
      1 can black beans, 1 can kidney beans, 1 can pinto beans, 1 onion, 2 red peppers, 2 cans chopped tomatoes,
      2 tsp chilli powder, 2 tsp ground cumin, 1 tbsp olive oil, 300 g basmati rice
    steps:
      - Soften the onion and red peppers in the oil with the spices.
      - Add the tomatoes and all the beans and simmer for 30 minutes.
      - Serve with boiled rice.

  - name: White chicken chilli
    aliases: [white chilli]
    ingredients: 600 g chicken breast, 2 cans cannellini beans, 1 onion, 2 green chillies, 750 ml chicken stock,
      2 tsp ground cumin, 150 g sour cream
    steps:
      - Simmer the chicken with the onion, chillies, cumin and stock for 20 minutes, then shred it.
      - Add the beans, cook for 10 minutes and stir in the sour cream.

  - name: Pot roast
    aliases: [beef pot roast, yankee pot roast]
    servings: 6
    ingredients: 1.5 kg beef chuck, 900 g potatoes, 5 carrots, 2 onions, 500 ml beef stock, 1 tsp dried thyme,
      2 tbsp vegetable oil
    steps:
      - Brown the beef in the oil, add the onions, thyme and stock and cook covered at 150°C for 2 hours.
      - Add the potatoes and carrots and cook for 90 minutes more.

  - name: Pulled pork
    aliases: [pulled pork sandwiches, bbq pulled pork]
    bareNameReading: either
    servings: 8
    ingredients: 2 kg pork shoulder, 300 ml barbecue sauce, 3 tbsp brown sugar, 2 tbsp smoked paprika,
      80 ml apple cider vinegar, 1 onion, 8 burger buns
    steps:
      - Rub the pork with the sugar and paprika and cook covered with the onion and vinegar at 150°C for 5 hours.
      - Shred, mix with barbecue sauce and serve in the buns.

  - name: Barbecue ribs
    aliases: [sticky ribs, barbecue pork ribs, baby back ribs]
    bareNameReading: either
    ingredients: 1.6 kg pork ribs, 300 ml barbecue sauce, 3 tbsp brown sugar, 1 tbsp smoked paprika, 2 tsp garlic powder
    steps:
      - Rub the ribs with the sugar and spices, wrap in foil and bake at 150°C for 3 hours.
      - Brush with barbecue sauce and grill until sticky.

  - name: Barbecue chicken
    bareNameReading: either
    ingredients: 1 kg chicken thighs, 250 ml barbecue sauce, 2 tsp smoked paprika, 1 tbsp vegetable oil
    steps:
      - Rub the chicken with the oil and paprika and grill for 25 minutes, turning.
      - Brush with barbecue sauce for the last 10 minutes.

  - name: Barbecue brisket
    aliases: [smoked brisket, braised brisket]
    bareNameReading: either
    servings: 8
    ingredients: 2 kg beef brisket, 2 onions, 3 tbsp brown sugar, 2 tbsp smoked paprika, 250 ml beef stock,
      250 ml barbecue sauce
    steps:
      - Rub the brisket with the sugar and paprika and set it on the onions and stock.
      - Cover and cook at 140°C for 6 hours.
      - Glaze with barbecue sauce and slice.

  - name: Braised short ribs
    ingredients: 1.6 kg beef ribs, 1 onion, 2 carrots, 2 tbsp tomato paste, 375 ml red wine, 400 ml beef stock
    steps:
      - Brown the ribs, then the onion and carrots.
      - Add the tomato paste, wine and stock and cook covered at 160°C for 3 hours.

  - name: Fried chicken
    aliases: [southern fried chicken, buttermilk fried chicken]
    ingredients: 1.2 kg chicken drumsticks, 400 ml buttermilk, 250 g plain flour, 1 tbsp paprika, 2 tsp garlic powder,
      1 l vegetable oil
    steps:
      - Soak the chicken in buttermilk overnight.
      - Coat in the flour and spices and fry in the oil at 170°C for 14 minutes, until cooked through.

  - name: Chicken nuggets
    aliases: [chicken tenders, chicken goujons, chicken strips, chicken fingers, popcorn chicken]
    bareNameReading: product
    ingredients: 600 g chicken breast, 150 g breadcrumbs, 2 eggs, 60 g plain flour, 3 tbsp vegetable oil
    steps:
      - Cut the chicken into pieces and coat in flour, egg and breadcrumbs.
      - Drizzle with oil and bake at 210°C for 18 minutes.

  - name: Buffalo wings
    aliases: [buffalo chicken wings, hot wings, buffalo chicken]
    bareNameReading: either
    ingredients: 1.2 kg chicken wings, 120 ml hot sauce, 60 g butter, 1 tbsp baking powder
    steps:
      - Toss the wings in baking powder and bake at 220°C for 45 minutes.
      - Melt the butter with the hot sauce and toss the wings in it.

  - name: Chicken pot pie
    servings: 6
    baseNames: [pot pie]
    ingredients:
      600 g chicken breast, 2 carrots, 2 sticks celery, 1 onion, 150 g frozen peas, 70 g butter, 50 g plain flour,
      400 ml chicken stock, 180 ml milk, 450 g shortcrust pastry
    steps:
      - Cook the diced chicken and vegetables in the butter, then thicken with the flour, stock and milk.
      - Enclose in the pastry and bake at 210°C for 35 minutes.

  - name: Chicken and dumplings
    ingredients: 700 g chicken thighs, 2 carrots, 2 sticks celery, 1 onion, 1.2 l chicken stock, 200 g plain flour,
      2 tsp baking powder, 160 ml milk, 40 g butter
    steps:
      - Simmer the chicken and vegetables in the stock for 25 minutes and shred the chicken.
      - Mix the flour, baking powder, milk and melted butter, drop in spoonfuls and cover for 15 minutes.

  - name: Chicken and rice
    isEveryday: true
    aliases: [chicken rice casserole, chicken and rice casserole, chicken and rice bake]
    ingredients: 800 g chicken thighs, 300 g rice, 1 onion, 2 cloves garlic, 650 ml chicken stock, 150 g frozen peas,
      1 tsp paprika
    steps:
      - Brown the chicken with the paprika, then the onion and garlic.
      - Add the rice and stock, cover and bake at 180°C for 35 minutes.
      - Stir in the peas.

  - name: Chicken à la king
    ingredients:
      500 g chicken breast, 200 g mushrooms, 1 red pepper, 50 g butter, 40 g plain flour, 300 ml chicken stock,
      200 ml double cream, 300 g rice
    steps:
      - Cook the diced chicken, mushrooms and red pepper in the butter.
      - Thicken with the flour, stock and cream and serve on boiled rice.

  - name: Chicken divan
    aliases: [chicken broccoli casserole, chicken and broccoli bake]
    ingredients:
      600 g chicken breast, 500 g broccoli, 1 can cream of chicken soup, 150 g sour cream, 150 g cheddar cheese,
      50 g breadcrumbs
    steps:
      - Poach and dice the chicken and steam the broccoli.
      - Mix with the soup and sour cream, top with cheese and breadcrumbs and bake at 180°C for 30 minutes.

  - name: Chicken tetrazzini
    aliases: [chicken spaghetti]
    servings: 6
    baseNames: [tetrazzini]
    ingredients:
      600 g chicken breast, 400 g spaghetti, 250 g mushrooms, 60 g butter, 50 g plain flour, 500 ml chicken stock,
      250 ml double cream, 80 g parmesan
    steps:
      - Cook the diced chicken and mushrooms in the butter and thicken with the flour, stock and cream.
      - Mix with boiled spaghetti, top with parmesan and bake at 190°C for 25 minutes.

  - name: King ranch chicken
    aliases: [king ranch casserole]
    servings: 6
    ingredients: 700 g chicken breast, 12 corn tortillas, 1 can cream of chicken soup, 1 can chopped tomatoes, 1 onion,
      1 green pepper, 250 g cheddar cheese
    steps:
      - Poach and shred the chicken and mix with the softened onion and green pepper, soup and tomatoes.
      - Layer with the tortillas and cheese and bake at 180°C for 40 minutes.

  - name: Tuna noodle casserole
    aliases: [tuna casserole]
    ingredients: 300 g canned tuna, 300 g egg noodles, 1 can cream of mushroom soup, 200 ml milk, 150 g frozen peas,
      120 g cheddar cheese, 40 g breadcrumbs
    steps:
      - Boil the noodles and mix with the tuna, soup, milk and peas.
      - Top with the cheese and breadcrumbs and bake at 190°C for 25 minutes.

  - name: Tater tot casserole
    aliases: [tater tot hotdish, hotdish, cowboy casserole]
    servings: 6
    ingredients: 600 g beef mince, 800 g tater tots, 1 onion, 1 can cream of mushroom soup, 250 g green beans,
      200 g cheddar cheese
    steps:
      - Brown the mince and onion and mix with the soup and green beans.
      - Top with the cheese and tater tots and bake at 190°C for 40 minutes.

  - name: American goulash
    aliases: [american chop suey, chilli mac, beefaroni, hamburger casserole, johnny marzetti]
    ingredients: 500 g beef mince, 300 g macaroni, 1 onion, 2 cloves garlic, 2 cans chopped tomatoes, 2 tsp paprika,
      120 g cheddar cheese
    steps:
      - Brown the mince with the onion and garlic.
      - Add the tomatoes, paprika, macaroni and 500 ml water and simmer for 15 minutes.
      - Stir in the cheese.

  - name: Salisbury steak
    aliases: [hamburger steak]
    bareNameReading: either
    ingredients:
      600 g beef mince, 50 g breadcrumbs, 1 egg, 1 onion, 200 g mushrooms, 400 ml beef stock, 2 tbsp plain flour,
      1 tbsp worcestershire sauce
    steps:
      - Shape the mince, breadcrumbs and egg into ovals and brown them.
      - Fry the onion and mushrooms, stir in the flour, stock and worcestershire sauce and simmer the patties in it for 12 minutes.

  - name: Chicken-fried steak
    aliases: [country fried steak]
    ingredients: 600 g beef steak, 200 g plain flour, 2 eggs, 500 ml milk, 250 ml vegetable oil, black pepper
    steps:
      - Pound the steak thin, coat in flour, egg and flour again and fry in the oil.
      - Whisk 3 tbsp flour and the milk into a little of the fat for a peppery gravy.

  - name: Swiss steak
    ingredients: 800 g beef steak, 1 onion, 1 green pepper, 2 cans chopped tomatoes, 3 tbsp plain flour, 2 tbsp vegetable oil
    steps:
      - Pound the flour into the steak and brown in the oil.
      - Add the onion, green pepper and tomatoes, cover and simmer for 90 minutes.

  - name: Philly cheesesteak
    aliases: [cheesesteak, philly cheese steak]
    mealTypes: [lunch, dinner]
    ingredients: 600 g beef steak, 2 onions, 1 green pepper, 160 g provolone, 4 bread rolls, 2 tbsp vegetable oil
    steps:
      - Fry the onions and green pepper in the oil, then the thinly sliced steak.
      - Melt the provolone over it and pile into the rolls.

  - name: Stuffed peppers
    isEveryday: true
    aliases: [stuffed bell peppers, stuffed capsicums, stuffed green peppers]
    bareNameReading: either
    ingredients: 4 red peppers, 400 g beef mince, 120 g rice, 1 onion, 1 can chopped tomatoes, 120 g cheddar cheese
    steps:
      - Brown the mince and onion and mix with the boiled rice and tomatoes.
      - Fill the hollowed peppers, top with cheese and bake at 190°C for 35 minutes.

  - name: Smothered pork chops
    aliases: [pork chops and gravy]
    ingredients: 4 pork chops, 2 onions, 3 tbsp plain flour, 400 ml chicken stock, 30 g butter
    steps:
      - Dust the pork chops with flour and brown in the butter.
      - Soften the onions, add the stock and simmer everything for 20 minutes.

  - name: Jambalaya
    isEveryday: true
    servings: 6
    ingredients: 500 g chicken thighs, 300 g smoked sausage, 300 g prawns, 400 g rice, 1 onion, 1 green pepper,
      2 sticks celery, 1 can chopped tomatoes, 2 tbsp cajun seasoning, 750 ml chicken stock
    steps:
      - Brown the chicken and sausage, then the onion, green pepper and celery with the seasoning.
      - Add the rice, tomatoes and stock and cover for 20 minutes.
      - Add the prawns for 5 minutes.

  - name: Gumbo
    servings: 6
    ingredients: 600 g chicken thighs, 300 g smoked sausage, 200 g okra, 1 onion, 1 green pepper, 2 sticks celery,
      80 g plain flour, 100 ml vegetable oil, 1.2 l chicken stock, 1 tbsp cajun seasoning, 400 g rice
    steps:
      - Stir the flour in the oil until deep brown and add the vegetables.
      - Add the stock, chicken, sausage and seasoning and simmer for 1 hour.
      - Serve on boiled rice.

  - name: Shrimp étouffée
    aliases: [etouffee]
    ingredients:
      600 g shrimp, 80 g butter, 40 g plain flour, 1 onion, 1 green pepper, 2 sticks celery, 500 ml fish stock,
      1 tbsp cajun seasoning, 300 g rice
    steps:
      - Brown the flour in the butter and soften the vegetables in it.
      - Simmer with the stock and seasoning for 20 minutes, add the shrimp for 5 and serve on boiled rice.

  - name: Red beans and rice
    ingredients:
      2 cans kidney beans, 300 g smoked sausage, 1 onion, 1 green pepper, 2 sticks celery, 1 tbsp cajun seasoning,
      300 g rice
    steps:
      - Brown the sausage and vegetables, add the beans, seasoning and 400 ml water and simmer for 40 minutes.
      - Serve on boiled rice.

  - name: Dirty rice
    aliases: [cajun rice]
    ingredients: 400 g pork mince, 300 g rice, 1 onion, 1 green pepper, 2 sticks celery, 1 tbsp cajun seasoning,
      600 ml chicken stock
    steps:
      - Brown the mince with the chopped vegetables and seasoning.
      - Add the rice and stock, cover and cook for 18 minutes.

  - name: Hoppin' John
    ingredients: 2 cans black-eyed peas, 150 g bacon, 250 g rice, 1 onion, 500 ml chicken stock
    steps:
      - Fry the bacon and onion.
      - Add the rice, black-eyed peas and stock, cover and cook for 18 minutes.

  - name: Shrimp and grits
    ingredients: 500 g shrimp, 180 g grits, 120 g bacon, 120 g cheddar cheese, 40 g butter, 2 cloves garlic, 3 spring onions
    steps:
      - Simmer the grits in 1 litre of water until thick and stir in the butter and cheese.
      - Fry the bacon, garlic and shrimp and spoon on top with the spring onions.

  - name: Shrimp scampi
    ingredients: 500 g shrimp, 350 g linguine, 5 cloves garlic, 80 g butter, 125 ml white wine, 1 lemon, 1 bunch parsley
    steps:
      - Cook the garlic and shrimp in the butter, then add the wine and lemon juice.
      - Toss with boiled linguine and the parsley.

  - name: Shrimp boil
    aliases: [low country boil, seafood boil]
    servings: 6
    ingredients: 900 g shrimp, 900 g potatoes, 4 corn on the cob, 400 g smoked sausage, 4 tbsp cajun seasoning, 2 lemons
    steps:
      - Boil the potatoes with the seasoning and lemons for 12 minutes.
      - Add the corn and sausage for 8 minutes, then the shrimp for 3.

  - name: Crab cakes
    bareNameReading: either
    ingredients: 450 g crab, 60 g breadcrumbs, 1 egg, 4 tbsp mayonnaise, 2 tsp dijon mustard, 1 lemon, 2 tbsp vegetable oil
    steps:
      - Fold the crab with the breadcrumbs, egg, mayonnaise and mustard, shape and chill.
      - Fry in the oil for 4 minutes a side and serve with lemon.

  - name: Salmon patties
    aliases: [salmon cakes, salmon fishcakes, salmon croquettes]
    baseNames: [patties]
    bareNameReading: either
    ingredients: 420 g canned salmon, 80 g breadcrumbs, 2 eggs, 1 onion, 1 lemon, 3 tbsp vegetable oil
    steps:
      - Mix the salmon with the breadcrumbs, eggs, chopped onion and lemon zest.
      - Shape and fry in the oil for 4 minutes a side.

  - name: Cajun chicken pasta
    isEveryday: true
    aliases: [cajun pasta]
    ingredients:
      500 g chicken breast, 400 g penne, 2 tbsp cajun seasoning, 1 red pepper, 250 ml double cream, 50 g parmesan,
      1 tbsp olive oil
    steps:
      - Fry the sliced chicken and red pepper in the oil with the seasoning.
      - Add the cream and parmesan and toss with boiled penne.

  - name: Cioppino
    aliases: [seafood stew, fish stew]
    ingredients: 400 g white fish, 300 g prawns, 500 g mussels, 1 onion, 3 cloves garlic, 2 cans chopped tomatoes,
      250 ml white wine, 500 ml fish stock
    steps:
      - Simmer the onion, garlic, tomatoes, wine and stock for 25 minutes.
      - Add the fish, prawns and mussels and cover for 6 minutes.

  - name: Jerk chicken
    bareNameReading: either
    ingredients: 1 kg chicken thighs, 4 spring onions, 2 red chillies, 1 tbsp allspice, 2 tsp dried thyme, 2 limes,
      2 tbsp brown sugar, 2 tbsp soy sauce
    steps:
      - Blend everything but the chicken and marinate the chicken in it overnight.
      - Grill for 30 minutes, turning, until cooked through.

  - name: Tamales
    bareNameReading: either
    servings: 8
    ingredients: 450 g masa harina, 900 g pork shoulder, 180 g lard, 750 ml chicken stock, 3 tbsp chilli powder,
      2 tsp baking powder
    steps:
      - Simmer the pork with the chilli powder until tender and shred it.
      - Beat the lard with the masa harina, baking powder and stock.
      - Spread on corn husks or baking paper, fill, fold and steam for 75 minutes.

  - name: Corn dogs
    bareNameReading: product
    ingredients: 8 frankfurters, 150 g cornmeal, 130 g plain flour, 1 egg, 240 ml milk, 2 tsp baking powder,
      750 ml vegetable oil
    steps:
      - Whisk the cornmeal, flour, baking powder, egg and milk.
      - Skewer the frankfurters, dip and fry in the oil for 3 minutes.

  - name: Chilli dogs
    aliases: [coney dogs]
    ingredients: 8 frankfurters, 8 hot dog buns, 350 g beef mince, 1 onion, 250 g passata, 2 tsp chilli powder,
      120 g cheddar cheese
    steps:
      - Simmer the browned mince and onion with the passata and chilli powder for 20 minutes.
      - Spoon over the hot frankfurters in the buns and top with cheese.

  - name: Frito pie
    aliases: [walking tacos]
    ingredients: 500 g beef mince, 250 g tortilla chips, 1 can kidney beans, 300 g passata, 2 tbsp taco seasoning,
      150 g cheddar cheese
    steps:
      - Brown the mince and simmer with the beans, passata and seasoning.
      - Spoon over the tortilla chips and top with cheese.

  - name: Beef tips
    aliases: [beef tips and gravy, beef and noodles]
    bareNameReading: either
    ingredients: 800 g stewing beef, 1 onion, 200 g mushrooms, 600 ml beef stock, 3 tbsp plain flour,
      1 tbsp worcestershire sauce, 300 g egg noodles
    steps:
      - Brown the floured beef with the onion and mushrooms.
      - Simmer with the stock and worcestershire sauce for 90 minutes and serve on boiled noodles.

  - name: Mississippi pot roast
    aliases: [mississippi roast]
    servings: 6
    ingredients: 1.5 kg beef chuck, 100 g butter, 80 ml ranch dressing, 150 ml gravy, 100 g pickled jalapenos
    steps:
      - Put the beef in a pot with everything else.
      - Cover, cook at 140°C for 5 hours and shred.

  - name: Prime rib
    aliases: [standing rib roast, prime rib roast, beef tenderloin roast]
    servings: 8
    ingredients: 2.5 kg beef roast, 80 g butter, 6 cloves garlic, 1 bunch rosemary, 1 tbsp salt, 2 tsp black pepper
    steps:
      - Rub the beef with the butter, garlic, rosemary, salt and pepper.
      - Roast at 240°C for 20 minutes, then at 160°C until 54°C inside.
      - Rest for 30 minutes.

  - name: London broil
    aliases: [marinated flank steak]
    bareNameReading: either
    ingredients: 900 g flank steak, 80 ml soy sauce, 3 tbsp balsamic vinegar, 4 cloves garlic, 3 tbsp olive oil
    steps:
      - Marinate the steak in everything else overnight.
      - Grill for 6 minutes a side, rest and slice thinly across the grain.

  - name: Surf and turf
    aliases: [reef and beef]
    ingredients: 700 g beef steak, 300 g prawns, 60 g butter, 4 cloves garlic, 1 lemon
    steps:
      - Sear the steak and rest it.
      - Cook the prawns in the butter and garlic and spoon over with lemon.

  - name: Porcupine meatballs
    ingredients: 500 g beef mince, 100 g rice, 1 onion, 1 egg, 700 g passata
    steps:
      - Mix the mince, raw rice, onion and egg and roll into balls.
      - Simmer covered in the passata and 200 ml water for 50 minutes.

  - name: Cabbage roll casserole
    aliases: [unstuffed cabbage, unstuffed cabbage rolls, cabbage casserole]
    servings: 6
    ingredients: 1 cabbage, 700 g beef mince, 180 g rice, 1 onion, 700 g passata, 350 ml beef stock
    steps:
      - Brown the mince and onion and mix with the chopped cabbage, rice, passata and stock.
      - Cover and bake at 180°C for 80 minutes.

  - name: Baked spaghetti
    aliases: [million dollar spaghetti, spaghetti pie, spaghetti casserole]
    servings: 6
    ingredients: 450 g spaghetti, 500 g beef mince, 700 g pasta sauce, 220 g cream cheese, 250 g mozzarella, 40 g parmesan
    steps:
      - Boil the spaghetti and toss with the cream cheese.
      - Top with the browned mince, the sauce, mozzarella and parmesan and bake at 180°C for 30 minutes.

  - name: Chicken and waffles
    ingredients:
      700 g chicken thighs, 400 g plain flour, 600 ml buttermilk, 2 eggs, 1 tbsp baking powder, 120 ml maple syrup,
      750 ml vegetable oil
    steps:
      - Dip the chicken in a third of the buttermilk and flour and fry in the oil until cooked through.
      - Whisk the rest with the eggs and baking powder and cook in a waffle iron.
      - Serve with maple syrup.

  - name: Chicken Marbella
    servings: 6
    ingredients:
      1.4 kg chicken thighs, 150 g prunes, 100 g olives, 3 tbsp capers, 6 cloves garlic, 80 ml red wine vinegar,
      200 ml white wine, 60 g brown sugar
    steps:
      - Marinate the chicken overnight with the prunes, olives, capers, garlic and vinegar.
      - Add the wine and sugar and bake at 180°C for 55 minutes.

  - name: Pulled chicken
    aliases: [shredded chicken sandwiches]
    bareNameReading: either
    ingredients: 800 g chicken thighs, 250 ml barbecue sauce, 1 onion, 2 tsp smoked paprika, 4 burger buns
    steps:
      - Simmer the chicken with the sauce, onion and paprika for 45 minutes.
      - Shred and serve in the buns.

  - name: Chicken and stuffing casserole
    aliases: [chicken and stuffing bake, chicken and dressing]
    servings: 6
    ingredients: 800 g chicken breast, 200 g stuffing, 1 can cream of chicken soup, 150 ml milk, 250 g frozen peas
    steps:
      - Spread the diced chicken and peas in a dish with the soup and milk.
      - Top with the moistened stuffing and bake at 190°C for 40 minutes.

  - name: Chicken noodle casserole
    aliases: [chicken and noodles]
    servings: 6
    ingredients:
      600 g chicken breast, 350 g egg noodles, 2 cans cream of chicken soup, 200 g sour cream, 200 g frozen peas,
      60 g breadcrumbs
    steps:
      - Poach and dice the chicken and boil the noodles.
      - Mix with the soup, sour cream and peas, top with breadcrumbs and bake at 180°C for 30 minutes.

  - name: Chicken bacon ranch bake
    aliases: [crack chicken, chicken bacon ranch casserole, ranch chicken]
    ingredients: 700 g chicken breast, 150 g bacon, 150 ml ranch dressing, 150 g cream cheese, 150 g cheddar cheese
    steps:
      - Spread the chicken with the dressing and cream cheese and bake at 190°C for 25 minutes.
      - Top with the fried bacon and cheddar for 5 minutes more.

  - name: Parmesan-crusted chicken
    aliases: [garlic parmesan chicken]
    ingredients: 700 g chicken breast, 70 g parmesan, 70 g breadcrumbs, 4 tbsp mayonnaise, 2 cloves garlic
    steps:
      - Spread the chicken with the mayonnaise and garlic and press on the parmesan and breadcrumbs.
      - Bake at 210°C for 22 minutes.

  - name: Chicken Florentine
    ingredients:
      600 g chicken breast, 250 g spinach, 3 cloves garlic, 125 ml white wine, 250 ml double cream, 40 g parmesan,
      30 g butter
    steps:
      - Brown the chicken in the butter.
      - Simmer with the garlic, wine and cream for 12 minutes and stir in the spinach and parmesan.

  - name: Bourbon chicken
    ingredients:
      800 g chicken thighs, 60 ml whisky, 80 ml soy sauce, 70 g brown sugar, 120 ml apple juice, 2 cloves garlic,
      300 g rice
    steps:
      - Brown the diced chicken and simmer with everything but the rice for 20 minutes.
      - Serve with boiled rice.

  - name: Hawaiian chicken
    aliases: [huli huli chicken, pineapple chicken]
    ingredients:
      900 g chicken thighs, 1 can pineapple, 80 ml soy sauce, 4 tbsp ketchup, 4 tbsp brown sugar, 20 g ginger,
      300 g rice
    steps:
      - Marinate the chicken in the pineapple juice, soy sauce, ketchup, sugar and ginger.
      - Grill with the pineapple and serve with boiled rice.

  - name: Kalua pork
    aliases: [kalua pig]
    servings: 8
    ingredients: 2 kg pork shoulder, 1 tbsp liquid smoke, 1 tbsp salt, 1 cabbage
    steps:
      - Rub the pork with the salt and liquid smoke and cook covered at 140°C for 6 hours.
      - Add the cabbage for the last 30 minutes and shred.

  - name: Loco moco
    ingredients: 500 g beef mince, 300 g rice, 4 eggs, 1 onion, 400 ml gravy
    steps:
      - Shape the mince and onion into patties and fry.
      - Stack on boiled rice with the gravy and a fried egg.

  - name: Pork and sauerkraut
    aliases: [choucroute]
    ingredients: 800 g pork loin, 250 g kielbasa, 700 g sauerkraut, 2 apples, 1 onion
    steps:
      - Brown the pork and kielbasa and bury in the sauerkraut with the apples and onion.
      - Cover and bake at 160°C for 2 hours.

  - name: Beer brats
    aliases: [bratwurst and onions]
    bareNameReading: either
    ingredients: 8 bratwurst, 500 ml beer, 2 onions, 8 hot dog buns, 3 tbsp yellow mustard
    steps:
      - Simmer the bratwurst with the onions in the beer for 12 minutes, then grill.
      - Serve in the buns with mustard.

  - name: Ham and scalloped potatoes
    aliases: [scalloped potatoes and ham, ham and potato casserole]
    servings: 6
    ingredients: 1.2 kg potatoes, 400 g ham, 1 onion, 50 g butter, 50 g plain flour, 700 ml milk, 150 g cheddar cheese
    steps:
      - Make a white sauce from the butter, flour and milk.
      - Layer with the sliced potatoes, ham and onion, top with cheese and bake at 180°C for 75 minutes.

  - name: Fried catfish
    aliases: [southern fried catfish]
    ingredients: 700 g catfish, 200 g cornmeal, 250 ml buttermilk, 1 tbsp cajun seasoning, 600 ml vegetable oil
    steps:
      - Dip the catfish in buttermilk, then in the cornmeal and seasoning.
      - Fry in the oil for 3 minutes a side.

  - name: Oysters Rockefeller
    mealTypes: [snack]
    ingredients: 24 oysters, 200 g spinach, 80 g butter, 50 g breadcrumbs, 40 g parmesan, 2 cloves garlic
    steps:
      - Cook the spinach and garlic in the butter and spoon onto the opened oysters.
      - Top with breadcrumbs and parmesan and bake at 230°C for 10 minutes.

  - name: Brunswick stew
    servings: 6
    ingredients: 500 g chicken thighs, 400 g pulled pork, 1 can butter beans, 300 g sweetcorn, 2 cans chopped tomatoes,
      1 onion, 200 ml barbecue sauce, 600 ml chicken stock
    steps:
      - Simmer the chicken and onion in the stock and shred the chicken.
      - Add everything else and cook for 1 hour.

  - name: Stromboli
    aliases: [calzone]
    bareNameReading: either
    ingredients: 500 g pizza dough, 120 g pepperoni, 120 g ham, 250 g mozzarella, 200 g pizza sauce, 1 egg
    steps:
      - Roll out the dough, layer with the sauce, pepperoni, ham and mozzarella and seal.
      - Brush with egg and bake at 210°C for 22 minutes.

  - name: Barbecue chicken pizza
    bareNameReading: either
    ingredients: 350 g chicken breast, 2 pizza bases, 150 ml barbecue sauce, 1 red onion, 250 g mozzarella
    steps:
      - Cook and slice the chicken.
      - Spread the pizza bases with the sauce, top with everything else and bake at 230°C for 12 minutes.

  - name: Egg roll in a bowl
    aliases: [egg roll bowls]
    ingredients: 500 g pork mince, 500 g cabbage, 2 carrots, 3 cloves garlic, 20 g ginger, 4 tbsp soy sauce, 2 tsp sesame oil
    steps:
      - Brown the mince with the garlic and ginger.
      - Add the shredded cabbage and carrots, soy sauce and sesame oil and fry for 5 minutes.

  - name: Tourtière
    servings: 6
    ingredients: 500 g pork mince, 300 g beef mince, 1 onion, 2 potatoes, 1 tsp allspice, 500 g shortcrust pastry, 1 egg
    steps:
      - Cook both minces with the onion and allspice and stir in the mashed potatoes.
      - Enclose in the pastry, glaze with egg and bake at 190°C for 45 minutes.

  - name: Taco pasta
    ingredients: 500 g beef mince, 350 g pasta, 3 tbsp taco seasoning, 300 g salsa, 150 g cheddar cheese
    steps:
      - Brown the mince with the seasoning.
      - Add the pasta, salsa and 700 ml water and simmer for 14 minutes.
      - Stir in the cheese.

  - name: Chicken Vesuvio
    ingredients: 900 g chicken thighs, 700 g potatoes, 6 cloves garlic, 200 ml white wine, 150 g frozen peas,
      2 tsp dried oregano, 3 tbsp olive oil
    steps:
      - Brown the chicken and potato wedges in the oil.
      - Add the garlic, oregano and wine and bake at 190°C for 35 minutes.
      - Stir in the peas.

  - name: Clams casino
    ingredients: 24 clams, 4 slices bacon, 1 red pepper, 50 g breadcrumbs, 40 g butter, 2 cloves garlic, 30 g parmesan
    steps:
      - Fry the chopped bacon, pepper and garlic in the butter and stir in the breadcrumbs and parmesan.
      - Spoon over the opened clams and bake at 220°C for 10 minutes.

  - name: Cincinnati chilli
    ingredients: 500 g beef mince, 400 g spaghetti, 400 g passata, 1 onion, 2 tsp chilli powder, 1 tsp ground cinnamon, 1 tbsp cocoa powder, 120 g cheddar cheese
    steps:
      - Simmer the mince with the passata, onion, spices and cocoa for 1 hour.
      - Serve over the spaghetti with the grated cheese.

  - name: Beer can chicken
    aliases: [beer butt chicken]
    ingredients: 1.6 kg whole chicken, 1 can beer, 1 tbsp paprika, 1 tbsp brown sugar, 1 tsp garlic powder, salt
    steps:
      - Rub the chicken with the paprika, sugar, garlic powder and salt.
      - Stand it on the half-full can of beer and roast at 190°C for 80 minutes.

  - name: Nashville hot chicken
    ingredients: 900 g chicken thighs, 300 ml buttermilk, 200 g plain flour, 1 tbsp cayenne pepper, 1 tbsp brown sugar, 500 ml vegetable oil, 80 g pickles
    steps:
      - Soak the chicken in the buttermilk for 1 hour, coat in flour and fry until cooked through.
      - Brush with the cayenne and sugar stirred into a ladle of the oil, and top with pickles.

  - name: Smothered chicken
    ingredients: 900 g chicken thighs, 2 onions, 50 g plain flour, 400 ml chicken stock, 100 ml milk, 2 tbsp vegetable oil
    steps:
      - Flour the chicken and brown it in the oil, then soften the onions.
      - Stir in the stock and milk and simmer for 30 minutes.

  - name: Cheeseburger macaroni
    aliases: [hamburger helper, cheeseburger casserole, cheeseburger pasta]
    bareNameReading: product
    ingredients: 500 g beef mince, 300 g macaroni, 1 onion, 2 tbsp tomato paste, 500 ml beef stock, 250 ml milk, 180 g cheddar cheese
    steps:
      - Brown the mince and onion and add the tomato paste, stock, milk and macaroni.
      - Simmer for 12 minutes and stir in the cheese.

  - name: Shrimp Creole
    aliases: [prawn creole]
    ingredients: 600 g prawns, 1 can chopped tomatoes, 1 onion, 1 green pepper, 2 sticks celery, 1 tbsp cajun seasoning, 300 g rice
    steps:
      - Soften the onion, pepper and celery and simmer with the tomatoes and seasoning for 20 minutes.
      - Add the prawns until pink and serve over the rice.

  - name: Salmon loaf
    ingredients: 2 cans canned salmon, 100 g breadcrumbs, 2 eggs, 120 ml milk, 1 onion, 1 lemon
    steps:
      - Mix the salmon, breadcrumbs, eggs, milk, onion and lemon juice.
      - Bake in a loaf tin at 180°C for 45 minutes.

  - name: Broiled lobster tails
    aliases: [lobster tails]
    bareNameReading: product
    ingredients: 4 lobster tails, 80 g butter, 2 cloves garlic, 1 lemon, 1 tsp paprika
    steps:
      - Split the lobster tails and brush with the butter, garlic and paprika.
      - Grill for 8 minutes and serve with lemon.

  - name: Stuffed clams
    aliases: [stuffies]
    bareNameReading: either
    ingredients: 20 clams, 100 g breadcrumbs, 1 onion, 2 cloves garlic, 60 g butter, 1 lemon
    steps:
      - Steam the clams open, chop them and mix with the breadcrumbs and the onion and garlic softened in the butter.
      - Fill the shells, bake at 200°C for 15 minutes and serve with lemon.

  - name: Tamale pie
    servings: 6
    ingredients: 600 g beef mince, 1 can chopped tomatoes, 200 g sweetcorn, 1 onion, 2 tbsp taco seasoning, 160 g cornmeal, 250 ml milk, 1 egg, 150 g cheddar cheese
    steps:
      - Brown the mince and onion and simmer with the tomatoes, corn and seasoning.
      - Top with a batter of the cornmeal, milk, egg and cheese and bake at 200°C for 25 minutes.

  - name: Chicken and biscuits
    aliases: [chicken cobbler]
    ingredients: 600 g chicken breast, 250 g self raising flour, 100 g butter, 400 ml milk, 400 ml chicken stock, 1 onion, 300 g frozen vegetables
    steps:
      - Cook the chicken and onion in some of the butter, thicken with a spoonful of the flour and simmer with the stock, vegetables and half the milk.
      - Top with a dough of the remaining flour, butter and milk and bake at 200°C for 25 minutes.

  - name: Southern tomato pie
    aliases: [tomato pie]
    servings: 6
    ingredients: 5 tomatoes, 320 g shortcrust pastry, 200 g cheddar cheese, 150 g mayonnaise, 0.5 bunch basil
    steps:
      - Bake the pastry blind and fill with salted, drained slices of tomato and the basil.
      - Spread with the cheese and mayonnaise and bake at 180°C for 30 minutes.
