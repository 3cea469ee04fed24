import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { refreshRequested } from '../../store/deviceSlice';
import { selectProfileFailure } from '../../store/profileSlice';
import { endSession, verifySession } from '../../store/sessionLifecycle';
import { selectSessionFailure } from '../../store/sessionSlice';
import { createStyles } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { FailureState } from '../common/FailureState';
import { Screen, ScreenBody } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { Wordmark } from '../common/Wordmark';

/** Shown until it is known whether there is a session, and whether its user has a profile. */
export function LaunchScreen() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const sessionFailure = useSelector(selectSessionFailure);
  const profileFailure = useSelector(selectProfileFailure);
  const failure = sessionFailure ?? profileFailure;

  if (!failure) {
    return (
      <View style={styles.splash}>
        <Skeleton label="Opening Somewho">
          <Wordmark size={56} />
        </Skeleton>
      </View>
    );
  }
  return (
    <Screen>
      <ScreenBody
        footer={<Button label="Sign out" variant="quiet" onPress={() => dispatch(endSession())} />}>
        <FailureState
          title="We couldn’t open your account"
          failure={failure}
          onRetry={() => dispatch(sessionFailure ? verifySession() : refreshRequested())}
        />
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
