import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import { configureApp } from './configure-app';
import { Settings } from './settings/settings';

async function start(): Promise<void> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    abortOnError: false,
    bodyParser: false,
    logger: false,
  });
  configureApp(app).enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });

  const { PORT, HOST } = app.get(Settings);
  await app.listen(PORT, HOST);
  // Only now, which spares the log a line for every module and route.
  app.useLogger(app.get(Logger));
  app.get(Logger).log(`Twofold is listening at ${await app.getUrl()}`);
}

start().catch((error: Error) => {
  console.error(`Twofold cannot start: ${error.message}`);
  process.exit(1);
});
