import { registerRootComponent } from 'expo';
import { App } from '../App/App';
import { createBaseServices } from '../App/services/createBaseServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { installPolyfills } from './browser/installPolyfills';
import { createFakeAds } from './fakeAds';
import { createFakeBilling } from './fakeBilling';

const { origin, searchParams } = new URL(window.location.href);
const { sampleSiteUrl, starterLinks } = window.previewConfig;

installPolyfills({ fontScale: Number(searchParams.get('fontScale') ?? 1) });

const services = {
  ...createBaseServices({ apiBaseUrl: `${origin}/api` }),
  ...createBrowserServices({ launchUrl: searchParams.get('launchUrl') }),
  billing: createFakeBilling(origin),
  ads: createFakeAds(origin, sampleSiteUrl),
  starterLinks,
};

registerRootComponent(() => <App services={services} />);
