import { LOOPBACK_HOST } from './ports.mjs';

export const PROJECT_ID = 'demo-tama';
export const REGION = 'europe-west1';
export const API_KEY = 'dev-api-key';

const PARTNER_NAMES = ['money', 'operator', 'checkout', 'ticketing', 'scores', 'fulfillment'];

/** Returns server settings that point every gateway at the partner simulator. */
export function createDevSettings({
  partnerPort,
  smtpPort,
  functionsBaseUrl,
  gatewayTimeoutMs,
  pinHashCost,
}) {
  const getGatewaySettings = (name) => ({
    baseUrl: `http://${LOOPBACK_HOST}:${partnerPort}/${name}`,
    apiKey: API_KEY,
  });
  return {
    hashSecret: 'dev-hash-secret',
    pinHashCost,
    functionsBaseUrl,
    gatewayTimeoutMs,
    sms: {
      smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
      from: 'tama@sms.example',
      domain: 'sms.example',
    },
    money: getGatewaySettings('money'),
    operator: getGatewaySettings('operator'),
    checkout: getGatewaySettings('checkout'),
    partnerSecrets: Object.fromEntries(PARTNER_NAMES.map((name) => [name, `dev-${name}-secret`])),
  };
}
