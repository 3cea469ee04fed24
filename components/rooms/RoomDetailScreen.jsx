import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLoadFailure } from '../../hooks/useLoadFailure';
import { selectRoom, selectRoomsFailure } from '../../store/roomsSlice';
import { scopeChanged } from '../../store/searchSlice';
import { RADII, SIZES } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { FailureState } from '../common/FailureState';
import { IdentityHeader } from '../common/IdentityHeader';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton, SkeletonBar, SkeletonRow } from '../common/Skeleton';
import { Text } from '../common/Text';

import { describeRoom } from './describeRoom';
import { InviteCard } from './InviteCard';
import { ROOM_SHEETS } from './roomSheets';

const AVATAR_SIZE = 72;

export function RoomDetailScreen({ navigation, route }) {
  const { roomId } = route.params;
  const dispatch = useDispatch();
  const room = useSelector((state) => selectRoom(state, roomId));
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = ROOM_SHEETS[sheetName];

  // Closes the screen when the membership ends, on this device or another.
  const wasMemberRef = useRef(false);
  useEffect(() => {
    if (wasMemberRef.current && !room) {
      navigation.goBack();
    }
    wasMemberRef.current = Boolean(room);
  }, [room, navigation]);

  function searchRoom() {
    dispatch(scopeChanged(roomId));
    navigation.popTo('Tabs', { screen: 'Search' });
  }

  if (!room) {
    return <LoadingRoom />;
  }
  const canInvite = room.isCreator && !room.isArchived;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <IdentityHeader name={room.name} avatarSize={AVATAR_SIZE} detail={describeRoom(room)} />
        {room.description !== '' && <Text>{room.description}</Text>}
        {room.isArchived && (
          <Notice
            tone="info"
            icon="archive-outline"
            message="This room takes no new members. You can still search it."
          />
        )}
        <Button label="Search this room" icon="search" onPress={searchRoom} />
        {canInvite && <InviteCard room={room} onEnlarge={() => setSheetName('qrCode')} />}
        <ListCard>
          {canInvite && (
            <ListRow
              label="Get a new code"
              icon="refresh-outline"
              onPress={() => setSheetName('newCode')}
            />
          )}
          {canInvite && (
            <ListRow
              label="Archive room"
              icon="archive-outline"
              onPress={() => setSheetName('archive')}
            />
          )}
          {!room.isCreator && (
            <ListRow
              label="Report room"
              icon="flag-outline"
              onPress={() => setSheetName('report')}
            />
          )}
          <ListRow
            label="Leave room"
            icon="exit-outline"
            color="danger"
            onPress={() => setSheetName('leave')}
          />
        </ListCard>
      </ScreenBody>
      {OpenSheet && <OpenSheet room={room} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

function LoadingRoom() {
  const { failure, retryLoad } = useLoadFailure(useSelector(selectRoomsFailure));
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        {failure ? (
          <FailureState title="The room didn’t load" failure={failure} onRetry={retryLoad} />
        ) : (
          <Skeleton label="Loading room">
            <SkeletonRow avatarSize={AVATAR_SIZE} />
            <SkeletonBar height={SIZES.button} radius={RADII.control} />
          </Skeleton>
        )}
      </ScreenBody>
    </Screen>
  );
}
