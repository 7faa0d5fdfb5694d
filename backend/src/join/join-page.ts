import { LIMITS } from '@twofold/protocol';
import { hash } from 'node:crypto';
import { SCRIPT } from './join-page.script';
import { STYLE } from './join-page.style';

const MARK_PATHS = `
  <path fill="#B4451D" d="M48 13.2a2.5 2.5 0 0 0-4.1-1.9L13 36.5a8 8 0 0 0-3 6.2v40.8a6 6 0 0 0 7.5 5.8L35 84.8
    a4 4 0 0 0 3-3.9V63a12 12 0 0 1 10-11.8z"/>
  <path fill="#F59A6E" d="M52 13.2a2.5 2.5 0 0 1 4.1-1.9L87 36.5a8 8 0 0 1 3 6.2v40.8a6 6 0 0 1-7.5 5.8L65 84.8
    a4 4 0 0 1-3-3.9V63a12 12 0 0 0-10-11.8z"/>`;
const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="10 10 80 80">${MARK_PATHS}</svg>`;

/** The same for every token, so that loading it reveals nothing and uses nothing up. */
export const JOIN_PAGE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#FCF6EE" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#1B1512" media="(prefers-color-scheme: dark)">
<meta property="og:title" content="Join me on Twofold">
<meta property="og:description" content="Lists, meals, money and plans in one place, private to the two of you.">
<link rel="icon" href="data:image/svg+xml;base64,${Buffer.from(FAVICON_SVG).toString('base64')}">
<title>Join me on Twofold</title>
<style>${STYLE}</style>
</head>
<body>
<main>
  <header>
    <svg width="44" height="44" viewBox="10 10 80 80" aria-hidden="true">${MARK_PATHS}</svg>
    Twofold
  </header>

  <section id="whole" hidden>
    <h1>You’re invited to share a home</h1>
    <p>Lists, meals, money and plans in one place, private to the two of you.</p>
    <div class="actions">
      <a id="open" class="button primary">Open in Twofold</a>
      <button id="copy" class="button" type="button">Copy link</button>
      <input id="link" aria-label="Invite link" readonly hidden>
      <p id="status" role="status"></p>
    </div>
    <div class="card">
      <h2>If the app doesn’t open</h2>
      <ol>
        <li>Install Twofold on your phone.</li>
        <li>Tap “Copy link” above.</li>
        <li>Open Twofold, tap “Join with an invite” and paste the link.</li>
      </ol>
    </div>
  </section>

  <section id="cut" hidden>
    <h1>Part of this link is missing</h1>
    <p>The end of an invite link is the key to your household. Some apps cut it off on the way.</p>
    <div class="card">
      <h2>What to do</h2>
      <ol>
        <li>Go back to the message and copy the whole link, with everything after the #.</li>
        <li>Open Twofold, tap “Join with an invite” and paste it.</li>
        <li>If that doesn’t work, scan the QR code on your partner’s phone instead.</li>
      </ol>
    </div>
  </section>

  <noscript>
    <h1>You’re invited to share a home</h1>
    <p>Copy this page’s whole address. Then open Twofold, tap “Join with an invite” and paste it.</p>
  </noscript>

  <footer>An invite works once and lasts ${LIMITS.inviteDays} days.</footer>
</main>
<script>${SCRIPT}</script>
</body>
</html>
`;

export const JOIN_PAGE_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
