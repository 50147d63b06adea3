mealTypes: [dessert]
dishes:
  - name: Apple crumble
    isEveryday: true
    aliases: [apple crisp]
    bareNameReading: either
    servings: 6
    baseNames: [crumble, crisp]
    ingredients: 900 g apples, 180 g plain flour, 120 g butter, 140 g brown sugar, 60 g rolled oats, 1 tsp ground cinnamon
    steps:
      - Toss the apples with the cinnamon and a little sugar in a dish.
      - Rub the rest with the flour, butter and oats and scatter over.
      - Bake at 180°C for 40 minutes.

  - name: Apple pie
    bareNameReading: either
    servings: 8
    baseNames: [pie, strudel, turnovers, galette]
    ingredients:
      1.1 kg apples, 500 g shortcrust pastry, 140 g sugar, 2 tbsp plain flour, 1 tsp ground cinnamon, 30 g butter,
      1 egg
    steps:
      - Toss the apples with the sugar, flour and cinnamon and enclose in the pastry with the butter.
      - Glaze with egg and bake at 190°C for 50 minutes.

  - name: Peach cobbler
    bareNameReading: either
    servings: 6
    baseNames: [cobbler]
    ingredients: 900 g peaches, 180 g self-raising flour, 160 g sugar, 100 g butter, 160 ml milk
    steps:
      - Toss the peaches with a third of the sugar in a dish.
      - Mix everything else, spoon on top and bake at 180°C for 40 minutes.

  - name: Pumpkin pie
    bareNameReading: either
    servings: 8
    ingredients: 600 g pumpkin, 320 g shortcrust pastry, 1 can evaporated milk, 2 eggs, 150 g brown sugar,
      2 tsp ground cinnamon, 1 tsp ground ginger
    steps:
      - Steam the pumpkin and blend with the evaporated milk, eggs, sugar and spices.
      - Pour into a tin lined with the pastry and bake at 180°C for 55 minutes.

  - name: Sweet potato pie
    bareNameReading: either
    servings: 8
    ingredients: 550 g sweet potatoes, 320 g shortcrust pastry, 2 eggs, 180 g sugar, 100 g butter, 120 ml milk,
      1 tsp ground cinnamon
    steps:
      - Boil the sweet potatoes and beat with the butter, sugar, eggs, milk and cinnamon.
      - Pour into a tin lined with the pastry and bake at 180°C for 55 minutes.

  - name: Pecan pie
    bareNameReading: either
    servings: 8
    ingredients: 250 g pecans, 320 g shortcrust pastry, 3 eggs, 240 g golden syrup, 150 g brown sugar, 60 g butter
    steps:
      - Whisk the eggs, syrup, sugar and melted butter and add the pecans.
      - Pour into a tin lined with the pastry and bake at 175°C for 50 minutes.

  - name: Key lime pie
    aliases: [lime pie]
    bareNameReading: either
    servings: 8
    ingredients: 6 limes, 1 can condensed milk, 4 eggs, 220 g digestive biscuits, 100 g butter, 200 ml double cream
    steps:
      - Press the crushed biscuits and melted butter into a tin.
      - Whisk the egg yolks, condensed milk and lime juice, pour in and bake at 170°C for 18 minutes.
      - Chill and top with whipped cream.

  - name: Lemon meringue pie
    bareNameReading: either
    servings: 8
    ingredients: 4 lemons, 320 g shortcrust pastry, 4 eggs, 350 g caster sugar, 50 g cornflour, 50 g butter
    steps:
      - Bake the pastry blind.
      - Thicken the lemon juice, cornflour, half the sugar and 300 ml water, beat in the yolks and butter and pour in.
      - Top with the egg whites whisked with the remaining sugar and bake at 170°C for 20 minutes.

  - name: Banoffee pie
    aliases: [banoffee, banana cream pie]
    bareNameReading: either
    servings: 8
    ingredients: 4 bananas, 1 can condensed milk, 250 g digestive biscuits, 180 g butter, 80 g brown sugar,
      300 ml double cream
    steps:
      - Press the crushed biscuits and half the butter into a tin.
      - Boil the remaining butter, sugar and condensed milk to a caramel, pour in and chill.
      - Top with bananas and whipped cream.

  - name: Lemon tart
    aliases: [tarte au citron]
    bareNameReading: either
    servings: 8
    ingredients: 5 lemons, 320 g shortcrust pastry, 5 eggs, 200 g caster sugar, 180 ml double cream
    steps:
      - Bake the pastry blind.
      - Whisk the lemon juice, eggs, sugar and cream, pour in and bake at 150°C for 30 minutes.

  - name: Tomato tart
    bareNameReading: either
    mealTypes: [lunch]
    baseNames: [tart]
    ingredients: 500 g tomatoes, 375 g puff pastry, 150 g ricotta, 1 egg
    steps:
      - Spread the pastry with the ricotta, leaving a border, and arrange the tomatoes on top.
      - Brush with egg and bake at 200°C for 25 minutes.

  - name: Bakewell tart
    aliases: [frangipane tart]
    bareNameReading: product
    servings: 8
    ingredients: 150 g ground almonds, 320 g shortcrust pastry, 120 g raspberry jam, 150 g butter, 150 g caster sugar, 3 eggs
    steps:
      - Bake the pastry blind and spread with jam.
      - Beat the butter, sugar, eggs and almonds, spread on top and bake at 180°C for 35 minutes.

  - name: Treacle tart
    bareNameReading: either
    servings: 8
    ingredients: 450 g golden syrup, 320 g shortcrust pastry, 130 g breadcrumbs, 1 lemon, 1 egg
    steps:
      - Warm the syrup and stir in the breadcrumbs, lemon and egg.
      - Pour into a tin lined with the pastry and bake at 180°C for 35 minutes.

  - name: Tarte Tatin
    servings: 6
    ingredients: 6 apples, 320 g puff pastry, 130 g caster sugar, 70 g butter
    steps:
      - Caramelise the sugar and butter and cook the quartered apples in it for 10 minutes.
      - Cover with pastry, bake at 200°C for 30 minutes and turn out.

  - name: Mince pies
    bareNameReading: product
    servings: 12
    ingredients: 410 g mincemeat, 500 g shortcrust pastry, 1 egg
    steps:
      - Line tins with rounds of pastry, fill with mincemeat and add lids.
      - Glaze with egg and bake at 190°C for 20 minutes.

  - name: Cheesecake
    aliases: [new york cheesecake, baked cheesecake]
    bareNameReading: product
    servings: 10
    ingredients:
      750 g cream cheese, 250 g digestive biscuits, 100 g butter, 200 g caster sugar, 3 eggs, 180 g sour cream,
      2 tsp vanilla extract
    steps:
      - Press the crushed biscuits and melted butter into a tin.
      - Beat everything else, pour in and bake at 160°C for 55 minutes.
      - Chill overnight.

  - name: Tiramisu
    bareNameReading: either
    servings: 8
    ingredients: 500 g mascarpone, 250 g sponge fingers, 4 eggs, 100 g caster sugar, 30 g coffee, 2 tbsp cocoa powder
    steps:
      - Beat the egg yolks, sugar and mascarpone and fold in the whisked whites.
      - Layer with the sponge fingers dipped in strong coffee.
      - Chill overnight and dust with cocoa.

  - name: Pavlova
    aliases: [pav]
    bareNameReading: either
    servings: 8
    ingredients:
      6 eggs, 330 g caster sugar, 1 tbsp cornflour, 1 tsp white vinegar, 300 ml double cream, 250 g strawberries,
      2 kiwi fruit
    steps:
      - Whisk the egg whites with the sugar until glossy and fold in the cornflour and vinegar.
      - Bake at 120°C for 80 minutes and cool in the oven.
      - Top with whipped cream and fruit.

  - name: Meringues
    bareNameReading: product
    servings: 8
    ingredients: 4 eggs, 220 g caster sugar
    steps:
      - Whisk the egg whites to peaks, adding the sugar gradually.
      - Bake spoonfuls at 110°C for 90 minutes.

  - name: Eton mess
    isEveryday: true
    ingredients: 450 g strawberries, 100 g meringues, 350 ml double cream
    steps:
      - Whip the cream and crush half the strawberries.
      - Fold together with the broken meringues and remaining fruit.

  - name: Trifle
    aliases: [sherry trifle]
    bareNameReading: either
    servings: 8
    ingredients: 250 g sponge fingers, 400 g raspberries, 1 pack jelly, 600 ml custard, 350 ml double cream, 60 ml sherry
    steps:
      - Soak the sponge fingers in sherry, add the raspberries and made-up jelly and chill until set.
      - Top with custard and whipped cream.

  - name: Strawberry shortcake
    bareNameReading: either
    servings: 6
    ingredients: 600 g strawberries, 280 g self-raising flour, 100 g butter, 90 g sugar, 160 ml milk, 250 ml double cream
    steps:
      - Rub the butter into the flour and half the sugar, bind with milk, cut rounds and bake at 210°C for 14 minutes.
      - Fill with the sugared strawberries and whipped cream.

  - name: Sticky toffee pudding
    aliases: [sticky date pudding]
    bareNameReading: either
    servings: 8
    ingredients: 220 g dates, 200 g self-raising flour, 180 g butter, 300 g brown sugar, 2 eggs, 1 tsp baking soda,
      250 ml double cream
    steps:
      - Soak the dates with the baking soda in 250 ml boiling water and beat with the flour, eggs and half the butter and sugar.
      - Bake at 180°C for 35 minutes.
      - Boil the rest with the cream and pour over.

  - name: Bread and butter pudding
    aliases: [bread pudding]
    servings: 6
    ingredients: 10 slices bread, 60 g butter, 3 eggs, 600 ml milk, 80 g sugar, 80 g sultanas
    steps:
      - Layer the buttered bread with the sultanas and soak in the eggs beaten with milk and sugar.
      - Bake at 170°C for 40 minutes.

  - name: Rice pudding
    isEveryday: true
    bareNameReading: product
    ingredients: 120 g arborio rice, 1 l milk, 70 g sugar, 1 tsp vanilla extract, 0.5 tsp nutmeg
    steps:
      - Simmer the rice in the milk with the sugar and vanilla for 35 minutes, stirring.
      - Dust with nutmeg.

  - name: Banana pudding
    bareNameReading: either
    servings: 8
    ingredients: 5 bananas, 250 g vanilla wafers, 750 ml milk, 3 eggs, 130 g sugar, 40 g cornflour
    steps:
      - Whisk the milk, egg yolks, sugar and cornflour over low heat until thick.
      - Layer with the wafers and bananas and chill.

  - name: Self-saucing chocolate pudding
    aliases: [chocolate self saucing pudding, self saucing pudding, chocolate pudding]
    bareNameReading: either
    servings: 6
    ingredients: 50 g cocoa powder, 150 g self-raising flour, 220 g brown sugar, 80 g butter, 125 ml milk, 1 egg
    steps:
      - Mix the flour, melted butter, milk, egg and half the sugar and cocoa in a dish.
      - Sprinkle with the rest, pour over 330 ml boiling water and bake at 180°C for 35 minutes.

  - name: Chocolate lava cakes
    aliases: [lava cakes, chocolate fondants, molten chocolate cakes]
    bareNameReading: either
    ingredients: 150 g dark chocolate, 110 g butter, 3 eggs, 80 g caster sugar, 35 g plain flour
    steps:
      - Melt the chocolate and butter and fold into the eggs whisked with sugar, then add the flour.
      - Bake in buttered moulds at 210°C for 11 minutes.

  - name: Chocolate mousse
    isEveryday: true
    bareNameReading: product
    baseNames: [mousse]
    ingredients: 180 g dark chocolate, 3 eggs, 200 ml double cream, 2 tbsp caster sugar
    steps:
      - Prepare the chocolate, melted or puréed, and stir in the egg yolks.
      - Fold in the whipped cream and the whites whisked with sugar and chill for 4 hours.

  - name: Crème brûlée
    bareNameReading: either
    ingredients: 500 ml double cream, 5 eggs, 100 g caster sugar, 2 tsp vanilla extract
    steps:
      - Whisk the egg yolks, half the sugar and the vanilla with the hot cream and bake in a water bath at 150°C for 35 minutes.
      - Chill, sprinkle with the remaining sugar and caramelise.

  - name: Crème caramel
    aliases: [flan]
    bareNameReading: either
    servings: 6
    ingredients: 4 eggs, 550 ml milk, 220 g sugar, 2 tsp vanilla extract
    steps:
      - Caramelise two thirds of the sugar and pour into moulds.
      - Add the eggs whisked with the warm milk, vanilla and remaining sugar and bake in a water bath at 150°C for 40 minutes.
      - Chill and turn out.

  - name: Panna cotta
    bareNameReading: either
    ingredients: 450 ml double cream, 120 ml milk, 60 g sugar, 2 tsp gelatine, 1 tsp vanilla extract
    steps:
      - Soften the gelatine in the milk and dissolve in the cream warmed with sugar and vanilla.
      - Chill in moulds for 5 hours.

  - name: Custard
    bareNameReading: product
    ingredients: 600 ml milk, 4 eggs, 60 g sugar, 1 tbsp cornflour, 1 tsp vanilla extract
    steps:
      - Whisk the egg yolks, sugar and cornflour and add the hot milk and vanilla.
      - Stir over low heat until thick.

  - name: Profiteroles
    aliases: [cream puffs, eclairs]
    bareNameReading: product
    servings: 6
    ingredients: 100 g plain flour, 80 g butter, 3 eggs, 400 ml double cream, 150 g dark chocolate
    steps:
      - Boil the butter in 200 ml water, beat in the flour, cool and add the eggs.
      - Pipe and bake at 200°C for 25 minutes.
      - Fill with whipped cream and top with melted chocolate.

  - name: Baklava
    bareNameReading: product
    servings: 16
    ingredients: 400 g filo pastry, 400 g walnuts, 220 g butter, 200 g sugar, 150 g honey, 1 tsp ground cinnamon
    steps:
      - Layer the buttered pastry with the chopped walnuts and cinnamon, cut and bake at 170°C for 50 minutes.
      - Pour over a syrup of the sugar, honey and 200 ml water.

  - name: Vanilla ice cream
    bareNameReading: product
    servings: 8
    baseNames: [ice cream]
    ingredients: 2 tsp vanilla extract, 600 ml double cream, 1 can condensed milk
    steps:
      - Whip the cream and fold in the condensed milk and vanilla.
      - Freeze for 6 hours.

  - name: Chocolate fudge
    bareNameReading: product
    servings: 16
    baseNames: [fudge]
    ingredients: 400 g dark chocolate, 1 can condensed milk, 40 g butter
    steps:
      - Melt the chocolate gently with the condensed milk and butter.
      - Chill in a lined tin and cut into squares.

  - name: Chocolate truffles
    bareNameReading: product
    servings: 10
    ingredients: 250 g dark chocolate, 180 ml double cream, 3 tbsp cocoa powder
    steps:
      - Melt the chocolate into the hot cream and chill.
      - Roll into balls and coat in cocoa.

  - name: Bliss balls
    aliases: [energy balls, protein balls, energy bites]
    bareNameReading: product
    servings: 8
    mealTypes: [snack]
    ingredients: 220 g dates, 120 g almonds, 60 g rolled oats, 2 tbsp cocoa powder, 40 g desiccated coconut
    steps:
      - Blend the dates, almonds, oats and cocoa.
      - Roll into balls, coat in coconut and chill.

  - name: Baked apples
    ingredients: 4 apples, 50 g raisins, 4 tbsp brown sugar, 40 g butter, 1 tsp ground cinnamon
    steps:
      - Core the apples and fill with everything else.
      - Bake at 180°C for 40 minutes.

  - name: Poached pears
    ingredients: 4 pears, 500 ml red wine, 120 g sugar, 1 cinnamon stick
    steps:
      - Simmer the peeled pears in the wine, sugar and cinnamon for 30 minutes.
      - Boil the liquid to a syrup.

  - name: Mango sticky rice
    ingredients: 250 g sticky rice, 2 mangoes, 1 can coconut milk, 70 g sugar
    steps:
      - Soak and steam the rice and stir in most of the coconut milk warmed with the sugar.
      - Serve with the sliced mangoes and the rest.

  - name: S'mores
    ingredients: 8 digestive biscuits, 80 g marshmallows, 100 g milk chocolate
    steps:
      - Toast the marshmallows.
      - Sandwich between the biscuits with the chocolate.

  - name: Fairy bread
    mealTypes: [snack]
    ingredients: 8 slices white bread, 50 g butter, 80 g sprinkles
    steps:
      - Butter the bread and cover with sprinkles.
      - Cut into triangles.

  - name: Strawberry tart
    aliases: [fruit tart]
    bareNameReading: either
    servings: 8
    baseNames: [tart]
    ingredients: 500 g strawberries, 320 g shortcrust pastry, 400 ml custard, 3 tbsp apricot jam
    steps:
      - Bake the pastry blind and cool.
      - Fill with the custard, arrange the strawberries on top and brush with warm jam.

  - name: Bananas Foster
    ingredients: 4 bananas, 60 g butter, 120 g brown sugar, 60 ml rum, 400 ml ice cream
    steps:
      - Cook the halved bananas in the butter and sugar and boil off the rum.
      - Serve over ice cream.

  - name: Banana split
    aliases: [ice cream sundae]
    ingredients: 4 bananas, 600 ml ice cream, 120 ml chocolate sauce, 150 ml double cream, 40 g peanuts
    steps:
      - Split the bananas and top with ice cream, chocolate sauce, whipped cream and peanuts.

  - name: Coconut cream pie
    bareNameReading: either
    servings: 8
    baseNames: [cream pie]
    ingredients: 120 g desiccated coconut, 320 g shortcrust pastry, 650 ml milk, 4 eggs, 140 g sugar, 40 g cornflour,
      250 ml double cream
    steps:
      - Bake the pastry blind.
      - Thicken the milk with the egg yolks, sugar and cornflour, add the coconut and pour in.
      - Chill and top with whipped cream.

  - name: Peanut butter pie
    bareNameReading: either
    servings: 8
    ingredients:
      250 g peanut butter, 220 g cream cheese, 130 g icing sugar, 300 ml double cream, 250 g chocolate biscuits,
      80 g butter
    steps:
      - Press the crushed biscuits and melted butter into a tin.
      - Beat the peanut butter, cream cheese and icing sugar, fold in the whipped cream, fill and chill.

  - name: Chess pie
    aliases: [buttermilk pie]
    bareNameReading: either
    servings: 8
    ingredients: 320 g shortcrust pastry, 4 eggs, 300 g sugar, 110 g butter, 160 ml buttermilk, 2 tbsp cornmeal
    steps:
      - Whisk the eggs, sugar, melted butter, buttermilk and cornmeal.
      - Pour into a tin lined with the pastry and bake at 175°C for 50 minutes.

  - name: Custard tart
    aliases: [custard pie, egg custard tart]
    bareNameReading: product
    servings: 8
    ingredients: 320 g shortcrust pastry, 5 eggs, 300 ml milk, 250 ml double cream, 100 g caster sugar, 0.5 tsp nutmeg
    steps:
      - Bake the pastry blind.
      - Whisk the eggs, sugar, milk and cream, pour in, dust with nutmeg and bake at 150°C for 40 minutes.

  - name: Mississippi mud pie
    aliases: [mud pie, french silk pie]
    bareNameReading: either
    servings: 10
    ingredients: 250 g dark chocolate, 280 g chocolate biscuits, 220 g butter, 4 eggs, 160 g brown sugar, 350 ml double cream
    steps:
      - Press the crushed biscuits and a third of the butter into a tin.
      - Whisk the melted chocolate and remaining butter with the eggs, sugar and half the cream and bake at 180°C for 40 minutes.
      - Chill and top with the rest, whipped.

  - name: Clafoutis
    aliases: [cherry clafoutis]
    servings: 6
    ingredients: 450 g cherries, 3 eggs, 300 ml milk, 70 g plain flour, 90 g sugar
    steps:
      - Whisk the eggs, milk, flour and sugar and pour over the stoned cherries.
      - Bake at 180°C for 38 minutes.

  - name: Cannoli
    bareNameReading: product
    servings: 8
    ingredients: 500 g ricotta, 250 g plain flour, 130 g icing sugar, 80 ml marsala, 80 g chocolate chips, 30 g butter,
      750 ml vegetable oil
    steps:
      - Knead the flour, butter and marsala, roll thinly around tubes and fry in the oil.
      - Fill with the ricotta beaten with icing sugar and chocolate chips.

  - name: Summer pudding
    bareNameReading: either
    servings: 6
    ingredients: 450 g raspberries, 250 g strawberries, 200 g blackberries, 150 g sugar, 8 slices white bread
    steps:
      - Warm the fruit with the sugar until juicy.
      - Line a basin with the bread, fill, weigh down and chill overnight.

  - name: Christmas pudding
    aliases: [plum pudding]
    bareNameReading: product
    servings: 10
    ingredients: 700 g mixed dried fruit, 130 g suet, 180 g brown sugar, 110 g breadcrumbs, 80 g plain flour, 3 eggs,
      100 ml brandy, 2 tsp mixed spice
    steps:
      - Soak the fruit in the brandy and mix with everything else.
      - Steam in a covered basin for 6 hours.

  - name: Spotted dick
    bareNameReading: either
    servings: 6
    ingredients: 250 g self-raising flour, 125 g suet, 160 g currants, 80 g sugar, 160 ml milk
    steps:
      - Mix to a soft dough and wrap loosely in baking paper.
      - Steam for 90 minutes.

  - name: Jam roly-poly
    aliases: [roly poly]
    bareNameReading: either
    servings: 6
    ingredients: 250 g self-raising flour, 120 g suet, 150 ml milk, 180 g raspberry jam
    steps:
      - Mix the flour, suet and milk, roll out, spread with jam and roll up.
      - Wrap loosely and bake at 180°C for 50 minutes.

  - name: Golden syrup pudding
    aliases: [treacle sponge, syrup sponge, golden syrup dumplings]
    bareNameReading: either
    servings: 6
    ingredients: 150 g golden syrup, 175 g self-raising flour, 175 g butter, 150 g sugar, 3 eggs
    steps:
      - Pour the syrup into a basin.
      - Beat everything else, spoon on top, cover and steam for 90 minutes.

  - name: Lemon posset
    bareNameReading: either
    ingredients: 450 ml double cream, 130 g caster sugar, 2 lemons
    steps:
      - Boil the cream and sugar for 3 minutes and stir in the lemon juice.
      - Chill in glasses.

  - name: Tapioca pudding
    bareNameReading: product
    ingredients: 70 g tapioca, 700 ml milk, 80 g sugar, 2 eggs, 1 tsp vanilla extract
    steps:
      - Simmer the tapioca in the milk and sugar until clear.
      - Whisk in the eggs and vanilla and cook gently until thick.

  - name: Baked Alaska
    servings: 8
    ingredients: 1 l ice cream, 300 g sponge cake, 4 eggs, 220 g caster sugar
    steps:
      - Mound the ice cream on the cake and freeze hard.
      - Cover with the egg whites whisked with sugar and bake at 240°C for 4 minutes.

  - name: Raspberry sorbet
    bareNameReading: product
    servings: 6
    baseNames: [sorbet]
    ingredients: 600 g raspberries, 180 g sugar, 1 lemon
    steps:
      - Dissolve the sugar in 200 ml water and blend with the raspberries and lemon juice.
      - Freeze, stirring every hour.

  - name: Peanut brittle
    bareNameReading: product
    servings: 12
    ingredients: 250 g peanuts, 300 g sugar, 160 g golden syrup, 30 g butter, 1 tsp baking soda
    steps:
      - Boil the sugar, syrup and peanuts to 150°C.
      - Stir in the butter and baking soda and spread thinly to set.

  - name: Buckeyes
    aliases: [peanut butter balls]
    bareNameReading: either
    servings: 12
    ingredients: 350 g peanut butter, 100 g butter, 350 g icing sugar, 280 g dark chocolate
    steps:
      - Beat the peanut butter, butter and icing sugar, roll into balls and chill.
      - Dip in the melted chocolate.

  - name: Rum balls
    bareNameReading: product
    servings: 12
    ingredients: 250 g digestive biscuits, 1 can condensed milk, 30 g cocoa powder, 120 g desiccated coconut, 3 tbsp rum
    steps:
      - Mix the crushed biscuits with the condensed milk, cocoa, rum and half the coconut.
      - Roll into balls, coat in the rest and chill.

  - name: Caramel apples
    aliases: [toffee apples, candy apples]
    bareNameReading: product
    servings: 6
    ingredients: 6 apples, 300 g sugar, 120 g golden syrup, 60 g butter
    steps:
      - Boil the sugar, syrup and butter with a little water to 140°C.
      - Dip the skewered apples and leave to set.

  - name: Chocolate-covered strawberries
    aliases: [chocolate dipped strawberries]
    bareNameReading: either
    ingredients: 400 g strawberries, 180 g dark chocolate
    steps:
      - Melt the chocolate.
      - Dip the dry strawberries and chill on paper.

  - name: Apple fritters
    bareNameReading: either
    baseNames: [fritters]
    ingredients: 3 apples, 160 g self-raising flour, 1 egg, 140 ml milk, 60 g sugar, 500 ml vegetable oil
    steps:
      - Whisk the flour, egg and milk and stir in the chopped apples.
      - Fry spoonfuls in the oil and toss in the sugar.

  - name: Shoofly pie
    bareNameReading: either
    servings: 8
    ingredients: 250 g molasses, 320 g shortcrust pastry, 190 g plain flour, 140 g brown sugar, 60 g butter, 1 egg, 1 tsp bicarbonate of soda
    steps:
      - Line a dish with the pastry and fill with the molasses, egg and soda mixed with 180 ml hot water.
      - Top with crumbs of the flour, sugar and butter and bake at 190°C for 40 minutes.

  - name: Divinity
    aliases: [divinity candy]
    bareNameReading: either
    servings: 12
    ingredients: 500 g sugar, 120 ml corn syrup, 2 eggs, 1 tsp vanilla extract, 100 g pecans
    steps:
      - Boil the sugar and syrup with 120 ml water to 127°C and beat into the whisked egg whites.
      - Add the vanilla and pecans and drop spoonfuls on paper to set.

  - name: Pecan pralines
    aliases: [pralines]
    bareNameReading: product
    servings: 12
    ingredients: 200 g pecans, 300 g brown sugar, 120 ml double cream, 60 g butter, 1 tsp vanilla extract
    steps:
      - Boil the sugar, cream and butter to 115°C.
      - Beat in the pecans and vanilla and drop spoonfuls on paper to set.

  - name: Icebox cake
    servings: 8
    ingredients: 300 g chocolate biscuits, 600 ml double cream, 50 g icing sugar, 1 tsp vanilla extract
    steps:
      - Whip the cream with the sugar and vanilla and layer with the biscuits.
      - Chill overnight.

  - name: Apple dumplings
    bareNameReading: either
    servings: 6
    ingredients: 6 apples, 500 g shortcrust pastry, 150 g brown sugar, 80 g butter, 2 tsp ground cinnamon
    steps:
      - Core the apples, fill with some of the sugar, butter and cinnamon and wrap in the pastry.
      - Pour over a syrup of the rest and bake at 190°C for 45 minutes.

  - name: Cranachan
    ingredients: 300 g raspberries, 300 ml double cream, 60 g oats, 3 tbsp honey, 3 tbsp whisky
    steps:
      - Toast the oats and whip the cream with the honey and whisky.
      - Layer with the raspberries.

  - name: Queen of puddings
    servings: 6
    ingredients: 600 ml milk, 110 g breadcrumbs, 3 eggs, 150 g caster sugar, 120 g raspberry jam, 25 g butter, 1 lemon
    steps:
      - Soak the breadcrumbs in the warm milk, butter, egg yolks and lemon zest and bake at 170°C for 25 minutes.
      - Spread with jam, top with the whites whisked with the sugar and bake for 15 minutes.

  - name: Eve's pudding
    aliases: [apple sponge]
    servings: 6
    ingredients: 600 g apples, 120 g self raising flour, 120 g butter, 160 g caster sugar, 2 eggs
    steps:
      - Slice the apples into a dish and cover with a batter of the flour, butter, sugar and eggs.
      - Bake at 180°C for 40 minutes.

  - name: Impossible pie
    servings: 8
    ingredients: 90 g desiccated coconut, 500 ml milk, 4 eggs, 200 g caster sugar, 75 g plain flour, 120 g butter
    steps:
      - Whisk the coconut, milk, eggs, sugar, flour and melted butter together.
      - Bake at 180°C for 50 minutes.

  - name: Noodle kugel
    aliases: [kugel, lokshen kugel]
    servings: 8
    ingredients: 350 g egg noodles, 450 g cottage cheese, 300 ml sour cream, 5 eggs, 120 g sugar, 80 g butter, 1 tsp ground cinnamon
    steps:
      - Boil the noodles and mix with the other ingredients.
      - Bake at 180°C for 50 minutes.

  - name: Watergate salad
    aliases: [pistachio salad, pistachio fluff]
    servings: 8
    ingredients: 1 can crushed pineapple, 1 pack instant pudding, 100 g mini marshmallows, 300 ml double cream, 60 g pistachios
    steps:
      - Stir the pudding mix into the pineapple and its juice.
      - Fold in the whipped cream, marshmallows and pistachios and chill for 2 hours.

  - name: Jello salad
    aliases: [jell o salad]
    servings: 8
    ingredients: 2 packs jelly, 1 can crushed pineapple, 1 can canned mandarins, 250 g cream cheese
    steps:
      - Dissolve the jelly in 500 ml hot water and whisk in the cream cheese.
      - Add the fruit and chill for 4 hours.

  - name: Sopapillas
    aliases: [sopaipillas]
    servings: 6
    ingredients: 250 g plain flour, 2 tsp baking powder, 30 g shortening, 500 ml vegetable oil, 4 tbsp honey
    steps:
      - Make a dough of the flour, baking powder, shortening and 180 ml warm water, and cut it into squares.
      - Fry until puffed and serve with the honey.

  - name: Apple brown Betty
    aliases: [brown betty, apple betty]
    servings: 6
    ingredients: 900 g apples, 150 g breadcrumbs, 140 g brown sugar, 90 g butter, 1 tsp ground cinnamon
    steps:
      - Layer the sliced apples with the breadcrumbs, sugar, butter and cinnamon.
      - Bake at 180°C for 45 minutes.

  - name: Vanilla pudding
    aliases: [blancmange]
    bareNameReading: product
    ingredients: 600 ml milk, 100 g sugar, 35 g cornflour, 2 eggs, 2 tsp vanilla extract, 20 g butter
    steps:
      - Whisk the milk, sugar, cornflour and egg yolks over medium heat until thick.
      - Stir in the butter and vanilla and chill for 2 hours.

  - name: Toffee
    aliases: [english toffee]
    bareNameReading: product
    servings: 12
    ingredients: 300 g sugar, 225 g butter, 170 g dark chocolate, 80 g almonds
    steps:
      - Boil the sugar and butter to 149°C and pour onto a lined tray.
      - Spread with the chocolate, scatter with the almonds and cool.

  - name: Peppermint bark
    bareNameReading: product
    servings: 12
    ingredients: 300 g dark chocolate, 300 g white chocolate, 6 candy canes, 1 tsp peppermint extract
    steps:
      - Spread the melted dark chocolate on a tray, let it set and cover with the white chocolate and extract.
      - Scatter with crushed candy canes and chill.

  - name: Candied pecans
    aliases: [glazed pecans, sugared pecans]
    bareNameReading: product
    servings: 12
    mealTypes: [snack]
    ingredients: 450 g pecans, 200 g sugar, 1 egg, 2 tsp ground cinnamon
    steps:
      - Toss the pecans in the whisked egg white, then in the sugar and cinnamon.
      - Bake at 120°C for 1 hour, stirring often.

  - name: Dirt cake
    aliases: [dirt pudding]
    servings: 10
    ingredients: 450 g oreos, 250 g cream cheese, 2 packs instant pudding, 750 ml milk, 300 ml double cream
    steps:
      - Whisk the pudding mix with the milk and fold in the cream cheese and whipped cream.
      - Layer with the crushed Oreos and chill for 4 hours.

  - name: Oreo truffles
    aliases: [oreo balls]
    servings: 12
    ingredients: 400 g oreos, 225 g cream cheese, 300 g dark chocolate
    steps:
      - Crush the Oreos, mix with the cream cheese and roll into balls.
      - Chill and dip in the melted chocolate.

  - name: Popcorn balls
    bareNameReading: either
    servings: 12
    ingredients: 120 g popping corn, 250 g marshmallows, 60 g butter
    steps:
      - Pop the corn and stir it into the marshmallows melted with the butter.
      - Shape into balls while warm.

  - name: Fruit pizza
    aliases: [dessert pizza]
    servings: 10
    ingredients: 300 g strawberries, 250 g plain flour, 150 g butter, 200 g sugar, 1 egg, 225 g cream cheese, 2 kiwifruit, 125 g blueberries
    steps:
      - Press a dough of the flour, butter, egg and most of the sugar into a round and bake at 180°C for 14 minutes.
      - Spread with the sweetened cream cheese and arrange the fruit on top.
