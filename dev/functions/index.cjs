// The package's main file is CommonJS for the reason given in functions/index.cjs.
module.exports = require('./index.js').default;
