import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// The preview serves its own WebAssembly, which libraries would otherwise fetch from a CDN.
config.resolver.assetExts.push('wasm');

export default config;
