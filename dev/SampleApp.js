import { useEffect, useState } from 'react';

import App from '../App';
import { createSampleServices } from './sampleServices';

const TAB_ROUTES = ['Map', 'Review', 'Profile'];

function createNavigationState(route, params) {
  if (TAB_ROUTES.includes(route)) {
    return { routes: [{ name: 'Tabs', params: { screen: route, params } }] };
  }
  return { routes: [{ name: 'Tabs' }, { name: route, params }] };
}

/** The real App with stand-in services. options.route and options.params select the first screen. */
export default function SampleApp({ options: { route, params, ...serviceOptions } }) {
  const [services] = useState(() => createSampleServices(serviceOptions));

  // Lets the debugger console and the screenshot script control the clock and the other stand-ins.
  useEffect(() => {
    globalThis.sampleServices = services;
  }, [services]);

  return <App services={services} initialState={route && createNavigationState(route, params)} />;
}
