import { createRef, useImperativeHandle, useState } from 'react';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import people from '../demo/people.json';

import { createProviderToken } from './emulatorServices';

const INSETS = initialWindowMetrics?.insets ?? { top: 48, bottom: 0 };

/** Returns a replacement for services/credentials.js, and the sheet that it opens. */
export function createDemoAccountPicker() {
  const pickerRef = createRef();
  const requestIdToken = () => new Promise((resolve) => pickerRef.current.setRequest({ resolve }));

  function DemoAccountPicker() {
    const [request, setRequest] = useState(null);
    useImperativeHandle(pickerRef, () => ({ setRequest }));

    function finishRequest(idToken) {
      setRequest(null);
      request.resolve(idToken);
    }

    return (
      request && (
        <SafeAreaInsetsContext value={INSETS}>
          <Sheet title="Demo accounts" onClose={() => finishRequest(null)}>
            {people.map(({ id, displayName, promptAnswers }) => (
              <ListRow
                key={id}
                label={displayName}
                detail={promptAnswers[0]}
                onPress={() => finishRequest(createProviderToken(`${id}@example.com`))}
              />
            ))}
          </Sheet>
        </SafeAreaInsetsContext>
      )
    );
  }

  const credentials = {
    requestGoogleIdToken: requestIdToken,
    requestAppleTokens: () => requestIdToken().then((idToken) => idToken && { idToken }),
    revokeAppleToken: async () => ({ isCancelled: false }),
  };
  return { DemoAccountPicker, credentials };
}
