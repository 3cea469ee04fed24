import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { photoChanged, saveEdits } from '../../store/profileEditorSlice';
import { describeFailure } from '../../utils/failureMessages';
import { Notice } from '../common/Notice';

export function EditorFailureNotice({ failure }) {
  const dispatch = useDispatch();
  const { device } = useServices();
  const message = describeFailure(failure);

  function skipPhoto() {
    dispatch(photoChanged(null));
    dispatch(saveEdits());
  }

  if (failure.reason === 'photos_denied') {
    return (
      <Notice
        icon="images-outline"
        message={message}
        actions={[{ label: 'Allow photos in settings', onPress: device.openSettings }]}
      />
    );
  }
  if (failure.step === 'savingPhoto') {
    const actions = [
      { label: 'Retry photo', onPress: () => dispatch(saveEdits()) },
      { label: 'Skip for now', onPress: skipPhoto },
    ];
    return (
      <Notice
        tone="danger"
        title="Your text is saved, but your photo isn’t."
        message={message}
        actions={actions}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={failure.step === 'savingText' ? 'Not saved yet.' : null}
      message={message}
    />
  );
}
