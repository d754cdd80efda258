const { fetch: nodeFetch, NodeXmlHttpRequest } = globalThis.testHost;

/**
 * The network between the app and the emulators. `faults` maps a callable's name to 'dropRequest',
 * 'dropReply', 'hangRequest' or 'hangReply'. `calledFunctions` lists the callables that the app sent.
 */
export const network = { isReachable: true, faults: {}, calledFunctions: [] };

export function resetNetwork() {
  Object.assign(network, { isReachable: true, faults: {}, calledFunctions: [] });
}

// After a transport error WebChannel probes an outside host, which a test must never contact.
function isAllowed(url) {
  return network.isReachable && new URL(url).hostname === '127.0.0.1';
}

function applyFault(fault, phase) {
  if (fault === `drop${phase}`) throw new TypeError('Network request failed');
  return fault === `hang${phase}` ? new Promise(() => {}) : undefined;
}

async function fetchThroughNetwork(url, options) {
  const functionName = String(url).match(/\/europe-west1\/(\w+)$/)?.[1];
  if (functionName) network.calledFunctions.push(functionName);
  const fault = isAllowed(url) ? network.faults[functionName] : 'dropRequest';

  await applyFault(fault, 'Request');
  const response = await nodeFetch(url, options);
  await applyFault(fault, 'Reply');
  return response;
}

class NetworkXmlHttpRequest extends NodeXmlHttpRequest {
  open(method, url, ...rest) {
    this.requestUrl = url;
    super.open(method, url, ...rest);
  }

  send(body) {
    if (isAllowed(this.requestUrl)) super.send(body || undefined);
    else setTimeout(() => this.failRequest());
  }

  failRequest() {
    this.readyState = NodeXmlHttpRequest.DONE;
    this.onreadystatechange?.();
  }
}

export function installNetwork() {
  globalThis.fetch = fetchThroughNetwork;
  globalThis.XMLHttpRequest = NetworkXmlHttpRequest;
}
