import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  /** Resolves to `{ status: 'denied' | 'cancelled' }` or `{ status: 'picked', name, numbers }`. */
  async pickContact() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };

    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    const numbers = phones.map(({ number }) => number ?? '');
    // A contact without a name gives null on Android and '' on iOS.
    return { status: 'picked', name: name || null, numbers };
  },
};
