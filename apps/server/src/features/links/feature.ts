import type { Feature } from '../../feature';
import { registerFallbackPages } from './fallbackPages';
import { registerWellKnownFiles } from './wellKnownFiles';

export const linksFeature: Feature = {
  registerRoutes(api, { settings }) {
    registerWellKnownFiles(api, settings.appLinks);
    registerFallbackPages(api);
  },
};
