export const TODAY_URL = 'unspent://today';

/** Followed by a `YYYY-MM-DD` date, it opens the confirmation for that answered day. */
export const DAY_URL_PREFIX = 'unspent://day/';
