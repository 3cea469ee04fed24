import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import {
  selectAreNotificationsOn,
  selectNotificationChange,
  selectNotificationPermission,
  setNotificationsEnabled,
} from '../../store/notificationsSlice';
import { SPACING } from '../../theme/tokens';
import { describeFailure } from '../../utils/failureMessages';
import { ErrorText } from '../common/ErrorText';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Toggle } from '../common/Toggle';

const LABEL = 'Message notifications';

export function NotificationSetting() {
  const dispatch = useDispatch();
  const { device } = useServices();
  const isOn = useSelector(selectAreNotificationsOn);
  const isDenied = useSelector(selectNotificationPermission) === 'denied';
  const { isPending, failure } = useSelector(selectNotificationChange);

  return (
    <View style={(isDenied || failure) && styles.withMessage}>
      <ListRow
        label={LABEL}
        icon="notifications-outline"
        trailing={
          <Toggle
            label={LABEL}
            isOn={isOn}
            isBusy={isPending}
            onChange={(isEnabled) => dispatch(setNotificationsEnabled(isEnabled))}
          />
        }
      />
      {isDenied && (
        <Notice
          icon="notifications-off-outline"
          message="Your phone blocks notifications from Somewho."
          actions={[{ label: 'Allow notifications in settings', onPress: device.openSettings }]}
        />
      )}
      <ErrorText message={describeFailure(failure)} />
    </View>
  );
}

const styles = StyleSheet.create({
  withMessage: { paddingBottom: SPACING.gap },
});
