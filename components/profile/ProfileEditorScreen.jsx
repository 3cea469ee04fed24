import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import {
  draftChanged,
  editorReset,
  saveEdits,
  selectEditedPhoto,
  selectEditorFailure,
  selectEditorStatus,
  selectProfileDraft,
} from '../../store/profileEditorSlice';
import { selectOwnProfile } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { ErrorText } from '../common/ErrorText';
import { OfflineNotice } from '../common/OfflineNotice';
import { Screen, ScreenBody } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { EditorFailureNotice } from './EditorFailureNotice';
import { NewUserMenu, PhotoMenu } from './editorMenus';
import { FindabilityHint } from './FindabilityHint';
import { PhotoButton } from './PhotoButton';
import { ProfileFields } from './ProfileFields';
import { describeInvalidField, EMPTY_DRAFT } from './profileForm';

const SAVE_LABELS = {
  editing: 'Save',
  savingText: 'Saving…',
  savingPhoto: 'Saving photo…',
  saved: 'Saved',
};
const MIN_HEIGHT_FOR_PINNED_HINT = 660;

export function ProfileEditorScreen({ navigation }) {
  const dispatch = useDispatch();
  const profile = useSelector(selectOwnProfile);
  const savedText = profile ?? EMPTY_DRAFT;
  const draft = useSelector(selectProfileDraft) ?? savedText;
  const editedPhoto = useSelector(selectEditedPhoto);
  const status = useSelector(selectEditorStatus);
  const failure = useSelector(selectEditorFailure);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [menuName, setMenuName] = useState(null);
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const { height, fontScale } = useWindowDimensions();
  const isHintPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_HINT;

  const invalidFieldMessage = describeInvalidField(draft);
  const hasChanges = editedPhoto !== null || !shallowEqual(listTexts(draft), listTexts(savedText));

  useEffect(() => {
    if (status === 'saved') {
      navigation.popTo('Tabs', { screen: 'Search' });
      dispatch(editorReset());
    }
  }, [status, navigation, dispatch]);

  // DiscardGuard resets an editor that has changes. This resets one that has none.
  useEffect(
    () => navigation.addListener('beforeRemove', () => !hasChanges && dispatch(editorReset())),
    [hasChanges, navigation, dispatch],
  );

  function submitProfile() {
    setHasTriedToSave(true);
    if (invalidFieldMessage) {
      return;
    }
    if (profile) {
      dispatch(saveEdits());
    } else {
      navigation.navigate('Consent');
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="Your profile"
        onOpenMenu={profile ? undefined : () => setMenuName('account')}
      />
      <ScreenBody
        footer={
          <>
            {failure && <EditorFailureNotice failure={failure} />}
            {isHintPinned && !isKeyboardOpen && !failure && <FindabilityHint draft={draft} />}
            <ErrorText message={hasTriedToSave && invalidFieldMessage} />
            <Button
              label={SAVE_LABELS[status]}
              isBusy={status !== 'editing'}
              onPress={submitProfile}
            />
          </>
        }>
        <OfflineNotice consequence="Your edits stay here until you can save." />
        {!isHintPinned && <FindabilityHint draft={draft} />}
        <ProfileFields
          draft={draft}
          photoButton={
            <PhotoButton name={draft.displayName} onOpenMenu={() => setMenuName('photo')} />
          }
          isReadOnly={status !== 'editing'}
          isNameRequired={hasTriedToSave}
          onChange={(newDraft) => dispatch(draftChanged(newDraft))}
        />
      </ScreenBody>
      <DiscardGuard
        hasChanges={hasChanges && status !== 'saved'}
        onDiscard={() => dispatch(editorReset())}
      />
      {menuName === 'account' && <NewUserMenu onClose={() => setMenuName(null)} />}
      {menuName === 'photo' && <PhotoMenu onClose={() => setMenuName(null)} />}
    </Screen>
  );
}

function listTexts({ displayName, promptAnswers, longText }) {
  return [displayName, ...promptAnswers, longText];
}
