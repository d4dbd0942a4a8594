const config = require("expo/metro-config").getDefaultConfig(__dirname);

// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
