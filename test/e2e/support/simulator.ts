import type { Coordinate } from '@/lib/geo';

import { createDevClient } from '../../../dev/api/client';
import type { Simulator, SimulatorAction, SimulatorType, SimulatorUpdate } from '../../../dev/api/types';
import { API_URL } from './servers';

export const devClient = createDevClient(API_URL);

/** Controls one simulator of the dev server. */
export class SimulatorDriver<Type extends SimulatorType = SimulatorType> {
  constructor(
    readonly imei: string,
    readonly type: Type,
  ) {}

  /** The id under which a watch or a collar connects. */
  get wireId(): string {
    return this.imei.slice(4, 14);
  }

  async getState(): Promise<Simulator<Type>['state']> {
    return (await devClient.getSimulator<Type>(this.imei)).state;
  }

  update(changes: SimulatorUpdate): Promise<void> {
    return devClient.updateSimulator(this.imei, changes);
  }

  perform(action: SimulatorAction): Promise<void> {
    return devClient.performAction(this.imei, action);
  }

  /** Sends `fixCount` fixes at `coordinate`, a second apart. A fence needs two. */
  async jumpTo({ lat, lon }: Coordinate, fixCount = 1): Promise<void> {
    for (let index = 0; index < fixCount; index += 1) await this.perform({ kind: 'jumpTo', lat, lon });
  }

  /** Starts a trip along the streets, and returns before it ends. */
  driveTo({ lat, lon }: Coordinate): Promise<void> {
    return this.perform({ kind: 'driveTo', lat, lon });
  }
}
