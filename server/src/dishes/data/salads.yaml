mealTypes: [lunch]
dishes:
  - name: Caesar salad
    isEveryday: true
    bareNameReading: either
    ingredients: 2 romaine lettuce, 60 g parmesan, 80 g croutons, 20 g anchovies, 5 tbsp mayonnaise, 1 lemon, 1 clove garlic
    steps:
      - Mash the anchovies and garlic into the mayonnaise and lemon juice.
      - Toss with the lettuce, croutons and parmesan.

  - name: Greek salad
    isEveryday: true
    bareNameReading: either
    ingredients: 5 tomatoes, 1 cucumber, 1 red onion, 200 g feta, 100 g olives, 1 tsp dried oregano, 4 tbsp olive oil,
      1 tbsp red wine vinegar
    steps:
      - Cut the tomatoes, cucumber and onion into chunks.
      - Add the olives and feta and dress with the oil, vinegar and oregano.

  - name: Garden salad
    aliases: [green salad, side salad, tossed salad]
    bareNameReading: product
    mealTypes: [side]
    baseNames: [salad]
    ingredients: 250 g cherry tomatoes, 1 lettuce, 1 cucumber, 1 red onion, 3 tbsp olive oil, 1 tbsp red wine vinegar
    steps:
      - Prepare the tomatoes, lettuce, cucumber and onion, cooking anything that is not eaten raw.
      - Toss with the oil and vinegar.

  - name: Cobb salad
    ingredients:
      400 g chicken breast, 150 g bacon, 4 eggs, 2 avocados, 2 tomatoes, 100 g blue cheese, 1 romaine lettuce,
      4 tbsp olive oil, 2 tbsp red wine vinegar
    steps:
      - Cook the chicken and bacon and hard-boil the eggs.
      - Chop everything, arrange in rows on the lettuce and dress with the oil and vinegar.

  - name: Salade niçoise
    aliases: [nicoise salad, tuna nicoise]
    ingredients: 320 g canned tuna, 4 eggs, 400 g potatoes, 200 g green beans, 3 tomatoes, 80 g olives, 1 lettuce,
      4 tbsp olive oil, 1 tbsp red wine vinegar
    steps:
      - Boil the potatoes, beans and eggs and cool them.
      - Arrange on the lettuce with the tuna, tomatoes and olives and dress with the oil and vinegar.

  - name: Caprese salad
    aliases: [caprese]
    ingredients: 5 tomatoes, 250 g mozzarella, 1 bunch basil, 3 tbsp olive oil, 1 tbsp balsamic vinegar
    steps:
      - Slice the tomatoes and mozzarella and overlap with the basil.
      - Drizzle with the oil and vinegar.

  - name: Waldorf salad
    mealTypes: [side]
    ingredients: 3 apples, 3 sticks celery, 150 g grapes, 80 g walnuts, 5 tbsp mayonnaise, 1 lemon
    steps:
      - Chop the apples, celery and walnuts and halve the grapes.
      - Toss with the mayonnaise and lemon juice.

  - name: Potato salad
    bareNameReading: product
    mealTypes: [side]
    ingredients: 900 g potatoes, 150 g mayonnaise, 3 eggs, 2 sticks celery, 4 spring onions, 2 tsp dijon mustard
    steps:
      - Boil the potatoes and eggs, cool and chop.
      - Fold with the mayonnaise, mustard, celery and spring onions.

  - name: Pasta salad
    isEveryday: true
    aliases: [italian pasta salad]
    bareNameReading: either
    ingredients:
      350 g pasta, 250 g cherry tomatoes, 1 cucumber, 1 red pepper, 80 g olives, 150 g feta, 5 tbsp olive oil,
      2 tbsp red wine vinegar
    steps:
      - Boil the pasta and rinse it cold.
      - Toss with the chopped vegetables, olives, feta, oil and vinegar.

  - name: Macaroni salad
    bareNameReading: either
    mealTypes: [side]
    ingredients: 300 g macaroni, 180 g mayonnaise, 2 sticks celery, 1 red pepper, 1 red onion, 1 tbsp white vinegar
    steps:
      - Boil the macaroni and rinse it cold.
      - Mix with the diced vegetables, mayonnaise and vinegar and chill.

  - name: Coleslaw
    aliases: [slaw, cole slaw]
    bareNameReading: product
    mealTypes: [side]
    ingredients: 450 g cabbage, 2 carrots, 1 onion, 150 g mayonnaise, 1 tbsp apple cider vinegar
    steps:
      - Shred the cabbage, carrots and onion.
      - Toss with the mayonnaise and vinegar and chill.

  - name: Chicken salad
    aliases: [chicken salad sandwiches]
    bareNameReading: either
    ingredients: 500 g chicken breast, 150 g mayonnaise, 2 sticks celery, 3 spring onions, 1 lemon, 1 lettuce
    steps:
      - Poach, cool and dice the chicken.
      - Mix with the mayonnaise, celery, spring onions and lemon juice and serve on the lettuce.

  - name: Tuna salad
    isEveryday: true
    bareNameReading: either
    ingredients: 400 g canned tuna, 100 g mayonnaise, 2 sticks celery, 1 red onion, 1 lemon, 1 lettuce
    steps:
      - Mix the drained tuna with the mayonnaise, chopped celery, onion and lemon juice.
      - Serve on the lettuce.

  - name: Egg salad
    aliases: [egg mayo, egg mayonnaise]
    bareNameReading: either
    ingredients: 8 eggs, 5 tbsp mayonnaise, 2 tsp dijon mustard, 1 bunch chives
    steps:
      - Hard-boil, cool and chop the eggs.
      - Mix with the mayonnaise, mustard and chives.

  - name: Coronation chicken
    bareNameReading: either
    ingredients: 500 g chicken breast, 120 g mayonnaise, 2 tbsp mango chutney, 1 tbsp curry powder, 40 g sultanas
    steps:
      - Poach, cool and dice the chicken.
      - Fold with everything else.

  - name: Taco salad
    mealTypes: [lunch, dinner]
    ingredients:
      500 g beef mince, 2 tbsp taco seasoning, 1 lettuce, 3 tomatoes, 1 can black beans, 120 g cheddar cheese,
      120 g tortilla chips, 150 g salsa
    steps:
      - Brown the mince with the seasoning.
      - Pile on the lettuce with the tomatoes, beans, cheese, tortilla chips and salsa.

  - name: Thai beef salad
    mealTypes: [lunch, dinner]
    ingredients:
      500 g beef steak, 1 cucumber, 250 g cherry tomatoes, 1 red onion, 1 bunch mint, 2 limes, 2 tbsp fish sauce,
      1 red chilli
    steps:
      - Sear the steak, rest it and slice thinly.
      - Toss with the vegetables and mint, dressed with the lime juice, fish sauce and chilli.

  - name: Noodle salad
    aliases: [asian noodle salad, vermicelli salad]
    bareNameReading: either
    ingredients: 250 g rice noodles, 250 g cabbage, 2 carrots, 1 cucumber, 3 tbsp soy sauce, 1 tbsp sesame oil, 1 lime
    steps:
      - Soak the noodles and rinse them cold.
      - Toss with the shredded vegetables, soy sauce, sesame oil and lime juice.

  - name: Tabbouleh
    aliases: [tabouli, tabouleh]
    bareNameReading: either
    mealTypes: [side]
    ingredients: 100 g bulgur wheat, 2 bunches parsley, 1 bunch mint, 4 tomatoes, 4 spring onions, 2 lemons, 4 tbsp olive oil
    steps:
      - Soak the bulgur in boiling water and cool.
      - Toss with the finely chopped herbs, tomatoes and spring onions, lemon juice and oil.

  - name: Couscous salad
    isEveryday: true
    bareNameReading: either
    ingredients: 250 g couscous, 1 cucumber, 250 g cherry tomatoes, 150 g feta, 1 bunch parsley, 1 lemon, 3 tbsp olive oil
    steps:
      - Soak the couscous in boiling water, fluff and cool.
      - Toss with everything else, chopped.

  - name: Quinoa salad
    isEveryday: true
    bareNameReading: either
    ingredients: 220 g quinoa, 1 can chickpeas, 1 cucumber, 1 red pepper, 1 bunch parsley, 1 lemon, 3 tbsp olive oil
    steps:
      - Boil the quinoa and cool.
      - Toss with the chickpeas, chopped vegetables, parsley, lemon juice and oil.

  - name: Three-bean salad
    aliases: [bean salad]
    bareNameReading: either
    mealTypes: [side]
    ingredients: 1 can kidney beans, 1 can chickpeas, 250 g green beans, 1 red onion, 4 tbsp apple cider vinegar,
      3 tbsp olive oil, 1 tbsp sugar
    steps:
      - Blanch the green beans.
      - Toss with everything else and chill for 2 hours.

  - name: Broccoli salad
    bareNameReading: either
    mealTypes: [side]
    ingredients: 600 g broccoli, 120 g bacon, 1 red onion, 60 g raisins, 40 g sunflower seeds, 150 g mayonnaise,
      1 tbsp apple cider vinegar
    steps:
      - Crisp the bacon and chop the broccoli and onion finely.
      - Toss with everything else and chill.

  - name: Cucumber salad
    mealTypes: [side]
    ingredients: 2 cucumbers, 1 red onion, 4 tbsp white vinegar, 1 tbsp sugar, 1 bunch dill
    steps:
      - Slice the cucumbers and onion thinly.
      - Toss with the vinegar, sugar and dill and chill.

  - name: Panzanella
    ingredients: 6 tomatoes, 300 g bread, 1 cucumber, 1 red onion, 1 bunch basil, 5 tbsp olive oil, 2 tbsp red wine vinegar
    steps:
      - Toast chunks of the bread.
      - Toss with the chopped vegetables, basil, oil and vinegar and leave for 20 minutes.

  - name: Fattoush
    ingredients: 2 pita bread, 1 romaine lettuce, 3 tomatoes, 1 cucumber, 1 bunch mint, 1 lemon, 2 tsp sumac,
      4 tbsp olive oil
    steps:
      - Toast the pita bread and break it up.
      - Toss with the chopped vegetables, mint, lemon juice, sumac and oil.

  - name: Fruit salad
    isEveryday: true
    bareNameReading: either
    mealTypes: [breakfast, dessert]
    ingredients: 250 g strawberries, 200 g grapes, 2 oranges, 2 apples, 2 kiwi fruit, 2 bananas
    steps:
      - Cut the fruit into bite-sized pieces.
      - Toss with the juice from the oranges.

  - name: Prawn cocktail
    bareNameReading: either
    mealTypes: [snack]
    ingredients: 400 g prawns, 5 tbsp mayonnaise, 2 tbsp ketchup, 1 lemon, 1 lettuce
    steps:
      - Cook and chill the prawns.
      - Mix the mayonnaise, ketchup and lemon juice and spoon over the prawns on shredded lettuce.

  - name: Ceviche
    aliases: [kokoda, ika mata]
    ingredients: 500 g white fish, 6 limes, 1 red onion, 2 tomatoes, 1 red chilli, 1 bunch coriander
    steps:
      - Dice sashimi-grade fish and chill it in the lime juice for 30 minutes.
      - Toss with the chopped onion, tomatoes, chilli and coriander.

  - name: Wedge salad
    mealTypes: [side]
    ingredients: 1 iceberg lettuce, 120 g bacon, 200 g cherry tomatoes, 80 g blue cheese, 150 ml blue cheese dressing
    steps:
      - Quarter the lettuce and crisp the bacon.
      - Top with the dressing, bacon, tomatoes and blue cheese.

  - name: Seven-layer salad
    aliases: [7 layer salad]
    servings: 8
    mealTypes: [side]
    ingredients: 1 iceberg lettuce, 300 g frozen peas, 5 eggs, 250 g bacon, 1 red onion, 200 g cheddar cheese,
      300 g mayonnaise
    steps:
      - Hard-boil the eggs and crisp the bacon.
      - Layer everything in a bowl, ending with mayonnaise and cheese, and chill.

  - name: Chinese chicken salad
    aliases: [asian chicken salad]
    ingredients: 450 g chicken breast, 450 g cabbage, 2 carrots, 2 mandarins, 50 g flaked almonds, 3 tbsp soy sauce,
      3 tbsp rice vinegar, 1 tbsp sesame oil
    steps:
      - Poach and shred the chicken.
      - Toss with the shredded vegetables, mandarins and almonds in the soy sauce, vinegar and sesame oil.

  - name: Antipasto salad
    bareNameReading: either
    ingredients: 150 g salami, 200 g mozzarella, 100 g olives, 180 g artichoke hearts, 250 g cherry tomatoes,
      1 romaine lettuce, 100 ml italian dressing
    steps:
      - Chop everything and toss with the dressing.

  - name: Watermelon and feta salad
    aliases: [watermelon salad]
    mealTypes: [side]
    ingredients: 900 g watermelon, 150 g feta, 1 bunch mint, 1 lime, 2 tbsp olive oil
    steps:
      - Cube the watermelon.
      - Toss with the feta, mint, lime juice and oil.

  - name: Papaya salad
    aliases: [som tam, green papaya salad]
    ingredients: 1 papaya, 150 g cherry tomatoes, 100 g green beans, 40 g peanuts, 2 limes, 2 tbsp fish sauce, 2 red chillies
    steps:
      - Shred the unripe papaya.
      - Bruise with everything else in a mortar.

  - name: Ambrosia salad
    servings: 8
    mealTypes: [dessert]
    ingredients: 1 can pineapple, 4 mandarins, 150 g marshmallows, 80 g desiccated coconut, 250 g sour cream
    steps:
      - Fold everything together and chill for 3 hours.

  - name: Ham salad
    bareNameReading: either
    ingredients: 400 g ham, 120 g mayonnaise, 2 sticks celery, 2 tbsp relish, 1 tsp dijon mustard
    steps:
      - Chop the ham and celery finely.
      - Stir in the mayonnaise, relish and mustard.

  - name: Chef's salad
    ingredients: 1 lettuce, 150 g ham, 150 g sliced turkey, 4 eggs, 120 g cheddar cheese, 2 tomatoes, 120 ml ranch dressing
    steps:
      - Boil the eggs for 9 minutes.
      - Arrange everything in strips over the lettuce and add the dressing.
