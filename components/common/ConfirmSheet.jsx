import { describeFailure } from '../../utils/failureMessages';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Closes after `onConfirm`, unless that returns a mutation that fails. `request` is its state. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  request = {},
  onConfirm,
  onClose,
}) {
  async function confirmAction() {
    const outcome = await onConfirm();
    if (!outcome?.error) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={variant}
            isBusy={request.isLoading}
            onPress={confirmAction}
          />
          <Button label={cancelLabel} variant="quiet" isCompact onPress={onClose} />
        </>
      }>
      <Text color="textSecondary">{message}</Text>
      <ErrorText message={describeFailure(request.error)} />
    </Sheet>
  );
}
