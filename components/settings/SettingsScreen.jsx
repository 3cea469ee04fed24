import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectBlockedUserIds } from '../../store/moderationSlice';
import { selectUnsentMessages } from '../../store/outboxSlice';
import { selectOwnProfile } from '../../store/profileSlice';
import { endSession } from '../../store/sessionLifecycle';
import { selectIsSessionEnding } from '../../store/sessionSlice';
import { formatCount } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { Screen, ScreenBody } from '../common/Screen';
import { Spinner } from '../common/Spinner';
import { TabHeader } from '../common/TabHeader';
import { Text } from '../common/Text';

import { FindMeSetting } from './FindMeSetting';
import { NotificationSetting } from './NotificationSetting';

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { displayName, photoUrl, findMe } = useSelector(selectOwnProfile);
  const blockedCount = useSelector(selectBlockedUserIds).length;
  const unsentCount = useSelector(selectUnsentMessages).length;
  const isSigningOut = useSelector(selectIsSessionEnding);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const signOut = () => dispatch(endSession());

  return (
    <Screen>
      <TabHeader />
      <ScreenBody>
        <Text variant="headline">Settings</Text>
        <ListCard>
          <ListRow
            label={displayName}
            detail="Edit your profile"
            leading={<Avatar name={displayName} photoUrl={photoUrl} size={56} />}
            hasChevron
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </ListCard>
        <FindMeSetting isOn={findMe} />
        <ListCard>
          <NotificationSetting />
          <ListRow
            label="Blocked people"
            icon="ban-outline"
            trailing={blockedCount > 0 && <Text color="textSecondary">{blockedCount}</Text>}
            hasChevron
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <ListRow
            label="How matching works"
            icon="sparkles-outline"
            hasChevron
            onPress={() => navigation.navigate('HowMatchingWorks')}
          />
          <ListRow
            label="Rules, privacy and contact"
            icon="shield-checkmark-outline"
            hasChevron
            onPress={() => navigation.navigate('Legal')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            label="Sign out"
            icon="log-out-outline"
            trailing={isSigningOut && <Spinner label="Signing out" />}
            onPress={unsentCount > 0 ? () => setIsWarningOpen(true) : signOut}
          />
          <ListRow
            label="Delete account"
            icon="trash-outline"
            color="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </ScreenBody>
      {isWarningOpen && (
        <ConfirmSheet
          title={`You have ${formatCount(unsentCount, 'unsent message')}`}
          message="Signing out erases anything that hasn’t been sent."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          request={{ isLoading: isSigningOut }}
          onConfirm={signOut}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </Screen>
  );
}
