import { createDatabaseIfMissing, developmentDatabaseUrl } from '../database';
import { readEnvironment } from '../environment';
import { findFreePort, LOOPBACK } from '../server';
import { waitUntilServing } from '../server/waitUntilServing';
import { Processes } from './processes';

const environment = readEnvironment();

function claimPort(setting: string, usual: number): Promise<number> {
  const port = environment[setting] || usual;
  return findFreePort(Number(port)).catch(() => {
    throw new Error(`Port ${port} is not free. Stop what is using it, or set ${setting} to another.`);
  });
}

async function develop(): Promise<void> {
  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const serverPort = await claimPort('PORT', 3000);
  const previewPort = await claimPort('PREVIEW_PORT', 8081);
  const homeAssistantPort = await claimPort('HOME_ASSISTANT_PORT', 8124);
  const serverUrl = `http://${LOOPBACK}:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const previewOrigins = [previewUrl, `http://${LOOPBACK}:${previewPort}`];
  const origins = [...previewOrigins, environment.CORS_ORIGINS];

  const processes = new Processes();
  processes.run('protocol', 'tsc --watch --preserveWatchOutput');
  processes.run('dev', `tsx commands/homeAssistant.ts ${homeAssistantPort} ${previewOrigins.join(' ')}`);
  const server = processes.run('backend', 'nest start --watch --preserveWatchOutput', {
    HOST: LOOPBACK,
    PUBLIC_URL: serverUrl,
    LOG_LEVEL: 'warn',
    ...environment,
    NODE_ENV: 'development',
    DATABASE_URL: databaseUrl,
    PORT: String(serverPort),
    CORS_ORIGINS: origins.filter(Boolean).join(','),
  });
  const preview = processes.run('dev', `expo start --web --localhost --port ${previewPort}`, {
    BROWSER: 'none',
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_PUBLIC_HOME_ASSISTANT_URL: `http://${LOOPBACK}:${homeAssistantPort}`,
    // Expo neither reports home nor advertises itself on the network.
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });

  if ((await waitUntilServing(server, `${serverUrl}/health`)) && (await waitUntilServing(preview, previewUrl))) {
    console.log(`\nTwofold is running. Ctrl-C stops it.\n\n  Two phones  ${previewUrl}\n  Server      ${serverUrl}\n`);
  }
}

develop().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
