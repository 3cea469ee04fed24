import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useLoadFailure } from '../../hooks/useLoadFailure';
import { selectInboxRows } from '../../store/chatSelectors';
import { moreConversationsRequested, selectInboxList } from '../../store/inboxSlice';
import { EmptyState } from '../common/EmptyState';
import { ListPlaceholder } from '../common/ListPlaceholder';
import { RefreshControl } from '../common/RefreshControl';
import { Screen, useContentStyle } from '../common/Screen';
import { Stack } from '../common/Stack';
import { StaleDataNotice } from '../common/StaleDataNotice';
import { TabHeader } from '../common/TabHeader';
import { Text } from '../common/Text';

import { ConversationRow } from './ConversationRow';

export function InboxScreen({ navigation }) {
  const dispatch = useDispatch();
  const contentStyle = useContentStyle();
  const rows = useSelector(selectInboxRows);
  const list = useSelector(selectInboxList);
  const { failure, retryLoad } = useLoadFailure(list.failure);

  return (
    <Screen>
      <TabHeader />
      <FlatList
        aria-label="Conversations"
        data={rows}
        keyExtractor={({ conversationId }) => conversationId}
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl onRefresh={retryLoad} />}
        onEndReached={() => dispatch(moreConversationsRequested())}
        onEndReachedThreshold={0.5}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ListHeaderComponent={
          <Stack>
            <Text variant="headline">Inbox</Text>
            {rows && (
              <StaleDataNotice
                failure={failure}
                offlineConsequence="New messages arrive when you reconnect."
                onRetry={retryLoad}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <ListPlaceholder
            subject="inbox"
            isLoaded={rows !== null}
            failure={failure}
            onRetry={retryLoad}>
            <EmptyState
              icon="chatbubbles"
              pastel="green"
              title="No conversations yet"
              message="Find someone who fits and say hello."
              action={{ label: 'Start a search', onPress: () => navigation.navigate('Search') }}
            />
          </ListPlaceholder>
        }
        ListFooterComponent={list.isLoadingMore ? <ListPlaceholder subject="inbox" /> : null}
      />
    </Screen>
  );
}
