import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { photoChanged, pickPhoto, REMOVED_PHOTO } from '../../store/profileEditorSlice';
import { endSession } from '../../store/sessionLifecycle';
import { MenuSheet } from '../common/MenuSheet';

export function PhotoMenu({ onClose }) {
  const dispatch = useDispatch();
  const items = [
    { label: 'Choose another photo', icon: 'images-outline', onPress: () => dispatch(pickPhoto()) },
    {
      label: 'Remove photo',
      icon: 'trash-outline',
      color: 'danger',
      onPress: () => dispatch(photoChanged(REMOVED_PHOTO)),
    },
  ];
  return <MenuSheet title="Your photo" items={items} onClose={onClose} />;
}

/** A user without a profile cannot reach Settings. */
export function NewUserMenu({ onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const items = [
    { label: 'Sign out', icon: 'log-out-outline', onPress: () => dispatch(endSession()) },
    {
      label: 'Delete account',
      icon: 'trash-outline',
      color: 'danger',
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];
  return <MenuSheet title="Your account" items={items} onClose={onClose} />;
}
