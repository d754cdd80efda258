// firebase-functions logs through the console methods that it finds at import: each callable request,
// and each token of a revoked session, which tests send on purpose.
const { warn } = console;
console.debug = () => {};
console.warn = (...values) => {
  if (!/token (has been revoked|was rejected)/.test(values[0])) warn(...values);
};
