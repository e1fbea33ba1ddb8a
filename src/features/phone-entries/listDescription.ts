import type { Device } from '@/api/types';
import type { IconName } from '@/components/Icon';

export const MAX_ENTRY_COUNT = 10;

export const ERROR_TEXTS = {
  phone_entry_limit: `You can save up to ${MAX_ENTRY_COUNT} numbers. Delete one to add another.`,
  phone_entry_duplicate: 'This number is already in the list.',
  no_guardian_number: 'Add your phone number first, so that you can still call the watch.',
};

interface ListDescription {
  title: string;
  tileTitle: string;
  routeSegment: 'numbers' | 'contacts';
  icon: IconName;
  /** One entry, in the middle of a sentence. */
  noun: string;
  nameHint?: string;
  emptyTitle: string;
  emptyMessage: string;
  note: string;
}

const AUTHORIZED_NUMBERS: ListDescription = {
  title: 'Authorized numbers',
  tileTitle: 'Numbers',
  routeSegment: 'numbers',
  icon: 'call',
  noun: 'number',
  emptyTitle: 'No numbers yet',
  emptyMessage: 'Once the list has a number, the tracker drops calls from everyone else.',
  note: 'Once the tracker has this list, it drops calls from all other numbers.',
};

const CONTACTS: ListDescription = {
  title: 'Contacts',
  tileTitle: 'Contacts',
  routeSegment: 'contacts',
  icon: 'people',
  noun: 'contact',
  nameHint: 'The watch shows the first 10 characters.',
  emptyTitle: 'No contacts yet',
  emptyMessage: 'Contacts can call the watch, and your child can call them.',
  note: 'Contacts can call the watch, and your child can call them.',
};

export function getListDescription(device: Device): ListDescription {
  return device.type === 'watch' ? CONTACTS : AUTHORIZED_NUMBERS;
}
