import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../functions/common/limits';
import { normalizeSignInCode } from '../../functions/common/signIn';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCodeMutation, useSignInWithCodeMutation } from '../../store/authEndpoints';
import { SIZES, SPACING } from '../../theme/tokens';
import { describeFailure, isConnectionFailure } from '../../utils/failureMessages';
import { formatCountdown } from '../../utils/format';
import { Button } from '../common/Button';
import { CodeField } from '../common/CodeField';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Span, Text } from '../common/Text';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({ route }) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState(null);
  const [secondsUntilResend, startCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const [signInWithCode, signInRequest] = useSignInWithCodeMutation();
  const [requestCode, resendRequest] = useRequestCodeMutation();

  function showFailure(newFailure) {
    setFailure(newFailure);
    if (!isConnectionFailure(newFailure)) {
      setCode('');
    }
    if (newFailure.retryAfterSeconds || newFailure.reason === 'code_expired') {
      startCountdown(newFailure.retryAfterSeconds ?? 0);
    }
  }

  async function submitCode(completeCode) {
    const { error } = await signInWithCode({ email, code: completeCode });
    if (error) {
      showFailure(error);
    }
  }

  function changeCode(text) {
    const digits = normalizeSignInCode(text);
    if (digits.length > SIGN_IN_CODE_LENGTH) {
      showFailure({ reason: 'invalid_code' });
      return;
    }
    setCode(digits);
    setFailure(null);
    if (digits.length === SIGN_IN_CODE_LENGTH && !signInRequest.isLoading) {
      submitCode(digits);
    }
  }

  async function resendCode() {
    const { error } = await requestCode(email);
    if (error) {
      showFailure(error);
      return;
    }
    changeCode('');
    startCountdown(RESEND_DELAY_SECONDS);
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody
        footer={
          code.length === SIGN_IN_CODE_LENGTH && (
            <Button
              label={signInRequest.isError ? 'Try again' : 'Signing in…'}
              isBusy={!signInRequest.isError}
              onPress={() => submitCode(code)}
            />
          )
        }>
        <Text variant="headline">Check your email</Text>
        <Text color="textSecondary" style={styles.instruction}>
          {`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to `}
          <Span weight="semibold" color="text">
            {email}
          </Span>
          {`. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        </Text>
        <CodeField
          label="Sign-in code"
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          onChangeText={changeCode}
          error={describeFailure(failure)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <View style={styles.resend}>
          {secondsUntilResend > 0 ? (
            <Text
              variant="small"
              color="textSecondary">{`Send a new code in ${formatCountdown(secondsUntilResend)}`}</Text>
          ) : (
            <Button
              label="Send a new code"
              variant="link"
              isCompact
              isBusy={resendRequest.isLoading}
              onPress={resendCode}
            />
          )}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: { marginBottom: SPACING.gap },
  resend: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
