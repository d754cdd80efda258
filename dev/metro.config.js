const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// A web bundle inlines app.config.js, and Metro's cache key does not cover that file's environment.
if (process.env.TAMA_FAKE_BILLING === 'true') config.cacheVersion += '-fake-billing';

module.exports = config;
