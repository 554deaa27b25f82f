export const WRITE_FAILURE_MESSAGE =
  'That couldn’t be saved, so nothing has changed. Free some space on this phone and try again.';
