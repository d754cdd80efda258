import { normalizeSearchText } from '../../../../../functions/src/domain/search-text.js';

// The artists are fictional, so each link is on a domain that is reserved for examples.
function createTrack(title, artist, durationSeconds) {
  const slug = normalizeSearchText(`${artist} ${title}`).replaceAll(' ', '-');
  return { title, artist, durationSeconds, url: `https://example.com/tracks/${slug}` };
}

export const PLAYLISTS = [
  {
    id: 'maquis-night',
    ageHours: 9,
    author: 'Yann Gnahoré',
    title: { fr: 'Samedi soir au maquis', en: 'Saturday night at the maquis' },
    summary: {
      fr: 'Six titres de coupé-décalé pour pousser les tables.',
      en: 'Six coupé-décalé tracks to push the tables back.',
    },
    body: {
      fr: 'On commence pendant que le poulet est encore sur la braise, puis le tempo monte à chaque titre. Gardez « Dernier gbaka » pour la fin : personne ne reste assis.',
      en: 'It starts while the chicken is still on the grill, and the tempo climbs with every track. Save “Dernier gbaka” for last: nobody stays seated.',
    },
    tracks: [
      createTrack('Doucement d’abord', 'DJ Kpakpato Star', 204),
      createTrack('Yop ne dort pas', 'Lady Sicogi', 188),
      createTrack('Pied gauche', 'Commandant Tempo', 221),
      createTrack('C’est gâté', 'Les Jumeaux de Koumassi', 197),
      createTrack('Lumière sur moi', 'Lady Sicogi', 213),
      createTrack('Dernier gbaka', 'DJ Kpakpato Star', 246),
    ],
  },
  {
    id: 'zouglou-courtyard',
    ageHours: 76,
    author: 'Yann Gnahoré',
    title: { fr: 'Zouglou dans la cour', en: 'Zouglou in the courtyard' },
    summary: {
      fr: 'Des voix, un tam-tam et les histoires de tous les jours.',
      en: 'Voices, a drum and stories of everyday life.',
    },
    body: {
      fr: 'Le loyer, les concours, les amis qui restent : le zouglou dit tout avec le sourire. Ces cinq titres ont été enregistrés en wôyô, sans autre instrument que les percussions.',
      en: 'Rent, exams, the friends who stay: zouglou says it all with a smile. These five tracks were recorded wôyô style, with no instruments but percussion.',
    },
    tracks: [
      createTrack('Fin du mois', 'Les Voisins du Bloc 9', 274),
      createTrack('Diplôme en poche', 'Campus Wôyô', 251),
      createTrack('Maman a dit', 'Petit Sage et Tonton Yao', 298),
      createTrack('Cour commune', 'Les Voisins du Bloc 9', 263),
      createTrack('On est ensemble', 'Campus Wôyô', 312),
    ],
  },
  {
    id: 'northern-evening',
    ageHours: 170,
    author: 'Salimata Soro',
    title: { fr: 'Balafons au coucher du soleil', en: 'Balafons at sunset' },
    summary: {
      fr: 'Une demi-heure de calme, de Korhogo à Odienné.',
      en: 'Half an hour of calm, from Korhogo to Odienné.',
    },
    body: {
      fr: 'Des lames de bois, des calebasses et parfois une guitare. Cette sélection réunit deux générations de musiciens du Nord, à écouter sur le chemin du retour.',
      en: 'Wooden keys, gourds and the occasional guitar. This selection brings together two generations of northern musicians, for the journey home.',
    },
    tracks: [
      createTrack('Vent d’harmattan', 'Trio Kafiné', 342),
      createTrack('La route de Boundiali', 'Nahoua Silué', 388),
      createTrack('Fleur de karité', 'Ensemble des Trois Collines', 305),
      createTrack('Première pluie', 'Trio Kafiné', 367),
      createTrack('Berceuse du marché', 'Nahoua Silué', 331),
    ],
  },
];
