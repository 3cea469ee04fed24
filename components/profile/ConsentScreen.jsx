import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { saveEdits } from '../../store/profileEditorSlice';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Screen, ScreenBody } from '../common/Screen';
import { Span, Text } from '../common/Text';
import { DOCUMENTS } from '../settings/documents';
import { MatchingPrinciples } from '../settings/MatchingPrinciples';

export function ConsentScreen({ navigation }) {
  const dispatch = useDispatch();

  function agreeAndSave() {
    navigation.goBack();
    dispatch(saveEdits());
  }

  return (
    <Screen>
      <ScreenBody
        footer={
          <>
            <Button label="Agree and save" onPress={agreeAndSave} />
            <Button label="Not now" variant="quiet" isCompact onPress={navigation.goBack} />
          </>
        }>
        <Text variant="headline" style={styles.headline}>
          {'Before you save,\nhere’s '}
          <Span color="accent">how matching works</Span>
        </Text>
        <MatchingPrinciples />
        <View style={styles.terms}>
          <Text variant="caption" color="textSecondary">
            By saving, you also accept the
          </Text>
          <View style={styles.links}>
            {Object.entries(DOCUMENTS).map(([name, { title }]) => (
              <Button
                key={name}
                label={title}
                variant="link"
                isCompact
                onPress={() => navigation.navigate('Document', { name })}
              />
            ))}
          </View>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: 32, marginBottom: SPACING.gap },
  terms: {
    marginTop: 'auto',
    marginBottom: -SPACING.gap,
    paddingTop: SPACING.gap,
    alignItems: 'center',
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.section,
  },
});
