import { OPENED_ARTICLES_ENTRY } from '../../src/api/queries/content';
import { pruneTickets } from '../../src/screens/marketplace/events/ticket-records';
import { saveOpenedArticle } from '../../src/screens/marketplace/lifestyle/save-opened-article';

function createTickets(state, ticketCount) {
  return Array.from({ length: ticketCount }, (_, index) => ({ state, startsAt: index }));
}

function createCache() {
  const dataByKey = new Map();
  return {
    getData: ({ key }) => dataByKey.get(key),
    setData: ({ key }, data) => dataByKey.set(key, data),
  };
}

test('pruning keeps every valid ticket', () => {
  expect(pruneTickets(createTickets('valid', 100))).toHaveLength(100);
});

test('pruning keeps the 30 latest used tickets', () => {
  const tickets = createTickets('used', 35);

  expect(pruneTickets(tickets)).toEqual(tickets.slice(5));
});

test('the least recently opened article is dropped beyond 80,000 characters', () => {
  const cache = createCache();
  const body = 'x'.repeat(20_000);

  for (const id of ['a', 'b', 'c', 'a', 'd']) saveOpenedArticle(cache, { id, body });

  expect(cache.getData(OPENED_ARTICLES_ENTRY).map(({ id }) => id)).toEqual(['d', 'a', 'c']);
});
