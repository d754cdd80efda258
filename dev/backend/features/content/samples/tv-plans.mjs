export const TV_PLANS = [
  {
    id: 'tv-essential',
    category: 'tv',
    priceXof: 3000,
    periodDays: 30,
    name: { fr: 'Tama TV Essentiel', en: 'Tama TV Essential' },
    description: {
      fr: 'L’info, les séries et les chaînes nationales en direct.',
      en: 'News, series and the national channels, live.',
    },
    highlights: [
      { fr: '35 chaînes', en: '35 channels' },
      { fr: 'Sur mobile et tablette', en: 'On phone and tablet' },
      { fr: 'Replay pendant 48 heures', en: '48-hour catch-up' },
    ],
  },
  {
    id: 'tv-family',
    category: 'tv',
    priceXof: 7500,
    periodDays: 30,
    name: { fr: 'Tama TV Famille', en: 'Tama TV Family' },
    description: {
      fr: 'Dessins animés, novelas et documentaires pour toute la maison.',
      en: 'Cartoons, telenovelas and documentaries for the whole house.',
    },
    highlights: [
      { fr: '80 chaînes', en: '80 channels' },
      { fr: '3 écrans à la fois', en: '3 screens at once' },
      { fr: 'Contrôle parental', en: 'Parental controls' },
    ],
  },
  {
    id: 'tv-sport',
    category: 'tv',
    priceXof: 2000,
    periodDays: 7,
    name: { fr: 'Tama TV Sport', en: 'Tama TV Sport' },
    description: {
      fr: 'Une semaine de football en direct, sans engagement.',
      en: 'A week of live football, with no commitment.',
    },
    highlights: [
      { fr: '6 chaînes de sport en HD', en: '6 sports channels in HD' },
      { fr: 'Tout le championnat national', en: 'Every national league match' },
    ],
  },
  {
    id: 'vod-cinema',
    category: 'vod',
    priceXof: 4000,
    periodDays: 30,
    name: { fr: 'Cinéma à volonté', en: 'Unlimited Cinema' },
    description: {
      fr: 'Des comédies d’Abidjan aux grands succès de Nollywood.',
      en: 'From Abidjan comedies to Nollywood hits.',
    },
    highlights: [
      { fr: '900 films à la demande', en: '900 films on demand' },
      { fr: 'Téléchargement hors ligne', en: 'Offline downloads' },
    ],
  },
  {
    id: 'vod-series-night',
    category: 'vod',
    priceXof: 300,
    periodDays: 1,
    name: { fr: 'Soirée séries', en: 'Series Night' },
    description: {
      fr: '24 heures pour finir la saison dont tout le monde parle.',
      en: '24 hours to finish the season everyone is talking about.',
    },
    highlights: [
      { fr: '120 séries complètes', en: '120 full series' },
      { fr: 'Mode économie de données', en: 'Data saver mode' },
    ],
  },
];
