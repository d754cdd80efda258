export const TEST_PIN = '2580';

/** The users that `npm run dev` seeds. `ageDays` is the age of the wallet. */
export const TEST_LOGINS = {
  awa: {
    msisdn: '+2250700000001',
    name: 'Awa Koné',
    walletXof: 150_000,
    ageDays: 200,
    note: 'full history, eligible for a loan',
  },
  koffi: {
    msisdn: '+2250700000002',
    name: 'Koffi Yao',
    walletXof: 5000,
    ageDays: 10,
    note: 'recent wallet',
  },
  mariam: {
    msisdn: '+2250500000003',
    name: 'Mariam Traoré',
    walletXof: 2_000_000,
    ageDays: 300,
    note: "another operator's number, can reach the daily cap",
  },
  serge: {
    msisdn: '+2250100000004',
    name: 'Serge Bamba',
    walletXof: 40_000,
    ageDays: 150,
    note: 'active loan',
  },
  aya: {
    msisdn: '+2250700000005',
    name: 'Aya N’Guessan',
    walletXof: 20_000,
    ageDays: 150,
    note: 'overdue loan',
  },
};
