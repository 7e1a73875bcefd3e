import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './src/services';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
