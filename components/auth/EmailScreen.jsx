import { useState } from 'react';

import { SIGN_IN_CODE_LENGTH } from '../../functions/common/limits';
import { isValidEmail, normalizeEmail } from '../../functions/common/signIn';
import { useRequestCodeMutation } from '../../store/authEndpoints';
import { describeFailure, isConnectionFailure } from '../../utils/failureMessages';
import { Button } from '../common/Button';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

export function EmailScreen({ navigation }) {
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(null);
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  function changeText(newText) {
    setText(newText);
    setFailure(null);
  }

  async function submitEmail() {
    const email = normalizeEmail(text);
    if (!isValidEmail(email)) {
      setFailure({ reason: 'invalid_email' });
      return;
    }
    setFailure(null);
    const { error } = await requestCode(email);
    setFailure(error);
    if (!error) {
      navigation.navigate('Code', { email });
    }
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody
        footer={
          <Button
            label={isConnectionFailure(failure) ? 'Try again' : 'Send code'}
            isBusy={isLoading}
            onPress={submitEmail}
          />
        }>
        <Text variant="headline">What’s your email?</Text>
        <Text color="textSecondary">{`We’ll send you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed, and other members never see your address.`}</Text>
        <TextField
          label="Email address"
          value={text}
          onChangeText={changeText}
          error={describeFailure(failure)}
          placeholder="name@example.com"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={isLoading ? undefined : submitEmail}
        />
      </ScreenBody>
    </Screen>
  );
}
