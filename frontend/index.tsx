import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { readConfiguration } from './src/services/configuration';
import { createDeviceServices } from './src/services/device';
import { initializeDeviceAuth } from './src/services/device/auth';

const configuration = readConfiguration();
const services = createDeviceServices(configuration, initializeDeviceAuth(configuration));

registerRootComponent(() => <App services={services} />);
