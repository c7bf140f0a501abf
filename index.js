import { registerRootComponent } from 'expo';
import { App } from './App/App';
import { createDeviceServices } from './App/services/createDeviceServices';
import { getReleaseApiUrl } from './App/services/getReleaseApiUrl';

const services = createDeviceServices({ apiBaseUrl: getReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL) });

registerRootComponent(() => <App services={services} />);
