import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_REPORT_NOTE_LENGTH } from '../../functions/common/limits';
import { REPORT_CATEGORIES } from '../../functions/common/reports';
import { getTextLength } from '../../functions/common/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBlockUserMutation, useFileReportMutation } from '../../store/moderationSlice';
import { describeFailure } from '../../utils/failureMessages';
import { getFirstName } from '../../utils/names';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

const SUCCESS_TITLE = "Thanks, we'll review";

/** `target` is `{ targetType, targetId, conversationId }`. With an `author`, it offers a block. */
export function ReportSheet({ target, author, onClose }) {
  const [category, setCategory] = useState(null);
  const [note, setNote] = useState('');
  const [fileReport, { error, isLoading, isSuccess }] = useFileReportMutation();
  useAnnouncement(isSuccess && SUCCESS_TITLE);

  if (isSuccess) {
    return (
      <Sheet
        title={SUCCESS_TITLE}
        onClose={onClose}
        footer={<FollowUpActions author={author} onClose={onClose} />}>
        <Text color="textSecondary">
          A moderator will read your report.
          {author && ' You can also block this person, so that you no longer see each other.'}
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Report this ${target.targetType}`}
      hasUnsavedInput={note !== ''}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={describeFailure(error)} />
          <Button
            label={error ? 'Try again' : 'Submit report'}
            isBusy={isLoading}
            isDisabled={!category || getTextLength(note) > MAX_REPORT_NOTE_LENGTH}
            onPress={() => fileReport({ ...target, category, note })}
          />
        </>
      }>
      <Text variant="small" color="textSecondary">
        Pick a reason. They won’t be told who reported it.
      </Text>
      <View role="radiogroup" aria-label="Reason" style={styles.categories}>
        {REPORT_CATEGORIES.map((name) => (
          <Chip
            key={name}
            label={name[0].toUpperCase() + name.slice(1)}
            isSelected={name === category}
            onPress={() => setCategory(name)}
          />
        ))}
      </View>
      <TextField
        label="Note (optional)"
        value={note}
        onChangeText={setNote}
        lengthLimit={MAX_REPORT_NOTE_LENGTH}
        lineCount={3}
        placeholder="Anything that helps us understand"
      />
    </Sheet>
  );
}

function FollowUpActions({ author, onClose }) {
  const [blockUser, { error, isLoading }] = useBlockUserMutation();

  async function blockAuthor() {
    const outcome = await blockUser(author.userId);
    if (!outcome.error) {
      onClose();
    }
  }

  return (
    <>
      <ErrorText message={describeFailure(error)} />
      {author && (
        <Button
          label={`Block ${getFirstName(author.displayName)}`}
          icon="ban-outline"
          variant="outline"
          isBusy={isLoading}
          onPress={blockAuthor}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
