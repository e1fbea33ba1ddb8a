import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

import type { Device, User } from '@/api/types';

import type { DevSchemas, SimulatorCreate, SimulatorType } from '../../../dev/api/types';
import { API_URL, TIME_ZONE } from './servers';
import type { SimulatorDriver } from './simulator';

const DEFAULT_NAMES = { vehicle: 'Family car', watch: 'Mila', pet: 'Pixel' };

type SimulatorOptions = Omit<SimulatorCreate, 'type'>;
export type CreateSimulator = <Type extends SimulatorType>(
  type: Type,
  options?: SimulatorOptions,
) => Promise<SimulatorDriver<Type>>;

export interface DeviceOptions extends SimulatorOptions {
  /** False leaves the device without a position. */
  hasPosition?: boolean;
}

export type BoundDevice<Type extends SimulatorType = SimulatorType> = Device & { simulator: SimulatorDriver<Type> };

/** A signed-in user. `api` sends the user's token, and throws on an error status. */
export class Account {
  readonly api: AxiosInstance;

  constructor(
    readonly token: string,
    readonly user: User,
    private readonly createSimulator: CreateSimulator,
  ) {
    this.api = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } });
  }

  /** Creates a simulator, binds it, and waits until the server has its battery level and position. */
  async createDevice<Type extends SimulatorType>(
    type: Type,
    { name = DEFAULT_NAMES[type], hasPosition = true, ...options }: DeviceOptions = {},
  ): Promise<BoundDevice<Type>> {
    const simulator = await this.createSimulator(type, { name, ...options });
    if (!hasPosition) await simulator.update({ hasGpsFix: false });
    const body = { imei: simulator.imei, type, name, simNumber: '+4917012345678', timeZone: TIME_ZONE };
    const { id } = (await this.api.post<Device>('/devices', body)).data;
    await simulator.perform({ kind: 'report' });
    await expect
      .poll(() => this.getDevice(id), { intervals: [100] })
      .toMatchObject({ battery: expect.any(Number), lastPosition: hasPosition ? expect.anything() : null });
    return { ...(await this.getDevice(id)), simulator };
  }

  async getDevice(deviceId: string): Promise<Device> {
    return (await this.api.get<Device>(`/devices/${deviceId}`)).data;
  }

  async addViewer(device: Pick<Device, 'id'>, viewer: Account): Promise<void> {
    await this.api.post(`/dev/devices/${device.id}/viewers`, { userId: viewer.user.id });
  }

  /** The default is one day, yesterday. */
  async insertHistory(device: Pick<Device, 'id'>, options: DevSchemas['HistoryCreate'] = {}): Promise<void> {
    await this.api.post(`/dev/devices/${device.id}/history`, options);
  }
}
