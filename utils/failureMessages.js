import {
  HOURLY_LIMITS,
  MAX_JOINED_ROOM_COUNT,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  ROOM_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../functions/common/limits';

import { formatCount } from './format';

const MESSAGES_BY_REASON = {
  account_suspended: 'Account suspended',
  apple_confirmation_cancelled: 'Confirm with Apple to delete your account.',
  code_expired: 'That code has expired. Ask for a new one.',
  email_locked: 'Too many wrong codes.',
  email_not_sent: 'We couldn’t send the email. Check the address and try again.',
  invalid_code: `Enter only the ${SIGN_IN_CODE_LENGTH} digits of the code.`,
  invalid_email: 'Enter one email address, like name@example.com.',
  invalid_room_code: `A room code has ${ROOM_CODE_LENGTH} letters and digits.`,
  not_room_creator: 'Only the room’s creator can do that.',
  not_room_member: 'You’re no longer in this room.',
  offline: 'You’re offline. Reconnect and try again.',
  photo_store_unavailable: 'We can’t store photos right now.',
  photo_too_large: `Choose a photo under ${MAX_PHOTO_MEGABYTES} MB.`,
  photo_too_many_pixels: `Choose a photo under ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  photo_unsupported: 'We couldn’t read that photo. Choose a JPEG or PNG.',
  photos_denied: 'Somewho can’t open your photos.',
  profile_required: 'Save your profile first.',
  profile_unavailable: 'Profile unavailable',
  recipient_unavailable: 'This person can’t receive messages.',
  report_target_not_found: 'This has already been removed.',
  room_archived: 'This room is archived.',
  room_not_found: 'Room not found',
  search_not_found: 'This search was deleted.',
  search_unavailable: 'Search isn’t working right now. This one didn’t count towards your limit.',
  too_many_rooms: `You can be in up to ${MAX_JOINED_ROOM_COUNT} rooms. Leave one first.`,
  unknown: 'Something went wrong. Please try again.',
  unreachable: 'We couldn’t reach Somewho. Check your connection and try again.',
  wrong_code: 'That code isn’t right. Check the latest email and try again.',
};

const RATE_LIMIT_MESSAGES_BY_ACTION = {
  codeRequest: 'Too many codes for this address.',
  message: `You can send ${HOURLY_LIMITS.message} messages an hour.`,
  photoUpload: 'Too many photo changes.',
  report: 'You’ve sent a lot of reports.',
  roomCodeRotation: 'Too many new codes.',
  roomCreation: 'You’ve created a lot of rooms.',
  search: 'Search limit reached, try later',
  wrongRoomCode: 'Too many wrong codes.',
};

export function describeCause({ reason, action }) {
  const message =
    reason === 'rate_limited' ? RATE_LIMIT_MESSAGES_BY_ACTION[action] : MESSAGES_BY_REASON[reason];
  return message ?? MESSAGES_BY_REASON.unknown;
}

export function describeRetryDelay({ retryAfterSeconds }) {
  return `Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`;
}

/** Returns the user's wording for a failure, or null if there is no failure. */
export function describeFailure(failure) {
  if (!failure) {
    return null;
  }
  const cause = describeCause(failure);
  return failure.retryAfterSeconds ? `${cause} ${describeRetryDelay(failure)}` : cause;
}

export function isConnectionFailure(failure) {
  return ['offline', 'unreachable'].includes(failure?.reason);
}
