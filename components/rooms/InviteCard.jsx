import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useCountdown } from '../../hooks/useCountdown';
import { useLoadFailure } from '../../hooks/useLoadFailure';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { selectRoomsFailure, watchRoomCode } from '../../store/roomsSlice';
import { RADII, SPACING } from '../../theme/tokens';
import { copyText } from '../../utils/clipboard';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Skeleton, SkeletonBar } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import { StaleDataNotice } from '../common/StaleDataNotice';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { QrCode } from './QrCode';
import { RoomCode } from './RoomCode';
import { useInvite } from './useInvite';

const COPIED_LABEL_SECONDS = 2;

export function InviteCard({ room: { roomId, name }, onEnlarge }) {
  const { device } = useServices();
  const invite = useInvite(roomId);
  const { failure, retryLoad } = useLoadFailure(useSelector(selectRoomsFailure));
  const [copiedSecondsLeft, startCopiedCountdown] = useCountdown(0);
  const isCopied = copiedSecondsLeft > 0;
  useSubscription(watchRoomCode, { roomId });

  async function copyCode() {
    await copyText(invite.code);
    startCopiedCountdown(COPIED_LABEL_SECONDS);
  }

  function shareInvite() {
    device.shareText(`Join “${name}” on Somewho with the code ${invite.code}: ${invite.url}`);
  }

  if (!invite && failure) {
    return (
      <StaleDataNotice
        failure={failure}
        offlineConsequence="The join code shows when you reconnect."
        onRetry={retryLoad}
      />
    );
  }
  if (!invite) {
    return (
      <Skeleton label="Loading the join code">
        <SkeletonBar height={196} radius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Stack gap={4} style={styles.texts}>
          <Text variant="small" color="textSecondary">
            Join code
          </Text>
          <RoomCode code={invite.code} />
          <Text variant="small" color="textSecondary" style={styles.hint}>
            Anyone with it can join.
          </Text>
        </Stack>
        <Touchable label="Enlarge the QR code" onPress={onEnlarge}>
          <QrCode text={invite.url} size={112} />
        </Touchable>
      </View>
      <View style={styles.row}>
        <Button
          label={isCopied ? 'Copied' : 'Copy code'}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          variant="tint"
          isCompact
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label="Share invite"
          icon="share-outline"
          variant="tint"
          isCompact
          onPress={shareInvite}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, marginTop: SPACING.gap },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  texts: { flexGrow: 1 },
  hint: { maxWidth: 196 },
  button: { flexGrow: 1, minWidth: 150 },
});
