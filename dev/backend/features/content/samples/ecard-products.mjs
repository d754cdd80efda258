function createGiftAmounts(amountsXof) {
  return amountsXof.map((denominationXof) => ({ denominationXof }));
}

export const ECARD_PRODUCTS = [
  {
    id: 'savane-legends',
    name: 'Savane Legends',
    category: 'game_content',
    description: {
      fr: 'Des gemmes pour débloquer héros, tenues et passe de saison.',
      en: 'Gems to unlock heroes, outfits and the season pass.',
    },
    instructions: {
      fr: 'Dans le jeu, ouvrez Boutique, puis Utiliser un code.',
      en: 'In the game, open Shop, then Redeem a code.',
    },
    denominations: [
      { denominationXof: 500, label: { fr: '100 gemmes', en: '100 gems' } },
      { denominationXof: 2000, label: { fr: '450 gemmes', en: '450 gems' } },
      { denominationXof: 5000, label: { fr: '1 200 gemmes', en: '1,200 gems' } },
    ],
  },
  {
    id: 'maracana-stars',
    name: 'Maracana Stars',
    category: 'game_content',
    description: {
      fr: 'Recrutez les meilleurs dribbleurs du quartier pour votre équipe.',
      en: 'Sign the best dribblers in the neighbourhood for your team.',
    },
    instructions: {
      fr: 'Dans le jeu, ouvrez Mon club, puis Code cadeau.',
      en: 'In the game, open My club, then Gift code.',
    },
    denominations: [
      { denominationXof: 1000, label: { fr: '300 jetons', en: '300 tokens' } },
      { denominationXof: 3000, label: { fr: '950 jetons', en: '950 tokens' } },
      { denominationXof: 7500, label: { fr: 'Passe de saison', en: 'Season pass' } },
    ],
  },
  {
    id: 'orbita-play',
    name: 'Orbita Play',
    category: 'game_card',
    description: {
      fr: 'Du crédit pour les jeux et extensions de votre console.',
      en: 'Credit for games and add-ons on your console.',
    },
    instructions: {
      fr: 'Sur la console, ouvrez la boutique Orbita, puis Ajouter des fonds.',
      en: 'On the console, open the Orbita store, then Add funds.',
    },
    denominations: [
      ...createGiftAmounts([5000, 10_000, 25_000]),
      { denominationXof: 50_000, isAvailable: false },
    ],
  },
  {
    id: 'pixel-baobab',
    name: 'Pixel Baobab',
    category: 'game_card',
    description: {
      fr: 'Une carte pour plus de 300 jeux sur mobile et ordinateur.',
      en: 'One card for over 300 games on mobile and PC.',
    },
    instructions: {
      fr: 'Dans Pixel Baobab, ouvrez Compte, puis Recharger.',
      en: 'In Pixel Baobab, open Account, then Top up.',
    },
    denominations: createGiftAmounts([2500, 5000, 10_000]),
  },
  {
    id: 'cine-lagune',
    name: 'Ciné Lagune',
    category: 'streaming',
    description: {
      fr: 'Films et séries d’Afrique et d’ailleurs, sur deux écrans.',
      en: 'Films and series from Africa and beyond, on two screens.',
    },
    instructions: {
      fr: 'Dans Ciné Lagune, ouvrez Abonnement, puis Carte cadeau.',
      en: 'In Ciné Lagune, open Membership, then Gift card.',
    },
    denominations: [
      { denominationXof: 3000, label: { fr: '1 mois', en: '1 month' } },
      { denominationXof: 8000, label: { fr: '3 mois', en: '3 months' } },
    ],
  },
  {
    id: 'kora-son',
    name: 'Kora Son',
    category: 'streaming',
    description: {
      fr: 'Toute votre musique sans publicité, même hors ligne.',
      en: 'All your music with no adverts, even offline.',
    },
    instructions: {
      fr: 'Dans Kora Son, ouvrez Profil, puis Activer un code.',
      en: 'In Kora Son, open Profile, then Activate a code.',
    },
    denominations: [
      { denominationXof: 1500, label: { fr: '1 mois', en: '1 month' } },
      { denominationXof: 4000, label: { fr: '3 mois', en: '3 months' } },
      { denominationXof: 14_000, label: { fr: '12 mois', en: '12 months' } },
    ],
  },
];
