import { APP_SCHEME } from '@twofold/protocol';

/** The invite secret is the link's fragment, which only the browser sees, so the app's link has to be made here. */
export const SCRIPT = String.raw`
const byId = (id) => document.getElementById(id);

function show() {
  const [, base, token] = location.pathname.match(/^(.*)\/join\/([\w-]{43})\/?$/i) || [];
  const [secret] = location.hash.match(/^#[\w-]{43}(?![\w-])/) || [];
  const isWhole = Boolean(token && secret);
  byId('whole').hidden = !isWhole;
  byId('cut').hidden = isWhole;
  if (!isWhole) return;

  const server = location.origin + base;
  byId('open').href = '${APP_SCHEME}://join/' + token + '?server=' + encodeURIComponent(server) + secret;
  byId('link').value = server + '/join/' + token + secret;
}

async function copy() {
  try {
    await navigator.clipboard.writeText(byId('link').value);
    byId('status').textContent = 'Copied. Now paste it in Twofold.';
  } catch {
    byId('link').hidden = false;
    byId('link').select();
    byId('status').textContent = 'This browser won’t copy it for you. Copy the link above.';
  }
}

byId('copy').addEventListener('click', copy);
addEventListener('hashchange', show);
show();
`;
