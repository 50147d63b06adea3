cuisine: italian
mealTypes: [dinner]
dishes:
  - name: Spaghetti bolognese
    isEveryday: true
    aliases:
      [
        spag bol,
        spag bog,
        bolognese,
        bolognaise,
        spaghetti bolognaise,
        spaghetti with meat sauce,
        pasta bolognese,
        ragu,
      ]
    ingredients: 500 g beef mince, 400 g spaghetti, 1 onion, 1 carrot, 2 cloves garlic, 2 cans chopped tomatoes,
      2 tbsp tomato paste, 1 tsp dried oregano, 1 tbsp olive oil, 40 g parmesan
    steps:
      - Soften the chopped onion, carrot and garlic in the oil, then brown the mince.
      - Add the tomatoes, tomato paste and oregano and simmer for 30 minutes.
      - Boil the spaghetti and serve with the sauce and parmesan.

  - name: Spaghetti carbonara
    isEveryday: true
    aliases: [carbonara, pasta carbonara]
    ingredients: 400 g spaghetti, 200 g bacon, 4 eggs, 80 g parmesan, 2 cloves garlic, black pepper
    steps:
      - Boil the spaghetti while you fry the chopped bacon and garlic.
      - Beat the eggs with the parmesan and pepper.
      - Toss everything together off the heat with a splash of the cooking water.

  - name: Lasagne
    isEveryday: true
    aliases: [beef lasagne]
    bareNameReading: either
    servings: 6
    ingredients: 750 g beef mince, 250 g lasagne sheets, 1 onion, 2 cloves garlic, 2 cans chopped tomatoes,
      2 tbsp tomato paste, 50 g butter, 50 g plain flour, 600 ml milk, 200 g mozzarella, 50 g parmesan
    steps:
      - Brown the mince with the onion and garlic, add the tomatoes and tomato paste and simmer for 25 minutes.
      - Cook the butter and flour together and whisk in the milk until thick.
      - Layer both sauces with the lasagne sheets, top with mozzarella and parmesan and bake at 180°C for 45 minutes.

  - name: Spaghetti and meatballs
    isEveryday: true
    aliases: [spaghetti meatballs, meatballs and spaghetti, spaghetti with meatballs]
    ingredients:
      500 g beef mince, 400 g spaghetti, 50 g breadcrumbs, 1 egg, 2 cloves garlic, 700 g passata, 40 g parmesan,
      1 tbsp olive oil
    steps:
      - Mix the mince, breadcrumbs, egg and garlic, roll into balls and brown in the oil.
      - Add the passata and simmer for 20 minutes.
      - Serve on boiled spaghetti with parmesan.

  - name: Meatballs
    aliases: [italian meatballs, meatballs in tomato sauce]
    bareNameReading: either
    ingredients: 500 g beef mince, 50 g breadcrumbs, 1 egg, 1 onion, 2 cloves garlic, 40 g parmesan, 700 g passata,
      1 tbsp olive oil
    steps:
      - Mix the mince with the breadcrumbs, egg, grated onion, garlic and parmesan and roll into balls.
      - Brown in the oil, add the passata and simmer for 20 minutes.

  - name: Tomato pasta
    isEveryday: true
    aliases: [pasta pomodoro, spaghetti pomodoro, pasta napoletana, spaghetti napolitana]
    bareNameReading: either
    baseNames: [pasta, spaghetti, penne, linguine, rigatoni, tagliatelle, fettuccine, orzo]
    ingredients: 2 cans chopped tomatoes, 400 g pasta, 1 onion, 3 cloves garlic, 2 tbsp olive oil, 1 bunch basil,
      40 g parmesan
    steps:
      - Soften the onion and garlic in the oil, add the tomatoes and cook for 15 minutes.
      - Boil the pasta and toss it through with the basil and parmesan.

  - name: Penne arrabbiata
    isEveryday: true
    aliases: [arrabbiata, arrabiata, pasta arrabbiata]
    ingredients: 400 g penne, 2 cans chopped tomatoes, 3 cloves garlic, 1 tsp chilli flakes, 3 tbsp olive oil,
      1 bunch parsley
    steps:
      - Sizzle the garlic and chilli flakes in the oil, add the tomatoes and simmer for 15 minutes.
      - Toss with boiled penne and the parsley.

  - name: Spaghetti puttanesca
    isEveryday: true
    aliases: [puttanesca, pasta puttanesca]
    ingredients: 400 g spaghetti, 2 cans chopped tomatoes, 100 g olives, 2 tbsp capers, 30 g anchovies, 3 cloves garlic,
      0.5 tsp chilli flakes, 2 tbsp olive oil
    steps:
      - Melt the anchovies in the oil with the garlic and chilli flakes.
      - Add the tomatoes, olives and capers and simmer for 15 minutes.
      - Toss with boiled spaghetti.

  - name: Amatriciana
    aliases: [pasta amatriciana, bucatini amatriciana]
    ingredients: 400 g spaghetti, 150 g pancetta, 2 cans chopped tomatoes, 1 onion, 0.5 tsp chilli flakes, 50 g pecorino
    steps:
      - Crisp the pancetta, then soften the onion in its fat.
      - Simmer with the tomatoes and chilli flakes for 15 minutes.
      - Toss with boiled spaghetti and pecorino.

  - name: Cacio e pepe
    ingredients: 400 g spaghetti, 150 g pecorino, 2 tsp black pepper, 30 g butter
    steps:
      - Boil the spaghetti and toast the pepper in the butter.
      - Toss off the heat with the pecorino and enough cooking water to make a sauce.

  - name: Spaghetti aglio e olio
    aliases: [aglio e olio, aglio olio]
    ingredients: 400 g spaghetti, 6 cloves garlic, 100 ml olive oil, 1 tsp chilli flakes, 1 bunch parsley
    steps:
      - Cook the sliced garlic and chilli flakes gently in the oil.
      - Toss with boiled spaghetti, the parsley and a ladle of cooking water.

  - name: Fettuccine alfredo
    isEveryday: true
    aliases: [alfredo, pasta alfredo, alfredo pasta, fettuccini alfredo]
    bareNameReading: either
    ingredients: 400 g fettuccine, 60 g butter, 300 ml double cream, 100 g parmesan, 2 cloves garlic
    steps:
      - Warm the butter, garlic and cream, then melt in the parmesan.
      - Boil the fettuccine and toss it in the sauce.

  - name: Pesto pasta
    isEveryday: true
    aliases: [pasta pesto, pasta with pesto, pasta and pesto]
    bareNameReading: either
    ingredients: 400 g pasta, 150 g pesto, 250 g cherry tomatoes, 40 g parmesan
    steps:
      - Boil the pasta and keep a little of the water.
      - Toss with the pesto and halved tomatoes and top with parmesan.

  - name: Penne alla vodka
    aliases: [vodka pasta, penne vodka, pasta alla vodka, rigatoni alla vodka]
    ingredients:
      400 g penne, 1 onion, 2 cloves garlic, 120 g tomato paste, 60 ml vodka, 250 ml double cream, 50 g parmesan,
      30 g butter
    steps:
      - Soften the onion and garlic in the butter and fry the tomato paste until dark.
      - Boil off the vodka, then add the cream.
      - Toss with boiled penne and parmesan.

  - name: Pasta primavera
    isEveryday: true
    aliases: [primavera]
    ingredients: 400 g pasta, 1 courgette, 200 g asparagus, 150 g frozen peas, 1 red pepper, 2 cloves garlic, 1 lemon,
      50 g parmesan, 2 tbsp olive oil
    steps:
      - Fry the sliced vegetables and garlic in the oil until just tender.
      - Toss with boiled pasta, lemon juice and parmesan.

  - name: Pasta alla norma
    ingredients: 2 aubergines, 400 g rigatoni, 2 cans chopped tomatoes, 2 cloves garlic, 100 g ricotta, 1 bunch basil,
      4 tbsp olive oil
    steps:
      - Fry the diced aubergines in the oil until golden, add the garlic and tomatoes and simmer for 15 minutes.
      - Toss with boiled rigatoni and top with ricotta and basil.

  - name: Spaghetti vongole
    aliases: [vongole, linguine with clams, linguine with clam sauce, spaghetti alle vongole]
    ingredients: 1 kg clams, 400 g spaghetti, 3 cloves garlic, 150 ml white wine, 3 tbsp olive oil, 1 bunch parsley
    steps:
      - Fry the garlic in the oil, add the clams and wine and cover until they open, discarding any that stay shut.
      - Toss with boiled spaghetti and parsley.

  - name: Seafood pasta
    aliases: [spaghetti marinara, seafood marinara, seafood linguine]
    ingredients: 300 g prawns, 500 g mussels, 200 g squid, 400 g linguine, 1 can chopped tomatoes, 3 cloves garlic,
      125 ml white wine, 2 tbsp olive oil
    steps:
      - Simmer the garlic, oil, wine and tomatoes for 10 minutes.
      - Add the mussels, prawns and squid and cover for 5 minutes.
      - Toss with boiled linguine.

  - name: Prawn linguine
    isEveryday: true
    aliases: [prawn pasta, shrimp pasta, garlic prawn pasta]
    ingredients: 400 g prawns, 400 g linguine, 3 cloves garlic, 1 red chilli, 250 g cherry tomatoes, 1 lemon,
      3 tbsp olive oil
    steps:
      - Fry the garlic, chilli and tomatoes in the oil, then cook the prawns until pink.
      - Toss with boiled linguine and lemon juice.

  - name: Boscaiola
    aliases: [pasta boscaiola, fettuccine boscaiola]
    ingredients: 400 g fettuccine, 200 g bacon, 250 g mushrooms, 300 ml double cream, 2 cloves garlic, 40 g parmesan
    steps:
      - Fry the bacon, mushrooms and garlic, add the cream and simmer for 5 minutes.
      - Toss with boiled fettuccine and parmesan.

  - name: Tomato pasta bake
    isEveryday: true
    baseNames: [pasta bake, pasta casserole]
    ingredients: 250 g cherry tomatoes, 400 g penne, 700 g passata, 1 onion, 2 cloves garlic, 200 g cheddar cheese,
      1 tbsp olive oil
    steps:
      - Fry the onion, garlic and cherry tomatoes in the oil, add the passata and simmer for 10 minutes.
      - Mix with boiled penne, top with the cheese and bake at 200°C for 20 minutes.

  - name: Baked ziti
    aliases: [ziti]
    servings: 6
    ingredients:
      500 g beef mince, 500 g penne, 700 g passata, 1 onion, 3 cloves garlic, 250 g ricotta, 250 g mozzarella,
      50 g parmesan
    steps:
      - Brown the mince with the onion and garlic and simmer with the passata for 15 minutes.
      - Layer with boiled penne, ricotta, mozzarella and parmesan.
      - Bake at 190°C for 25 minutes.

  - name: Spinach and ricotta cannelloni
    isEveryday: true
    aliases: [cannelloni, manicotti]
    bareNameReading: either
    ingredients: 400 g spinach, 500 g ricotta, 250 g cannelloni, 700 g passata, 1 egg, 150 g mozzarella, 50 g parmesan
    steps:
      - Wilt and chop the spinach, mix with the ricotta, egg and parmesan and fill the cannelloni.
      - Cover with passata and mozzarella and bake at 180°C for 40 minutes.

  - name: Stuffed shells
    aliases: [stuffed pasta shells]
    ingredients: 250 g pasta shells, 500 g ricotta, 200 g spinach, 1 egg, 700 g passata, 200 g mozzarella, 50 g parmesan
    steps:
      - Boil the pasta shells and fill with the ricotta, wilted spinach, egg and parmesan.
      - Sit them in the passata, top with mozzarella and bake at 190°C for 30 minutes.

  - name: Gnocchi bake
    isEveryday: true
    aliases: [baked gnocchi]
    baseNames: [gnocchi]
    bareNameReading: product
    ingredients: 250 g cherry tomatoes, 750 g gnocchi, 400 g passata, 2 cloves garlic, 150 g mozzarella, 1 bunch basil,
      1 tbsp olive oil
    steps:
      - Fry the garlic and cherry tomatoes in the oil, add the passata and gnocchi and simmer for 5 minutes.
      - Top with mozzarella, grill until bubbling and add the basil.

  - name: Ravioli with sage butter
    bareNameReading: product
    baseNames: [ravioli, tortellini]
    ingredients: 1 bunch sage, 600 g ravioli, 80 g butter, 50 g parmesan
    steps:
      - Cook the sage in the butter until it smells nutty.
      - Boil the ravioli, turn it in the pan and top with parmesan.

  - name: Mushroom risotto
    isEveryday: true
    baseNames: [risotto]
    bareNameReading: either
    ingredients:
      400 g mushrooms, 320 g arborio rice, 1 onion, 2 cloves garlic, 125 ml white wine, 1.2 l vegetable stock,
      50 g butter, 60 g parmesan
    steps:
      - Fry the onion, garlic and mushrooms in half the butter, then stir in the rice and wine.
      - Add hot stock a ladle at a time for 20 minutes.
      - Beat in the parmesan and remaining butter.

  - name: Margherita pizza
    isEveryday: true
    aliases: [pizza margherita, cheese pizza]
    bareNameReading: product
    baseNames: [pizza, flatbread pizza]
    ingredients: 1 bunch basil, 500 g bread flour, 7 g yeast, 250 g passata, 300 g mozzarella, 2 tbsp olive oil, 1 tsp salt
    steps:
      - Knead the flour, yeast, salt and oil with 320 ml warm water and leave for 1 hour.
      - Stretch into rounds and top with passata, mozzarella and basil.
      - Bake at 250°C for 10 minutes.

  - name: Hawaiian pizza
    bareNameReading: product
    ingredients: 150 g ham, 1 can pineapple, 2 pizza bases, 200 g passata, 250 g mozzarella
    steps:
      - Spread the pizza bases with passata and top with mozzarella, ham and drained pineapple.
      - Bake at 230°C for 12 minutes.

  - name: Chicken parmigiana
    isEveryday: true
    aliases: [chicken parmesan, chicken parm, chicken parmi, chicken parma, parmi]
    ingredients: 600 g chicken breast, 120 g breadcrumbs, 2 eggs, 50 g plain flour, 400 g passata, 150 g mozzarella,
      50 g parmesan, 4 tbsp olive oil
    steps:
      - Flatten the chicken, coat in flour, egg and breadcrumbs and fry in the oil until golden.
      - Top with passata, mozzarella and parmesan and bake at 200°C for 15 minutes.

  - name: Aubergine parmigiana
    isEveryday: true
    aliases: [eggplant parmesan, eggplant parmigiana, eggplant parm, parmigiana, melanzane parmigiana]
    ingredients: 3 aubergines, 700 g passata, 2 cloves garlic, 250 g mozzarella, 80 g parmesan, 60 g breadcrumbs,
      4 tbsp olive oil
    steps:
      - Slice the aubergines, brush with oil and roast until soft.
      - Layer with the passata, garlic, mozzarella and parmesan.
      - Top with breadcrumbs and bake at 190°C for 35 minutes.

  - name: Chicken cacciatore
    isEveryday: true
    aliases: [cacciatore]
    ingredients: 800 g chicken thighs, 1 onion, 1 red pepper, 200 g mushrooms, 3 cloves garlic, 2 cans chopped tomatoes,
      125 ml red wine, 80 g olives, 1 tbsp olive oil, 1 baguette
    steps:
      - Brown the chicken in the oil, then soften the onion, red pepper, mushrooms and garlic.
      - Add the wine, tomatoes and olives and simmer for 40 minutes.
      - Serve with the baguette.

  - name: Chicken piccata
    aliases: [piccata]
    ingredients: 600 g chicken breast, 50 g plain flour, 2 lemons, 2 tbsp capers, 60 g butter, 200 ml chicken stock,
      1 bunch parsley
    steps:
      - Slice the chicken thinly, dust with flour and fry in half the butter until cooked.
      - Boil the stock, lemon juice and capers in the pan, swirl in the remaining butter and pour over with the parsley.

  - name: Chicken marsala
    ingredients: 600 g chicken breast, 250 g mushrooms, 180 ml marsala, 150 ml chicken stock, 50 g plain flour, 50 g butter
    steps:
      - Dust the flattened chicken with flour and brown in the butter.
      - Add the mushrooms, marsala and stock and simmer for 12 minutes.

  - name: Tuscan chicken
    isEveryday: true
    aliases: [marry me chicken]
    ingredients: 600 g chicken breast, 100 g sun-dried tomatoes, 100 g spinach, 3 cloves garlic, 250 ml double cream,
      50 g parmesan, 1 tbsp olive oil, 800 g potatoes, 1 broccoli
    steps:
      - Brown the chicken in the oil.
      - Add the garlic, tomatoes and cream and simmer for 12 minutes.
      - Stir in the spinach and parmesan.
      - Serve with the boiled potatoes and steamed broccoli.

  - name: Saltimbocca
    ingredients: 500 g veal, 100 g prosciutto, 1 bunch sage, 125 ml white wine, 50 g butter, 2 tbsp plain flour
    steps:
      - Pin prosciutto and sage to thin slices of veal and dust with flour.
      - Fry in the butter for 2 minutes a side, then boil the wine in the pan for a sauce.

  - name: Osso buco
    aliases: [osso bucco, ossobuco]
    ingredients: 1.2 kg veal shanks, 1 onion, 2 carrots, 2 sticks celery, 1 can chopped tomatoes, 250 ml white wine,
      400 ml beef stock, 1 lemon, 2 tbsp olive oil
    steps:
      - Brown the veal in the oil and soften the chopped vegetables.
      - Add the wine, tomatoes and stock, cover and cook at 160°C for 2 hours.
      - Finish with lemon zest.

  - name: Sausage and peppers
    ingredients: 8 pork sausages, 2 red peppers, 1 green pepper, 2 onions, 2 cloves garlic, 1 tsp dried oregano,
      1 tbsp olive oil
    steps:
      - Brown the sausages in the oil.
      - Add the sliced peppers, onions, garlic and oregano and cook for 20 minutes.

  - name: Pasta e ceci
    aliases: [pasta with chickpeas]
    ingredients: 2 cans chickpeas, 250 g macaroni, 3 tbsp tomato paste, 3 cloves garlic, 1 bunch rosemary, 4 tbsp olive oil
    steps:
      - Fry the garlic, rosemary and tomato paste in the oil.
      - Add the chickpeas, macaroni and 900 ml water and simmer for 15 minutes.

  - name: Pasta al limone
    aliases: [lemon pasta, lemon spaghetti]
    ingredients: 400 g spaghetti, 2 lemons, 60 g butter, 150 ml double cream, 80 g parmesan
    steps:
      - Warm the lemon zest in the butter and cream.
      - Toss with boiled spaghetti, the lemon juice and parmesan.

  - name: Sausage pasta
    isEveryday: true
    aliases: [sausage ragu]
    ingredients: 6 pork sausages, 400 g rigatoni, 1 onion, 2 cloves garlic, 2 cans chopped tomatoes, 40 g parmesan
    steps:
      - Brown the crumbled sausages with the onion and garlic and simmer with the tomatoes for 20 minutes.
      - Toss with boiled rigatoni and parmesan.

  - name: Shrimp fra diavolo
    aliases: [fra diavolo]
    ingredients: 500 g shrimp, 350 g linguine, 2 cans chopped tomatoes, 4 cloves garlic, 2 tsp chilli flakes,
      125 ml white wine, 3 tbsp olive oil
    steps:
      - Simmer the garlic, chilli flakes, oil, wine and tomatoes for 15 minutes.
      - Add the shrimp for 3 minutes and toss with boiled linguine.

  - name: Risotto alla milanese
    aliases: [saffron risotto, risotto milanese]
    ingredients: 320 g arborio rice, saffron, 1 onion, 125 ml white wine, 1.2 l chicken stock, 60 g butter, 70 g parmesan
    steps:
      - Soften the onion in half the butter and add the rice, wine and saffron.
      - Add hot stock a ladle at a time for 20 minutes and beat in the parmesan and remaining butter.

  - name: Braciole
    ingredients: 800 g flank steak, 60 g breadcrumbs, 60 g parmesan, 3 cloves garlic, 1 bunch parsley, 700 g passata
    steps:
      - Pound the steak thin, cover with the breadcrumbs, parmesan, garlic and parsley, roll and tie.
      - Brown and simmer in the passata for 90 minutes.

  - name: Porchetta
    servings: 8
    ingredients: 2.5 kg pork belly, 2 tbsp fennel seeds, 6 cloves garlic, 1 bunch rosemary, 1 tbsp salt
    steps:
      - Spread the pork with the crushed fennel seeds, garlic, rosemary and salt, roll and tie.
      - Roast at 160°C for 3 hours, then at 240°C to crisp.

  - name: Chicken scallopini
    aliases: [scallopini, scaloppine]
    ingredients: 600 g chicken breast, 50 g plain flour, 200 g mushrooms, 125 ml white wine, 1 lemon, 60 g butter
    steps:
      - Pound the chicken thin, dust with flour and fry in the butter.
      - Add the mushrooms, wine and lemon juice and simmer for 5 minutes.

  - name: Veal parmigiana
    aliases: [veal parmesan]
    ingredients: 600 g veal, 120 g breadcrumbs, 2 eggs, 400 g passata, 150 g mozzarella, 50 g parmesan, 4 tbsp olive oil
    steps:
      - Flatten the veal, coat in egg and breadcrumbs and fry in the oil.
      - Top with passata, mozzarella and parmesan and bake at 200°C for 12 minutes.

  - name: Spinach and ricotta lasagne
    aliases: [spinach lasagne]
    bareNameReading: either
    servings: 6
    ingredients: 600 g spinach, 250 g lasagne sheets, 500 g ricotta, 700 g passata, 1 egg, 250 g mozzarella, 50 g parmesan
    steps:
      - Wilt the spinach and mix with the ricotta, egg and parmesan.
      - Layer with the passata and lasagne sheets, top with mozzarella and bake at 180°C for 45 minutes.

  - name: Aubergine rollatini
    aliases: [eggplant rollatini, eggplant involtini]
    ingredients: 2 aubergines, 400 g ricotta, 1 egg, 500 g passata, 150 g mozzarella, 50 g parmesan
    steps:
      - Roast slices of aubergine and roll them around the ricotta, egg and parmesan.
      - Cover with the passata and mozzarella and bake at 190°C for 25 minutes.
