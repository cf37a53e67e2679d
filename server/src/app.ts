import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/errors.js';
import { createRouter } from './http/router.js';
import { createErrorHandler } from './middleware/handleError.js';
import { logRequests } from './middleware/logRequests.js';
import { createAccountRouter } from './routes/account/routes.js';
import { createAuthRouter } from './routes/auth/routes.js';
import { createBackupRouter } from './routes/backups/routes.js';
import { createClanRouter } from './routes/clans/routes.js';
import { createHealthRouter } from './routes/health/routes.js';
import { createPlanRouter } from './routes/plan/routes.js';
import { createProfileRouter } from './routes/profiles/routes.js';

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const app = createRouter();
  const handleError = createErrorHandler(dependencies.logger);

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.use(logRequests(dependencies.logger));
  app.use((context, next) => {
    // Keeps tokens and backups out of the phone's HTTP cache.
    context.header('Cache-Control', 'no-store');
    return next();
  });

  app.route('/', createHealthRouter(dependencies));
  app.route('/', createAuthRouter(dependencies));
  app.route('/', createAccountRouter(dependencies));
  app.route('/', createPlanRouter(dependencies));
  app.route('/', createBackupRouter(dependencies));
  app.route('/', createProfileRouter(dependencies));
  app.route('/', createClanRouter(dependencies));

  app.notFound((context) => handleError(new ApiError('routeNotFound', 'No such route'), context));
  app.onError(handleError);
  return app;
}
