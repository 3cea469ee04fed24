import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../functions/common/limits';
import { normalizeText } from '../../functions/common/text';
import { selectIsOnline } from '../../store/deviceSlice';
import { queryChanged, selectQueryDraft, selectScopeRoomId } from '../../store/searchSlice';
import { describeExcessLength } from '../../utils/describeExcessLength';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Counter } from '../common/Counter';
import { ErrorText } from '../common/ErrorText';
import { Input } from '../common/Input';

const EXAMPLE_QUERIES = [
  'Someone who has restored a sailboat…',
  'A nurse who moved into research…',
  'A beekeeper in Leeds who teaches…',
];
const SHORT_QUERY_MESSAGE = `Say a little more: at least ${MIN_QUERY_LENGTH} characters.`;

export function QueryCard({ onSearch }) {
  const dispatch = useDispatch();
  const text = useSelector(selectQueryDraft);
  const roomId = useSelector(selectScopeRoomId);
  const isOnline = useSelector(selectIsOnline);
  const [isTooShort, setIsTooShort] = useState(false);
  const query = normalizeText(text);
  const excessMessage = describeExcessLength(text, MAX_QUERY_LENGTH);
  const isDisabled = !isOnline || excessMessage !== null;

  function changeText(newText) {
    dispatch(queryChanged(newText));
    setIsTooShort(false);
  }

  function submitQuery() {
    if (query.length < MIN_QUERY_LENGTH) {
      setIsTooShort(true);
    } else if (!isDisabled) {
      onSearch({ query, roomId });
    }
  }

  return (
    <Card style={styles.card}>
      <Input
        label="Describe the person"
        value={text}
        onChangeText={changeText}
        placeholder={EXAMPLE_QUERIES.join('\n')}
        multiline
        enterKeyHint="search"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submitQuery}
        style={styles.input}
      />
      <ErrorText message={isTooShort ? SHORT_QUERY_MESSAGE : excessMessage} />
      <View style={styles.actions}>
        <Counter text={text} maxLength={MAX_QUERY_LENGTH} />
        {text !== '' && (
          <Button
            label="Clear"
            variant="quiet"
            isCompact
            onPress={() => changeText('')}
            style={styles.clear}
          />
        )}
        <Button
          label="Find people"
          icon="search"
          isCompact
          isDisabled={isDisabled}
          onPress={submitQuery}
          style={styles.submit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  input: { minHeight: 92 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  clear: { paddingHorizontal: 12 },
  submit: { marginLeft: 'auto' },
});
