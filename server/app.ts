import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { DATA_VERSION } from '../src/reference/dataset';
import { ApiError } from './apiError';
import type { ServerDependencies } from './dependencies';
import { createErrorHandler } from './errorHandler';
import { createClientRateLimit } from './guards/rateLimits';
import { createAskRoute } from './routes/ask';
import { createRateHandler } from './routes/rate';
import { createWeatherHandler } from './routes/weather';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(dependencies: ServerDependencies): Hono {
  const { config } = dependencies;
  const limitRequests = createClientRateLimit(dependencies, {
    limit: config.CLIENT_REQUESTS_PER_MINUTE,
    windowMinutes: 1,
  });

  const app = new Hono();
  app.use(
    cors({
      origin: config.ALLOWED_ORIGINS,
      allowMethods: ['GET', 'POST'],
      allowHeaders: ['Content-Type'],
      exposeHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.get('/health', (context) => context.json({ status: 'ok', dataVersion: DATA_VERSION }));
  app.get('/weather', limitRequests, createWeatherHandler(dependencies));
  app.get('/rate', limitRequests, createRateHandler(dependencies));
  app.route('/ask', createAskRoute(dependencies));
  app.all('*', () => {
    throw new ApiError('notFound', 'No route matches this method and path');
  });
  app.onError(createErrorHandler(dependencies));
  return app;
}
