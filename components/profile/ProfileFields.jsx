import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_PROMPT_ANSWER_LENGTH,
} from '../../functions/common/limits';
import { LONG_TEXT_PROMPT, PROFILE_PROMPTS } from '../../functions/common/profile';
import { getTextLength } from '../../functions/common/text';
import { SPACING } from '../../theme/tokens';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

import { NAME_LABEL } from './profileForm';

const ANSWER_PLACEHOLDERS = [
  'I repair violins in a small workshop in Ghent…',
  'Grant writing, sourdough, moving abroad with a dog…',
  'A podcast about rivers, my first marathon…',
];

export function ProfileFields({ draft, photoButton, isReadOnly, isNameRequired, onChange }) {
  const { displayName, promptAnswers, longText } = draft;
  const changeFields = (fields) => onChange({ displayName, promptAnswers, longText, ...fields });
  const changeAnswer = (changedIndex, text) =>
    changeFields({
      promptAnswers: promptAnswers.map((answer, index) => (index === changedIndex ? text : answer)),
    });

  return (
    <>
      <View style={styles.identity}>
        {photoButton}
        <View style={styles.name}>
          <TextField
            label={NAME_LABEL}
            value={displayName}
            onChangeText={(text) => changeFields({ displayName: text })}
            lengthLimit={MAX_DISPLAY_NAME_LENGTH}
            error={isNameRequired && getTextLength(displayName) === 0 ? 'Required' : null}
            placeholder="Your name"
            readOnly={isReadOnly}
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          />
        </View>
      </View>
      <Text variant="small" color="textSecondary">
        Specifics get you found: places, tools, projects.
      </Text>
      {PROFILE_PROMPTS.map((prompt, index) => (
        <TextField
          key={prompt}
          label={prompt}
          value={promptAnswers[index]}
          onChangeText={(text) => changeAnswer(index, text)}
          lengthLimit={MAX_PROMPT_ANSWER_LENGTH}
          lineCount={2}
          placeholder={ANSWER_PLACEHOLDERS[index]}
          readOnly={isReadOnly}
        />
      ))}
      <TextField
        label={`${LONG_TEXT_PROMPT} (optional)`}
        value={longText}
        onChangeText={(text) => changeFields({ longText: text })}
        lengthLimit={MAX_LONG_TEXT_LENGTH}
        lineCount={4}
        placeholder="Paste a bio or anything longer."
        readOnly={isReadOnly}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: SPACING.card, marginBottom: 4 },
  name: { flex: 1, marginTop: 4 },
});
