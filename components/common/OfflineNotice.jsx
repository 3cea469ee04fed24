import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';

import { Notice } from './Notice';

/** Renders nothing while online. `consequence` says what being offline means on this screen. */
export function OfflineNotice({ consequence }) {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return <Notice icon="cloud-offline-outline" message={`You’re offline. ${consequence}`} />;
}
