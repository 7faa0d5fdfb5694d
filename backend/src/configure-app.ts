import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { NextFunction, Request, Response } from 'express';
import { Logger } from 'nestjs-pino';
import { setTimeouts } from './http/timeouts';
import { PlainSocketAdapter } from './live/plain-socket.adapter';
import { createRequestLogger } from './logging/request-logger';
import { Settings } from './settings/settings';

const PREFLIGHT_CACHE_SECONDS = 7200;

export function configureApp(app: NestExpressApplication): NestExpressApplication {
  const { CORS_ORIGINS, NODE_ENV, TRUSTED_PROXIES } = app.get(Settings);

  app.disable('x-powered-by').disable('etag').set('trust proxy', TRUSTED_PROXIES);
  app.use(createRequestLogger(app.get(Logger)), setCommonHeaders);
  app.useWebSocketAdapter(new PlainSocketAdapter(app));
  setTimeouts(app.getHttpServer());
  if (CORS_ORIGINS.length > 0) app.enableCors({ origin: CORS_ORIGINS, maxAge: PREFLIGHT_CACHE_SECONDS });
  if (NODE_ENV !== 'production') serveSwagger(app);
  return app;
}

function setCommonHeaders(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
}

function serveSwagger(app: NestExpressApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Twofold')
    .setDescription('Orders and stores what two phones have sealed.')
    .addBearerAuth({ type: 'http', bearerFormat: 'device key' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, outline));
}
