import { i18n } from '@lingui/core';

import { fetchStatement } from '../../src/api/fetch-statement';
import '../../src/locales';
import { createStatementCsv } from '../../src/screens/history/statement-csv';
import { createStatementHtml } from '../../src/screens/history/statement-html';

const POSTED_AT = Date.UTC(2027, 0, 5, 9, 30);

function createStatement(counterparty) {
  const movement = {
    postedAt: POSTED_AT,
    phase: 'reserve',
    kind: 'send',
    state: 'succeeded',
    counterparty,
    reference: 'TM-7K4Q-92XD',
    amountXof: -2020,
    feeXof: 20,
    balanceXof: 2980,
  };
  return { month: '2027-01', openingXof: 5000, closingXof: 2980, movements: [movement] };
}

function createHtml({ counterparty = 'Koffi Yao', holderName = 'Awa Koné' }) {
  const holder = { name: holderName, msisdn: '+2250700000001' };
  return createStatementHtml(createStatement(counterparty), { holder, issuedAt: POSTED_AT });
}

beforeEach(() => i18n.activate('fr'));

describe('createStatementCsv', () => {
  test('French has a byte order mark, semicolons, CRLF and plain integers', () => {
    expect(createStatementCsv(createStatement('Koffi Yao'))).toBe(
      '\ufeff"Date";"Opération";"Nom";"Référence";"Montant (F)";"Dont frais (F)";"Solde (F)"\r\n' +
        ';"Solde initial";;;;;5000\r\n' +
        '"2027-01-05 09:30";"Envoi";"Koffi Yao";"TM-7K4Q-92XD";-2020;20;2980\r\n' +
        ';"Solde final";;;;;2980\r\n',
    );
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1'])('the name %j stays text', (name) => {
    expect(createStatementCsv(createStatement(name))).toContain(`;"'${name}";`);
  });

  test('a name with quotes and a delimiter stays in one cell', () => {
    expect(createStatementCsv(createStatement('Chez "Aya"; fils'))).toContain(
      ';"Chez ""Aya""; fils";',
    );
  });
});

describe('createStatementHtml', () => {
  test.each(['counterparty', 'holderName'])('markup in %s is escaped', (field) => {
    const markup = createHtml({ [field]: '<b>A&B</b>' });

    expect(markup).toContain('&#60;b&#62;A&#38;B&#60;/b&#62;');
    expect(markup).not.toContain('<b>');
  });

  test.each([
    ['fr', 'Janvier 2027'],
    ['en', 'January 2027'],
  ])('in %s the month is %s', (locale, expectedMonth) => {
    i18n.activate(locale);

    expect(createHtml({})).toContain(expectedMonth);
  });
});

describe('fetchStatement', () => {
  function createPage(amountXof, closingXof, nextCursor = null) {
    return { month: '2027-01', openingXof: 0, closingXof, movements: [{ amountXof }], nextCursor };
  }

  function createApi(...pages) {
    return { callFunction: async () => pages.shift() };
  }

  test('joins the pages', async () => {
    const api = createApi(createPage(100, 300, { postingId: 'a' }), createPage(200, 300));

    const { movements } = await fetchStatement(api, '2027-01');

    expect(movements.map(({ balanceXof }) => balanceXof)).toEqual([100, 300]);
  });

  test('rejects a statement that does not balance in two attempts', async () => {
    const api = createApi(createPage(100, 300), createPage(100, 300));

    await expect(fetchStatement(api, '2027-01')).rejects.toHaveProperty(
      'reason',
      'STATEMENT_CHANGED',
    );
  });
});
