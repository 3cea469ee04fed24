import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Span, Text } from '../common/Text';

import { MatchingPrinciples } from './MatchingPrinciples';

export function HowMatchingWorksScreen() {
  return (
    <Screen>
      <ScreenHeader title="How matching works" />
      <ScreenBody>
        <Card style={styles.summary}>
          <Text>
            We find the profiles closest in meaning to your description. An AI model reads them,
            keeps those that fit and says why. It can be wrong, so we highlight{' '}
            <Span isHighlighted>the person’s own words</Span> for you to check.
          </Text>
        </Card>
        <MatchingPrinciples />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.gap },
});
