export function createOperatorGateway() {
  return {};
}
