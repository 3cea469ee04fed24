import { useState } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { ListCard } from '../common/Card';
import { ErrorText } from '../common/ErrorText';
import { ListRow } from '../common/ListRow';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { DOCUMENTS } from './documents';

export function LegalScreen({ navigation }) {
  const { contactEmail } = useServices().config;
  const [hasMailAppFailed, setHasMailAppFailed] = useState(false);
  const openMailApp = () =>
    Linking.openURL(`mailto:${contactEmail}`).catch(() => setHasMailAppFailed(true));

  return (
    <Screen>
      <ScreenHeader title="Rules, privacy and contact" />
      <ScreenBody>
        <ListCard>
          {Object.entries(DOCUMENTS).map(([name, { title, icon }]) => (
            <ListRow
              key={name}
              label={title}
              icon={icon}
              hasChevron
              onPress={() => navigation.navigate('Document', { name })}
            />
          ))}
        </ListCard>
        <ListCard>
          <ListRow
            label="Contact us"
            detail={contactEmail}
            icon="mail-outline"
            hasChevron
            onPress={openMailApp}
          />
        </ListCard>
        <ErrorText
          message={hasMailAppFailed && 'We couldn’t open a mail app. Write to the address above.'}
        />
      </ScreenBody>
    </Screen>
  );
}
