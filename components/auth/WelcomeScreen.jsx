import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { useSignInWithAppleMutation, useSignInWithGoogleMutation } from '../../store/authEndpoints';
import { selectSessionFailure } from '../../store/sessionSlice';
import { RADII, SIZES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { describeFailure } from '../../utils/failureMessages';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Screen, ScreenBody } from '../common/Screen';
import { Span, Text } from '../common/Text';
import { Wordmark } from '../common/Wordmark';

import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen({ navigation }) {
  const { isDark } = useTheme();
  const sessionFailure = useSelector(selectSessionFailure);
  const [signInWithApple, appleRequest] = useSignInWithAppleMutation();
  const [signInWithGoogle, googleRequest] = useSignInWithGoogleMutation();
  const failure = appleRequest.error ?? googleRequest.error ?? sessionFailure;

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.heading}>
          <Wordmark size={56} />
          <Text variant="display">
            {'Describe the person.\n'}
            <Span color="accent">Meet who fits.</Span>
          </Text>
        </View>
        <View style={[styles.illustrationArea, failure && styles.aboveButtons]}>
          {failure ? <SignInNotice failure={failure} /> : <WelcomeIllustration />}
        </View>
        <Button
          label="Continue with email"
          icon="mail-outline"
          onPress={() => navigation.navigate('Email')}
        />
        {Platform.OS === 'ios' && (
          <AppleAuthenticationButton
            accessibilityLabel="Continue with Apple"
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
            cornerRadius={RADII.control}
            onPress={() => signInWithApple()}
            style={styles.appleButton}
          />
        )}
        <Button
          label="Continue with Google"
          icon="logo-google"
          variant="outline"
          isBusy={googleRequest.isLoading}
          onPress={signInWithGoogle}
        />
        <Text variant="caption" color="textSecondary" style={styles.purpose}>
          {'For finding specific people for specific reasons.\nNot for dating, not a job board.'}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

function SignInNotice({ failure }) {
  const { contactEmail } = useServices().config;
  if (failure.reason === 'account_suspended') {
    return (
      <Notice
        tone="danger"
        icon="ban-outline"
        title={describeFailure(failure)}
        message={`\nIf you think this is a mistake, write to ${contactEmail}.`}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title="That sign-in didn’t work."
      message={
        failure.reason === 'unknown'
          ? 'Try again, or continue with email.'
          : describeFailure(failure)
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, paddingTop: 24 },
  illustrationArea: { flexGrow: 1, justifyContent: 'center' },
  aboveButtons: { justifyContent: 'flex-end' },
  appleButton: { height: SIZES.button },
  purpose: { textAlign: 'center' },
});
