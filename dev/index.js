import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { readLaunchOptions } from './launchOptions';

const options = readLaunchOptions();
const Root = lazy(() => (options.gallery ? import('./gallery/Gallery') : import('./SampleApp')));

function DevEntry() {
  return <Root options={options} />;
}

registerRootComponent(DevEntry);
