import type { DeviceType, Schemas } from '@/api/types';

export interface SetupMessage {
  purpose: string;
  text: string;
}

const IPV4_PATTERN = /^\d+(\.\d+){3}$/;

/** Returns the text messages that point a device of `deviceType` at the gateway. */
export function getSetupMessages(deviceType: DeviceType, address: Schemas['GatewayAddressRead']): SetupMessage[] {
  const { host, gt06Port, watchPort } = address;
  const gt06Text = `SERVER,${IPV4_PATTERN.test(host) ? 0 : 1},${host},${gt06Port},0#`;
  const watchMessage = { purpose: 'Connects it to Keepsight', text: `pw,123456,ip,${host},${watchPort}#` };
  switch (deviceType) {
    case 'vehicle':
      return [
        { purpose: 'Connects it to Keepsight', text: gt06Text },
        { purpose: 'Sets its clock', text: 'GMT,E,0,0#' },
      ];
    case 'watch':
      return [watchMessage];
    case 'pet':
      return [watchMessage, { purpose: 'Instead, if its manual says GT06', text: gt06Text }];
  }
}
