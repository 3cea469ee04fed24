import { useEffect, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  MAX_ROOM_DESCRIPTION_LENGTH,
  MAX_ROOM_NAME_LENGTH,
  MIN_ROOM_NAME_LENGTH,
} from '../../functions/common/limits';
import { getTextLength } from '../../functions/common/text';
import { useCreateRoomMutation } from '../../store/roomsSlice';
import { describeFailure } from '../../utils/failureMessages';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { ErrorText } from '../common/ErrorText';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

const SHORT_NAME_MESSAGE = `Give the room a name of at least ${MIN_ROOM_NAME_LENGTH} characters.`;

export function CreateRoomScreen({ navigation }) {
  const [name, setName] = useState('');
  const [description, setDescription] = useState('');
  const [hasTriedToCreate, setHasTriedToCreate] = useState(false);
  const [createRoom, { data: createdRoom, error, isLoading }] = useCreateRoomMutation();
  const isNameTooShort = getTextLength(name) < MIN_ROOM_NAME_LENGTH;
  const isTooLong =
    getTextLength(name) > MAX_ROOM_NAME_LENGTH ||
    getTextLength(description) > MAX_ROOM_DESCRIPTION_LENGTH;

  // In an effect, so that DiscardGuard has already seen that the room exists.
  useEffect(() => {
    if (createdRoom) {
      navigation.replace('RoomDetail', { roomId: createdRoom.roomId });
    }
  }, [createdRoom, navigation]);

  function submitRoom() {
    setHasTriedToCreate(true);
    if (!isNameTooShort) {
      createRoom({ name, description });
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Create room" />
      <ScreenBody
        footer={
          <>
            <ErrorText message={describeFailure(error)} />
            <Button
              label="Create and get the code"
              isBusy={isLoading}
              isDisabled={isTooLong}
              onPress={submitRoom}
            />
          </>
        }>
        <Text color="textSecondary">
          You’ll get a code and a QR to share. Everyone who joins can search the room’s members.
        </Text>
        <TextField
          label="Room name"
          value={name}
          onChangeText={setName}
          lengthLimit={MAX_ROOM_NAME_LENGTH}
          error={hasTriedToCreate && isNameTooShort ? SHORT_NAME_MESSAGE : null}
          placeholder="Your event or group"
          autoFocus
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        />
        <TextField
          label="Description (optional)"
          value={description}
          onChangeText={setDescription}
          lengthLimit={MAX_ROOM_DESCRIPTION_LENGTH}
          lineCount={4}
          placeholder="Who is it for?"
        />
      </ScreenBody>
      <DiscardGuard hasChanges={!createdRoom && (name !== '' || description !== '')} />
    </Screen>
  );
}
