/** The one valid number that has no registered holder. */
export const UNREGISTERED_MSISDN = '+2250700000099';

const FIRST_NAMES = ['Adjoua', 'Brou', 'Clarisse', 'Daouda', 'Estelle', 'Moussa', 'Nadège'];
const LAST_NAMES = ['Coulibaly', 'Diabaté', 'Gnahoré', 'Kouassi', 'Ouattara', 'Tanoh'];

/** Creates the register of SIM holders. A number that was not set gets a name derived from it. */
export function createSimRegistry() {
  const names = new Map([[UNREGISTERED_MSISDN, null]]);
  return {
    setName: (msisdn, name) => names.set(msisdn, name),

    getIdentityNumber: (msisdn) => `CI0${msisdn.slice(-8)}`,

    getName(msisdn) {
      if (names.has(msisdn)) return names.get(msisdn);
      const number = Number(msisdn.slice(-8));
      return `${FIRST_NAMES[number % FIRST_NAMES.length]} ${LAST_NAMES[number % LAST_NAMES.length]}`;
    },
  };
}
