import { APP_VERSION } from '../appVersion';

export const USER_AGENT = `Mozilla/5.0 (compatible; Mobile; text-only) Pilcrow/${APP_VERSION}`;
