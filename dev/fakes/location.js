/** Returns a location service that reads `phone.position`. A null position means that it is off. */
export function createFakeLocation(phone) {
  return {
    hasPermission: async () => phone.hasLocationPermission,
    async requestPermission() {
      phone.hasLocationPermission ||= phone.acceptsLocationPrompt;
      return phone.hasLocationPermission;
    },
    async readPosition() {
      if (!phone.position) throw new Error('the location service is off: phone.position is null');
      return phone.position;
    },
  };
}
