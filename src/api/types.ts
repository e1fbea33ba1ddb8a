import type { components } from './schema';

export type Schemas = components['schemas'];

export type Alarm = Schemas['AlarmRead'];
export type Command = Schemas['CommandRead'];
export type Device = Schemas['DeviceRead'];
/** The live fields of a device, as a `device` event carries them. */
export type DeviceStatus = Partial<Device>;
export type DeviceType = Schemas['DeviceType'];
export type Message = Schemas['MessageRead'];
export type Position = Schemas['PositionRead'];
export type User = Schemas['UserRead'];
