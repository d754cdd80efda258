const DOCUMENT_WRITE_METHODS = ['create', 'set', 'update', 'delete'];

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function wrapDatabase(db, wrapStep) {
  function wrapMethods(target, methodNames, stepName) {
    for (const name of methodNames) target[name] = wrapStep(stepName, target[name].bind(target));
    return target;
  }
  return {
    collection: (path) => db.collection(path),
    getAll: (...references) => db.getAll(...references),
    doc: (path) => wrapMethods(db.doc(path), DOCUMENT_WRITE_METHODS, `write ${path.split('/')[0]}`),
    batch: () => wrapMethods(db.batch(), ['commit'], 'commit'),
    runTransaction: wrapStep('commit', db.runTransaction.bind(db)),
  };
}

/**
 * Returns a server context whose process dies after `stepCount` steps. A step is a Firestore write
 * or commit, or a gateway call. Every later step throws, so no `catch` block can repair anything.
 * `getCrashPoint()` returns the two steps between which it died, or null if it is still alive.
 */
export function createCrashingContext(context, stepCount) {
  const stepNames = [];
  let crashPoint = null;

  function wrapStep(stepName, step) {
    return async (...args) => {
      if (stepNames.length === stepCount) {
        crashPoint ??= `${stepNames.at(-1) ?? 'start'} | ${stepName}`;
        throw new Error(`simulated crash before ${stepName}`);
      }
      stepNames.push(stepName);
      return step(...args);
    };
  }

  return {
    ...context,
    db: wrapDatabase(context.db, wrapStep),
    gateways: mapValues(context.gateways, (gateway) =>
      mapValues(gateway, (method, methodName) => wrapStep(methodName, method)),
    ),
    getCrashPoint: () => crashPoint,
  };
}
