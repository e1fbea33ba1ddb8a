import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import { useServerEvent } from '@/api/useServerEvent';
import { useIsForeground } from '@/lib/useIsForeground';
import { useServices } from '@/services/ServicesProvider';

import { cacheMessage } from './queries';
import { useDraftSender } from './useDraftSender';

/** Sends the draft queue, applies `message` events, and announces a message whose thread is not in view. */
export function ChatListener(): ReactNode {
  const { notifications, crashReporter } = useServices();
  const userId = useProfile().data?.id;
  const pathname = usePathname();
  const isForeground = useIsForeground();
  useDraftSender();

  useServerEvent('message', (message, deviceId) => {
    cacheMessage(message);
    const href = `/threads/${message.threadId}`;
    const isInView = isForeground && [href, `/devices/${deviceId}/chat`].includes(pathname);
    // A user's message has later events, which only report its delivery.
    const isNew = message.senderId === null || message.state === 'sent';
    if (isInView || !isNew || message.senderId === userId) return;
    notifications
      .show({ id: message.id, title: message.senderName, body: message.body ?? 'Voice message', href })
      .catch(crashReporter.reportError);
  });
  return null;
}
