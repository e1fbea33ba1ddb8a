import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/api/client';
import { hasErrorCode, NETWORK_ERROR_CODE } from '@/api/errors';
import type { Message } from '@/api/types';
import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/ServicesProvider';
import type { Files } from '@/services/types';
import { useIsOnline } from '@/stores/connectivity';
import { failDraft, removeDraft, useDraftStore, type Draft } from '@/stores/drafts';

import { AUDIO_ERROR_TEXTS } from './errorTexts';
import { cacheMessage } from './queries';

const UPLOAD_TIMEOUT_MS = 60_000;
const CLIP_QUEUE_TIMEOUT_MS = 10 * 60_000;

/** A collar plays a clip on arrival, so one that has waited long goes out only when the user asks again. */
function isClipOverdue({ content, ts }: Draft): boolean {
  return content.kind === 'voice' && Date.now() - Date.parse(ts) > CLIP_QUEUE_TIMEOUT_MS;
}

async function uploadDraft({ id, threadId, content }: Draft, files: Files): Promise<Message> {
  const form = new FormData();
  form.append('id', id);
  if (content.kind === 'text') form.append('body', content.body);
  else form.append('audio', await files.toFormPart(content.clip));
  return (await api.postForm<Message>(`/threads/${threadId}/messages`, form, { timeout: UPLOAD_TIMEOUT_MS })).data;
}

function handleUploadError(error: Error, draft: Draft): void {
  // These errors put the app offline, and the text goes out on the reconnect.
  if (draft.content.kind === 'text' && hasErrorCode(error, NETWORK_ERROR_CODE, 'unavailable')) return;
  failDraft(draft.id);
  if (hasErrorCode(error, 'not_found', ...Object.keys(AUDIO_ERROR_TEXTS))) showErrorToast(error, AUDIO_ERROR_TEXTS);
}

/** Uploads the queued drafts one at a time, so that they arrive in order. */
export function useDraftSender(): void {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const nextDraft = useDraftStore(({ drafts }) => drafts.find(({ state }) => state === 'sending'));
  const { mutate: sendDraft, isPending } = useMutation({
    mutationFn: (draft: Draft) => uploadDraft(draft, files),
    onSuccess: (message, draft) => {
      cacheMessage(message);
      removeDraft(draft.id);
    },
    onError: handleUploadError,
  });

  useEffect(() => {
    if (!nextDraft || isPending) return;
    if (isClipOverdue(nextDraft)) failDraft(nextDraft.id);
    else if (isOnline) sendDraft(nextDraft);
  }, [nextDraft, isOnline, isPending, sendDraft]);
}
