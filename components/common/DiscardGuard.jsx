import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the Back button, swipe-back or Android Back leaves a screen with unsaved changes. */
export function DiscardGuard({ hasChanges, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    navigation.dispatch(blockedAction);
    onDiscard?.();
  }

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard changes?"
        message="What you changed here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
