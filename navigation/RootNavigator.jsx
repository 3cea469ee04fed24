import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { LaunchScreen } from '../components/auth/LaunchScreen';
import { DeletionProgressScreen } from '../components/settings/DeletionProgressScreen';
import { selectIsProfileLoaded } from '../store/profileSlice';
import { selectSessionStatus } from '../store/sessionSlice';
import { useTheme } from '../theme/useTheme';

import { AccountSubscriptions } from './AccountSubscriptions';
import { SignedInStack, SignedOutStack } from './stacks';

const SCREENS_BY_STATUS = {
  signedOut: SignedOutStack,
  active: SignedInStack,
  deleting: DeletionProgressScreen,
};

export function RootNavigator({ onFirstScreen }) {
  const { colors, isDark } = useTheme();
  const status = useSelector(selectSessionStatus);
  const isProfileLoaded = useSelector(selectIsProfileLoaded);
  const CurrentScreens = status === 'active' && !isProfileLoaded ? null : SCREENS_BY_STATUS[status];
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  // LaunchScreen looks like the native splash screen, so the transition is not visible.
  useEffect(() => {
    onFirstScreen();
  }, [onFirstScreen]);

  return (
    <>
      <AccountSubscriptions status={status} />
      {CurrentScreens ? (
        <NavigationContainer key={status} theme={theme}>
          <CurrentScreens />
        </NavigationContainer>
      ) : (
        <LaunchScreen />
      )}
    </>
  );
}
