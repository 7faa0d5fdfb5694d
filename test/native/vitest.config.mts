import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { name: 'native', testTimeout: 120_000, cache: false } });
