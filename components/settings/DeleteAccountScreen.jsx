import { useState } from 'react';
import { useSelector } from 'react-redux';

import { normalizeIdentifier } from '../../functions/common/text';
import { selectIsOnline } from '../../store/deviceSlice';
import { selectOwnProfile } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ErrorText } from '../common/ErrorText';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

import { useAccountDeletion } from './useAccountDeletion';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({ navigation }) {
  const isOnline = useSelector(selectIsOnline);
  const isFindMeOn = useSelector(selectOwnProfile)?.findMe;
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = normalizeIdentifier(confirmation).toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <ScreenBody
        footer={
          <>
            <ErrorText message={errorMessage} />
            <Button
              label="Delete my account"
              variant="danger"
              isBusy={isDeleting}
              isDisabled={!isConfirmed || !isOnline}
              onPress={deleteAccount}
            />
          </>
        }>
        <Text variant="headline">{'This is immediate\nand permanent'}</Text>
        <ListCard>
          <ListRow label="Your profile and photo are erased" icon="person-outline" />
          <ListRow label="Your searches are erased" icon="search-outline" />
          <ListRow label="Your conversations are emptied" icon="chatbubble-outline" />
          <ListRow label="Your rooms pass to another member" icon="people-outline" />
        </ListCard>
        {isFindMeOn && (
          <Notice
            tone="info"
            icon="eye-off-outline"
            title="Just need a break?"
            message="Turn off Find me and keep your profile."
            actions={[{ label: 'Back to Settings', onPress: navigation.goBack }]}
          />
        )}
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
        />
      </ScreenBody>
    </Screen>
  );
}
