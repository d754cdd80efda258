import { HOUR_MS } from '@tama/functions/domain/time';

import { getContactPath, getContactsQuery, getHistoryQuery } from '../api/queries/account';
import { getCounterpartyName } from '../utils/transaction-labels';
import { useCacheEntry, useQuery } from './use-query';
import { useRuntime, useSession, useUserId } from './use-runtime';

const MAX_RECENT_COUNT = 6;

/** Returns the saved Contacts, sorted by name, with `saveContact` and `deleteContact`. */
export function useSavedContacts() {
  const { api, cache } = useRuntime();
  const userId = useUserId();
  const descriptor = getContactsQuery(userId);
  const query = useQuery({ ...descriptor, maxAgeMs: HOUR_MS });

  return {
    ...query,
    data: query.data && [...query.data].sort((a, b) => a.name.localeCompare(b.name, 'fr')),

    async saveContact({ name, msisdn }) {
      const contact = { userId, name, msisdn };
      await api.mergeDocument(getContactPath(userId, msisdn), contact);
      // A list that was never read must not appear to consist of this Contact alone.
      if (query.data) cache.upsertRecord(descriptor, { id: `${userId}_${msisdn}`, ...contact });
      else await query.refresh();
    },

    async deleteContact({ id, msisdn }) {
      await api.deleteDocument(getContactPath(userId, msisdn));
      cache.setData(
        descriptor,
        cache.getData(descriptor).filter((contact) => contact.id !== id),
      );
    },
  };
}

/** The counterparty of an outgoing line payment is a number or a pass, not a person's name. */
function getPersonName(transaction) {
  const isNamed = transaction.kind === 'send' || transaction.direction === 'in';
  return isNamed ? getCounterpartyName(transaction) : null;
}

/** Returns the people of the latest Transactions, newest first, each `{ name, msisdn }`. `name` can be null. */
export function useRecentRecipients() {
  const userId = useUserId();
  const ownMsisdn = useSession((session) => session.msisdn);
  const sends = useQuery(getHistoryQuery(userId, ['send'])).data ?? [];
  const history = useCacheEntry(getHistoryQuery(userId)).data ?? [];

  const recipients = new Map();
  for (const transaction of [...history, ...sends]) {
    const { counterpartyMsisdn: msisdn, state } = transaction;
    if (msisdn && msisdn !== ownMsisdn && state === 'succeeded' && !recipients.get(msisdn)?.name) {
      recipients.set(msisdn, { name: getPersonName(transaction), msisdn });
    }
  }
  return [...recipients.values()].slice(0, MAX_RECENT_COUNT);
}

/** Returns the name of the saved Contact with `msisdn`, or undefined. It reads only the cache. */
export function useSavedContactName(msisdn) {
  const contacts = useCacheEntry(getContactsQuery(useUserId())).data;
  return contacts?.find((contact) => contact.msisdn === msisdn)?.name;
}
