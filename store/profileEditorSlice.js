import { createSlice } from '@reduxjs/toolkit';

import { profileApi } from './profileSlice';
import { runMutation } from './serverApi';
import { sessionStarted } from './sessionSlice';

export const REMOVED_PHOTO = { uri: null, base64: null };

const initialState = {
  /** The edited text, or null while it is untouched. */
  draft: null,
  /** A picked photo, REMOVED_PHOTO, or null while it is untouched. */
  photo: null,
  /** 'editing', 'savingText', 'savingPhoto' or 'saved'. */
  status: 'editing',
  /** A failure with a `step`: 'pickingPhoto', 'savingText' or 'savingPhoto'. */
  failure: null,
};

export const profileEditorSlice = createSlice({
  name: 'profileEditor',
  initialState,
  reducers: {
    draftChanged(state, { payload: draft }) {
      state.draft = draft;
    },
    photoChanged(state, { payload: photo }) {
      state.photo = photo;
      state.failure = null;
    },
    saveStarted(state) {
      state.status = 'savingText';
      state.failure = null;
    },
    textSaved(state) {
      if (state.photo) {
        state.status = 'savingPhoto';
      }
    },
    pickFailed(state, { payload: reason }) {
      state.failure = { reason, step: 'pickingPhoto' };
    },
    saveFinished(state, { payload: failure }) {
      // The user left the editor while the save was running.
      if (state.status === 'editing') {
        return;
      }
      state.failure = failure && { ...failure, step: state.status };
      state.status = failure ? 'editing' : 'saved';
    },
    editorReset: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload: { entries } }) => {
      state.draft = entries.profileDraft ?? null;
    }),
  selectors: {
    selectProfileDraft: (state) => state.draft,
    selectEditedPhoto: (state) => state.photo,
    selectEditorStatus: (state) => state.status,
    selectEditorFailure: (state) => state.failure,
  },
});

const { saveStarted, textSaved, saveFinished, pickFailed } = profileEditorSlice.actions;
export const { draftChanged, photoChanged, editorReset } = profileEditorSlice.actions;
export const { selectProfileDraft, selectEditedPhoto, selectEditorStatus, selectEditorFailure } =
  profileEditorSlice.selectors;

/** Saves the text first, so that a failed upload cannot lose it. */
export function saveEdits() {
  const { saveProfile, uploadPhoto, deletePhoto } = profileApi.endpoints;
  return async (dispatch, getState) => {
    const draft = selectProfileDraft(getState());
    const photo = selectEditedPhoto(getState());
    dispatch(saveStarted());
    try {
      if (draft) {
        await dispatch(runMutation(saveProfile, draft)).unwrap();
      }
      dispatch(textSaved());
      if (photo) {
        const endpoint = photo.base64 ? uploadPhoto : deletePhoto;
        await dispatch(runMutation(endpoint, photo.base64)).unwrap();
      }
      dispatch(saveFinished(null));
    } catch (failure) {
      dispatch(saveFinished(failure));
    }
  };
}

export function pickPhoto() {
  return async (dispatch, getState, { photoPicker }) => {
    if (await photoPicker.requestPermission()) {
      await dispatch(applyPickedPhoto(photoPicker.pickPhoto()));
    } else {
      dispatch(pickFailed('photos_denied'));
    }
  };
}

export function restorePendingPhoto() {
  return (dispatch, getState, { photoPicker }) =>
    dispatch(applyPickedPhoto(photoPicker.getPendingPhoto()));
}

function applyPickedPhoto(photoPromise) {
  return async (dispatch) => {
    try {
      const photo = await photoPromise;
      if (photo) {
        dispatch(photoChanged(photo));
      }
    } catch {
      dispatch(pickFailed('photo_unsupported'));
    }
  };
}
