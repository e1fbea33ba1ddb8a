import { create } from 'axios';

import type {
  DevSchemas,
  Landmark,
  OutboxMessage,
  Simulator,
  SimulatorAction,
  SimulatorCreate,
  SimulatorType,
  SimulatorUpdate,
  TestLogin,
} from './types';

/** The routes under /dev, for the simulator panel and the browser tests. */
interface DevClient {
  listMessages(to?: string): Promise<OutboxMessage[]>;
  listLogins(): Promise<TestLogin[]>;
  listLandmarks(): Promise<Landmark[]>;
  createAccount(body: DevSchemas['AccountCreate']): Promise<DevSchemas['SignInRead']>;
  listSimulators(): Promise<Simulator[]>;
  getSimulator<Type extends SimulatorType>(imei: string): Promise<Simulator<Type>>;
  createSimulator(body: SimulatorCreate): Promise<Simulator>;
  updateSimulator(imei: string, changes: SimulatorUpdate): Promise<void>;
  performAction(imei: string, action: SimulatorAction): Promise<void>;
  deleteSimulator(imei: string): Promise<void>;
}

export function createDevClient(apiUrl: string): DevClient {
  const http = create({ baseURL: `${apiUrl}/dev` });
  return {
    listMessages: async (to) => (await http.get('/outbox', { params: { to } })).data,
    listLogins: async () => (await http.get('/logins')).data,
    listLandmarks: async () => (await http.get('/landmarks')).data,
    createAccount: async (body) => (await http.post('/accounts', body)).data,
    listSimulators: async () => (await http.get('/simulators')).data,
    getSimulator: async (imei) => (await http.get(`/simulators/${imei}`)).data,
    createSimulator: async (body) => (await http.post('/simulators', body)).data,
    updateSimulator: async (imei, changes) => void (await http.patch(`/simulators/${imei}`, changes)),
    performAction: async (imei, action) => void (await http.post(`/simulators/${imei}/actions`, action)),
    deleteSimulator: async (imei) => void (await http.delete(`/simulators/${imei}`)),
  };
}
