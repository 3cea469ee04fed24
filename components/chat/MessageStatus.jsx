import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { messageDiscarded, messageRetried } from '../../store/outboxSlice';
import { describeCause } from '../../utils/failureMessages';
import { formatTime } from '../../utils/format';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function MessageStatus({ message }) {
  const dispatch = useDispatch();
  if (message.state === 'failed') {
    return (
      <>
        <ErrorText message={describeRefusal(message.failure)} />
        <View style={styles.row}>
          <Button
            label="Discard"
            variant="quiet"
            isCompact
            onPress={() => dispatch(messageDiscarded(message))}
          />
          <Button
            label="Retry"
            icon="refresh"
            variant="tint"
            isCompact
            onPress={() => dispatch(messageRetried(message))}
          />
        </View>
      </>
    );
  }
  const isPending = message.state === 'pending';
  return (
    <View style={[styles.row, styles.caption]}>
      {isPending && <Icon name="time-outline" size={14} color="textSecondary" />}
      <Text variant="caption" color="textSecondary">
        {isPending ? 'Pending' : formatTime(message.createdAt)}
      </Text>
    </View>
  );
}

function describeRefusal(failure) {
  const text = `Not sent. ${describeCause(failure)}`;
  return failure.retryAt ? `${text} Try again after ${formatTime(failure.retryAt)}.` : text;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { paddingHorizontal: 6 },
});
