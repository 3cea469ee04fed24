import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBlockedUserIds } from '../../store/moderationSlice';
import { useGetProfileQuery } from '../../store/profileSlice';
import { describeCause } from '../../utils/failureMessages';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { BlockSheet } from '../moderation/BlockSheet';
import { ReportSheet } from '../moderation/ReportSheet';

import { PersonProfile } from './PersonProfile';

const UNAVAILABLE_FAILURE = { reason: 'profile_unavailable' };

/** `route.params` is a search result or, from a chat, just `{ userId, displayName, photoUrl }`. */
export function PersonScreen({ navigation, route }) {
  const { userId, reason } = route.params;
  const { currentData: profile, error, isFetching, refetch } = useGetProfileQuery(userId);
  const isBlocked = useSelector(selectBlockedUserIds).includes(userId);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { displayName, photoUrl } = profile ?? route.params;
  const person = { userId, displayName, photoUrl };

  function openChat() {
    navigation.navigate(
      'Chat',
      { conversationId: profile.conversationId, person, reason },
      { pop: true },
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      {isBlocked || error?.reason === UNAVAILABLE_FAILURE.reason ? (
        <ScreenBody>
          <EmptyState
            icon="eye-off"
            pastel="blue"
            title={describeCause(UNAVAILABLE_FAILURE)}
            message="This profile can’t be shown right now."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenBody>
      ) : (
        <ScreenBody
          footer={
            profile && (
              <View>
                <Button label="Message" icon="chatbubble" onPress={openChat} />
                <View style={styles.moderation}>
                  <Button
                    label="Block"
                    icon="ban-outline"
                    variant="quiet"
                    isCompact
                    onPress={() => setSheetName('block')}
                  />
                  <Button
                    label="Report"
                    icon="flag-outline"
                    variant="quiet"
                    isCompact
                    onPress={() => setSheetName('report')}
                  />
                </View>
              </View>
            )
          }>
          <PersonProfile
            person={person}
            profile={profile}
            match={route.params}
            failure={isFetching ? null : error}
            onRetry={refetch}
          />
        </ScreenBody>
      )}
      {sheetName === 'block' && <BlockSheet person={person} onClose={closeSheet} />}
      {sheetName === 'report' && (
        <ReportSheet
          target={{ targetType: 'profile', targetId: userId }}
          author={person}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  moderation: { flexDirection: 'row', justifyContent: 'center', marginBottom: -8 },
});
