export const BRAND_MARK_SIZE = 100;

/** A map pin, the ring cut out of its head, and the dot. Fill it with the `evenodd` rule. */
export const BRAND_MARK_PATH = [
  'M50 4a37 37 0 0 1 37 37c0 19-15.5 37-31.5 52.6a7.9 7.9 0 0 1-11 0C28.5 78 13 60 13 41A37 37 0 0 1 50 4z',
  'M50 19a22 22 0 1 0 0 44a22 22 0 0 0 0-44z',
  'M50 30a11 11 0 1 1 0 22a11 11 0 0 1 0-22z',
].join('');
