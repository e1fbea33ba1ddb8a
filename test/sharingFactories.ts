import type { AccessRequest, Invite, ReceivedInvite, Share } from '@/features/sharing/queries';

const CREATED_AT = '2027-01-11T09:00:00Z';
const EXPIRES_AT = '2027-01-18T09:00:00Z';

export const OWNER_SHARE: Share = {
  deviceId: 'watch-1',
  userId: 'user-1',
  role: 'owner',
  createdAt: CREATED_AT,
  displayName: 'Anna',
  address: 'anna@example.com',
};

export const VIEWER_SHARE: Share = {
  ...OWNER_SHARE,
  userId: 'user-2',
  role: 'viewer',
  displayName: 'Jonas',
  address: 'jonas@example.com',
};

export const INVITE: Invite = {
  id: 'invite-1',
  deviceId: 'watch-1',
  address: 'tom@example.com',
  expiresAt: EXPIRES_AT,
};

export const RECEIVED_INVITE: ReceivedInvite = {
  id: 'invite-1',
  ownerName: 'Tom',
  deviceName: 'Mila',
  deviceType: 'watch',
  expiresAt: EXPIRES_AT,
};

export const ACCESS_REQUEST: AccessRequest = {
  id: 'request-1',
  deviceId: 'watch-1',
  deviceName: 'Mila',
  deviceType: 'watch',
  displayName: 'Tom',
  address: 'tom@example.com',
  createdAt: CREATED_AT,
};
