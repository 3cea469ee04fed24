import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLoadFailure } from '../../hooks/useLoadFailure';
import { selectRooms, selectRoomsFailure } from '../../store/roomsSlice';
import { SPACING } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { ListRow } from '../common/ListRow';
import { OfflineNotice } from '../common/OfflineNotice';
import { RefreshControl } from '../common/RefreshControl';
import { Screen, useContentStyle } from '../common/Screen';
import { Stack } from '../common/Stack';
import { TabHeader } from '../common/TabHeader';
import { Text } from '../common/Text';

import { describeRoom } from './describeRoom';
import { JoinRoomSheet } from './JoinRoomSheet';
import { RoomActionsCard } from './RoomActionsCard';

export function RoomsScreen({ navigation }) {
  const contentStyle = useContentStyle();
  const rooms = useSelector(selectRooms);
  const { failure, retryLoad } = useLoadFailure(useSelector(selectRoomsFailure));
  const [isJoining, setIsJoining] = useState(false);

  return (
    <Screen>
      <TabHeader />
      <FlatList
        data={rooms}
        keyExtractor={({ roomId }) => roomId}
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl onRefresh={retryLoad} />}
        renderItem={({ item: room }) => (
          <ListCard>
            <ListRow
              label={room.name}
              detail={describeRoom(room)}
              leading={<Avatar name={room.name} size={52} />}
              hasChevron
              onPress={() => navigation.navigate('RoomDetail', { roomId: room.roomId })}
            />
          </ListCard>
        )}
        ListHeaderComponent={
          <Stack>
            <Stack gap={2}>
              <Text variant="headline">Rooms</Text>
              <Text variant="small" color="textSecondary">
                Search inside your event, community or cohort.
              </Text>
            </Stack>
            <OfflineNotice consequence="Reconnect to join or create a room." />
            <RoomActionsCard
              onJoin={() => setIsJoining(true)}
              onCreate={() => navigation.navigate('CreateRoom')}
            />
            {rooms?.length > 0 && (
              <Text variant="title" style={styles.listTitle}>
                Your rooms
              </Text>
            )}
          </Stack>
        }
        ListEmptyComponent={
          <ListPlaceholder
            subject="rooms"
            isLoaded={rooms !== null}
            failure={failure}
            onRetry={retryLoad}>
            <EmptyState
              icon="people"
              pastel="blue"
              title="No rooms yet"
              message="At an event? Ask the organiser for the code, or start a room yourself."
            />
          </ListPlaceholder>
        }
      />
      {isJoining && <JoinRoomSheet onClose={() => setIsJoining(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listTitle: { marginTop: SPACING.gap },
});
