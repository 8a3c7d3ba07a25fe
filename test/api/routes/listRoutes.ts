import { createApp } from '@pawmanac/server/app';
import type { ServerContext } from '@pawmanac/server/context';

function listRouterRoutes(router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRouterRoutes(handle) : [];
    const methods = Object.keys(route.methods).map((method) => method.toUpperCase());
    return [route.path].flat().flatMap((path) => methods.map((method) => `${method} ${path}`));
  });
}

/** Every route of the production app, as `METHOD /path`, sorted. */
export function listRoutes(context: ServerContext) {
  return listRouterRoutes(createApp(context).router).sort();
}
