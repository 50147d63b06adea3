mealTypes: [side]
dishes:
  - name: Mashed potatoes
    aliases: [mash, mashed potato and gravy]
    bareNameReading: either
    ingredients: 1 kg potatoes, 60 g butter, 120 ml milk, salt
    steps:
      - Boil the potatoes in salted water until tender and drain.
      - Mash with the butter and warm milk.

  - name: Roast potatoes
    aliases: [roasties, roasted potatoes]
    bareNameReading: either
    ingredients: 1.2 kg potatoes, 5 tbsp olive oil, 1 bunch rosemary, salt
    steps:
      - Parboil the potatoes and shake to roughen them.
      - Roast in the hot oil with rosemary and salt at 210°C for 50 minutes.

  - name: Potato wedges
    aliases: [wedges, french fries, fries, chips, home fries]
    bareNameReading: product
    ingredients: 1 kg potatoes, 3 tbsp olive oil, 2 tsp paprika, salt
    steps:
      - Cut the potatoes and toss with the oil, paprika and salt.
      - Bake at 220°C for 40 minutes, turning once.

  - name: Sweet potato fries
    aliases: [sweet potato wedges, sweet potato chips]
    bareNameReading: product
    ingredients: 900 g sweet potatoes, 3 tbsp olive oil, 1 tsp smoked paprika, salt
    steps:
      - Cut the sweet potatoes into sticks and toss with the oil, paprika and salt.
      - Bake at 220°C for 30 minutes.

  - name: Potato gratin
    aliases:
      [
        dauphinoise potatoes,
        potato dauphinoise,
        scalloped potatoes,
        potato bake,
        au gratin potatoes,
        potatoes au gratin,
      ]
    bareNameReading: either
    servings: 6
    baseNames: [gratin, bake]
    ingredients: 1.2 kg potatoes, 400 ml double cream, 200 ml milk, 2 cloves garlic, 150 g cheddar cheese
    steps:
      - Slice the potatoes thinly and layer with the garlic, cream and milk.
      - Top with the cheese and bake at 170°C until tender, about 1 hour.

  - name: Twice-baked potatoes
    aliases: [potato skins, loaded potato skins]
    ingredients: 4 potatoes, 120 g bacon, 120 g cheddar cheese, 120 g sour cream, 3 spring onions
    steps:
      - Bake the potatoes at 200°C for 1 hour and mash the insides with the sour cream, fried bacon and spring onions.
      - Refill, top with cheese and bake for 15 minutes.

  - name: Hash brown casserole
    aliases: [funeral potatoes, cheesy potatoes]
    servings: 8
    ingredients: 900 g hash browns, 1 can cream of chicken soup, 300 g sour cream, 250 g cheddar cheese, 1 onion, 60 g butter
    steps:
      - Mix everything together.
      - Bake at 180°C for 50 minutes.

  - name: Latkes
    aliases: [potato pancakes, rosti, potato rosti]
    bareNameReading: either
    ingredients: 900 g potatoes, 1 onion, 2 eggs, 3 tbsp plain flour, 120 ml vegetable oil
    steps:
      - Grate and squeeze the potatoes and onion and mix with the eggs and flour.
      - Fry spoonfuls in the oil until crisp.

  - name: Colcannon
    ingredients: 900 g potatoes, 350 g cabbage, 4 spring onions, 70 g butter, 120 ml milk
    steps:
      - Boil the potatoes and mash with the milk.
      - Fry the cabbage and spring onions in the butter and fold in.

  - name: Patatas bravas
    ingredients: 900 g potatoes, 300 g passata, 2 tsp smoked paprika, 2 cloves garlic, 4 tbsp mayonnaise, 4 tbsp olive oil
    steps:
      - Roast the cubed potatoes in the oil at 220°C for 40 minutes.
      - Simmer the passata with the garlic and paprika and spoon over with the mayonnaise.

  - name: Poutine
    ingredients: 900 g oven chips, 250 g mozzarella, 400 ml gravy
    steps:
      - Bake the chips.
      - Scatter with the torn mozzarella and pour over the hot gravy.

  - name: Sweet potato casserole
    aliases: [candied yams]
    servings: 8
    ingredients: 1.5 kg sweet potatoes, 100 g brown sugar, 80 g butter, 2 eggs, 100 g pecans, 150 g marshmallows
    steps:
      - Boil the sweet potatoes and mash with the sugar, butter and eggs.
      - Top with pecans and marshmallows and bake at 180°C for 25 minutes.

  - name: Green bean casserole
    servings: 6
    ingredients: 700 g green beans, 1 can cream of mushroom soup, 120 ml milk, 100 g fried onions
    steps:
      - Blanch the beans and mix with the soup and milk.
      - Bake at 180°C for 25 minutes, adding the fried onions for the last 5.

  - name: Corn casserole
    aliases: [corn pudding]
    servings: 6
    ingredients: 350 g sweetcorn, 1 can creamed corn, 120 g cornmeal, 2 eggs, 200 g sour cream, 80 g butter
    steps:
      - Melt the butter and stir everything together.
      - Bake at 180°C for 45 minutes.

  - name: Broccoli casserole
    aliases: [broccoli rice casserole, broccoli cheese casserole]
    servings: 6
    ingredients: 700 g broccoli, 150 g rice, 1 can cream of mushroom soup, 200 g cheddar cheese, 1 onion
    steps:
      - Boil the rice and broccoli and mix with the softened onion, soup and half the cheese.
      - Top with the rest and bake at 180°C for 30 minutes.

  - name: Cauliflower cheese
    bareNameReading: either
    ingredients: 1 cauliflower, 200 g cheddar cheese, 500 ml milk, 40 g butter, 40 g plain flour
    steps:
      - Parboil the cauliflower.
      - Make a white sauce from the butter, flour and milk, melt in the cheese and pour over.
      - Bake at 200°C for 25 minutes.

  - name: Roast vegetables
    aliases: [roasted vegetables, roast veggies, roasted veggies, roast veg, roasted veg]
    bareNameReading: either
    ingredients: 400 g pumpkin, 3 carrots, 2 red peppers, 2 courgettes, 2 red onions, 4 tbsp olive oil
    steps:
      - Cut the vegetables into chunks and toss in the oil.
      - Roast at 210°C for 40 minutes.

  - name: Glazed carrots
    aliases: [honey glazed carrots, honey carrots, copper pennies]
    ingredients: 700 g carrots, 30 g butter, 2 tbsp honey
    steps:
      - Simmer the carrots until almost tender and drain.
      - Toss over the heat with the butter and honey.

  - name: Creamed spinach
    bareNameReading: either
    ingredients: 600 g spinach, 200 ml double cream, 1 onion, 30 g butter, 40 g parmesan
    steps:
      - Soften the onion in the butter and wilt in the spinach.
      - Simmer with the cream until thick and add the parmesan.

  - name: Braised red cabbage
    bareNameReading: either
    servings: 6
    ingredients: 900 g red cabbage, 2 apples, 1 onion, 4 tbsp red wine vinegar, 3 tbsp brown sugar, 30 g butter
    steps:
      - Shred the cabbage, apples and onion.
      - Cook covered with everything else over low heat for 90 minutes.

  - name: Boston baked beans
    aliases: [baked beans]
    bareNameReading: product
    servings: 6
    ingredients: 3 cans cannellini beans, 150 g bacon, 1 onion, 80 g molasses, 120 ml ketchup, 2 tsp dijon mustard
    steps:
      - Fry the bacon and onion and stir in everything else.
      - Bake at 160°C for 1 hour.

  - name: Elote
    aliases: [mexican street corn, street corn]
    ingredients: 4 corn on the cob, 4 tbsp mayonnaise, 80 g feta, 1 tsp chilli powder, 1 lime
    steps:
      - Grill the corn until charred.
      - Coat with mayonnaise, crumbled feta, chilli powder and lime juice.

  - name: Rice pilaf
    aliases: [pilaf, pilau rice, pilau]
    bareNameReading: either
    ingredients: 300 g basmati rice, 1 onion, 30 g butter, 600 ml vegetable stock, 0.5 tsp turmeric
    steps:
      - Soften the onion in the butter and stir in the rice and turmeric.
      - Add the stock, cover and cook for 15 minutes.

  - name: Mexican rice
    aliases: [spanish rice]
    bareNameReading: either
    ingredients: 280 g rice, 1 onion, 2 cloves garlic, 200 g passata, 450 ml chicken stock, 1 tsp ground cumin,
      2 tbsp vegetable oil
    steps:
      - Toast the rice in the oil with the onion and garlic.
      - Add the passata, stock and cumin, cover and cook for 18 minutes.

  - name: Rice and peas
    aliases: [rice and beans, black beans and rice]
    ingredients: 300 g rice, 1 can kidney beans, 1 can coconut milk, 3 spring onions, 1 tsp dried thyme
    steps:
      - Bring everything to a boil with 250 ml water.
      - Cover and cook gently for 20 minutes.

  - name: Yorkshire puddings
    aliases: [yorkies, popovers]
    bareNameReading: product
    ingredients: 140 g plain flour, 4 eggs, 200 ml milk, 4 tbsp vegetable oil
    steps:
      - Whisk the flour, eggs and milk.
      - Pour into tins of very hot oil and bake at 230°C for 22 minutes.

  - name: Stuffing
    aliases: [sage and onion stuffing, bread stuffing]
    bareNameReading: product
    servings: 8
    ingredients: 500 g bread, 2 onions, 3 sticks celery, 1 bunch sage, 100 g butter, 450 ml chicken stock, 2 eggs
    steps:
      - Soften the onions and celery in the butter.
      - Mix with the cubed bread, sage, stock and eggs and bake at 180°C for 40 minutes.

  - name: Garlic bread
    bareNameReading: product
    ingredients: 1 baguette, 90 g butter, 4 cloves garlic, 1 bunch parsley
    steps:
      - Mash the butter with the garlic and parsley and spread into slits in the baguette.
      - Bake at 200°C for 12 minutes.

  - name: Onion rings
    bareNameReading: product
    ingredients: 2 onions, 150 g self-raising flour, 220 ml sparkling water, 750 ml vegetable oil
    steps:
      - Whisk the flour and sparkling water.
      - Dip rings of onion and fry in the oil for 3 minutes.

  - name: Bruschetta
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 5 tomatoes, 1 baguette, 2 cloves garlic, 1 bunch basil, 3 tbsp olive oil
    steps:
      - Toast slices of baguette and rub with garlic.
      - Top with the diced tomatoes, basil and oil.

  - name: Devilled eggs
    aliases: [deviled eggs]
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 6 eggs, 3 tbsp mayonnaise, 1 tsp dijon mustard, 0.5 tsp paprika
    steps:
      - Hard-boil and halve the eggs.
      - Mash the yolks with the mayonnaise and mustard, refill and dust with paprika.

  - name: Stuffed mushrooms
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 500 g mushrooms, 150 g cream cheese, 40 g breadcrumbs, 40 g parmesan, 2 cloves garlic
    steps:
      - Fry the chopped mushroom stalks with the garlic and mix with everything else.
      - Fill the caps and bake at 190°C for 20 minutes.

  - name: Jalapeño poppers
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 10 jalapenos, 200 g cream cheese, 100 g cheddar cheese, 150 g bacon
    steps:
      - Halve the jalapenos and fill with both cheeses.
      - Wrap in bacon and bake at 200°C for 20 minutes.

  - name: Pigs in blankets
    aliases: [pigs in a blanket]
    bareNameReading: product
    mealTypes: [snack]
    ingredients: 8 pork sausages, 200 g bacon
    steps:
      - Halve the sausages and wrap each piece in bacon.
      - Bake at 190°C for 30 minutes.

  - name: Arancini
    aliases: [risotto balls]
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 250 g arborio rice, 750 ml vegetable stock, 125 g mozzarella, 50 g parmesan, 2 eggs, 120 g breadcrumbs,
      750 ml vegetable oil
    steps:
      - Cook the rice in the stock, add the parmesan and chill.
      - Shape around cubes of mozzarella, coat in egg and breadcrumbs and fry in the oil.

  - name: Mashed pumpkin
    baseNames: [mashed, smashed]
    ingredients: 1 kg pumpkin, 50 g butter, 60 ml milk, salt
    steps:
      - Boil the pumpkin in salted water until tender and drain.
      - Crush with the butter and milk.

  - name: Succotash
    ingredients: 400 g sweetcorn, 1 can butter beans, 1 red pepper, 1 onion, 40 g butter
    steps:
      - Soften the onion and red pepper in the butter.
      - Add the sweetcorn and beans and cook for 8 minutes.

  - name: Hush puppies
    bareNameReading: either
    servings: 6
    ingredients: 220 g cornmeal, 90 g self-raising flour, 1 egg, 240 ml buttermilk, 1 onion, 600 ml vegetable oil
    steps:
      - Mix the cornmeal, flour, egg, buttermilk and grated onion.
      - Fry spoonfuls in the oil for 3 minutes.

  - name: Fried green tomatoes
    ingredients: 4 green tomatoes, 120 g cornmeal, 60 g plain flour, 2 eggs, 150 ml vegetable oil
    steps:
      - Slice the tomatoes and coat in flour, egg and cornmeal.
      - Fry in the oil for 3 minutes a side.

  - name: Fried okra
    bareNameReading: either
    ingredients: 450 g okra, 150 g cornmeal, 150 ml buttermilk, 300 ml vegetable oil
    steps:
      - Dip the sliced okra in buttermilk, then cornmeal.
      - Fry in the oil until golden.

  - name: Fried pickles
    mealTypes: [snack]
    ingredients: 350 g pickles, 130 g plain flour, 150 ml buttermilk, 1 tsp paprika, 500 ml vegetable oil
    steps:
      - Dry the sliced pickles and dip in buttermilk, then the flour and paprika.
      - Fry in the oil for 2 minutes.

  - name: Southern collard greens
    aliases: [collard greens, southern greens]
    bareNameReading: product
    servings: 6
    ingredients: 900 g collard greens, 200 g bacon, 1 onion, 600 ml chicken stock, 2 tbsp apple cider vinegar
    steps:
      - Fry the bacon and onion.
      - Add the greens and stock, simmer for 50 minutes and add the vinegar.

  - name: Green beans almondine
    aliases: [green beans amandine]
    ingredients: 500 g green beans, 50 g flaked almonds, 40 g butter, 1 lemon
    steps:
      - Blanch the beans.
      - Toast the almonds in the butter and toss with the beans and lemon juice.

  - name: Creamed corn
    bareNameReading: product
    ingredients: 600 g sweetcorn, 200 ml double cream, 30 g butter, 1 tbsp sugar, 1 tbsp plain flour
    steps:
      - Cook the sweetcorn in the butter and stir in the flour and sugar.
      - Simmer with the cream until thick.

  - name: Squash casserole
    aliases: [yellow squash casserole]
    servings: 6
    ingredients: 900 g yellow squash, 1 onion, 2 eggs, 150 g cheddar cheese, 150 g sour cream, 100 g crackers, 50 g butter
    steps:
      - Soften the squash and onion in the butter and mix with the eggs, cheese and sour cream.
      - Top with crushed crackers and bake at 180°C for 30 minutes.

  - name: Cheese grits
    aliases: [cheesy grits]
    ingredients: 180 g grits, 150 g cheddar cheese, 400 ml milk, 40 g butter
    steps:
      - Simmer the grits in the milk and 500 ml water until thick.
      - Stir in the butter and cheese.

  - name: Cornbread dressing
    aliases: [cornbread stuffing]
    servings: 8
    ingredients: 700 g cornbread, 2 onions, 3 sticks celery, 100 g butter, 3 eggs, 700 ml chicken stock, 1 bunch sage
    steps:
      - Soften the onions and celery in the butter.
      - Mix with the crumbled cornbread, eggs, stock and sage and bake at 180°C for 45 minutes.

  - name: Refried beans
    bareNameReading: product
    ingredients: 2 cans pinto beans, 1 onion, 2 cloves garlic, 1 tsp ground cumin, 3 tbsp vegetable oil
    steps:
      - Fry the onion, garlic and cumin in the oil.
      - Add the beans and some of their liquid and mash as they cook.

  - name: Hasselback potatoes
    ingredients: 8 potatoes, 60 g butter, 2 cloves garlic, 1 bunch thyme
    steps:
      - Slice the potatoes almost through and brush with the melted butter, garlic and thyme.
      - Bake at 210°C for 55 minutes.

  - name: German potato salad
    ingredients: 900 g potatoes, 150 g bacon, 1 onion, 80 ml apple cider vinegar, 1 tbsp sugar, 2 tsp dijon mustard
    steps:
      - Boil and slice the potatoes.
      - Fry the bacon and onion, add the vinegar, sugar and mustard and toss with the warm potatoes.

  - name: Coconut rice
    bareNameReading: either
    ingredients: 300 g jasmine rice, 1 can coconut milk, salt
    steps:
      - Bring the rice, coconut milk, salt and 180 ml water to a boil.
      - Cover and cook gently for 15 minutes.

  - name: Cilantro lime rice
    aliases: [coriander lime rice]
    ingredients: 300 g rice, 2 limes, 1 bunch coriander, 20 g butter
    steps:
      - Boil the rice.
      - Fold in the butter, lime juice and chopped coriander.

  - name: Spätzle
    bareNameReading: either
    ingredients: 300 g plain flour, 4 eggs, 120 ml milk, 50 g butter
    steps:
      - Beat the flour, eggs and milk and press through a colander into boiling water.
      - Drain and fry in the butter.

  - name: Mozzarella sticks
    bareNameReading: product
    mealTypes: [snack]
    ingredients: 350 g mozzarella, 120 g breadcrumbs, 2 eggs, 40 g plain flour, 500 ml vegetable oil
    steps:
      - Coat sticks of mozzarella twice in flour, egg and breadcrumbs and freeze.
      - Fry in the oil for 90 seconds.

  - name: Sausage balls
    servings: 8
    mealTypes: [snack]
    ingredients: 450 g sausage meat, 240 g self-raising flour, 350 g cheddar cheese, 60 ml milk
    steps:
      - Knead everything together and roll into balls.
      - Bake at 180°C for 22 minutes.

  - name: Baked brie
    aliases: [baked camembert, brie en croute]
    servings: 6
    mealTypes: [snack]
    ingredients: 250 g brie, 250 g puff pastry, 3 tbsp cranberry sauce, 1 egg
    steps:
      - Top the brie with the cranberry sauce and wrap in the pastry.
      - Glaze with egg and bake at 200°C for 25 minutes.

  - name: Cheese ball
    bareNameReading: either
    servings: 10
    mealTypes: [snack]
    ingredients: 450 g cream cheese, 220 g cheddar cheese, 3 spring onions, 100 g pecans
    steps:
      - Beat both cheeses with the spring onions and chill.
      - Shape into a ball and roll in the chopped pecans.

  - name: Roasted spaghetti squash
    aliases: [spaghetti squash]
    bareNameReading: product
    ingredients: 1 spaghetti squash, 2 tbsp olive oil, 40 g parmesan, salt
    steps:
      - Halve the squash, rub with the oil and salt and roast cut side down at 200°C for 45 minutes.
      - Rake into strands and add the parmesan.

  - name: Chicken liver pâté
    aliases: [liver pate]
    bareNameReading: product
    servings: 8
    mealTypes: [snack]
    ingredients: 450 g chicken livers, 180 g butter, 2 shallots, 50 ml brandy, 1 bunch thyme
    steps:
      - Fry the shallots, thyme and livers in a little of the butter until cooked through and boil off the brandy.
      - Blend with the remaining butter and chill.

  - name: Buttered corn on the cob
    aliases: [corn on the cob]
    bareNameReading: product
    ingredients: 4 corn on the cob, 50 g butter, salt
    steps:
      - Boil the corn for 6 minutes.
      - Serve with the butter and salt.

  - name: Spoon bread
    aliases: [spoonbread]
    servings: 6
    ingredients: 150 g cornmeal, 700 ml milk, 3 eggs, 50 g butter, 2 tsp baking powder
    steps:
      - Cook the cornmeal in the milk until thick and beat in the butter, eggs and baking powder.
      - Bake at 190°C for 35 minutes.

  - name: Southern black-eyed peas
    aliases: [black eyed peas]
    bareNameReading: product
    servings: 6
    ingredients: 450 g black eyed beans, 4 slices bacon, 1 onion, 2 cloves garlic, 1 l chicken stock
    steps:
      - Fry the bacon, onion and garlic.
      - Add the soaked beans and the stock and simmer for 1 hour.

  - name: Cauliflower rice
    bareNameReading: product
    ingredients: 1 cauliflower, 1 tbsp olive oil, 1 clove garlic, salt
    steps:
      - Grate the cauliflower.
      - Fry it with the garlic in the oil for 5 minutes.

  - name: Caponata
    bareNameReading: either
    ingredients: 2 aubergines, 1 can chopped tomatoes, 1 onion, 2 sticks celery, 80 g green olives, 2 tbsp capers, 3 tbsp red wine vinegar, 4 tbsp olive oil
    steps:
      - Fry the aubergines, onion and celery in the oil.
      - Simmer with the tomatoes, olives, capers and vinegar for 20 minutes.

  - name: Creamy polenta
    aliases: [polenta]
    bareNameReading: product
    ingredients: 200 g polenta, 500 ml milk, 50 g butter, 50 g parmesan
    steps:
      - Whisk the polenta into the simmering milk and 500 ml water and cook for 25 minutes.
      - Stir in the butter and parmesan.

  - name: Bubble and squeak
    bareNameReading: either
    ingredients: 700 g potatoes, 300 g cabbage, 1 onion, 40 g butter
    steps:
      - Boil and crush the potatoes and mix with the cooked cabbage and onion.
      - Fry in the butter until crisp on both sides.

  - name: Oyster dressing
    aliases: [oyster stuffing]
    servings: 8
    ingredients: 24 oysters, 500 g bread, 1 onion, 3 sticks celery, 100 g butter, 2 eggs, 400 ml chicken stock
    steps:
      - Soften the onion and celery in the butter and mix with the cubed bread, oysters, eggs and stock.
      - Bake at 180°C for 45 minutes.

  - name: Pickled beetroot
    aliases: [pickled beets]
    bareNameReading: product
    servings: 8
    ingredients: 900 g beetroot, 250 ml apple cider vinegar, 120 g sugar, salt
    steps:
      - Boil, peel and slice the beetroot.
      - Cover with the hot vinegar, sugar and salt and chill overnight.

  - name: Harvard beets
    ingredients: 600 g beetroot, 80 g sugar, 80 ml white vinegar, 1 tbsp cornflour, 30 g butter
    steps:
      - Boil, peel and slice the beetroot.
      - Thicken the sugar, vinegar and cornflour over the heat and stir in the beetroot and butter.

  - name: Creamed peas
    ingredients: 450 g frozen peas, 250 ml milk, 30 g butter, 20 g plain flour
    steps:
      - Make a sauce of the butter, flour and milk.
      - Add the peas and simmer for 4 minutes.

  - name: Fried apples
    aliases: [cinnamon apples]
    ingredients: 4 apples, 50 g butter, 60 g brown sugar, 1 tsp ground cinnamon
    steps:
      - Fry the sliced apples in the butter until tender.
      - Add the sugar and cinnamon and cook until syrupy.
