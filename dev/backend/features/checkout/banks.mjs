function createBank(id, name, monogram, color, maxXof) {
  return { id, name, monogram, color, minXof: 1000, maxXof };
}

export const BANKS = [
  createBank('banque-akwaba', 'Banque Akwaba', 'BA', '#047857', 1_000_000),
  createBank('banque-des-lagunes', 'Banque des Lagunes', 'BL', '#0e7490', 1_000_000),
  createBank('caisse-du-bandama', 'Caisse du Bandama', 'CB', '#b45309', 500_000),
  createBank('credit-du-fromager', 'Crédit du Fromager', 'CF', '#6d28d9', 750_000),
  createBank('epargne-nimba', 'Épargne Nimba', 'EN', '#be123c', 300_000),
  createBank('union-des-savanes', 'Union des Savanes', 'US', '#1e40af', 2_000_000),
];
