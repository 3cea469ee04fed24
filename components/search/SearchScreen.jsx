import { useSelector } from 'react-redux';

import { selectIsFindable, selectOwnProfile } from '../../store/profileSlice';
import { getFirstName } from '../../utils/names';
import { OfflineNotice } from '../common/OfflineNotice';
import { Screen, ScreenBody } from '../common/Screen';
import { TabHeader } from '../common/TabHeader';
import { Span, Text } from '../common/Text';
import { FindabilityHint } from '../profile/FindabilityHint';

import { QueryCard } from './QueryCard';
import { RecentSearches } from './RecentSearches';
import { ScopeChips } from './ScopeChips';

// From the first line of the query to below the search button.
const SEARCH_BUTTON_CLEARANCE = 150;
const MAX_GREETED_NAME_LENGTH = 14;

export function SearchScreen({ navigation }) {
  const profile = useSelector(selectOwnProfile);
  const isFindable = useSelector(selectIsFindable);
  const firstName = getFirstName(profile.displayName);
  const openResults = (search) => navigation.navigate('Results', search);
  return (
    <Screen>
      <TabHeader />
      <ScreenBody keyboardClearance={SEARCH_BUTTON_CLEARANCE}>
        <OfflineNotice consequence="Search is back when you reconnect." />
        <Text variant="headline">
          {'Who are you\n'}
          <Span color="accent">looking for</Span>
          {firstName.length <= MAX_GREETED_NAME_LENGTH ? `, ${firstName}?` : '?'}
        </Text>
        <ScopeChips />
        <QueryCard onSearch={openResults} />
        {!isFindable && (
          <FindabilityHint
            draft={profile}
            onEditProfile={() => navigation.navigate('ProfileEditor')}
          />
        )}
        <RecentSearches onOpen={openResults} />
      </ScreenBody>
    </Screen>
  );
}
