export const RECIPES = [
  {
    id: 'chicken-kedjenou',
    ageHours: 27,
    author: 'Tantie Amenan',
    servingCount: 4,
    durationMinutes: 65,
    title: { fr: 'Kédjénou de poulet', en: 'Chicken kedjenou' },
    summary: {
      fr: 'Pas d’eau, pas d’huile : le poulet mijote dans le jus des légumes.',
      en: 'No water, no oil: the chicken simmers in the juice of the vegetables.',
    },
    body: {
      fr: 'Le secret tient en un geste : on secoue le canari au lieu de l’ouvrir. Une cocotte bien fermée fait aussi l’affaire.',
      en: 'The secret is one move: shake the clay pot instead of opening it. A casserole with a tight lid works too.',
    },
    ingredients: [
      { fr: '1 poulet fermier en morceaux', en: '1 free-range chicken, jointed' },
      { fr: '4 tomates mûres', en: '4 ripe tomatoes' },
      { fr: '2 gros oignons', en: '2 large onions' },
      { fr: '3 aubergines n’drowa', en: '3 African aubergines' },
      { fr: '3 gousses d’ail et 3 cm de gingembre', en: '3 garlic cloves and 3 cm of ginger' },
      { fr: '2 piments entiers', en: '2 whole chillies' },
      { fr: '1 feuille de laurier, sel', en: '1 bay leaf, salt' },
    ],
    steps: [
      {
        fr: 'Écrasez l’ail et le gingembre avec du sel, puis frottez-en le poulet.',
        en: 'Crush the garlic and ginger with salt, then rub it into the chicken.',
      },
      {
        fr: 'Coupez les légumes et mettez-les dans le canari avec le poulet, le laurier et les piments.',
        en: 'Chop the vegetables and put them in the pot with the chicken, bay leaf and chillies.',
      },
      {
        fr: 'Fermez bien et laissez cuire 50 minutes à feu doux. Secouez toutes les 10 minutes, sans ouvrir.',
        en: 'Seal and cook over a low heat for 50 minutes. Shake every 10 minutes without opening.',
      },
      {
        fr: 'Quand la chair se détache de l’os, retirez les piments et servez avec de l’attiéké ou du riz.',
        en: 'When the meat falls off the bone, remove the chillies and serve with attiéké or rice.',
      },
    ],
  },
  {
    id: 'alloco',
    ageHours: 98,
    author: 'Tantie Amenan',
    servingCount: 4,
    durationMinutes: 30,
    title: { fr: 'Alloco et sa sauce pimentée', en: 'Alloco with chilli sauce' },
    summary: {
      fr: 'Doré dehors, fondant dedans : le goûter de 16 heures.',
      en: 'Golden outside, soft inside: the four o’clock snack.',
    },
    body: {
      fr: 'Choisissez des bananes plantain à la peau tachée de noir. Plus elles sont mûres, mieux elles caramélisent.',
      en: 'Choose plantains with black-spotted skins. The riper they are, the better they caramelise.',
    },
    ingredients: [
      { fr: '5 bananes plantain bien mûres', en: '5 very ripe plantains' },
      { fr: '50 cl d’huile de friture', en: '500 ml of frying oil' },
      { fr: '3 tomates et 1 oignon', en: '3 tomatoes and 1 onion' },
      { fr: '1 piment, sel', en: '1 chilli, salt' },
      { fr: '4 œufs', en: '4 eggs' },
    ],
    steps: [
      {
        fr: 'Faites durcir les œufs 10 minutes dans l’eau bouillante.',
        en: 'Hard-boil the eggs for 10 minutes.',
      },
      {
        fr: 'Écrasez les tomates, l’oignon et le piment. Salez et faites réduire 10 minutes dans une cuillerée d’huile.',
        en: 'Crush the tomatoes, onion and chilli. Add salt and reduce for 10 minutes in a spoonful of oil.',
      },
      {
        fr: 'Épluchez les bananes, coupez-les en rondelles épaisses et faites-les frire 5 minutes, en deux fournées.',
        en: 'Peel the plantains, slice them thickly and fry for 5 minutes, in two batches.',
      },
      {
        fr: 'Égouttez et servez aussitôt avec la sauce et les œufs.',
        en: 'Drain and serve at once with the sauce and the eggs.',
      },
    ],
  },
  {
    id: 'garba',
    ageHours: 146,
    author: 'Moussa Diabaté',
    servingCount: 2,
    durationMinutes: 25,
    title: { fr: 'Le garba comme au quartier', en: 'Street-corner garba' },
    summary: {
      fr: 'Attiéké, thon frit et piment frais, prêts en 25 minutes.',
      en: 'Attiéké, fried tuna and fresh chilli, ready in 25 minutes.',
    },
    body: {
      fr: 'Un bon garba se juge à la croûte du thon. Séchez bien le poisson avant de le fariner et attendez que l’huile soit chaude.',
      en: 'A good garba is judged by the crust on the tuna. Dry the fish well before flouring it, and wait until the oil is hot.',
    },
    ingredients: [
      { fr: '400 g d’attiéké', en: '400 g of attiéké' },
      { fr: '2 darnes de thon', en: '2 tuna steaks' },
      { fr: '3 cuillerées de farine, sel', en: '3 spoonfuls of flour, salt' },
      { fr: '30 cl d’huile de friture', en: '300 ml of frying oil' },
      { fr: '1 tomate, 1 oignon et 2 piments verts', en: '1 tomato, 1 onion and 2 green chillies' },
    ],
    steps: [
      {
        fr: 'Séchez le thon, salez-le et passez-le dans la farine.',
        en: 'Pat the tuna dry, salt it and coat it in flour.',
      },
      {
        fr: 'Faites-le frire 5 minutes de chaque côté, jusqu’à ce qu’il soit bien doré.',
        en: 'Fry for 5 minutes on each side, until deep golden.',
      },
      {
        fr: 'Réchauffez l’attiéké à la vapeur et égrenez-le avec une cuillerée d’huile de cuisson.',
        en: 'Steam the attiéké and fluff it with a spoonful of the cooking oil.',
      },
      {
        fr: 'Posez le thon dessus et couvrez de tomate, d’oignon et de piment en petits dés.',
        en: 'Lay the tuna on top and cover with finely diced tomato, onion and chilli.',
      },
    ],
  },
];
