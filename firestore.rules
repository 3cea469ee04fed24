rules_version = '2';

// A path without a match is closed to clients. docs/data.md describes every collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, documentId) {
      return get(/databases/$(database)/documents/$(collection)/$(documentId)).data;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives suspension and deletion by up to an hour, so status is read each time.
    function isActive() {
      return request.auth != null && getData('users', request.auth.uid).status == 'active';
    }

    function isActiveUser(userId) {
      return isUser(userId) && isActive();
    }

    function canSeeConversation(conversation) {
      return isActive() && request.auth.uid in conversation.visible_user_ids;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /profiles/{userId} {
      function isText(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      // The lengths equal those in functions/common/limits.js; the rules tests compare them.
      function isValidProfile(profile) {
        return profile.user_id == userId
          && isText(profile.display_name, 40)
          && profile.display_name.trim().size() > 0
          && profile.prompt_answers is list
          && profile.prompt_answers.size() == 3
          && isText(profile.prompt_answers[0], 500)
          && isText(profile.prompt_answers[1], 500)
          && isText(profile.prompt_answers[2], 500)
          && (profile.get('long_text', null) == null || isText(profile.long_text, 4000))
          && profile.find_me is bool
          && profile.updated_at == request.time;
      }

      function isValidCreate(profile) {
        return profile.keys().hasOnly([
            'user_id', 'display_name', 'prompt_answers', 'long_text', 'find_me', 'index_state',
            'updated_at', 'consented_at'
          ])
          && profile.index_state == 'pending'
          && profile.consented_at == request.time;
      }

      function isValidUpdate(profile) {
        let changedKeys = profile.diff(resource.data).affectedKeys();
        return changedKeys.hasOnly([
            'display_name', 'prompt_answers', 'long_text', 'find_me', 'index_state', 'updated_at'
          ])
          && (profile.index_state == 'pending'
            || !changedKeys.hasAny(['prompt_answers', 'long_text', 'index_state']));
      }

      allow get: if isActiveUser(userId);
      allow create: if isActiveUser(userId)
        && isValidProfile(request.resource.data)
        && isValidCreate(request.resource.data);
      allow update: if isActiveUser(userId)
        && isValidProfile(request.resource.data)
        && isValidUpdate(request.resource.data);
    }

    match /searches/{searchId} {
      allow read: if isActiveUser(resource.data.user_id);
    }

    match /rooms/{roomId} {
      allow get: if isActive()
        && exists(/databases/$(database)/documents/room_members/$(roomId + '_' + request.auth.uid));
    }

    match /room_members/{membershipId} {
      allow read: if isActiveUser(resource.data.user_id);
    }

    match /room_codes/{code} {
      allow read: if isActiveUser(getData('rooms', resource.data.room_id).creator_id);
    }

    match /conversations/{conversationId} {
      allow read: if canSeeConversation(resource.data);

      match /messages/{messageId} {
        allow read: if canSeeConversation(getData('conversations', conversationId));
      }
    }

    match /read_markers/{markerId} {
      function isValidMarker(marker) {
        return marker.keys().hasOnly(['user_id', 'conversation_id', 'last_read_at'])
          && isUser(marker.user_id)
          && markerId == marker.conversation_id + '_' + marker.user_id
          && marker.last_read_at == request.time
          && canSeeConversation(getData('conversations', marker.conversation_id));
      }

      allow read: if isActiveUser(resource.data.user_id);
      allow create, update: if isValidMarker(request.resource.data);
    }

    match /blocks/{blockId} {
      allow read: if isActiveUser(resource.data.blocker_id);
    }
  }
}
