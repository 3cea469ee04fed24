export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_FAILURE_COUNT = 5;
export const SIGN_IN_LOCK_MINUTES = 15;

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_PROMPT_ANSWER_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 4000;
export const MIN_FINDABLE_ANSWER_COUNT = 2;
export const MIN_FINDABLE_LONG_TEXT_LENGTH = 200;

export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const PHOTO_SIDE_PIXELS = 512;

export const MIN_QUERY_LENGTH = 10;
export const MAX_QUERY_LENGTH = 500;
export const EMBEDDING_DIMENSION = 768;
export const MAX_CANDIDATE_COUNT = 50;
export const MAX_RESULT_COUNT = 20;
export const MAX_REASON_LENGTH = 200;

/** The rows that the Inbox and a chat load at first. */
export const PAGE_SIZE = 30;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const ROOM_CODE_LENGTH = 6;
export const MIN_ROOM_NAME_LENGTH = 3;
export const MAX_ROOM_NAME_LENGTH = 60;
export const MAX_ROOM_DESCRIPTION_LENGTH = 300;
export const MAX_JOINED_ROOM_COUNT = 100;

export const SEARCH_TIMEOUT_SECONDS = 45;
export const DELETE_ACCOUNT_TIMEOUT_SECONDS = 540;

/** Requests per sliding hour: per address for codeRequest, per user for the others. */
export const HOURLY_LIMITS = {
  codeRequest: 10,
  indexing: 30,
  message: 60,
  photoUpload: 20,
  report: 20,
  roomCodeRotation: 20,
  roomCreation: 10,
  search: 30,
  wrongRoomCode: 10,
};
