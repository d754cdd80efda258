function createDigitFormat(length) {
  return { isNumeric: true, minLength: length, maxLength: length };
}

const FREE_FORMAT = { isNumeric: false, minLength: 4, maxLength: 16 };

const WATER = {
  category: 'water',
  keywords: ['eau', 'water'],
  referenceLabel: { fr: 'Référence client', en: 'Customer reference' },
  referenceFormat: createDigitFormat(9),
  minXof: 500,
  hasAccountLookup: true,
};
const ELECTRICITY = {
  category: 'electricity',
  keywords: ['électricité', 'courant', 'compteur', 'electricity', 'power', 'meter'],
  referenceLabel: { fr: 'Référence du contrat', en: 'Contract reference' },
  referenceFormat: createDigitFormat(9),
  minXof: 1000,
  hasAccountLookup: true,
};
const PREPAID_ELECTRICITY = {
  ...ELECTRICITY,
  referenceLabel: { fr: 'Numéro du compteur', en: 'Meter number' },
  referenceFormat: createDigitFormat(11),
  issuesMeterTokens: true,
};
const TV = {
  category: 'tv',
  keywords: ['télévision', 'décodeur', 'tv', 'decoder'],
  referenceLabel: { fr: 'Numéro de carte d’abonné', en: 'Subscriber card number' },
  referenceFormat: createDigitFormat(10),
  minXof: 2500,
  hasAccountLookup: true,
};
const SCHOOL = {
  category: 'school',
  keywords: ['école', 'scolarité', 'inscription', 'school', 'tuition'],
  referenceLabel: { fr: 'Matricule de l’élève', en: 'Student number' },
  referenceFormat: FREE_FORMAT,
  minXof: 5000,
  hasAccountLookup: true,
};
const HEALTH = {
  category: 'health',
  keywords: ['santé', 'soins', 'health', 'care'],
  referenceLabel: { fr: 'Numéro de dossier', en: 'File number' },
  referenceFormat: FREE_FORMAT,
  minXof: 500,
};
const FUEL = {
  category: 'fuel',
  keywords: ['carburant', 'essence', 'gasoil', 'fuel', 'petrol', 'diesel'],
  referenceLabel: { fr: 'Numéro de la pompe', en: 'Pump number' },
  referenceFormat: { isNumeric: true, minLength: 1, maxLength: 2 },
  minXof: 1000,
};
const TICKETS = {
  category: 'tickets',
  keywords: ['billet', 'concert', 'spectacle', 'ticket', 'show'],
  referenceLabel: { fr: 'Numéro de réservation', en: 'Booking number' },
  referenceFormat: FREE_FORMAT,
  minXof: 2000,
};

// Id, shared fields, name, and the address, latitude and longitude of a biller that has premises.
const BILLER_ROWS = [
  ['eaux-lagunes', WATER, 'Eaux des Lagunes'],
  ['hydro-savanes', WATER, 'Hydro Savanes'],
  ['eburnie-prepaid', PREPAID_ELECTRICITY, 'Éburnie Énergie Prépayé'],
  ['eburnie-postpaid', ELECTRICITY, 'Éburnie Énergie Facture'],
  ['baobab-tv', TV, 'Baobab TV'],
  ['calao-sat', TV, 'Calao Sat'],
  ['ecole-flamboyants', SCHOOL, 'École Les Flamboyants', 'Cocody Riviera, Abidjan', 5.36, -3.967],
  ['lycee-belier', SCHOOL, 'Lycée Privé du Bélier', 'Habitat, Yamoussoukro', 6.816, -5.274],
  ['institut-akwaba', SCHOOL, 'Institut Supérieur Akwaba', 'Le Plateau, Abidjan', 5.326, -4.021],
  ['clinique-palmiers', HEALTH, 'Clinique des Trois Palmiers', 'Marcory, Abidjan', 5.302, -3.985],
  ['pharmacie-etoile', HEALTH, 'Pharmacie Étoile du Matin', 'Abobo, Abidjan', 5.419, -4.02],
  ['ivoluz-cocody', FUEL, 'Station Ivoluz Cocody', 'Boulevard Latrille, Abidjan', 5.372, -3.998],
  ['ivoluz-yopougon', FUEL, 'Station Ivoluz Yopougon', 'Siporex, Abidjan', 5.353, -4.074],
  ['sahelia-treichville', FUEL, 'Station Sahélia Treichville', 'Avenue 16, Abidjan', 5.305, -4.008],
  ['sahelia-bouake', FUEL, 'Station Sahélia Bouaké', 'Route de Katiola, Bouaké', 7.712, -5.035],
  ['billetterie-lagunes', TICKETS, 'Billetterie des Lagunes'],
  ['scene-ebene', TICKETS, 'Scène Ébène', 'Treichville, Abidjan', 5.311, -4.013],
];

export const BILLERS = BILLER_ROWS.map(([id, fields, name, address, latitude, longitude]) => ({
  ...fields,
  id,
  name,
  location: address ? { address, latitude, longitude } : null,
}));

/**
 * The accounts that billers know. `tokenCount` above 1 models a meter that needs a key change, and 0
 * one whose token never arrives.
 */
export const BILLER_ACCOUNTS = [
  { billerId: 'eaux-lagunes', reference: '310045872', holderName: 'Awa Koné' },
  { billerId: 'hydro-savanes', reference: '520011346', holderName: 'Daouda Coulibaly' },
  { billerId: 'eburnie-prepaid', reference: '24000000017', holderName: 'Awa Koné', tokenCount: 1 },
  {
    billerId: 'eburnie-prepaid',
    reference: '24000000033',
    holderName: 'Mariam Traoré',
    tokenCount: 3,
  },
  { billerId: 'eburnie-prepaid', reference: '24000000041', holderName: 'Ali Touré', tokenCount: 0 },
  { billerId: 'eburnie-postpaid', reference: '770012094', holderName: 'Serge Bamba' },
  { billerId: 'baobab-tv', reference: '4100238851', holderName: 'Awa Koné' },
  { billerId: 'calao-sat', reference: '6200719403', holderName: 'Koffi Yao' },
  { billerId: 'ecole-flamboyants', reference: 'EF20418', holderName: 'Inès Koné' },
  { billerId: 'lycee-belier', reference: 'LB77302', holderName: 'Junior Bamba' },
  { billerId: 'institut-akwaba', reference: 'ISA1905', holderName: 'Aya N’Guessan' },
];
