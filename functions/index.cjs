// The Cloud Functions runtime looks each function up by export name. An ES module cannot compute
// its export names, so the package's main file is CommonJS.
module.exports = require('./index.js').default;
