import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectBlockedUserIds } from '../../store/moderationSlice';
import { selectRoom } from '../../store/roomsSlice';
import {
  queryChanged,
  scopeChanged,
  selectLastResults,
  useGetResultsQuery,
} from '../../store/searchSlice';
import { isConnectionFailure } from '../../utils/failureMessages';
import { formatCount } from '../../utils/format';
import { Notice } from '../common/Notice';
import { Screen, useContentStyle } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Stack } from '../common/Stack';

import { QuerySummary } from './QuerySummary';
import { ResultCard } from './ResultCard';
import { ResultsPlaceholder } from './ResultsPlaceholder';

/** `route.params` is `{ query, roomId }`, with a `searchId` to reopen an earlier search. */
export function ResultsScreen({ navigation, route }) {
  const { query, roomId, searchId } = route.params;
  const dispatch = useDispatch();
  const contentStyle = useContentStyle();
  const { currentData, error, isFetching, refetch } = useGetResultsQuery(route.params);
  const lastResults = useSelector(selectLastResults);
  const blockedUserIds = useSelector(selectBlockedUserIds);
  const room = useSelector((state) => selectRoom(state, roomId));

  const failure = isFetching ? null : error;
  const isStoredCopy =
    isConnectionFailure(failure) && lastResults !== null && lastResults.searchId === searchId;
  const reply = isStoredCopy ? lastResults : currentData;
  const results = reply?.results.filter(({ userId }) => !blockedUserIds.includes(userId)) ?? [];
  const isLoading = !reply && !failure;
  const title = isLoading ? 'Reading profiles…' : buildTitle(results, reply?.isFallback);
  useAnnouncement(results.length > 0 && title);

  function editSearch() {
    dispatch(queryChanged(query));
    dispatch(scopeChanged(room ? roomId : null));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <FlatList
        data={results}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <ResultCard
            result={item}
            index={index}
            onPress={() => navigation.navigate('Person', item)}
          />
        )}
        ListHeaderComponent={
          <Stack>
            <QuerySummary query={query} roomId={roomId} onEdit={editSearch} />
            {isStoredCopy && (
              <Notice
                icon="cloud-offline-outline"
                message="You’re offline. These are your last results."
              />
            )}
            {reply?.isFallback && (
              <Notice message="We couldn’t check these against your description, so some may not fit." />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <ResultsPlaceholder
            isLoading={isLoading}
            failure={failure}
            onRetry={refetch}
            onEdit={editSearch}
          />
        }
      />
    </Screen>
  );
}

function buildTitle(results, isFallback) {
  if (results.length === 0) {
    return 'Results';
  }
  return isFallback ? 'Closest profiles' : formatCount(results.length, 'person fits', 'people fit');
}
