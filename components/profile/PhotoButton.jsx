import { useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  pickPhoto,
  restorePendingPhoto,
  selectEditedPhoto,
  selectEditorStatus,
} from '../../store/profileEditorSlice';
import { selectOwnProfile } from '../../store/profileSlice';
import { RADII } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';

export function PhotoButton({ name, onOpenMenu }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const savedPhotoUrl = useSelector(selectOwnProfile)?.photoUrl;
  const editedPhoto = useSelector(selectEditedPhoto);
  const status = useSelector(selectEditorStatus);
  const photoUrl = editedPhoto ? editedPhoto.uri : savedPhotoUrl;

  useEffect(() => {
    dispatch(restorePendingPhoto());
  }, [dispatch]);

  return (
    <Touchable
      label={photoUrl ? 'Change photo' : 'Add a photo'}
      isDisabled={status !== 'editing'}
      onPress={photoUrl ? onOpenMenu : () => dispatch(pickPhoto())}
      style={styles.button}>
      <Avatar name={name} photoUrl={photoUrl} size={80} />
      <View style={styles.badge}>
        {status === 'savingPhoto' ? (
          <Spinner label="Saving photo" color="onFill" />
        ) : (
          <Icon name="camera" size={15} color="onFill" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignSelf: 'flex-start' },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
