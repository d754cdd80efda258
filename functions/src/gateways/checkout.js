export function createCheckoutGateway() {
  return {};
}
