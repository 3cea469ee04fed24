import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  useArchiveRoomMutation,
  useLeaveRoomMutation,
  useRotateRoomCodeMutation,
} from '../../store/roomsSlice';
import { SPACING } from '../../theme/tokens';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';
import { Stack } from '../common/Stack';
import { ReportSheet } from '../moderation/ReportSheet';

import { QrCode } from './QrCode';
import { RoomCode } from './RoomCode';
import { useInvite } from './useInvite';

/** Each takes `room` and `onClose`. */
export const ROOM_SHEETS = {
  archive: ArchiveSheet,
  leave: LeaveSheet,
  newCode: NewCodeSheet,
  qrCode: QrCodeSheet,
  report: ReportRoomSheet,
};

function ArchiveSheet({ room, onClose }) {
  const [archiveRoom, request] = useArchiveRoomMutation();
  return (
    <ConfirmSheet
      title="Archive this room?"
      message="Nobody new can join, and this can’t be undone. Members can still search the room."
      confirmLabel="Archive"
      request={request}
      onConfirm={() => archiveRoom(room.roomId)}
      onClose={onClose}
    />
  );
}

function LeaveSheet({ room, onClose }) {
  const [leaveRoom, request] = useLeaveRoomMutation();
  return (
    <ConfirmSheet
      title="Leave this room?"
      message={`You won’t search it or be found in it any more. ${describeLeaving(room)}`}
      confirmLabel="Leave"
      request={request}
      onConfirm={() => leaveRoom(room.roomId)}
      onClose={onClose}
    />
  );
}

function describeLeaving({ isArchived, isCreator, memberCount }) {
  if (isArchived || memberCount === 1) {
    return 'You won’t be able to rejoin.';
  }
  return isCreator
    ? 'The room passes to the member who joined first.'
    : 'You’ll need the code to rejoin.';
}

function NewCodeSheet({ room, onClose }) {
  const [rotateRoomCode, request] = useRotateRoomCodeMutation();
  return (
    <ConfirmSheet
      title="Get a new code?"
      message="The current code, link and QR stop working. Everyone who has joined stays."
      confirmLabel="Replace the code"
      variant="primary"
      request={request}
      onConfirm={() => rotateRoomCode(room.roomId)}
      onClose={onClose}
    />
  );
}

function QrCodeSheet({ room, onClose }) {
  const invite = useInvite(room.roomId);
  const { width } = useWindowDimensions();
  return (
    invite && (
      <Sheet title={`Scan to join ${room.name}`} onClose={onClose}>
        <Stack style={styles.qrCode}>
          <QrCode text={invite.url} size={width - 2 * SPACING.gutter} />
          <RoomCode code={invite.code} />
        </Stack>
      </Sheet>
    )
  );
}

function ReportRoomSheet({ room, onClose }) {
  return <ReportSheet target={{ targetType: 'room', targetId: room.roomId }} onClose={onClose} />;
}

const styles = StyleSheet.create({
  qrCode: { alignItems: 'center' },
});
