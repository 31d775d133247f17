const { getDefaultConfig } = require('expo/metro-config');

// Only bundling the release entry point loads this file. Both platforms block cleartext HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL is ${JSON.stringify(apiUrl)}, expected an https:// URL.`);
}

module.exports = getDefaultConfig(__dirname);
