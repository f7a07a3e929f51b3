rules_version = '2';

// Only a document's owner can write it. Roles, balances, payments and the `done` status are
// written only with the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function getProfile() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    function isInOrg(data) {
      return isSignedIn() && data.org_id == getProfile().org_id;
    }

    function isOwner(data) {
      return isUser(data.owner_id) && isInOrg(data);
    }

    function isAssignee(job) {
      return isUser(job.assignee_id) && isInOrg(job);
    }

    function hasServerTime() {
      return request.resource.data.updated_at == request.time;
    }

    function changesOnly(fields) {
      return hasServerTime()
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(fields.concat(['updated_at']));
    }

    function isTransition(fromStatuses, toStatus) {
      return resource.data.status in fromStatuses && request.resource.data.status == toStatus;
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function hasOptionalReason(field) {
      let reason = request.resource.data.get(field, null);
      return reason == null || isText(reason, 200);
    }

    match /profiles/{uid} {
      allow get: if isUser(uid);

      match /push_tokens/{tokenId} {
        allow read, delete: if isUser(uid);
        allow create, update: if isUser(uid)
          && request.resource.data.keys().hasOnly(['token', 'org_id', 'updated_at'])
          && isInOrg(request.resource.data)
          && isText(request.resource.data.token, 4096)
          && hasServerTime();
      }
    }

    match /customers/{customerId} {
      allow read: if isInOrg(resource.data);
    }

    match /payments/{paymentId} {
      allow read: if isInOrg(resource.data) && getProfile().role == 'round';
    }

    match /rounds/{roundId} {
      allow read: if isOwner(resource.data);
    }

    match /messages/{messageId} {
      allow read: if isOwner(resource.data);
      allow update: if isOwner(resource.data)
        && changesOnly(['read'])
        && request.resource.data.read == true;
    }

    match /jobs/{jobId} {
      function isAcceptOrStart() {
        return (isTransition(['offered'], 'accepted') || isTransition(['accepted'], 'in_progress'))
          && changesOnly(['status']);
      }

      function isDecline() {
        return isTransition(['offered'], 'declined')
          && changesOnly(['status', 'decline_reason'])
          && hasOptionalReason('decline_reason');
      }

      function isCompletion() {
        return isTransition(['in_progress'], 'completed')
          && changesOnly(['status', 'notes', 'completed_at'])
          && isText(request.resource.data.notes, 2000)
          && request.resource.data.completed_at is timestamp;
      }

      allow get: if isSignedIn() && resource == null;
      allow read: if isAssignee(resource.data);
      allow update: if isAssignee(resource.data)
        && (isAcceptOrStart() || isDecline() || isCompletion());

      match /photos/{photoId} {
        function isJobAssignee() {
          return isSignedIn() && isAssignee(get(/databases/$(database)/documents/jobs/$(jobId)).data);
        }

        function isPhotoSide(pixels) {
          return pixels is int && pixels > 0 && pixels <= 1600;
        }

        function isNewPhoto(photo) {
          return photo.keys().hasOnly([
              'job_id', 'storage_key', 'width', 'height', 'taken_at', 'taken_by', 'uploaded',
              'label', 'updated_at'
            ])
            && photo.job_id == jobId
            && isText(photo.storage_key, 1024)
            && isPhotoSide(photo.width)
            && isPhotoSide(photo.height)
            && photo.taken_at is timestamp
            && isUser(photo.taken_by)
            && photo.uploaded == false
            && photo.get('label', null) in [null, 'before', 'after']
            && hasServerTime();
        }

        allow read: if isJobAssignee();
        allow create: if isJobAssignee() && isNewPhoto(request.resource.data);
        allow update: if isJobAssignee()
          && isUser(resource.data.taken_by)
          && changesOnly(['storage_key', 'uploaded'])
          && resource.data.uploaded == false
          && request.resource.data.uploaded == true
          && isText(request.resource.data.storage_key, 1024);
      }
    }

    match /visits/{visitId} {
      function getVisitPath(id) {
        return /databases/$(database)/documents/visits/$(id);
      }

      function isSkip() {
        return isTransition(['scheduled'], 'skipped')
          && changesOnly(['status', 'skip_reason'])
          && hasOptionalReason('skip_reason');
      }

      // The same commit must create the copy, whose own rule checks the link back.
      function isMove(visit) {
        return isTransition(['scheduled', 'skipped'], 'moved')
          && changesOnly(['status', 'moved_to', 'moved_to_id'])
          && !exists(getVisitPath(visit.moved_to_id))
          && getAfter(getVisitPath(visit.moved_to_id)).data.moved_from_id == visitId;
      }

      // Mirrors getOriginalVisitId in src/domain/mutations/visitPlans.ts.
      function getOriginalVisitId(visit, id) {
        let originalId = visit.get('original_visit_id', null);
        let sourceId = visit.get('moved_from_id', null);
        return originalId != null ? originalId : (sourceId != null ? sourceId : id);
      }

      function isCopyOfMovedVisit(copy) {
        let sourceBefore = get(getVisitPath(copy.moved_from_id)).data;
        let source = getAfter(getVisitPath(copy.moved_from_id)).data;
        return sourceBefore.status != 'moved'
          && source.status == 'moved'
          && source.moved_to_id == visitId
          && copy.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && copy.seq is int
          && copy == {
            'org_id': source.org_id,
            'owner_id': source.owner_id,
            'round_id': source.round_id,
            'customer_id': source.customer_id,
            'price_pence': source.price_pence,
            'date': source.moved_to,
            'seq': copy.seq,
            'status': 'scheduled',
            'moved_from_id': copy.moved_from_id,
            'original_visit_id': getOriginalVisitId(source, copy.moved_from_id),
            'moved_to': null,
            'moved_to_id': null,
            'original_price_pence': null,
            'skip_reason': null,
            'done_at': null,
            'updated_at': request.time
          };
      }

      allow get: if isSignedIn() && resource == null;
      allow read: if isOwner(resource.data);
      allow create: if isOwner(request.resource.data) && isCopyOfMovedVisit(request.resource.data);
      allow update: if isOwner(resource.data) && (isSkip() || isMove(request.resource.data));
    }
  }
}
