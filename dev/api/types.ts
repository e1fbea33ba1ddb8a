import type { components, operations } from './schema';

export type DevSchemas = components['schemas'];

export type SimulatorAction = operations['create_action']['requestBody']['content']['application/json'];
export type SimulatorCreate = DevSchemas['SimulatorCreate'];
export type SimulatorUpdate = DevSchemas['SimulatorUpdate'];
export type Landmark = DevSchemas['LandmarkRead'];
export type OutboxMessage = DevSchemas['OutboxMessage'];
export type TestLogin = DevSchemas['TestLogin'];

interface StateByType {
  vehicle: DevSchemas['TrackerRead'];
  watch: DevSchemas['WatchRead'];
  pet: DevSchemas['CollarRead'];
}

export type SimulatorType = keyof StateByType;

/** A simulator whose `state` is narrowed by its `type`. */
export type Simulator<Type extends SimulatorType = SimulatorType> = {
  [T in Type]: Omit<DevSchemas['SimulatorRead'], 'type' | 'state'> & { type: T; state: StateByType[T] };
}[Type];
