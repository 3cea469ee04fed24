import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';

/** Rendered after the navigator, so that a notification that started the app can open its chat. */
export function NotificationHandler() {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.subscribeToNotifications({
        shouldShowBanner: (conversationId) =>
          navigation.getCurrentRoute().params?.conversationId !== conversationId,
        onTap: (conversationId) => navigation.navigate('Chat', { conversationId }, { pop: true }),
      }),
    [push, navigation],
  );
  return null;
}
