cuisine: british
mealTypes: [dinner]
dishes:
  - name: Shepherd's pie
    isEveryday: true
    aliases: [shepards pie, sheperds pie]
    ingredients: 500 g lamb mince, 1 kg potatoes, 1 onion, 2 carrots, 150 g frozen peas, 2 tbsp tomato paste,
      1 tbsp worcestershire sauce, 400 ml beef stock, 50 g butter, 80 ml milk
    steps:
      - Brown the mince with the onion and carrots, add the tomato paste, worcestershire sauce, stock and peas and simmer for 25 minutes.
      - Boil the potatoes and mash with the butter and milk.
      - Spread over the mince and bake at 200°C for 25 minutes.

  - name: Cottage pie
    isEveryday: true
    ingredients: 500 g beef mince, 1 kg potatoes, 1 onion, 2 carrots, 150 g frozen peas, 2 tbsp tomato paste,
      400 ml beef stock, 50 g butter, 80 g cheddar cheese
    steps:
      - Brown the mince with the onion and carrots and simmer with the tomato paste, stock and peas for 25 minutes.
      - Boil the potatoes and mash with the butter.
      - Spread on top, add the cheese and bake at 200°C for 25 minutes.

  - name: Fish pie
    isEveryday: true
    aliases: [fishermans pie]
    ingredients:
      400 g white fish, 200 g salmon, 150 g prawns, 1 kg potatoes, 500 ml milk, 80 g butter, 40 g plain flour,
      150 g frozen peas
    steps:
      - Boil the potatoes and mash with half the butter.
      - Make a white sauce from the remaining butter, the flour and milk and fold in the fish, salmon, prawns and peas.
      - Top with the mash and bake at 190°C for 35 minutes.

  - name: Fish and chips
    aliases: [fish n chips, battered fish]
    bareNameReading: either
    ingredients:
      600 g white fish, 1 kg potatoes, 200 g self-raising flour, 300 ml sparkling water, 750 ml vegetable oil,
      1 lemon
    steps:
      - Cut the potatoes into chips and fry in the oil until soft, then again until golden.
      - Whisk the flour and sparkling water, dip the fish and fry at 180°C for 6 minutes.
      - Serve with lemon.

  - name: Fishcakes
    isEveryday: true
    aliases: [fish cakes]
    bareNameReading: either
    ingredients: 400 g white fish, 500 g potatoes, 1 egg, 100 g breadcrumbs, 1 bunch parsley, 1 lemon, 3 tbsp vegetable oil
    steps:
      - Poach the fish and mix with the boiled, mashed potatoes, parsley and lemon zest.
      - Shape, coat in egg and breadcrumbs and fry in the oil for 4 minutes a side.

  - name: Bangers and mash
    isEveryday: true
    aliases: [sausage and mash, sausages with mash]
    ingredients: 8 pork sausages, 1 kg potatoes, 2 onions, 50 g butter, 80 ml milk, 400 ml beef stock, 1 tbsp plain flour
    steps:
      - Fry the sausages, then brown the onions in the same pan and stir in the flour and stock for gravy.
      - Boil the potatoes and mash with the butter and milk.

  - name: Toad in the hole
    isEveryday: true
    ingredients: 8 pork sausages, 140 g plain flour, 3 eggs, 300 ml milk, 2 tbsp vegetable oil
    steps:
      - Roast the sausages in the oil at 220°C for 12 minutes.
      - Whisk the flour, eggs and milk, pour into the hot tin and bake for 30 minutes.

  - name: Sausage casserole
    isEveryday: true
    aliases: [sausage stew]
    ingredients:
      8 pork sausages, 1 onion, 2 carrots, 1 can chopped tomatoes, 1 can cannellini beans, 250 ml chicken stock,
      1 tsp smoked paprika, 1 baguette
    steps:
      - Brown the sausages, then the onion and carrots.
      - Add everything else and simmer for 30 minutes.
      - Serve with the baguette.

  - name: Roast chicken
    isEveryday: true
    aliases: [roast chicken dinner, roasted chicken, roast dinner, sunday roast, roast chook]
    bareNameReading: either
    ingredients: 1 whole chicken, 1 kg potatoes, 4 carrots, 1 lemon, 4 cloves garlic, 1 bunch thyme, 50 g butter
    steps:
      - Put the lemon, garlic and thyme in the chicken and rub the skin with butter.
      - Roast with the potatoes and carrots at 190°C for 80 minutes, until the juices run clear.
      - Rest for 15 minutes.

  - name: Roast beef
    aliases: [beef roast, roast beef dinner]
    bareNameReading: either
    servings: 6
    ingredients: 1.5 kg beef roast, 1.2 kg potatoes, 6 carrots, 2 onions, 2 tbsp dijon mustard, 3 tbsp olive oil
    steps:
      - Rub the beef with mustard and sit it on the onions, with the potatoes and carrots tossed in oil.
      - Roast at 220°C for 20 minutes, then at 180°C for 45 minutes.
      - Rest before carving.

  - name: Roast lamb
    aliases: [lamb roast, roast leg of lamb, slow roast lamb]
    bareNameReading: either
    servings: 6
    ingredients: 2 kg leg of lamb, 1.2 kg potatoes, 6 cloves garlic, 1 bunch rosemary, 3 tbsp olive oil, 4 tbsp mint sauce
    steps:
      - Stud the lamb with garlic and rosemary.
      - Roast with the oiled potatoes at 180°C for 100 minutes.
      - Rest and serve with mint sauce.

  - name: Roast pork
    aliases: [pork roast, roast pork with crackling]
    bareNameReading: either
    servings: 6
    ingredients: 1.8 kg pork shoulder, 1.2 kg potatoes, 3 apples, 2 onions, 2 tbsp olive oil, 2 tsp salt
    steps:
      - Dry and score the pork rind and rub with oil and salt.
      - Roast at 230°C for 30 minutes.
      - Add the potatoes, apples and onions and cook at 170°C for 90 minutes.

  - name: Roast turkey
    aliases: [thanksgiving turkey, christmas turkey, turkey dinner, christmas dinner, thanksgiving dinner]
    bareNameReading: either
    servings: 8
    ingredients: 4.5 kg turkey, 2 kg potatoes, 125 g butter, 2 onions, 1 lemon, 1 bunch thyme, 200 g cranberry sauce
    steps:
      - Put the onions, lemon and thyme in the turkey and spread the butter over it.
      - Roast at 180°C for about 3 hours, until the thigh reaches 74°C, adding the potatoes for the last hour.
      - Rest and serve with cranberry sauce.

  - name: Glazed ham
    aliases: [baked ham, christmas ham, roast gammon, honey glazed ham]
    bareNameReading: either
    servings: 10
    ingredients: 2.5 kg ham, 120 g honey, 80 g brown sugar, 3 tbsp dijon mustard
    steps:
      - Remove the rind from the ham and score the fat.
      - Brush with the honey, sugar and mustard and bake at 180°C for 1 hour, basting often.

  - name: Beef Wellington
    servings: 6
    baseNames: [wellington, en croute]
    ingredients: 1 kg beef fillet, 400 g mushrooms, 120 g prosciutto, 500 g puff pastry, 2 tbsp dijon mustard, 1 egg
    steps:
      - Sear the beef and brush with mustard, then fry the minced mushrooms until dry.
      - Wrap in the mushrooms, prosciutto and pastry and glaze with egg.
      - Bake at 200°C for 35 minutes.

  - name: Beef stew
    isEveryday: true
    aliases: [beef casserole]
    baseNames: [stew, hotpot]
    bareNameReading: either
    ingredients: 800 g stewing beef, 600 g potatoes, 3 carrots, 1 onion, 2 sticks celery, 2 tbsp tomato paste,
      2 tbsp plain flour, 750 ml beef stock, 2 tbsp vegetable oil
    steps:
      - Toss the beef in the flour and brown in the oil.
      - Add the chopped vegetables, tomato paste and stock.
      - Cover and simmer until tender, up to 2 hours.

  - name: Stew and dumplings
    aliases: [beef stew and dumplings]
    ingredients: 800 g stewing beef, 3 carrots, 2 onions, 750 ml beef stock, 150 g self-raising flour, 70 g butter
    steps:
      - Brown the beef and simmer with the carrots, onions and stock for 2 hours.
      - Rub the butter into the flour, bind with water and roll into balls.
      - Cook them on top, covered, for 20 minutes.

  - name: Irish stew
    aliases: [lamb stew, scouse, cawl]
    bareNameReading: either
    ingredients: 800 g lamb shoulder, 800 g potatoes, 3 carrots, 2 onions, 750 ml chicken stock, 1 bunch thyme
    steps:
      - Brown the diced lamb and add the onions, carrots, thyme and stock.
      - Simmer for 1 hour, add the potatoes and cook for 40 minutes more.

  - name: Lancashire hotpot
    aliases: [lamb hotpot]
    bareNameReading: either
    ingredients:
      800 g lamb shoulder, 900 g potatoes, 2 onions, 2 carrots, 500 ml chicken stock, 1 tbsp worcestershire sauce,
      40 g butter
    steps:
      - Brown the lamb with the onions and carrots and add the stock and worcestershire sauce.
      - Cover with sliced potatoes and butter.
      - Bake at 170°C for 2 hours, uncovered at the end.

  - name: Steak and ale pie
    aliases: [steak pie, beef and ale pie, beef and guinness pie]
    bareNameReading: either
    ingredients: 800 g stewing beef, 2 onions, 200 g mushrooms, 400 ml ale, 250 ml beef stock, 2 tbsp plain flour,
      375 g puff pastry, 1 egg
    steps:
      - Brown the floured beef with the onions and mushrooms and simmer in the ale and stock for 2 hours.
      - Cool, cover with pastry and glaze with egg.
      - Bake at 200°C for 30 minutes.

  - name: Steak and kidney pie
    bareNameReading: either
    ingredients:
      700 g stewing beef, 200 g lamb kidneys, 1 onion, 500 ml beef stock, 2 tbsp plain flour, 375 g puff pastry,
      1 egg
    steps:
      - Brown the floured beef and kidneys with the onion and simmer in the stock for 2 hours.
      - Cool, cover with pastry, glaze with egg and bake at 200°C for 30 minutes.

  - name: Chicken and leek pie
    isEveryday: true
    bareNameReading: either
    ingredients:
      600 g chicken thighs, 2 leeks, 40 g butter, 2 tbsp plain flour, 300 ml chicken stock, 150 ml double cream,
      375 g puff pastry, 1 egg
    steps:
      - Cook the chicken and leeks in the butter, stir in the flour, stock and cream and simmer until thick.
      - Cover with pastry, glaze with egg and bake at 200°C for 30 minutes.

  - name: Cornish pasties
    aliases: [pasties]
    bareNameReading: product
    ingredients: 400 g beef steak, 300 g potatoes, 150 g swede, 1 onion, 500 g shortcrust pastry, 1 egg
    steps:
      - Dice the steak and vegetables and pile on rounds of pastry.
      - Fold, crimp and glaze with egg.
      - Bake at 180°C for 50 minutes.

  - name: Chicken casserole
    isEveryday: true
    aliases: [chicken stew]
    baseNames: [casserole]
    ingredients: 800 g chicken thighs, 1 onion, 3 carrots, 500 g potatoes, 2 tbsp plain flour, 500 ml chicken stock,
      1 tsp dried thyme, 1 tbsp olive oil
    steps:
      - Brown the chicken and onion in the oil and stir in the flour.
      - Add the carrots, potatoes, thyme and stock, cover and bake at 180°C for 1 hour.

  - name: Hunter's chicken
    bareNameReading: either
    ingredients: 600 g chicken breast, 150 g bacon, 150 ml barbecue sauce, 120 g cheddar cheese
    steps:
      - Wrap the chicken in bacon and bake at 200°C for 25 minutes.
      - Top with the barbecue sauce and cheese and bake for 10 minutes more.

  - name: Liver and onions
    aliases: [liver and bacon]
    ingredients: 500 g liver, 2 onions, 120 g bacon, 2 tbsp plain flour, 300 ml beef stock, 30 g butter
    steps:
      - Fry the bacon and onions in the butter.
      - Dust the liver with flour, brown it briefly, add the stock and simmer for 5 minutes.

  - name: Mince and tatties
    aliases: [savoury mince, mince and potatoes]
    ingredients: 500 g beef mince, 1 kg potatoes, 1 onion, 2 carrots, 150 g frozen peas, 400 ml beef stock,
      1 tbsp plain flour
    steps:
      - Brown the mince with the onion and carrots, add the flour, stock and peas and simmer for 30 minutes.
      - Serve with the boiled potatoes.

  - name: Corned beef hash
    baseNames: [hash]
    bareNameReading: either
    ingredients: 340 g corned beef, 800 g potatoes, 1 onion, 4 eggs, 2 tbsp vegetable oil
    steps:
      - Parboil the diced potatoes and fry in the oil with the onion until crisp.
      - Add the corned beef, heat through and top with fried eggs.

  - name: Kedgeree
    ingredients: 400 g smoked haddock, 300 g basmati rice, 4 eggs, 1 onion, 1 tbsp curry powder, 40 g butter, 1 bunch parsley
    steps:
      - Poach the haddock and boil the eggs.
      - Soften the onion in the butter with the curry powder, add the rice and 600 ml poaching water and cover for 12 minutes.
      - Fold in the haddock, eggs and parsley.

  - name: Jacket potatoes
    isEveryday: true
    aliases: [baked potatoes, jacket spuds, loaded baked potatoes]
    mealTypes: [lunch, dinner]
    ingredients: 4 potatoes, 40 g butter, 120 g cheddar cheese, 120 g sour cream, 1 tbsp olive oil
    steps:
      - Rub the potatoes with oil and bake at 200°C for 70 minutes.
      - Split and fill with the butter, cheese and sour cream.

  - name: Steak and chips
    isEveryday: true
    aliases: [steak frites, steak and fries, steak dinner]
    ingredients: 800 g beef steak, 1 kg potatoes, 3 tbsp vegetable oil, 40 g butter, 2 cloves garlic
    steps:
      - Cut the potatoes into chips, toss in oil and bake at 220°C for 40 minutes.
      - Fry the steak for 3 minutes a side, baste with butter and garlic and rest.

  - name: Ham, egg and chips
    aliases: [gammon and chips, gammon egg and chips, egg and chips]
    ingredients: 500 g ham, 4 eggs, 800 g oven chips, 1 tbsp vegetable oil
    steps:
      - Bake the chips.
      - Fry the ham and eggs in the oil and serve together.

  - name: Braised lamb shanks
    aliases: [slow cooked lamb shanks]
    bareNameReading: either
    ingredients: 4 lamb shanks, 1 onion, 2 carrots, 3 cloves garlic, 250 ml red wine, 1 can chopped tomatoes,
      400 ml beef stock, 1 bunch rosemary
    steps:
      - Brown the lamb shanks, then the onion, carrots and garlic.
      - Add everything else, cover and cook at 160°C for 3 hours.

  - name: Chicken traybake
    isEveryday: true
    aliases: [sheet pan chicken]
    baseNames: [traybake, tray bake, sheet pan dinner]
    ingredients: 800 g chicken thighs, 700 g potatoes, 2 red peppers, 2 red onions, 2 tsp smoked paprika, 3 tbsp olive oil
    steps:
      - Toss the chicken and chopped vegetables with the oil and paprika.
      - Roast on one tray at 200°C for 45 minutes.

  - name: Nut roast
    aliases: [nut loaf]
    servings: 6
    ingredients: 250 g mixed nuts, 200 g mushrooms, 1 onion, 1 carrot, 120 g breadcrumbs, 3 eggs, 100 g cheddar cheese
    steps:
      - Fry the finely chopped onion, carrot and mushrooms.
      - Mix with everything else, press into a loaf tin and bake at 180°C for 50 minutes.

  - name: Chicken pie
    bareNameReading: either
    baseNames: [pie]
    ingredients:
      600 g chicken thighs, 1 onion, 40 g butter, 2 tbsp plain flour, 300 ml chicken stock, 120 ml double cream,
      375 g puff pastry, 1 egg
    steps:
      - Cook the chicken and onion in the butter, stir in the flour, stock and cream and simmer until thick.
      - Cover with pastry, glaze with egg and bake at 200°C for 30 minutes.

  - name: Haggis, neeps and tatties
    aliases: [haggis neeps tatties]
    ingredients: 700 g haggis, 800 g potatoes, 700 g swede, 80 g butter
    steps:
      - Heat the haggis through.
      - Boil the potatoes and swede and mash each with butter.

  - name: Coddle
    aliases: [dublin coddle]
    ingredients: 8 pork sausages, 200 g bacon, 900 g potatoes, 2 onions, 500 ml chicken stock
    steps:
      - Brown the sausages and bacon and layer with the potatoes and onions.
      - Add the stock, cover and cook at 160°C for 2 hours.

  - name: Cheese and onion pie
    bareNameReading: either
    servings: 6
    ingredients: 350 g cheddar cheese, 3 onions, 400 g potatoes, 500 g shortcrust pastry, 1 egg
    steps:
      - Boil the sliced potatoes and onions, drain and mix with the cheese.
      - Enclose in the pastry, glaze with egg and bake at 190°C for 40 minutes.

  - name: Oxtail stew
    aliases: [braised oxtail]
    ingredients: 1.5 kg oxtail, 2 onions, 3 carrots, 1 can butter beans, 2 tbsp tomato paste, 750 ml beef stock,
      1 bunch thyme
    steps:
      - Brown the oxtail, onions and carrots.
      - Simmer with the tomato paste, stock and thyme for 3 hours and add the beans.

  - name: Stovies
    ingredients: 1 kg potatoes, 400 g roast beef slices, 2 onions, 300 ml beef stock, 30 g butter
    steps:
      - Soften the onions in the butter and add the sliced potatoes and stock.
      - Simmer for 35 minutes and stir in the beef.
