import { hash } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import supertest from 'supertest';
import { error, ownerOn, Phone, tokenFrom } from './support/phone';
import { useServer } from './support/server';

const FINGERPRINT = Array(32).fill('AB').join(':');
const PREVIEW = 'http://localhost:8081';

const plain = useServer();
const configured = useServer({
  NODE_ENV: 'development',
  CORS_ORIGINS: PREVIEW,
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});
const get = (server, path: string) => supertest(server.url).get(path);

describe('the join page', () => {
  const [token, secret] = ['t'.repeat(43), 's'.repeat(43)];
  const inline = (page: string, tag: string) => page.split(new RegExp(`</?${tag}>`))[1];

  async function elementsAt(fragment: string) {
    const { text } = await get(plain, `/join/${token}`);
    const elements = {};
    runInNewContext(inline(text, 'script'), {
      location: new URL(`https://twofold.test/join/${token}${fragment}`),
      document: { getElementById: (id) => (elements[id] ??= { addEventListener() {} }) },
      addEventListener() {},
    });
    return elements;
  }

  it('uses nothing up and is the same for any token', async () => {
    const realToken = await tokenFrom(await ownerOn(plain));
    const { text } = await get(plain, `/join/${realToken}`).expect(200).expect('Content-Type', /html/);
    await get(plain, '/join/%3Cb%3E').expect(200, text);
    await new Phone(plain).accept(realToken).expect(201);
  });

  it('may run only its own script and style, and tells nobody where it was', async () => {
    const { text, headers } = await get(plain, `/join/${token}`).expect('Referrer-Policy', 'no-referrer');
    const policy = headers['content-security-policy'].split('; ');
    expect(policy).toContain("default-src 'none'");
    for (const tag of ['script', 'style']) {
      expect(policy).toContain(`${tag}-src 'sha256-${hash('sha256', inline(text, tag), 'base64')}'`);
    }
    expect(text).not.toMatch(/https?:/);
  });

  it.each([`#${secret}`, `?from=chat#${secret}`, `#${secret}.`])('links to the app from %s', async (ending) => {
    expect(await elementsAt(ending)).toMatchObject({
      whole: { hidden: false },
      open: { href: `twofold://join/${token}?server=https%3A%2F%2Ftwofold.test#${secret}` },
      link: { value: `https://twofold.test/join/${token}#${secret}` },
    });
  });

  it.each(['', '#', `#${secret.slice(1)}`])('says that the link is cut short when it ends in "%s"', async (ending) => {
    expect(await elementsAt(ending)).toMatchObject({ whole: { hidden: true }, cut: { hidden: false } });
  });
});

describe('the .well-known files', () => {
  it('name the signed app', async () => {
    await get(configured, '/.well-known/apple-app-site-association').expect(200, {
      applinks: { details: [{ appIDs: ['ABCDE12345.app.twofold'], components: [{ '/': '/join/*' }] }] },
    });
    await get(configured, '/.well-known/assetlinks.json').expect(200, [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: 'app.twofold', sha256_cert_fingerprints: [FINGERPRINT] },
      },
    ]);
  });

  it('name no app until a signer is set', async () => {
    await get(plain, '/.well-known/apple-app-site-association').expect(200, { applinks: { details: [] } });
    await get(plain, '/.well-known/assetlinks.json').expect(200, []);
  });
});

it('serves Swagger only outside production', async () => {
  await get(plain, '/docs').expect(error('not_found'));
  await get(plain, '/docs-json').expect(error('not_found'));
  await get(configured, '/docs').expect(200);
  const { body } = await get(configured, '/docs-json').expect(200);
  expect(Object.keys(body.paths)).toEqual(expect.arrayContaining(['/sync', '/media/{fileId}']));
});

it('lets only the listed origins read its replies, errors included', async () => {
  const allowed = async (server, origin: string) =>
    (await get(server, '/sync').set('Origin', origin)).headers['access-control-allow-origin'];
  expect(await allowed(configured, PREVIEW)).toBe(PREVIEW);
  expect(await allowed(configured, 'https://elsewhere.test')).toBeUndefined();
  expect(await allowed(plain, PREVIEW)).toBeUndefined();
});
