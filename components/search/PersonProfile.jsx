import { listAnswers, LONG_TEXT_PROMPT } from '../../functions/common/profile';
import { splitHighlights } from '../../utils/highlights';
import { Card } from '../common/Card';
import { FailureState } from '../common/FailureState';
import { IdentityHeader } from '../common/IdentityHeader';
import { Skeleton, SkeletonBar } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import { Span, Text } from '../common/Text';

import { ReasonCard } from './ReasonCard';

const NAMED_ROOM_COUNT = 3;

/** Shows the name and the reason at once, and the answers when `profile` has loaded. */
export function PersonProfile({
  person,
  profile,
  match: { reason, evidence = [] },
  failure,
  onRetry,
}) {
  const quotes = evidence.map(({ quote }) => quote);
  return (
    <>
      <IdentityHeader
        name={person.displayName}
        photoUrl={person.photoUrl}
        avatarSize={96}
        detail={describeSharedRooms(profile?.sharedRooms ?? [])}
      />
      {reason && <ReasonCard reason={reason} />}
      {profile &&
        listAnswers(profile).map((entry) => (
          <AnswerCard key={entry.prompt} {...entry} quotes={quotes} />
        ))}
      {!profile && failure && (
        <FailureState title="The full profile didn’t load" failure={failure} onRetry={onRetry} />
      )}
      {!profile && !failure && (
        <Skeleton label="Loading profile" count={3}>
          <Card>
            <Stack>
              <SkeletonBar width="50%" />
              <SkeletonBar height={18} />
              <SkeletonBar width="70%" height={18} />
            </Stack>
          </Card>
        </Skeleton>
      )}
    </>
  );
}

function describeSharedRooms(rooms) {
  if (rooms.length === 0) {
    return null;
  }
  const names = rooms.slice(0, NAMED_ROOM_COUNT).map(({ name }) => name);
  const otherCount = rooms.length - names.length;
  return `Also in ${names.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

function AnswerCard({ prompt, answer, quotes }) {
  return (
    <Card>
      <Stack gap={4}>
        <Text variant="small" color="textSecondary">
          {prompt}
        </Text>
        <Text selectable variant={prompt === LONG_TEXT_PROMPT ? 'body' : 'answer'}>
          {splitHighlights(answer, quotes).map(({ text, isHighlighted }, index) => (
            <Span key={index} isHighlighted={isHighlighted}>
              {text}
            </Span>
          ))}
        </Text>
      </Stack>
    </Card>
  );
}
