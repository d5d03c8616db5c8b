export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_SHARE_BODY_BYTES = 3 * 1024 * 1024;
export const MAX_QUERY_LENGTH = 200;
export const MAX_SAVED_PLOTS = 500;
export const MAX_SAVED_SEARCHES = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SEARCH_NAME_LENGTH = 60;
