mealTypes: [drink]
dishes:
  - name: Lemonade
    bareNameReading: product
    ingredients: 6 lemons, 180 g sugar
    steps:
      - Dissolve the sugar in 250 ml hot water.
      - Add the lemon juice and 1 litre of cold water.

  - name: Hot chocolate
    aliases: [hot cocoa]
    bareNameReading: product
    ingredients: 1 l milk, 120 g dark chocolate, 2 tbsp cocoa powder, 2 tbsp sugar
    steps:
      - Warm the milk with the cocoa and sugar.
      - Whisk in the chocolate until melted.

  - name: Strawberry milkshake
    bareNameReading: product
    baseNames: [milkshake]
    ingredients: 300 g strawberries, 500 ml ice cream, 500 ml milk
    steps:
      - Blend the strawberries with the ice cream and milk.

  - name: Mango lassi
    aliases: [lassi]
    bareNameReading: product
    ingredients: 2 mangoes, 500 g plain yoghurt, 250 ml milk, 2 tbsp sugar
    steps:
      - Blend everything until smooth and chill.

  - name: Eggnog
    bareNameReading: product
    servings: 6
    ingredients: 6 eggs, 600 ml milk, 250 ml double cream, 120 g sugar, 0.5 tsp nutmeg
    steps:
      - Whisk the egg yolks with the sugar, then heat gently with the milk and cream to 71°C.
      - Add the nutmeg and chill.

  - name: Mulled wine
    bareNameReading: product
    servings: 6
    ingredients: 750 ml red wine, 2 oranges, 60 g sugar, 2 cinnamon sticks, 2 star anise
    steps:
      - Warm everything for 20 minutes without boiling.

  - name: Sangria
    bareNameReading: product
    servings: 6
    ingredients: 750 ml red wine, 2 oranges, 1 apple, 80 ml brandy, 400 ml sparkling water
    steps:
      - Chill the sliced fruit in the wine and brandy for 2 hours.
      - Top up with sparkling water.

  - name: Margaritas
    bareNameReading: either
    ingredients: 200 ml tequila, 100 ml orange liqueur, 5 limes, salt
    steps:
      - Shake the tequila, liqueur and lime juice with ice.
      - Strain into glasses rimmed with salt.

  - name: Mojitos
    bareNameReading: either
    ingredients: 200 ml rum, 4 limes, 1 bunch mint, 3 tbsp sugar, 500 ml sparkling water
    steps:
      - Crush the mint with the lime juice and sugar.
      - Add ice, the rum and sparkling water.

  - name: Horchata
    bareNameReading: product
    servings: 6
    ingredients: 200 g white rice, 500 ml milk, 120 g sugar, 2 cinnamon sticks, 1 tsp vanilla extract
    steps:
      - Blend the rice and cinnamon with 1 l water and soak overnight.
      - Strain and stir in the milk, sugar and vanilla.

  - name: Piña coladas
    bareNameReading: product
    ingredients: 400 ml pineapple juice, 200 ml coconut cream, 200 ml white rum, 400 g ice
    steps:
      - Blend the juice, coconut cream, rum and ice until smooth.

  - name: Sweet tea
    aliases: [iced tea]
    bareNameReading: product
    servings: 8
    ingredients: 6 tea bags, 150 g sugar, 1 lemon
    steps:
      - Steep the tea bags in 2 l hot water for 5 minutes and stir in the sugar.
      - Chill and serve with lemon.
