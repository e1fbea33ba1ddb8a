import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { ServicesProvider } from '@/services/ServicesProvider';

import { getDevApiUrl } from './apiUrl';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { createDevServices } from './services';

const services = createDevServices(getDevApiUrl());
const isAutomatedBrowser = navigator.webdriver;

function DevRoot(): ReactNode {
  return (
    <>
      <App services={services} />
      <ServicesProvider value={services}>{!isAutomatedBrowser && <SimulatorPanel />}</ServicesProvider>
    </>
  );
}

registerRootComponent(DevRoot);
