import { createPageCache } from './features/tabs/createPageCache';
import { createI18n } from './i18n/createI18n';
import { createAppStore } from './store/createAppStore';

/** Builds the objects that live as long as the app, around the services that the entry point handed in. */
export function createRuntime(entryServices) {
  const services = { ...entryServices, pageCache: createPageCache(), loadControllers: new Map() };
  return { services, store: createAppStore(services), i18n: createI18n(services.getLocales()) };
}
