import { useServices } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

import { DOCUMENTS } from './documents';

export function DocumentScreen({ route }) {
  const { config } = useServices();
  const { title, buildSections } = DOCUMENTS[route.params.name];
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        {buildSections(config).map(([heading, paragraph]) => (
          <Card key={heading}>
            <Stack gap={4}>
              <Text role="heading" weight="semibold">
                {heading}
              </Text>
              <Text selectable color="textSecondary">
                {paragraph}
              </Text>
            </Stack>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
