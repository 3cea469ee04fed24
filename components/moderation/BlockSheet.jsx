import { useBlockUserMutation } from '../../store/moderationSlice';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function BlockSheet({ person, onClose }) {
  const [blockUser, request] = useBlockUserMutation();
  return (
    <ConfirmSheet
      title={`Block ${person.displayName}?`}
      message="You won’t find or message each other, and your conversation is hidden from you. We won’t notify them. You can unblock in Settings."
      confirmLabel="Block this person"
      request={request}
      onConfirm={() => blockUser(person.userId)}
      onClose={onClose}
    />
  );
}
