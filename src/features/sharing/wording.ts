import type { ErrorTexts } from '@/api/errors';
import { formatCount } from '@/lib/text';

import type { SharingSummary } from './queries';

export const SHARING_ERROR_TEXTS: ErrorTexts = {
  already_member: 'This person already has access.',
  viewer_limit: 'This device already has 20 co-guardians. The owner has to remove one first.',
  invite_limit: 'You can have up to 20 open invites. Withdraw one first.',
};

export function describeDeviceSharing({ viewerCount, inviteCount }: SharingSummary): string {
  const parts = [
    viewerCount > 0 && formatCount(viewerCount, 'co-guardian'),
    inviteCount > 0 && formatCount(inviteCount, 'open invite'),
  ];
  return parts.filter(Boolean).join(' · ') || 'Only you';
}

export function describeSharing(summaries: SharingSummary[]): string {
  const sharedDeviceCount = summaries.filter(({ viewerCount }) => viewerCount > 0).length;
  const inviteCount = summaries.reduce((total, summary) => total + summary.inviteCount, 0);
  const parts = [
    sharedDeviceCount > 0 && `${formatCount(sharedDeviceCount, 'device')} shared`,
    inviteCount > 0 && formatCount(inviteCount, 'open invite'),
  ];
  return parts.filter(Boolean).join(' · ') || 'Invite family to see your devices';
}
