cuisine: mexican
mealTypes: [dinner]
dishes:
  - name: Beef tacos
    isEveryday: true
    baseNames: [tacos]
    ingredients: 500 g beef mince, 12 taco shells, 2 tbsp taco seasoning, 1 onion, 1 lettuce, 2 tomatoes,
      120 g cheddar cheese, 150 g sour cream
    steps:
      - Cook the mince with the onion, seasoning and a splash of water.
      - Fill the warm taco shells and top with lettuce, tomatoes, cheese and sour cream.

  - name: Fish tacos
    isEveryday: true
    aliases: [baja fish tacos]
    ingredients: 600 g white fish, 12 corn tortillas, 300 g red cabbage, 2 limes, 1 avocado, 120 g sour cream,
      2 tsp smoked paprika, 1 tbsp vegetable oil
    steps:
      - Rub the fish with paprika and fry in the oil for 3 minutes a side.
      - Flake into warm tortillas with shredded cabbage, avocado, sour cream and lime.

  - name: Tacos al pastor
    aliases: [al pastor]
    ingredients: 700 g pork shoulder, 1 can pineapple, 2 tbsp chipotle paste, 1 onion, 12 corn tortillas, 1 bunch coriander
    steps:
      - Marinate the sliced pork in the chipotle paste and pineapple juice, then sear it with the pineapple.
      - Serve in the tortillas with onion and coriander.

  - name: Birria tacos
    aliases: [birria, barbacoa]
    servings: 6
    ingredients: 1.2 kg beef chuck, 3 tbsp chipotle paste, 1 can chopped tomatoes, 2 onions, 4 cloves garlic,
      2 tsp ground cumin, 600 ml beef stock, 18 corn tortillas, 200 g mozzarella
    steps:
      - Simmer the beef with the chipotle paste, tomatoes, onions, garlic, cumin and stock for 3 hours and shred it.
      - Fry in the tortillas with the mozzarella and dip in the broth.

  - name: Carnitas
    aliases: [pork carnitas]
    servings: 6
    ingredients: 1.5 kg pork shoulder, 2 oranges, 1 onion, 4 cloves garlic, 2 tsp ground cumin, 2 tsp dried oregano,
      18 corn tortillas
    steps:
      - Cook the pork covered with the orange juice, onion, garlic and spices at 150°C for 4 hours.
      - Shred, crisp in a pan and serve in the tortillas.

  - name: Carne asada
    ingredients: 800 g beef steak, 2 limes, 1 orange, 4 cloves garlic, 1 bunch coriander, 2 tsp ground cumin, 8 tortillas
    steps:
      - Marinate the steak in the citrus juice, garlic, coriander and cumin for 2 hours.
      - Grill over high heat, slice thinly and serve in the tortillas.

  - name: Chicken fajitas
    isEveryday: true
    baseNames: [fajitas]
    ingredients:
      600 g chicken breast, 8 tortillas, 2 red peppers, 1 green pepper, 1 onion, 2 tbsp fajita seasoning, 1 lime,
      150 g sour cream, 2 tbsp vegetable oil
    steps:
      - Sear the sliced chicken, peppers and onion in the oil with the seasoning.
      - Squeeze in the lime and serve in warm tortillas with sour cream.

  - name: Chicken enchiladas
    isEveryday: true
    aliases: [enchilada casserole]
    baseNames: [enchiladas]
    ingredients: 500 g chicken breast, 8 tortillas, 450 g enchilada sauce, 1 onion, 200 g cheddar cheese, 150 g sour cream
    steps:
      - Cook the chicken with the onion and a third of the sauce and roll up in the tortillas.
      - Cover with the remaining sauce and the cheese and bake at 190°C for 20 minutes.
      - Serve with sour cream.

  - name: Beef burritos
    isEveryday: true
    baseNames: [burritos, chimichangas]
    bareNameReading: either
    ingredients: 500 g beef mince, 4 tortillas, 150 g rice, 1 can black beans, 2 tbsp taco seasoning, 200 g salsa,
      120 g cheddar cheese
    steps:
      - Cook the mince with the seasoning and beans and boil the rice.
      - Roll up in the tortillas with the salsa and cheese and toast in a pan.

  - name: Chicken burrito bowls
    isEveryday: true
    baseNames: [burrito bowls, taco bowls]
    ingredients: 500 g chicken breast, 280 g rice, 1 can black beans, 200 g sweetcorn, 200 g salsa, 2 avocados, 1 lime,
      2 tbsp taco seasoning
    steps:
      - Fry the chicken with the seasoning and boil the rice.
      - Serve in bowls with the beans, sweetcorn, salsa, avocados and lime.

  - name: Quesadillas
    isEveryday: true
    aliases: [cheese quesadillas]
    mealTypes: [lunch, dinner]
    ingredients: 300 g cheddar cheese, 8 tortillas, 4 spring onions, 200 g salsa
    steps:
      - Sandwich the cheese and spring onions between the tortillas.
      - Toast in a dry pan for 3 minutes a side and serve with salsa.

  - name: Nachos
    isEveryday: true
    aliases: [loaded nachos]
    ingredients:
      300 g tortilla chips, 400 g beef mince, 1 can kidney beans, 250 g salsa, 200 g cheddar cheese, 1 avocado,
      150 g sour cream
    steps:
      - Brown the mince and simmer with the beans and salsa.
      - Spoon over the tortilla chips, add the cheese and bake at 200°C for 10 minutes.
      - Top with avocado and sour cream.

  - name: Chicken tostadas
    aliases: [chicken tinga]
    baseNames: [tostadas]
    ingredients:
      500 g chicken breast, 8 corn tortillas, 1 can refried beans, 1 can chopped tomatoes, 1 tbsp chipotle paste,
      1 lettuce, 100 g feta, 3 tbsp vegetable oil
    steps:
      - Simmer the chicken in the tomatoes and chipotle paste and shred it.
      - Fry the tortillas crisp in the oil and top with the beans, chicken, lettuce and feta.

  - name: Chicken taquitos
    bareNameReading: either
    baseNames: [taquitos, flautas]
    ingredients: 450 g chicken breast, 12 corn tortillas, 120 g cream cheese, 120 g salsa, 120 g cheddar cheese,
      2 tbsp vegetable oil
    steps:
      - Cook and shred the chicken and mix with the cream cheese, salsa and cheddar.
      - Roll tightly in the tortillas, brush with oil and bake at 220°C for 15 minutes.

  - name: Taco casserole
    aliases: [taco bake, taco pie]
    servings: 6
    ingredients: 700 g beef mince, 3 tbsp taco seasoning, 1 can black beans, 400 g salsa, 200 g tortilla chips,
      250 g cheddar cheese
    steps:
      - Brown the mince with the seasoning and add the beans and salsa.
      - Layer with the tortilla chips and cheese and bake at 180°C for 25 minutes.

  - name: Chile verde
    aliases: [pork chile verde, green chile stew, pork green chili]
    servings: 6
    ingredients:
      1.2 kg pork shoulder, 450 g salsa verde, 1 onion, 3 green chillies, 3 cloves garlic, 2 tsp ground cumin,
      400 ml chicken stock
    steps:
      - Brown the diced pork with the onion, chillies, garlic and cumin.
      - Add the salsa verde and stock and simmer for 2 hours.

  - name: Arroz con pollo
    ingredients: 800 g chicken thighs, 300 g rice, 1 onion, 1 red pepper, 3 cloves garlic, 1 can chopped tomatoes,
      500 ml chicken stock, 150 g frozen peas, 1 tsp ground cumin
    steps:
      - Brown the chicken, then the onion, red pepper, garlic and cumin.
      - Add the rice, tomatoes, stock and peas and cover for 25 minutes.

  - name: Picadillo
    ingredients:
      500 g beef mince, 2 potatoes, 1 onion, 1 can chopped tomatoes, 60 g olives, 40 g raisins, 2 tsp ground cumin,
      300 g rice
    steps:
      - Brown the mince with the onion and cumin.
      - Add the diced potatoes, tomatoes, olives and raisins, simmer for 25 minutes and serve on boiled rice.

  - name: Beef empanadas
    bareNameReading: either
    baseNames: [empanadas]
    ingredients: 400 g beef mince, 500 g shortcrust pastry, 1 onion, 60 g olives, 2 tsp ground cumin, 2 tsp paprika, 1 egg
    steps:
      - Cook the mince with the onion, olives and spices and cool.
      - Fold into rounds of pastry, glaze with egg and bake at 200°C for 25 minutes.

  - name: Chicken tacos
    isEveryday: true
    ingredients: 600 g chicken thighs, 12 tortillas, 2 tbsp taco seasoning, 1 lettuce, 200 g salsa, 1 avocado,
      120 g cheddar cheese, 1 lime
    steps:
      - Fry the sliced chicken with the seasoning.
      - Serve in warm tortillas with lettuce, salsa, avocado, cheese and lime.

  - name: Chiles rellenos
    aliases: [chile relleno casserole]
    ingredients: 8 poblano peppers, 300 g cheddar cheese, 4 eggs, 60 g plain flour, 400 g salsa, 400 ml vegetable oil
    steps:
      - Char and peel the peppers, fill with cheese and dust with flour.
      - Dip in the whisked eggs, fry in the oil and serve with warm salsa.

  - name: Chicken mole
    aliases: [mole poblano]
    bareNameReading: either
    ingredients: 900 g chicken thighs, 1 onion, 3 tbsp chipotle paste, 1 can chopped tomatoes, 50 g almonds,
      50 g dark chocolate, 1 tsp ground cinnamon, 300 g rice
    steps:
      - Simmer the onion, chipotle paste, tomatoes, almonds and cinnamon, then blend with the chocolate.
      - Cook the chicken in the sauce for 35 minutes and serve with boiled rice.

  - name: Ropa vieja
    servings: 6
    ingredients:
      1 kg flank steak, 2 red peppers, 2 onions, 4 cloves garlic, 2 cans chopped tomatoes, 2 tsp ground cumin,
      80 g olives, 400 g rice
    steps:
      - Simmer the steak with the peppers, onions, garlic, tomatoes and cumin for 3 hours.
      - Shred, add the olives and serve with boiled rice.

  - name: Carne guisada
    ingredients:
      800 g stewing beef, 1 onion, 1 green pepper, 1 can chopped tomatoes, 2 tsp ground cumin, 400 ml beef stock,
      8 tortillas
    steps:
      - Brown the beef with the onion and green pepper.
      - Simmer with the tomatoes, cumin and stock for 2 hours and serve with the tortillas.

  - name: Lomo saltado
    ingredients:
      600 g beef steak, 2 red onions, 3 tomatoes, 3 tbsp soy sauce, 2 tbsp red wine vinegar, 500 g oven chips,
      250 g rice
    steps:
      - Bake the chips and boil the rice.
      - Sear strips of beef with the onions and tomatoes, add the soy sauce and vinegar and toss with the chips.

  - name: Feijoada
    servings: 6
    ingredients: 3 cans black beans, 600 g pork shoulder, 250 g chorizo, 150 g bacon, 2 onions, 4 cloves garlic, 400 g rice
    steps:
      - Brown the pork, chorizo and bacon with the onions and garlic.
      - Simmer in water for 90 minutes, add the beans for 30 and serve with boiled rice.

  - name: Arepas
    bareNameReading: either
    mealTypes: [lunch]
    ingredients: 320 g cornmeal, 150 g mozzarella, 1 can black beans, 1 avocado, 2 tbsp vegetable oil
    steps:
      - Mix precooked cornmeal with 500 ml warm water, shape into rounds and fry in the oil for 6 minutes a side.
      - Split and fill with the mozzarella, beans and avocado.

  - name: Salsa chicken
    ingredients: 700 g chicken breast, 1 jar salsa, 2 tbsp taco seasoning, 120 g cheddar cheese
    steps:
      - Season the chicken and cover with the salsa.
      - Bake at 190°C for 25 minutes, adding the cheese for the last 5.

  - name: Pupusas
    bareNameReading: either
    ingredients: 300 g masa harina, 200 g mozzarella, 1 can refried beans, 300 g cabbage, 4 tbsp white vinegar
    steps:
      - Make a dough of the masa and 400 ml water, fill with the cheese and beans and flatten.
      - Cook on a griddle and serve with the cabbage tossed in the vinegar.

  - name: Pernil
    servings: 8
    ingredients: 2.5 kg pork shoulder, 10 cloves garlic, 1 tbsp dried oregano, 2 oranges, 3 tbsp olive oil, salt
    steps:
      - Rub the pork with the garlic, oregano, orange juice, oil and salt and leave overnight.
      - Roast at 160°C for 5 hours.

  - name: Arroz con gandules
    servings: 6
    ingredients: 400 g rice, 1 can pigeon peas, 120 g ham, 1 onion, 1 green pepper, 3 cloves garlic, 200 g passata
    steps:
      - Fry the ham, onion, pepper and garlic and add the passata, peas, rice and 700 ml water.
      - Cover and cook for 25 minutes.
