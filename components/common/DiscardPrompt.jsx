import { useAnnouncement } from '../../hooks/useAnnouncement';

import { Button } from './Button';
import { Text } from './Text';

const QUESTION = 'Discard what you wrote?';

/** Replaces the footer of a sheet that is being closed with unsaved input. */
export function DiscardPrompt({ onDiscard, onCancel }) {
  useAnnouncement(QUESTION);
  return (
    <>
      <Text weight="semibold">{QUESTION}</Text>
      <Button label="Discard" variant="danger" onPress={onDiscard} />
      <Button label="Keep editing" variant="quiet" isCompact onPress={onCancel} />
    </>
  );
}
