import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { getFirstName } from '../../utils/names';
import { EmptyState } from '../common/EmptyState';
import { FailureState } from '../common/FailureState';
import { Skeleton, SkeletonBar } from '../common/Skeleton';
import { ReasonCard } from '../search/ReasonCard';

/** What Chat shows in the absence of messages. */
export function ChatPlaceholder({ reason, ...props }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {reason && props.person && <ReasonCard reason={reason} />}
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

function PlaceholderContent({ person, isLoaded, failure, onRetry }) {
  if (person === null) {
    return (
      <EmptyState
        icon="person-remove"
        pastel="blue"
        title="This account was deleted"
        message="Your messages with them were erased too."
      />
    );
  }
  if (isLoaded && person) {
    return (
      <EmptyState
        icon="hand-right"
        pastel="yellow"
        title={`Say hello to ${getFirstName(person.displayName)}`}
        message="Tell them what caught your eye, and what you’d like to ask."
      />
    );
  }
  if (isLoaded) {
    return (
      <EmptyState
        icon="eye-off"
        pastel="blue"
        title="Conversation unavailable"
        message="Go back to see your other conversations."
      />
    );
  }
  if (failure?.reason === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        pastel="yellow"
        title="You’re offline"
        message="You can still write. We’ll send it, and load your messages, when you’re back."
      />
    );
  }
  if (failure) {
    return <FailureState title="Messages didn’t load" failure={failure} onRetry={onRetry} />;
  }
  return (
    <View style={styles.loading}>
      <Skeleton label="Loading messages">
        <SkeletonBar width="55%" height={42} radius={RADII.card} style={styles.ownBubble} />
        <SkeletonBar width="70%" height={64} radius={RADII.card} />
        <SkeletonBar width="45%" height={42} radius={RADII.card} style={styles.ownBubble} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  loading: { marginTop: 'auto', paddingBottom: SPACING.gap },
  ownBubble: { alignSelf: 'flex-end' },
});
