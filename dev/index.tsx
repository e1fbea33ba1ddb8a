import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { getDevApiUrl } from './apiUrl';
import { createDevServices } from './services';

const services = createDevServices(getDevApiUrl());

function DevRoot(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DevRoot);
