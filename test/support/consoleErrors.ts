import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const ON_THIS_MACHINE = /\b(http|ws):\/\/(127\.0\.0\.1|localhost)\b/;

/** Chromium itself logs each refused or failed call. Those to a test's own servers are for the app to handle. */
function isFailedCall(message: ConsoleMessage, previewUrl: string): boolean {
  if (message.text().startsWith('WebSocket connection to')) return ON_THIS_MACHINE.test(message.text());
  const { url } = message.location();
  return (
    message.text().startsWith('Failed to load resource') && ON_THIS_MACHINE.test(url) && !url.startsWith(previewUrl)
  );
}

export function collectErrors(context: BrowserContext, previewUrl: string, errors: string[]) {
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() !== 'error' || isFailedCall(message, previewUrl)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
}
