import { registerRootComponent } from 'expo';
import { TurboModuleRegistry } from 'react-native';
import { App } from '../App/App';
import { createDeviceServices } from '../App/services/createDeviceServices';
import { createFakeAds } from './fakeAds';
import { createFakeBilling } from './fakeBilling';
import ports from './ports.json';
import starterPages from './sampleSite/starterPages.json';

// On a device, loopback is the device itself. The development machine is the host that served this bundle.
const { hostname } = new URL(TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL);
const gatewayUrl = `http://${hostname}:${ports.gateway}`;
const sampleSiteUrl = `http://${hostname}:${ports.sampleSite}`;

const services = {
  ...createDeviceServices({ apiBaseUrl: `${gatewayUrl}/api` }),
  billing: createFakeBilling(gatewayUrl),
  ads: createFakeAds(gatewayUrl, sampleSiteUrl),
  starterLinks: starterPages.map(({ title, path }) => ({ title, url: `${sampleSiteUrl}${path}` })),
};

registerRootComponent(() => <App services={services} />);
