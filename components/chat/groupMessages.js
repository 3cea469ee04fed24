import { isSameDay } from 'date-fns/isSameDay';

const GROUP_GAP_MS = 5 * 60_000;

function isSameGroup(older, newer) {
  return (
    older.isOwn === newer.isOwn &&
    older.state === newer.state &&
    isSameDay(older.createdAt, newer.createdAt) &&
    newer.createdAt - older.createdAt < GROUP_GAP_MS
  );
}

/** Marks where date pills and times go. `messages` is ordered newest first. */
export function groupMessages(messages) {
  return messages.map((message, index) => {
    const older = messages[index + 1];
    const newer = messages[index - 1];
    return {
      message,
      startsDay: !older || !isSameDay(older.createdAt, message.createdAt),
      endsGroup: !newer || !isSameGroup(message, newer),
    };
  });
}
