mealTypes: [dessert]
dishes:
  - name: Vanilla cake
    aliases: [birthday cake, butter cake, yellow cake]
    bareNameReading: product
    servings: 10
    baseNames: [cake, loaf cake, bundt cake, layer cake, sheet cake]
    ingredients: 2 tsp vanilla extract, 250 g self-raising flour, 220 g butter, 220 g caster sugar, 4 eggs, 80 ml milk
    steps:
      - Cream the butter and sugar and beat in the eggs.
      - Fold in the flour, milk and vanilla.
      - Bake at 180°C for 45 minutes.

  - name: Chocolate cake
    aliases: [mud cake, chocolate mud cake, chocolate fudge cake, devils food cake]
    bareNameReading: product
    servings: 10
    ingredients: 70 g cocoa powder, 200 g dark chocolate, 250 g plain flour, 300 g caster sugar, 3 eggs, 180 g butter,
      250 ml milk, 2 tsp baking powder, 200 ml double cream
    steps:
      - Beat the cocoa, flour, sugar and baking powder with the eggs, melted butter and milk.
      - Bake at 180°C for 45 minutes.
      - Melt the chocolate into the hot cream, cool and spread on top.

  - name: Victoria sponge
    aliases: [sponge cake, victoria sandwich]
    bareNameReading: either
    servings: 8
    ingredients: 200 g self-raising flour, 200 g butter, 200 g caster sugar, 4 eggs, 150 g strawberry jam,
      200 ml double cream
    steps:
      - Cream the butter and sugar, beat in the eggs and fold in the flour.
      - Bake in two tins at 180°C for 22 minutes.
      - Fill with jam and whipped cream.

  - name: Carrot cake
    bareNameReading: either
    servings: 12
    ingredients: 350 g carrots, 280 g plain flour, 280 g brown sugar, 4 eggs, 240 ml vegetable oil, 2 tsp baking powder,
      2 tsp ground cinnamon, 100 g walnuts, 250 g cream cheese, 200 g icing sugar
    steps:
      - Beat the oil, brown sugar and eggs and fold in the flour, baking powder, cinnamon, grated carrots and walnuts.
      - Bake at 180°C for 50 minutes.
      - Ice with the cream cheese beaten with icing sugar.

  - name: Lemon drizzle cake
    aliases: [lemon drizzle, lemon cake, lemon loaf]
    bareNameReading: either
    servings: 10
    ingredients: 3 lemons, 220 g self-raising flour, 220 g butter, 300 g caster sugar, 4 eggs
    steps:
      - Beat the butter, three quarters of the sugar, the eggs, flour and lemon zest and bake at 180°C for 45 minutes.
      - Pour over the juice mixed with the remaining sugar.

  - name: Red velvet cake
    aliases: [red velvet cupcakes, red velvet]
    bareNameReading: either
    servings: 12
    ingredients: 300 g plain flour, 2 tbsp cocoa powder, 300 g caster sugar, 2 eggs, 240 ml buttermilk, 200 g butter,
      1 tbsp food colouring, 1 tsp baking soda, 350 g cream cheese, 300 g icing sugar
    steps:
      - Cream the butter and caster sugar, then add the eggs, buttermilk, red colouring, flour, cocoa and baking soda.
      - Bake in two tins at 180°C for 28 minutes.
      - Ice with the cream cheese beaten with icing sugar.

  - name: Pound cake
    aliases: [madeira cake]
    bareNameReading: product
    servings: 10
    ingredients: 230 g butter, 230 g sugar, 4 eggs, 230 g plain flour, 2 tsp vanilla extract
    steps:
      - Cream the butter and sugar, beat in the eggs and vanilla and fold in the flour.
      - Bake at 165°C for 65 minutes.

  - name: Coffee cake
    aliases: [crumb cake, cinnamon coffee cake]
    bareNameReading: either
    servings: 12
    ingredients: 320 g plain flour, 200 g butter, 280 g brown sugar, 2 eggs, 240 g sour cream, 2 tsp baking powder,
      1 tbsp ground cinnamon
    steps:
      - Rub a quarter of the flour, butter and sugar with the cinnamon for a topping.
      - Beat the rest with the eggs, sour cream and baking powder, scatter over the topping and bake at 180°C for 40 minutes.

  - name: Pineapple upside-down cake
    aliases: [upside down cake]
    bareNameReading: either
    servings: 8
    ingredients: 1 can pineapple, 180 g self-raising flour, 200 g butter, 220 g brown sugar, 3 eggs
    steps:
      - Spread a quarter of the butter and sugar in a tin and lay in the pineapple.
      - Beat the rest with the eggs and flour, spread on top and bake at 180°C for 40 minutes.
      - Turn out warm.

  - name: Angel food cake
    bareNameReading: either
    servings: 10
    ingredients: 12 eggs, 300 g caster sugar, 125 g plain flour, 1.5 tsp cream of tartar, 1 tsp vanilla extract
    steps:
      - Whisk the egg whites with the cream of tartar, sugar and vanilla to peaks and fold in the flour.
      - Bake in an ungreased tube tin at 170°C for 40 minutes and cool upside down.

  - name: Tres leches cake
    aliases: [tres leches]
    servings: 12
    ingredients: 5 eggs, 200 g sugar, 150 g self-raising flour, 1 can condensed milk, 1 can evaporated milk,
      400 ml double cream
    steps:
      - Whisk the eggs and sugar until thick, fold in the flour and bake at 180°C for 28 minutes.
      - Soak with both milks and a little cream, chill and top with the rest, whipped.

  - name: Black Forest cake
    aliases: [black forest gateau]
    bareNameReading: either
    servings: 12
    ingredients:
      1 jar cherries, 50 g cocoa powder, 180 g self-raising flour, 220 g caster sugar, 6 eggs, 500 ml double cream,
      100 g dark chocolate
    steps:
      - Whisk the eggs and sugar until thick, fold in the flour and cocoa and bake in two tins at 180°C for 25 minutes.
      - Layer with the cherries and whipped cream and cover with grated chocolate.

  - name: Fruit cake
    aliases: [christmas cake, fruitcake]
    bareNameReading: product
    servings: 16
    ingredients: 900 g mixed dried fruit, 250 g butter, 220 g brown sugar, 4 eggs, 280 g plain flour, 2 tsp mixed spice,
      120 ml brandy
    steps:
      - Soak the fruit in the brandy overnight.
      - Cream the butter and sugar, add the eggs, flour, spice and fruit and bake at 140°C for 3½ hours.

  - name: Gingerbread
    aliases: [ginger cake, parkin]
    bareNameReading: product
    servings: 12
    ingredients: 280 g plain flour, 1 tbsp ground ginger, 120 g butter, 120 g brown sugar, 220 g molasses, 2 eggs,
      180 ml milk, 1 tsp baking soda
    steps:
      - Melt the butter, sugar and molasses and beat in everything else.
      - Bake at 170°C for 45 minutes.

  - name: Vanilla cupcakes
    aliases: [fairy cakes]
    bareNameReading: product
    servings: 12
    baseNames: [cupcakes]
    ingredients: 2 tsp vanilla extract, 150 g self-raising flour, 270 g butter, 150 g caster sugar, 3 eggs, 250 g icing sugar
    steps:
      - Beat just over half the butter with the caster sugar, eggs, flour and vanilla.
      - Bake in cases at 180°C for 18 minutes.
      - Ice with the remaining butter beaten with icing sugar.

  - name: Blueberry muffins
    bareNameReading: product
    servings: 12
    baseNames: [muffins]
    mealTypes: [breakfast, snack]
    ingredients: 200 g blueberries, 300 g plain flour, 150 g sugar, 2 eggs, 220 ml milk, 100 g butter, 1 tbsp baking powder
    steps:
      - Stir the eggs, milk and melted butter into the flour, sugar and baking powder and fold in the blueberries.
      - Bake in cases at 190°C for 22 minutes.

  - name: Banana bread
    isEveryday: true
    aliases: [banana loaf, banana cake, banana nut bread]
    bareNameReading: either
    servings: 10
    mealTypes: [snack, dessert]
    ingredients: 3 bananas, 250 g plain flour, 150 g brown sugar, 2 eggs, 115 g butter, 1 tsp baking soda
    steps:
      - Mash the bananas and mix with the melted butter, sugar and eggs.
      - Fold in the flour and baking soda and bake in a loaf tin at 175°C for 55 minutes.

  - name: Zucchini bread
    aliases: [courgette cake, courgette loaf]
    bareNameReading: either
    servings: 10
    mealTypes: [snack]
    ingredients: 300 g zucchini, 250 g plain flour, 180 g sugar, 2 eggs, 120 ml vegetable oil, 2 tsp baking powder,
      2 tsp ground cinnamon
    steps:
      - Whisk the eggs, oil and sugar and fold in the grated zucchini and everything else.
      - Bake in a loaf tin at 175°C for 55 minutes.

  - name: Pumpkin bread
    bareNameReading: either
    servings: 10
    mealTypes: [snack]
    ingredients: 400 g pumpkin, 250 g plain flour, 220 g sugar, 2 eggs, 120 ml vegetable oil, 1 tsp baking soda,
      2 tsp ground cinnamon
    steps:
      - Steam and mash the pumpkin and mix with everything else.
      - Bake in a loaf tin at 175°C for 1 hour.

  - name: Brownies
    isEveryday: true
    aliases: [chocolate brownies, fudge brownies]
    bareNameReading: either
    servings: 12
    ingredients: 200 g dark chocolate, 180 g butter, 250 g caster sugar, 3 eggs, 90 g plain flour, 30 g cocoa powder
    steps:
      - Melt the chocolate and butter and fold into the eggs whisked with the sugar.
      - Add the flour and cocoa and bake at 180°C for 25 minutes.

  - name: Blondies
    bareNameReading: either
    servings: 12
    ingredients: 150 g white chocolate, 170 g butter, 260 g brown sugar, 2 eggs, 220 g plain flour, 2 tsp vanilla extract
    steps:
      - Stir the melted butter with the sugar, eggs and vanilla and fold in the flour and chopped chocolate.
      - Bake at 180°C for 25 minutes.

  - name: Chocolate chip cookies
    bareNameReading: product
    servings: 12
    baseNames: [cookies, biscuits]
    ingredients: 250 g chocolate chips, 280 g plain flour, 170 g butter, 250 g brown sugar, 2 eggs, 1 tsp baking soda,
      1 tsp vanilla extract
    steps:
      - Cream the butter and sugar, beat in the eggs and vanilla and mix in the flour, baking soda and chocolate chips.
      - Bake spoonfuls at 180°C for 11 minutes.

  - name: Oatmeal raisin cookies
    aliases: [oatmeal cookies, oat cookies]
    bareNameReading: product
    servings: 12
    ingredients: 240 g rolled oats, 150 g raisins, 180 g plain flour, 200 g butter, 240 g brown sugar, 2 eggs,
      1 tsp baking soda, 1 tsp ground cinnamon
    steps:
      - Cream the butter and sugar, beat in the eggs and mix in everything else.
      - Bake spoonfuls at 180°C for 12 minutes.

  - name: Sugar cookies
    aliases: [butter cookies, christmas cookies]
    bareNameReading: product
    servings: 12
    ingredients: 340 g plain flour, 220 g butter, 200 g sugar, 1 egg, 2 tsp vanilla extract, 1 tsp baking powder
    steps:
      - Cream the butter and sugar, mix in everything else and chill.
      - Roll, cut and bake at 180°C for 10 minutes.

  - name: Snickerdoodles
    bareNameReading: either
    servings: 12
    ingredients: 340 g plain flour, 220 g butter, 280 g sugar, 2 eggs, 2 tsp cream of tartar, 1 tsp baking soda,
      1 tbsp ground cinnamon
    steps:
      - Cream the butter and most of the sugar and add the eggs, flour, cream of tartar and baking soda.
      - Roll balls in the cinnamon and remaining sugar and bake at 190°C for 10 minutes.

  - name: Gingerbread men
    aliases: [gingerbread cookies, ginger biscuits, gingersnaps, ginger cookies]
    bareNameReading: product
    servings: 12
    ingredients: 350 g plain flour, 1 tbsp ground ginger, 125 g butter, 170 g brown sugar, 80 g golden syrup, 1 egg,
      1 tsp baking soda
    steps:
      - Rub the butter into the flour, ginger and baking soda and bind with the sugar, syrup and egg.
      - Chill, roll, cut and bake at 180°C for 12 minutes.

  - name: Shortbread
    aliases: [shortbread cookies, shortbread biscuits]
    bareNameReading: product
    servings: 10
    ingredients: 300 g plain flour, 200 g butter, 100 g caster sugar
    steps:
      - Work everything into a dough and press into a tin.
      - Bake at 160°C for 35 minutes and cut while warm.

  - name: Anzac biscuits
    aliases: [anzacs]
    bareNameReading: product
    servings: 12
    ingredients: 100 g rolled oats, 150 g plain flour, 80 g desiccated coconut, 160 g brown sugar, 125 g butter,
      3 tbsp golden syrup, 0.5 tsp baking soda
    steps:
      - Melt the butter and syrup, add the baking soda and stir into everything else.
      - Bake spoonfuls at 170°C for 14 minutes.

  - name: Afghan biscuits
    aliases: [afghans]
    bareNameReading: product
    servings: 10
    ingredients: 200 g butter, 100 g sugar, 180 g plain flour, 30 g cocoa powder, 60 g cornflakes, 120 g dark chocolate,
      50 g walnuts
    steps:
      - Cream the butter and sugar and mix in the flour, cocoa and cornflakes.
      - Bake mounds at 180°C for 15 minutes.
      - Top with melted chocolate and walnuts.

  - name: Coconut macaroons
    aliases: [macaroons]
    bareNameReading: product
    servings: 10
    ingredients: 300 g desiccated coconut, 1 can condensed milk, 2 eggs, 1 tsp vanilla extract
    steps:
      - Mix the coconut, condensed milk and vanilla and fold in the whisked egg whites.
      - Bake mounds at 165°C for 22 minutes.

  - name: Macarons
    bareNameReading: product
    servings: 10
    ingredients: 150 g ground almonds, 300 g icing sugar, 3 eggs, 90 g caster sugar, 90 g butter
    steps:
      - Whisk the egg whites with the caster sugar and fold in the almonds and half the icing sugar.
      - Pipe, rest for 30 minutes and bake at 150°C for 15.
      - Fill with the butter beaten with the remaining icing sugar.

  - name: Biscotti
    bareNameReading: product
    servings: 12
    ingredients: 280 g plain flour, 180 g sugar, 3 eggs, 150 g almonds, 1 tsp baking powder
    steps:
      - Mix to a dough, shape into logs and bake at 170°C for 25 minutes.
      - Slice and bake for 15 minutes more.

  - name: Flapjacks
    isEveryday: true
    aliases: [granola bars, muesli bars, oat bars]
    bareNameReading: product
    servings: 12
    mealTypes: [snack]
    ingredients: 350 g rolled oats, 200 g butter, 130 g brown sugar, 150 g golden syrup
    steps:
      - Melt the butter, sugar and syrup and stir in the oats.
      - Press into a tin and bake at 170°C for 25 minutes.

  - name: Caramel slice
    aliases: [millionaires shortbread]
    bareNameReading: either
    servings: 16
    ingredients: 220 g plain flour, 250 g butter, 140 g brown sugar, 1 can condensed milk, 200 g dark chocolate
    steps:
      - Rub the flour with most of the butter and half the sugar, press into a tin and bake at 180°C for 18 minutes.
      - Boil the rest with the condensed milk until thick and pour over.
      - Top with melted chocolate.

  - name: Lemon bars
    aliases: [lemon slice, lemon squares]
    bareNameReading: either
    servings: 12
    ingredients: 4 lemons, 280 g plain flour, 200 g butter, 380 g sugar, 4 eggs
    steps:
      - Rub the butter with most of the flour and a quarter of the sugar, press into a tin and bake at 180°C for 18 minutes.
      - Whisk the rest with the eggs and lemon juice, pour over and bake for 22 minutes.

  - name: Ginger crunch
    aliases: [ginger slice]
    bareNameReading: either
    servings: 12
    ingredients: 220 g plain flour, 200 g butter, 100 g sugar, 2 tbsp ground ginger, 150 g icing sugar, 2 tbsp golden syrup
    steps:
      - Rub most of the butter with the flour, sugar and a little ginger, press into a tin and bake at 180°C for 22 minutes.
      - Melt the rest with the icing sugar and syrup and pour over.

  - name: Rocky road
    bareNameReading: either
    servings: 12
    ingredients: 400 g milk chocolate, 150 g marshmallows, 150 g digestive biscuits, 80 g peanuts, 80 g butter
    steps:
      - Melt the chocolate and butter and stir in everything else, roughly chopped.
      - Chill in a lined tin.

  - name: Rice crispy treats
    aliases: [rice krispie treats, rice krispie cakes, rice crispy cakes]
    bareNameReading: either
    servings: 12
    ingredients: 180 g rice krispies, 300 g marshmallows, 60 g butter
    steps:
      - Melt the butter and marshmallows and stir in the rice krispies.
      - Press into a tin and cool.

  - name: Lamingtons
    bareNameReading: product
    servings: 12
    ingredients: 220 g self-raising flour, 150 g butter, 180 g caster sugar, 3 eggs, 200 ml milk, 400 g icing sugar,
      50 g cocoa powder, 220 g desiccated coconut
    steps:
      - Beat the butter, caster sugar, eggs, flour and half the milk and bake at 180°C for 28 minutes.
      - Cut into squares, dip in the icing sugar and cocoa mixed with the remaining milk and roll in coconut.

  - name: Scones
    aliases: [cream tea, devonshire tea]
    bareNameReading: product
    servings: 8
    mealTypes: [snack]
    ingredients: 350 g self-raising flour, 85 g butter, 3 tbsp caster sugar, 180 ml milk, 1 egg
    steps:
      - Rub the butter into the flour and sugar and bind with the milk.
      - Cut thick rounds, brush with egg and bake at 220°C for 12 minutes.

  - name: Cheese scones
    bareNameReading: product
    servings: 8
    mealTypes: [snack]
    ingredients: 180 g cheddar cheese, 350 g self-raising flour, 70 g butter, 200 ml milk
    steps:
      - Rub the butter into the flour, add the cheese and bind with the milk.
      - Cut thick rounds and bake at 220°C for 14 minutes.

  - name: Buttermilk biscuits
    aliases: [southern biscuits]
    bareNameReading: product
    servings: 8
    mealTypes: [side]
    ingredients: 320 g plain flour, 115 g butter, 240 ml buttermilk, 1 tbsp baking powder
    steps:
      - Rub the cold butter into the flour and baking powder and bind with the buttermilk.
      - Fold, cut and bake at 220°C for 14 minutes.

  - name: Cornbread
    aliases: [corn bread, corn muffins]
    bareNameReading: either
    servings: 8
    mealTypes: [side]
    ingredients: 180 g cornmeal, 130 g plain flour, 2 eggs, 300 ml buttermilk, 80 g butter, 3 tbsp sugar,
      1 tbsp baking powder
    steps:
      - Stir the eggs, buttermilk and melted butter into the dry ingredients.
      - Bake at 200°C for 22 minutes.

  - name: Cinnamon rolls
    aliases: [cinnamon buns, cinnamon scrolls, monkey bread]
    bareNameReading: product
    servings: 12
    ingredients:
      500 g plain flour, 7 g yeast, 260 ml milk, 150 g butter, 1 egg, 180 g brown sugar, 2 tbsp ground cinnamon,
      120 g icing sugar
    steps:
      - Knead the flour, yeast, milk, egg and half the butter and leave for 1 hour.
      - Roll out, spread with the remaining butter, brown sugar and cinnamon, roll up, slice and prove.
      - Bake at 180°C for 25 minutes and glaze with icing sugar.

  - name: Hot cross buns
    bareNameReading: product
    servings: 12
    mealTypes: [snack]
    ingredients: 550 g bread flour, 7 g yeast, 300 ml milk, 60 g butter, 70 g sugar, 1 egg, 180 g sultanas,
      1 tbsp mixed spice
    steps:
      - Keep back a little flour, knead everything else and leave for 90 minutes.
      - Shape, prove and pipe crosses of flour and water.
      - Bake at 200°C for 20 minutes.

  - name: Doughnuts
    bareNameReading: product
    servings: 12
    ingredients: 500 g plain flour, 7 g yeast, 240 ml milk, 2 eggs, 70 g butter, 180 g sugar, 1 l vegetable oil
    steps:
      - Knead the flour, yeast, milk, eggs, butter and a third of the sugar and leave for 90 minutes.
      - Cut rings, prove and fry in the oil at 175°C.
      - Toss in the remaining sugar.

  - name: Churros
    bareNameReading: either
    servings: 6
    ingredients: 150 g plain flour, 70 g butter, 2 eggs, 100 g sugar, 2 tsp ground cinnamon, 750 ml vegetable oil
    steps:
      - Boil the butter in 250 ml water, beat in the flour, cool and add the eggs.
      - Pipe into the hot oil and toss in the sugar and cinnamon.

  - name: White bread
    aliases: [bread, bread loaf, dinner rolls, bread rolls]
    bareNameReading: product
    servings: 10
    mealTypes: [side]
    ingredients: 500 g bread flour, 7 g yeast, 2 tbsp olive oil, 1.5 tsp salt
    steps:
      - Knead everything with 320 ml warm water and leave until doubled.
      - Shape, prove and bake at 220°C until it sounds hollow.

  - name: Soda bread
    aliases: [irish soda bread, damper]
    bareNameReading: product
    servings: 8
    mealTypes: [side]
    ingredients: 500 g plain flour, 400 ml buttermilk, 1 tsp baking soda, 1 tsp salt
    steps:
      - Mix to a soft dough, shape into a round and cut a cross.
      - Bake at 200°C for 40 minutes.

  - name: Focaccia
    bareNameReading: product
    servings: 8
    mealTypes: [side]
    ingredients: 500 g bread flour, 7 g yeast, 6 tbsp olive oil, 1 bunch rosemary, 2 tsp salt
    steps:
      - Mix the flour, yeast and salt with 400 ml warm water and leave for 2 hours.
      - Spread in an oiled tin, dimple, top with oil and rosemary and bake at 220°C for 22 minutes.

  - name: Pizza dough
    bareNameReading: product
    mealTypes: [side]
    ingredients: 500 g bread flour, 7 g yeast, 2 tbsp olive oil, 1.5 tsp salt
    steps:
      - Knead everything with 320 ml warm water for 10 minutes.
      - Leave until doubled and divide.

  - name: Naan
    aliases: [naan bread, flatbreads]
    bareNameReading: product
    servings: 6
    mealTypes: [side]
    ingredients: 400 g plain flour, 7 g yeast, 150 g plain yoghurt, 40 g butter, 1 tsp salt
    steps:
      - Knead the flour, yeast, yoghurt and salt with 150 ml warm water and leave for 1 hour.
      - Roll out, cook in a very hot pan and brush with butter.

  - name: Bagels
    bareNameReading: product
    servings: 8
    mealTypes: [side]
    ingredients: 500 g bread flour, 7 g yeast, 2 tbsp brown sugar, 1.5 tsp salt
    steps:
      - Knead everything with 290 ml warm water and leave for 1 hour.
      - Shape into rings, boil for 1 minute a side and bake at 220°C for 20 minutes.

  - name: Hummingbird cake
    bareNameReading: either
    servings: 12
    ingredients: 3 bananas, 1 can pineapple, 350 g self-raising flour, 300 g brown sugar, 3 eggs, 240 ml vegetable oil,
      100 g pecans, 250 g cream cheese, 250 g icing sugar
    steps:
      - Mix the mashed bananas, crushed pineapple, flour, brown sugar, eggs, oil and pecans and bake in two tins at 180°C for 35 minutes.
      - Ice with the cream cheese beaten with icing sugar.

  - name: German chocolate cake
    bareNameReading: either
    servings: 12
    ingredients: 120 g dark chocolate, 250 g self-raising flour, 450 g sugar, 300 g butter, 7 eggs, 240 ml buttermilk,
      1 can evaporated milk, 180 g desiccated coconut, 150 g pecans
    steps:
      - Beat the melted chocolate, flour and buttermilk with just over half the sugar, butter and eggs and bake in two tins at 180°C for 32 minutes.
      - Cook the rest with the evaporated milk until thick, add the coconut and pecans and spread over.

  - name: Texas sheet cake
    servings: 16
    ingredients: 250 g plain flour, 380 g sugar, 330 g butter, 60 g cocoa powder, 2 eggs, 200 ml buttermilk,
      1 tsp baking soda, 400 g icing sugar, 100 g pecans
    steps:
      - Boil two thirds of the butter and half the cocoa with 240 ml water and beat with the flour, sugar, eggs, baking soda and half the buttermilk.
      - Bake at 180°C for 20 minutes.
      - Warm the rest with the icing sugar and pecans and pour over.

  - name: Flourless chocolate cake
    aliases: [chocolate torte]
    bareNameReading: either
    servings: 10
    ingredients: 280 g dark chocolate, 180 g butter, 180 g caster sugar, 5 eggs, 30 g cocoa powder
    steps:
      - Melt the chocolate and butter and fold into the eggs whisked with sugar, then add the cocoa.
      - Bake at 170°C for 35 minutes.

  - name: Boston cream pie
    bareNameReading: either
    servings: 10
    ingredients: 220 g self-raising flour, 200 g caster sugar, 3 eggs, 100 g butter, 140 ml milk, 400 ml custard,
      130 g dark chocolate, 120 ml double cream
    steps:
      - Beat the flour, sugar, eggs, butter and milk and bake in two tins at 180°C for 22 minutes.
      - Fill with thick custard and top with the chocolate melted into the cream.

  - name: Coffee and walnut cake
    bareNameReading: either
    servings: 10
    ingredients:
      220 g self-raising flour, 370 g butter, 220 g caster sugar, 4 eggs, 3 tbsp instant coffee, 100 g walnuts,
      300 g icing sugar
    steps:
      - Beat the flour, caster sugar and eggs with 220 g of the butter, half the dissolved coffee and most of the walnuts and bake in two tins at 180°C for 25 minutes.
      - Beat the rest with the icing sugar to fill and top.

  - name: Marble cake
    bareNameReading: product
    servings: 10
    ingredients: 250 g self-raising flour, 220 g butter, 220 g caster sugar, 4 eggs, 80 ml milk, 3 tbsp cocoa powder
    steps:
      - Beat everything but the cocoa, then stir the cocoa into half.
      - Swirl both in a tin and bake at 180°C for 50 minutes.

  - name: Dump cake
    servings: 10
    ingredients: 1 pack cake mix, 1 can pie filling, 1 can pineapple, 170 g butter
    steps:
      - Spread the pie filling and pineapple in a dish and cover with the cake mix and sliced butter.
      - Bake at 180°C for 50 minutes.

  - name: Swiss roll
    aliases: [jelly roll, roulade]
    bareNameReading: product
    servings: 8
    ingredients: 4 eggs, 120 g caster sugar, 110 g self-raising flour, 180 g strawberry jam
    steps:
      - Whisk the eggs and sugar until thick, fold in the flour and bake in a flat tin at 200°C for 10 minutes.
      - Spread with jam and roll up warm.

  - name: Yule log
    aliases: [buche de noel, chocolate roulade]
    bareNameReading: product
    servings: 8
    ingredients: 5 eggs, 140 g caster sugar, 80 g self-raising flour, 35 g cocoa powder, 450 ml double cream,
      200 g dark chocolate
    steps:
      - Whisk the eggs and sugar, fold in the flour and cocoa and bake in a flat tin at 190°C for 11 minutes.
      - Roll around half the cream, whipped, and cover with the chocolate melted into the rest.

  - name: Pumpkin roll
    bareNameReading: either
    servings: 10
    ingredients: 200 g pumpkin puree, 3 eggs, 200 g sugar, 100 g self-raising flour, 2 tsp ground cinnamon,
      220 g cream cheese, 130 g icing sugar
    steps:
      - Beat the pumpkin puree, eggs, sugar, flour and cinnamon and bake in a flat tin at 190°C for 14 minutes.
      - Roll around the cream cheese beaten with icing sugar.

  - name: Peanut butter cookies
    bareNameReading: product
    servings: 12
    ingredients: 250 g peanut butter, 180 g plain flour, 110 g butter, 220 g brown sugar, 1 egg, 1 tsp baking soda
    steps:
      - Cream the peanut butter, butter and sugar and mix in everything else.
      - Flatten balls with a fork and bake at 180°C for 11 minutes.

  - name: No-bake cookies
    servings: 12
    ingredients: 270 g rolled oats, 350 g sugar, 110 g butter, 120 ml milk, 30 g cocoa powder, 130 g peanut butter
    steps:
      - Boil the sugar, butter, milk and cocoa for 1 minute.
      - Stir in the peanut butter and oats and drop onto paper to set.

  - name: Thumbprint cookies
    aliases: [jam drops]
    bareNameReading: product
    servings: 12
    ingredients: 280 g plain flour, 220 g butter, 130 g sugar, 1 egg, 150 g raspberry jam
    steps:
      - Mix the flour, butter, sugar and egg yolk and roll into balls.
      - Dent, fill with jam and bake at 180°C for 13 minutes.

  - name: Snowball cookies
    aliases: [mexican wedding cookies, russian tea cakes]
    bareNameReading: either
    servings: 12
    ingredients: 270 g plain flour, 220 g butter, 180 g icing sugar, 120 g pecans
    steps:
      - Mix the flour, butter, chopped pecans and a third of the icing sugar and roll into balls.
      - Bake at 180°C for 13 minutes and roll in the rest.

  - name: Melting moments
    aliases: [yo yo biscuits]
    bareNameReading: product
    servings: 10
    ingredients: 280 g butter, 220 g plain flour, 70 g cornflour, 220 g icing sugar
    steps:
      - Beat three quarters of the butter with the flour, cornflour and a third of the icing sugar and bake rounds at 160°C for 16 minutes.
      - Sandwich with the rest, beaten.

  - name: Whoopie pies
    bareNameReading: either
    servings: 10
    ingredients: 250 g plain flour, 55 g cocoa powder, 200 g brown sugar, 220 g butter, 1 egg, 240 ml buttermilk,
      1 tsp baking soda, 250 g icing sugar
    steps:
      - Beat half the butter with everything but the icing sugar and bake rounds at 180°C for 11 minutes.
      - Sandwich with the remaining butter beaten with icing sugar.

  - name: Madeleines
    bareNameReading: product
    servings: 8
    ingredients: 110 g plain flour, 110 g butter, 100 g caster sugar, 2 eggs, 1 lemon
    steps:
      - Whisk the eggs and sugar, fold in the flour, melted butter and lemon zest and chill.
      - Bake in moulds at 190°C for 10 minutes.

  - name: Welsh cakes
    bareNameReading: product
    servings: 8
    ingredients: 230 g self-raising flour, 110 g butter, 80 g caster sugar, 70 g currants, 1 egg
    steps:
      - Rub the butter into the flour and bind with everything else.
      - Cut rounds and cook on a griddle for 3 minutes a side.

  - name: Rock cakes
    bareNameReading: either
    servings: 8
    ingredients: 230 g self-raising flour, 120 g butter, 80 g sugar, 150 g mixed dried fruit, 1 egg
    steps:
      - Rub the butter into the flour and stir in everything else.
      - Bake rough heaps at 180°C for 17 minutes.

  - name: Hedgehog slice
    aliases: [tiffin, chocolate fridge cake]
    bareNameReading: either
    servings: 12
    ingredients: 250 g digestive biscuits, 250 g dark chocolate, 140 g butter, 3 tbsp golden syrup, 60 g walnuts
    steps:
      - Melt the chocolate, butter and syrup and stir in the broken biscuits and walnuts.
      - Chill in a lined tin.

  - name: Lolly cake
    bareNameReading: either
    servings: 12
    ingredients: 250 g malt biscuits, 120 g butter, 200 g condensed milk, 180 g marshmallows, 50 g desiccated coconut
    steps:
      - Mix the crushed biscuits and chopped marshmallows with the melted butter and condensed milk.
      - Shape into a log, roll in coconut and chill.

  - name: Chocolate crackles
    bareNameReading: either
    servings: 12
    ingredients: 120 g rice krispies, 200 g coconut oil, 150 g icing sugar, 3 tbsp cocoa powder, 80 g desiccated coconut
    steps:
      - Melt the coconut oil and stir in everything else.
      - Chill in paper cases.

  - name: Vanilla slice
    aliases: [custard square, custard slice]
    bareNameReading: product
    servings: 9
    ingredients: 375 g puff pastry, 750 ml milk, 150 g caster sugar, 80 g cornflour, 3 eggs, 2 tsp vanilla extract,
      200 g icing sugar
    steps:
      - Bake two sheets of pastry flat at 210°C for 18 minutes.
      - Thicken the milk with the caster sugar, cornflour, egg yolks and vanilla, sandwich and chill.
      - Glaze with icing sugar.

  - name: Nanaimo bars
    bareNameReading: either
    servings: 16
    ingredients: 220 g digestive biscuits, 250 g butter, 35 g cocoa powder, 80 g desiccated coconut, 250 g icing sugar,
      2 tbsp custard powder, 150 g dark chocolate
    steps:
      - Press the crushed biscuits, cocoa, coconut and half the butter into a tin.
      - Spread with the rest beaten with icing sugar and custard powder, top with melted chocolate and chill.

  - name: Magic bars
    aliases: [seven layer bars, 7 layer bars]
    servings: 16
    ingredients: 200 g digestive biscuits, 110 g butter, 1 can condensed milk, 300 g chocolate chips,
      110 g desiccated coconut, 110 g pecans
    steps:
      - Press the crushed biscuits and melted butter into a tin and layer on everything else.
      - Bake at 180°C for 25 minutes.

  - name: Beignets
    aliases: [funnel cakes]
    bareNameReading: either
    servings: 8
    ingredients: 450 g plain flour, 7 g yeast, 240 ml milk, 1 egg, 50 g sugar, 120 g icing sugar, 1 l vegetable oil
    steps:
      - Knead the flour, yeast, milk, egg and sugar and leave for 2 hours.
      - Cut squares, fry in the oil and dust with icing sugar.

  - name: Sourdough bread
    aliases: [sourdough, sourdough loaf]
    bareNameReading: product
    servings: 10
    mealTypes: [side]
    ingredients: 500 g bread flour, 100 g sourdough starter, 2 tsp salt
    steps:
      - Mix everything with 350 ml water and fold now and then for 5 hours.
      - Shape, chill overnight and bake in a covered pot at 240°C for 45 minutes.

  - name: Wholemeal bread
    aliases: [whole wheat bread, brown bread]
    bareNameReading: product
    servings: 10
    mealTypes: [side]
    ingredients: 500 g wholemeal flour, 7 g yeast, 1 tbsp honey, 2 tbsp olive oil, 1.5 tsp salt
    steps:
      - Knead everything with 350 ml warm water and leave until doubled.
      - Shape, prove and bake at 200°C for 38 minutes.

  - name: Brioche
    aliases: [challah]
    bareNameReading: product
    servings: 10
    mealTypes: [side]
    ingredients: 500 g bread flour, 7 g yeast, 4 eggs, 150 g butter, 60 g sugar, 120 ml milk
    steps:
      - Knead everything until silky and leave until doubled.
      - Shape, prove and bake at 180°C for 32 minutes.

  - name: Beer bread
    servings: 8
    mealTypes: [side]
    ingredients: 380 g self-raising flour, 330 ml beer, 2 tbsp sugar, 50 g butter
    steps:
      - Stir the flour, sugar and beer and spread in a loaf tin.
      - Pour over the melted butter and bake at 190°C for 50 minutes.

  - name: Soft pretzels
    bareNameReading: product
    servings: 8
    mealTypes: [snack]
    ingredients: 500 g plain flour, 7 g yeast, 40 g butter, 1 tbsp brown sugar, 60 g baking soda, 1 tbsp salt
    steps:
      - Knead the flour, yeast, butter and sugar with 300 ml water and leave for 1 hour.
      - Shape, dip in boiling water with the baking soda, sprinkle with salt and bake at 230°C for 12 minutes.

  - name: Croissants
    bareNameReading: product
    servings: 10
    mealTypes: [breakfast]
    ingredients: 500 g bread flour, 280 g butter, 7 g yeast, 300 ml milk, 50 g sugar, 1 egg
    steps:
      - Knead the flour, yeast, milk and sugar, chill and fold around the butter three times.
      - Shape, prove, glaze with egg and bake at 200°C for 18 minutes.

  - name: Crumpets
    bareNameReading: product
    servings: 6
    mealTypes: [breakfast]
    ingredients: 250 g plain flour, 7 g yeast, 200 ml milk, 1 tsp baking powder
    steps:
      - Whisk everything with 150 ml warm water and leave for 1 hour.
      - Cook in greased rings over low heat for 8 minutes.

  - name: Chapatis
    aliases: [roti, flour tortillas]
    bareNameReading: product
    mealTypes: [side]
    ingredients: 300 g plain flour, 2 tbsp vegetable oil, 0.5 tsp salt
    steps:
      - Knead everything with 180 ml warm water and rest.
      - Roll thinly and cook in a hot dry pan.

  - name: Louise cake
    aliases: [louise slice]
    bareNameReading: either
    servings: 12
    ingredients: 250 g plain flour, 120 g butter, 220 g caster sugar, 3 eggs, 160 g raspberry jam, 90 g desiccated coconut
    steps:
      - Press a dough of the flour, butter, egg yolks and a third of the sugar into a tin and spread with jam.
      - Top with the whites whisked with the remaining sugar and the coconut, and bake at 170°C for 25 minutes.

  - name: Honey joys
    servings: 12
    ingredients: 120 g cornflakes, 90 g butter, 70 g sugar, 1 tbsp honey
    steps:
      - Melt the butter, sugar and honey and stir in the cornflakes.
      - Spoon into paper cases and bake at 150°C for 10 minutes.

  - name: Muddy buddies
    aliases: [puppy chow]
    bareNameReading: either
    servings: 12
    ingredients: 270 g rice cereal, 170 g chocolate chips, 130 g peanut butter, 55 g butter, 180 g icing sugar
    steps:
      - Melt the chocolate, peanut butter and butter and stir in the cereal.
      - Shake with the icing sugar and cool.

  - name: Caramel popcorn
    aliases: [caramel corn]
    bareNameReading: product
    servings: 8
    mealTypes: [snack]
    ingredients: 120 g popping corn, 200 g brown sugar, 110 g butter, 60 ml golden syrup, 0.5 tsp bicarbonate of soda
    steps:
      - Pop the corn.
      - Boil the sugar, butter and syrup for 4 minutes, add the soda and toss with the popcorn.
      - Bake at 120°C for 45 minutes.

  - name: Party snack mix
    aliases: [chex mix]
    bareNameReading: product
    servings: 12
    mealTypes: [snack]
    ingredients: 270 g rice cereal, 100 g pretzels, 140 g mixed nuts, 85 g butter, 2 tbsp worcestershire sauce, 1 tsp garlic powder
    steps:
      - Toss the cereal, pretzels and nuts with the melted butter, sauce and garlic powder.
      - Bake at 120°C for 1 hour, stirring often.

  - name: Garlic knots
    bareNameReading: either
    servings: 8
    mealTypes: [side]
    ingredients: 450 g pizza dough, 60 g butter, 4 cloves garlic, 30 g parmesan, 0.5 bunch parsley
    steps:
      - Tie strips of the dough into knots and bake at 200°C for 15 minutes.
      - Toss with the melted butter, garlic, parmesan and parsley.

  - name: Breadsticks
    bareNameReading: product
    servings: 8
    mealTypes: [side]
    ingredients: 400 g bread flour, 2 tsp dried yeast, 50 g butter, 1 tsp garlic powder, salt
    steps:
      - Knead the flour, yeast and salt with 250 ml warm water and let it rise for 1 hour.
      - Shape into sticks, bake at 200°C for 14 minutes and brush with the butter and garlic powder.

  - name: English muffins
    bareNameReading: product
    servings: 8
    mealTypes: [breakfast]
    ingredients: 450 g bread flour, 2 tsp dried yeast, 280 ml milk, 30 g butter, 30 g semolina, salt
    steps:
      - Knead the flour, yeast, milk, butter and salt and let it rise for 1 hour.
      - Cut into rounds, dust with semolina and cook on a griddle for 7 minutes a side.

  - name: Shortcrust pastry
    aliases: [pie crust, pie dough]
    bareNameReading: product
    servings: 8
    ingredients: 300 g plain flour, 170 g butter, salt
    steps:
      - Rub the butter into the flour and salt and bind with 5 tbsp cold water.
      - Chill for 30 minutes before rolling.

  - name: Spice cake
    bareNameReading: either
    servings: 12
    ingredients: 300 g plain flour, 280 g brown sugar, 170 g butter, 3 eggs, 240 ml buttermilk, 2 tsp baking powder, 2 tsp ground cinnamon, 1 tsp ground ginger, 0.5 tsp nutmeg
    steps:
      - Cream the butter and sugar, then beat in the eggs, buttermilk, flour, baking powder and spices.
      - Bake at 180°C for 35 minutes.

  - name: Italian cream cake
    bareNameReading: either
    servings: 12
    ingredients: 250 g plain flour, 400 g sugar, 220 g butter, 5 eggs, 240 ml buttermilk, 100 g shredded coconut, 110 g pecans, 250 g cream cheese, 300 g icing sugar
    steps:
      - Cream the butter and sugar, beat in the eggs, buttermilk, flour, coconut and pecans and bake at 180°C for 30 minutes.
      - Ice with the cream cheese and icing sugar.

  - name: Gooey butter cake
    bareNameReading: either
    servings: 12
    ingredients: 1 pack cake mix, 220 g butter, 3 eggs, 250 g cream cheese, 400 g icing sugar
    steps:
      - Press the cake mix, half the melted butter and one egg into a tin.
      - Cover with the rest beaten together and bake at 180°C for 40 minutes.

  - name: King cake
    bareNameReading: either
    servings: 12
    ingredients: 500 g bread flour, 2 tsp dried yeast, 240 ml milk, 2 eggs, 110 g butter, 150 g brown sugar, 1 tbsp ground cinnamon, 200 g icing sugar
    steps:
      - Knead the flour, yeast, milk, eggs and half the butter and let it rise for 90 minutes.
      - Roll up with the remaining butter, the sugar and cinnamon, form a ring and bake at 190°C for 28 minutes.
      - Glaze with the icing sugar.

  - name: Cake pops
    aliases: [cake balls]
    bareNameReading: either
    servings: 12
    ingredients: 1 pack cake mix, 3 eggs, 120 ml vegetable oil, 150 g icing, 350 g white chocolate
    steps:
      - Bake the cake mix with the eggs and oil, crumble it and bind with the icing.
      - Roll into balls, chill and dip in the melted chocolate.

  - name: Blueberry buckle
    servings: 8
    ingredients: 350 g blueberries, 300 g plain flour, 230 g sugar, 120 g butter, 1 egg, 120 ml milk, 2 tsp baking powder
    steps:
      - Rub a third of the flour, sugar and butter into crumbs, and beat the rest with the egg, milk and baking powder.
      - Fold in the blueberries, top with the crumbs and bake at 190°C for 40 minutes.

  - name: Peanut butter blossoms
    aliases: [peanut blossoms]
    bareNameReading: either
    servings: 12
    ingredients: 190 g peanut butter, 200 g plain flour, 110 g butter, 200 g brown sugar, 1 egg, 1 tsp bicarbonate of soda, 200 g milk chocolate
    steps:
      - Beat everything but the chocolate to a dough, roll into balls and bake at 190°C for 9 minutes.
      - Press a piece of chocolate into each.

  - name: Linzer cookies
    aliases: [linzer biscuits]
    bareNameReading: either
    servings: 12
    ingredients: 250 g plain flour, 100 g ground almonds, 200 g butter, 120 g icing sugar, 1 egg, 160 g raspberry jam
    steps:
      - Make a dough of the flour, almonds, butter, sugar and egg, cut into rounds and bake at 175°C for 11 minutes.
      - Sandwich with the jam.

  - name: Pizzelle
    bareNameReading: product
    servings: 12
    ingredients: 220 g plain flour, 3 eggs, 150 g sugar, 110 g butter, 2 tsp baking powder, 1 tsp aniseed
    steps:
      - Whisk everything to a thick batter.
      - Cook spoonfuls in a pizzelle iron until golden.

  - name: Rugelach
    bareNameReading: either
    servings: 12
    ingredients: 250 g plain flour, 225 g cream cheese, 225 g butter, 100 g brown sugar, 100 g walnuts, 160 g apricot jam, 2 tsp ground cinnamon
    steps:
      - Make a dough of the flour, cream cheese and butter and chill for 1 hour.
      - Spread with the jam, sugar, walnuts and cinnamon, roll up wedges and bake at 180°C for 20 minutes.

  - name: Sticky buns
    aliases: [pecan rolls, caramel rolls]
    bareNameReading: either
    servings: 12
    ingredients: 500 g bread flour, 2 tsp dried yeast, 250 ml milk, 1 egg, 180 g butter, 250 g brown sugar, 150 g pecans, 1 tbsp ground cinnamon
    steps:
      - Knead the flour, yeast, milk, egg and a third of the butter and let it rise for 1 hour.
      - Roll up with the cinnamon, slice and set on the remaining butter, the sugar and the pecans.
      - Bake at 180°C for 28 minutes and turn out.

  - name: Cowboy cookies
    bareNameReading: either
    servings: 12
    ingredients: 180 g oats, 250 g plain flour, 225 g butter, 300 g brown sugar, 2 eggs, 250 g chocolate chips, 100 g pecans, 80 g shredded coconut
    steps:
      - Cream the butter and sugar and beat in everything else.
      - Bake spoonfuls at 180°C for 12 minutes.

  - name: Scotcheroos
    servings: 12
    ingredients: 170 g rice cereal, 250 g peanut butter, 240 ml corn syrup, 200 g sugar, 170 g chocolate chips, 170 g butterscotch chips
    steps:
      - Boil the syrup and sugar, stir in the peanut butter and cereal and press into a tin.
      - Spread with the melted chocolate and butterscotch chips and cool.

  - name: Morning glory muffins
    bareNameReading: either
    servings: 12
    ingredients: 3 carrots, 250 g plain flour, 200 g brown sugar, 3 eggs, 160 ml vegetable oil, 1 apple, 80 g raisins, 60 g walnuts, 2 tsp baking powder
    steps:
      - Grate the carrots and apple and stir everything together.
      - Bake in cases at 180°C for 22 minutes.
