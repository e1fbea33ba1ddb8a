import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices } from '@/services/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
