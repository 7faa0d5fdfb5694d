import { defineConfig } from 'vitest/config';

// One worker without isolation, so that all files share the prebuild in project.ts.
export default defineConfig({
  test: { name: 'native', testTimeout: 120_000, cache: false, isolate: false, maxWorkers: 1 },
});
