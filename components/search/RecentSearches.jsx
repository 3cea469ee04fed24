import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDistinctSearches, useDeleteSearchesMutation } from '../../store/searchSlice';
import { SPACING } from '../../theme/tokens';
import { describeFailure } from '../../utils/failureMessages';
import { formatAge } from '../../utils/format';
import { ListCard } from '../common/Card';
import { ErrorText } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { SearchTips } from './SearchTips';
import { useScopeName } from './useScopeName';

export function RecentSearches({ onOpen }) {
  const searches = useSelector(selectDistinctSearches);
  const [deleteSearches, { error, isLoading, originalArgs: deletedIds }] =
    useDeleteSearchesMutation();
  if (searches.length === 0) {
    return <SearchTips />;
  }
  return (
    <>
      <Text variant="title" style={styles.title}>
        Recent searches
      </Text>
      <ErrorText message={describeFailure(error)} />
      <ListCard>
        {searches.map((search) => (
          <SearchRow
            key={search.searchId}
            search={search}
            isDeleting={isLoading && deletedIds.includes(search.searchId)}
            onOpen={onOpen}
            onDelete={() => deleteSearches(search.searchIds)}
          />
        ))}
      </ListCard>
    </>
  );
}

function SearchRow({
  search: { searchId, query, roomId, createdAt },
  isDeleting,
  onOpen,
  onDelete,
}) {
  const scopeName = useScopeName(roomId);
  return (
    <View style={[styles.row, isDeleting && styles.deleting]}>
      <Touchable
        label={`Reopen search: ${query}`}
        onPress={() => onOpen({ searchId, query, roomId })}
        style={styles.search}>
        <Icon name="time-outline" size={20} color="textSecondary" />
        <View style={styles.texts}>
          <Text variant="small" weight="medium" numberOfLines={1}>
            {query}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}>{`${scopeName} · ${formatAge(createdAt)}`}</Text>
        </View>
      </Touchable>
      <IconButton
        label={`Delete search: ${query}`}
        icon="close"
        size={20}
        color="textSecondary"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.gap },
  row: { flexDirection: 'row', marginRight: -SPACING.gap },
  deleting: { opacity: 0.4 },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
