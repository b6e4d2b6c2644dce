import { createAuthenticator } from './access/authenticator';
import { guardRoutes } from './access/guard';
import type { Context, ServerParts } from './context';
import { registerAuthRoutes } from './features/auth/routes';
import { registerBlockRoutes } from './features/blocks/routes';
import { registerChatRoutes } from './features/chat/routes';
import { registerCheckInRoutes } from './features/check-ins/routes';
import { registerCityRoutes } from './features/cities/routes';
import { registerConditionReportRoutes } from './features/condition-reports/routes';
import { registerDirectThreadRoutes } from './features/direct-threads/routes';
import { registerFlagRoutes } from './features/flags/routes';
import { registerForecastRoutes } from './features/forecast/routes';
import { registerGearRoutes } from './features/gear/routes';
import { registerHighlightRoutes } from './features/highlights/routes';
import { registerMeRoutes } from './features/me/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerModerationRoutes } from './features/moderation/routes';
import { registerNotificationRoutes } from './features/notifications/routes';
import { registerPlaceRoutes } from './features/places/routes';
import { registerDeletionPage } from './features/privacy/deletion-page';
import { registerPrivacyRoutes } from './features/privacy/routes';
import { registerRiderRoutes } from './features/riders/routes';
import { registerSessionRoutes } from './features/sessions/routes';
import { registerPublicSessionRoutes } from './features/sessions/public-routes';
import { registerSpotAccountRoutes } from './features/spot-accounts/routes';
import { registerSpotOverviewRoutes } from './features/spot-overview/routes';
import { registerSpotRoutes } from './features/spots/routes';
import { registerSystemRoutes } from './features/system/routes';
import { registerTideRoutes } from './features/tides/routes';
import { registerTripRoutes } from './features/trips/routes';
import { registerVerificationRoutes } from './features/verification/routes';
import type { Api } from './platform/http/api';
import { createApi } from './platform/http/create-api';

const ROUTE_MODULES: ((api: Api, context: Context) => void | Promise<void>)[] = [
  registerAuthRoutes,
  registerBlockRoutes,
  registerChatRoutes,
  registerCheckInRoutes,
  registerCityRoutes,
  registerConditionReportRoutes,
  registerDirectThreadRoutes,
  registerFlagRoutes,
  registerForecastRoutes,
  registerGearRoutes,
  registerHighlightRoutes,
  registerMeRoutes,
  registerMediaRoutes,
  registerModerationRoutes,
  registerNotificationRoutes,
  registerPlaceRoutes,
  registerDeletionPage,
  registerPrivacyRoutes,
  registerRiderRoutes,
  registerSessionRoutes,
  registerPublicSessionRoutes,
  registerSpotAccountRoutes,
  registerSpotOverviewRoutes,
  registerSpotRoutes,
  registerSystemRoutes,
  registerTideRoutes,
  registerTripRoutes,
  registerVerificationRoutes,
];

export interface Server {
  api: Api;
  context: Context;
}

/** Builds the API from the given parts. It neither listens nor touches the database. */
export async function createServer(parts: ServerParts): Promise<Server> {
  const authenticator = await createAuthenticator(parts.db, parts.clock, parts.settings.jwtSecret);
  const context = { ...parts, authenticator };
  const api = await createApi(parts.logger, parts.settings);
  await guardRoutes(api, authenticator);
  for (const registerRoutes of ROUTE_MODULES) {
    // One scope each, so that a body parser applies only to the routes that registered it.
    await api.register(async (scope: Api) => registerRoutes(scope, context));
  }
  return { api, context };
}
