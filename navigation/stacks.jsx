import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { CodeScreen } from '../components/auth/CodeScreen';
import { EmailScreen } from '../components/auth/EmailScreen';
import { WelcomeScreen } from '../components/auth/WelcomeScreen';
import { ChatScreen } from '../components/chat/ChatScreen';
import { ConsentScreen } from '../components/profile/ConsentScreen';
import { ProfileEditorScreen } from '../components/profile/ProfileEditorScreen';
import { CreateRoomScreen } from '../components/rooms/CreateRoomScreen';
import { RoomDetailScreen } from '../components/rooms/RoomDetailScreen';
import { PersonScreen } from '../components/search/PersonScreen';
import { ResultsScreen } from '../components/search/ResultsScreen';
import { BlockedPeopleScreen } from '../components/settings/BlockedPeopleScreen';
import { DeleteAccountScreen } from '../components/settings/DeleteAccountScreen';
import { DocumentScreen } from '../components/settings/DocumentScreen';
import { HowMatchingWorksScreen } from '../components/settings/HowMatchingWorksScreen';
import { LegalScreen } from '../components/settings/LegalScreen';
import { selectOwnProfile } from '../store/profileSlice';

import { InviteHandler } from './InviteHandler';
import { NotificationHandler } from './NotificationHandler';
import { TabNavigator } from './TabNavigator';

const { Navigator, Screen } = createNativeStackNavigator();

function StackNavigator({ children }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Navigator screenOptions={{ headerShown: false, animation }}>{children}</Navigator>;
}

export function SignedOutStack() {
  return (
    <StackNavigator>
      <Screen name="Welcome" component={WelcomeScreen} />
      <Screen name="Email" component={EmailScreen} />
      <Screen name="Code" component={CodeScreen} />
    </StackNavigator>
  );
}

/** A stack starts on its first screen: the tabs, or the editor until there is a profile. */
export function SignedInStack() {
  const hasProfile = useSelector((state) => selectOwnProfile(state) !== null);
  return (
    <>
      <StackNavigator>
        {hasProfile && <Screen name="Tabs" component={TabNavigator} />}
        <Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Screen name="Consent" component={ConsentScreen} />
        <Screen name="Results" component={ResultsScreen} />
        <Screen name="Person" component={PersonScreen} />
        <Screen name="Chat" component={ChatScreen} />
        <Screen name="CreateRoom" component={CreateRoomScreen} />
        <Screen name="RoomDetail" component={RoomDetailScreen} />
        <Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        <Screen name="HowMatchingWorks" component={HowMatchingWorksScreen} />
        <Screen name="Legal" component={LegalScreen} />
        <Screen name="Document" component={DocumentScreen} />
        <Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </StackNavigator>
      {hasProfile && <InviteHandler />}
      {hasProfile && <NotificationHandler />}
    </>
  );
}
