import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { useLoadFailure } from '../../hooks/useLoadFailure';
import {
  selectBlockedPeople,
  selectBlockedPeopleFailure,
  useUnblockUserMutation,
} from '../../store/moderationSlice';
import { describeFailure } from '../../utils/failureMessages';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ErrorText } from '../common/ErrorText';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { ListRow } from '../common/ListRow';
import { Screen, useContentStyle } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Stack } from '../common/Stack';

export function BlockedPeopleScreen() {
  const contentStyle = useContentStyle();
  const people = useSelector(selectBlockedPeople);
  const { failure, retryLoad } = useLoadFailure(useSelector(selectBlockedPeopleFailure));
  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <FlatList
        data={people}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => <BlockedPerson {...item} />}
        ListEmptyComponent={
          <ListPlaceholder
            subject="blocked list"
            isLoaded={people !== null}
            failure={failure}
            onRetry={retryLoad}>
            <EmptyState
              icon="happy"
              pastel="green"
              title="You haven’t blocked anyone"
              message="If you ever need to, Block is on every profile and in every chat."
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}

function BlockedPerson({ userId, displayName, photoUrl }) {
  const [unblockUser, { error, isLoading }] = useUnblockUserMutation();
  return (
    <Stack gap={8}>
      <ListCard>
        <ListRow
          label={displayName}
          leading={<Avatar name={displayName} photoUrl={photoUrl} size={44} />}
          trailing={
            <Button
              label="Unblock"
              aria-label={`Unblock ${displayName}`}
              variant="tint"
              isCompact
              isBusy={isLoading}
              onPress={() => unblockUser(userId)}
            />
          }
        />
      </ListCard>
      <ErrorText message={describeFailure(error)} />
    </Stack>
  );
}
