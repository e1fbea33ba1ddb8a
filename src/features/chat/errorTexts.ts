import type { ErrorTexts } from '@/api/errors';

const TOO_LONG_TEXT = 'A voice message can be up to 60 seconds long.';

export const AUDIO_ERROR_TEXTS: ErrorTexts = {
  invalid_audio: "That recording can't be played. Record it again.",
  audio_too_short: 'That recording is too short. Speak for at least a second.',
  audio_too_long: TOO_LONG_TEXT,
  request_entity_too_large: TOO_LONG_TEXT,
};
