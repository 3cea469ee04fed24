import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { ROOM_CODE_LENGTH } from '../../functions/common/limits';
import { isValidRoomCode, normalizeRoomCode } from '../../functions/common/roomCode';
import { useJoinRoomMutation } from '../../store/roomsSlice';
import { describeFailure } from '../../utils/failureMessages';
import { playHaptic } from '../../utils/haptics';
import { Button } from '../common/Button';
import { CodeField } from '../common/CodeField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const INVALID_CODE_FAILURE = { reason: 'invalid_room_code' };

export function JoinRoomSheet({ inviteCode, onClose }) {
  const navigation = useNavigation();
  const [code, setCode] = useState(inviteCode ?? '');
  const [failure, setFailure] = useState(null);
  const [joinRoom, { isLoading }] = useJoinRoomMutation();

  function changeCode(text) {
    const newCode = normalizeRoomCode(text);
    if (newCode.length > ROOM_CODE_LENGTH) {
      setFailure(INVALID_CODE_FAILURE);
      return;
    }
    setCode(newCode);
    setFailure(null);
  }

  async function submitCode() {
    const { data, error } = isValidRoomCode(code)
      ? await joinRoom(code)
      : { error: INVALID_CODE_FAILURE };
    setFailure(error);
    if (data) {
      playHaptic();
      onClose();
      navigation.navigate('RoomDetail', { roomId: data.roomId });
    }
  }

  return (
    <Sheet
      title={inviteCode ? 'You’re invited' : 'Join by code'}
      onClose={onClose}
      footer={<Button label="Join room" isBusy={isLoading} onPress={submitCode} />}>
      <Text variant="small" color="textSecondary">
        {inviteCode
          ? 'Join to search this room. Its members can then find you in it.'
          : `Ask the organiser for the room’s ${ROOM_CODE_LENGTH} characters.`}
      </Text>
      <CodeField
        label="Room code"
        length={ROOM_CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        error={describeFailure(failure)}
        autoFocus={!inviteCode}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
