export const NEWS = [
  {
    id: 'lagoon-commute',
    ageHours: 3,
    author: 'Nadège Kouassi',
    title: { fr: 'Ils vont au bureau en bateau', en: 'They take the boat to the office' },
    summary: {
      fr: 'Entre Yopougon et le Plateau, la lagune fait gagner une heure chaque matin.',
      en: 'Between Yopougon and the Plateau, the lagoon saves an hour every morning.',
    },
    body: {
      fr: [
        'À 6 h 40, le ponton d’Abobo-Doumé sent déjà le café et le poisson fumé. Clarisse, comptable au Plateau, y retrouve les mêmes visages depuis qu’elle a renoncé à la route. « Avant, je partais dans le noir et j’arrivais fatiguée. Maintenant, je prends le petit-déjeuner avec mes enfants. »',
        'La traversée dure une vingtaine de minutes, quel que soit l’état des ponts. À bord, on révise un cours, on répond à ses messages ou on regarde simplement les tours sortir de la brume.',
        'Tout n’est pas parfait : la file s’allonge après 7 heures et il faut souvent finir le trajet à pied. Les habitués ont leurs règles. Arriver dix minutes en avance, garder un parapluie dans le sac et choisir le côté à l’ombre pour le retour.',
      ].join('\n\n'),
      en: [
        'At 6:40, the Abobo-Doumé jetty already smells of coffee and smoked fish. Clarisse, an accountant in the Plateau, has met the same faces here since she gave up on the road. “I used to leave in the dark and arrive tired. Now I have breakfast with my children.”',
        'The crossing takes about twenty minutes, whatever is happening on the bridges. On board, people revise for class, answer messages or simply watch the towers rise out of the mist.',
        'It is not perfect: the queue grows after seven, and the trip often ends on foot. Regulars have their rules. Come ten minutes early, keep an umbrella in your bag and pick the shaded side on the way home.',
      ].join('\n\n'),
    },
  },
  {
    id: 'woven-cloth',
    ageHours: 52,
    author: 'Ibrahim Coulibaly',
    title: {
      fr: 'Le pagne tissé descend dans la rue',
      en: 'Handwoven cloth takes to the street',
    },
    summary: {
      fr: 'Longtemps réservé aux cérémonies, il se porte désormais avec des baskets.',
      en: 'Long saved for ceremonies, it is now worn with trainers.',
    },
    body: {
      fr: [
        'Dans son atelier de Treichville, Affoué Konan pose une bande indigo sur le col d’un blouson. Le tissu vient de Bomizambo, où son oncle le tisse sur un métier en bois. Il faut près d’une semaine pour obtenir un pagne complet.',
        '« Mes clients n’ont pas tous les moyens d’en acheter un entier. Alors j’en mets une poche, un revers, une casquette », explique la styliste de 27 ans. Les chutes deviennent des porte-cartes, et rien ne se jette.',
        'Pour reconnaître un vrai tissé, retournez-le : les fils du motif se voient aussi sur l’envers, et les bandes sont cousues une à une. Lavez-le à la main, à l’eau froide, puis séchez-le à l’ombre. Il durera des années.',
      ].join('\n\n'),
      en: [
        'In her Treichville workshop, Affoué Konan lays an indigo strip along the collar of a jacket. The cloth comes from Bomizambo, where her uncle weaves it on a wooden loom. A full length takes almost a week.',
        '“Not all my customers can afford a whole one. So I use it for a pocket, a cuff, a cap,” says the 27-year-old designer. Offcuts become card holders, and nothing is thrown away.',
        'To recognise the real thing, turn it over: the pattern threads show on the back too, and the strips are sewn together one by one. Wash it by hand in cold water and dry it in the shade. It will last for years.',
      ].join('\n\n'),
    },
  },
  {
    id: 'bassam-weekend',
    ageHours: 125,
    author: 'Nadège Kouassi',
    title: { fr: 'Un dimanche à Grand-Bassam', en: 'A Sunday in Grand-Bassam' },
    summary: {
      fr: 'Vieilles façades, artisans et poisson braisé, à moins d’une heure d’Abidjan.',
      en: 'Old façades, craft stalls and grilled fish, under an hour from Abidjan.',
    },
    body: {
      fr: [
        'Partez avant 8 heures et commencez par le quartier France, quand la lumière est douce sur les vérandas. Tout se visite à pied, entre les manguiers et les anciennes maisons de commerce.',
        'À midi, choisissez un maquis côté lagune et commandez le poisson du jour avec de l’attiéké. Il est braisé à la demande : comptez quarante minutes, le temps d’un jus de gingembre.',
        'L’après-midi est pour la plage, mais restez sur le sable, car les courants sont dangereux même par beau temps. Sur la route du retour, arrêtez-vous chez les potiers et reprenez la route avant 17 heures pour éviter les bouchons.',
      ].join('\n\n'),
      en: [
        'Leave before eight and start in the Quartier France, while the light is soft on the verandas. You can see it all on foot, between the mango trees and the old trading houses.',
        'At noon, pick a maquis on the lagoon side and order the catch of the day with attiéké. It is grilled to order, so allow forty minutes: just enough for a ginger juice.',
        'The afternoon is for the beach, but stay on the sand, as the currents are dangerous even in fine weather. Stop at the potters on your way out, and be on the road before five to beat the traffic.',
      ].join('\n\n'),
    },
  },
];
