import { formatDuration } from '@/lib/time';

import type { Schemas } from './types';

export const NETWORK_ERROR_CODE = 'network_error';

export class ApiError extends Error {
  readonly code: string;
  readonly retryAfterS?: number | null;
  readonly fields?: Record<string, string> | null;

  constructor(
    body: Schemas['ErrorRead'],
    readonly status?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.retryAfterS = body.retryAfterS;
    this.fields = body.fields;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The words for each error code. `{wait}` stands for the time until a limit ends. */
export type ErrorTexts = Partial<Record<string, string>>;

const COMMON_ERROR_TEXTS: ErrorTexts = {
  [NETWORK_ERROR_CODE]: "Keepsight can't be reached. Check your connection and try again.",
  unavailable: 'Keepsight is having trouble right now. Try again in a moment.',
  forbidden: 'Only the owner can do this.',
  not_found: 'This is no longer available.',
  invalid_input: "Something you entered isn't valid. Check it and try again.",
  rate_limited: 'Too many tries. Try again in {wait}.',
  device_offline: "The device is offline. Try again when it's back online.",
  unsupported_feature: "This device can't do that.",
  wrong_code: "That code isn't right, or it has expired.",
  address_locked: 'Too many wrong codes. Try again in {wait}.',
  sms_unavailable: "We can't send text messages right now. Use an e-mail address instead.",
  mail_unavailable: "We couldn't send the e-mail. Check the address and try again.",
};

/** Returns `error` in the user's words. A feature passes the words for its own codes in `featureTexts`. */
export function getErrorText(error: unknown, featureTexts: ErrorTexts = {}): string {
  if (error instanceof ApiError) {
    const text = featureTexts[error.code] ?? COMMON_ERROR_TEXTS[error.code];
    if (text) return text.replace('{wait}', formatDuration(error.retryAfterS ?? 0));
  }
  return 'Something went wrong. Try again.';
}
