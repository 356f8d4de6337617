rules_version = '2';

// docs/data-model.md describes the documents, and functions/shared/limits.js names the limits.
// A condition that reads a missing document or field is an error, which never grants access.
// Keep one condition a line and one operator an expression: dev/mutateRules.js relies on it.
service cloud.firestore {
  match /databases/{database}/documents {

    // The caller

    function getDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isCaller(userId) {
      return userId == request.auth.uid;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function hasActiveAccount() {
      return getDocument('users', request.auth.uid).deletionState == 'active';
    }

    function isActiveCaller(userId) {
      return isCaller(userId)
        && hasActiveAccount();
    }

    function hasActiveMembership(circleId, userId) {
      return getDocument('memberships', circleId + '_' + userId).status == 'active';
    }

    function isMember(circleId) {
      return hasActiveMembership(circleId, request.auth.uid)
        && hasActiveAccount();
    }

    function hasBlocked(userId) {
      let blockPath = /databases/$(database)/documents/blocks/$(request.auth.uid + '_' + userId);
      return exists(blockPath)
        && get(blockPath).data.active;
    }

    // Document IDs

    // An ID with an underscore belongs to one user, so a client cannot choose it freely.
    function isUnreservedId(id) {
      return id.matches('[A-Za-z0-9-]{1,128}');
    }

    function hasCallerPrefix(id) {
      return isCaller(id.split('_')[0]);
    }

    function hasCallerSuffix(id) {
      return id == id.split('_')[0] + '_' + request.auth.uid;
    }

    // Values

    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 1, 128);
    }

    // Comparing any other type with a number is an error.
    function isNumber(value, min, max) {
      return value >= min
        && value <= max;
    }

    function isInteger(value, min, max) {
      return value is int
        && isNumber(value, min, max);
    }

    function isList(value, maxSize) {
      return value is list
        && value.size() <= maxSize;
    }

    function isMap(value, maxSize) {
      return value.keys().size() <= maxSize;
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isInstant(value) {
      return value.matches('.{10}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}Z')
        && isDate(value[0:10]);
    }

    function isColor(value) {
      return value in ['rose', 'teal', 'violet', 'amber', 'blue'];
    }

    // The pattern excludes `..`, with which a key could address another user's directory.
    function isOwnStorageKey(value) {
      return value.size() <= 512
        && value.matches('[A-Za-z0-9-]+(/[A-Za-z0-9_-]+([.][A-Za-z0-9_-]+)*)+')
        && isCaller(value.split('/')[0]);
    }

    // Optional fields of the written document

    function isUnset(field) {
      return request.resource.data.get(field, null) == null;
    }

    function hasOptionalText(field, maxLength) {
      return isUnset(field)
        || isText(request.resource.data[field], 0, maxLength);
    }

    function hasOptionalId(field) {
      return isUnset(field)
        || isId(request.resource.data[field]);
    }

    function hasOptionalNumber(field, min, max) {
      return isUnset(field)
        || isNumber(request.resource.data[field], min, max);
    }

    function hasOptionalInteger(field, min, max) {
      return isUnset(field)
        || isInteger(request.resource.data[field], min, max);
    }

    function hasOptionalBoolean(field) {
      return isUnset(field)
        || request.resource.data[field] is bool;
    }

    function hasOptionalDate(field) {
      return isUnset(field)
        || isDate(request.resource.data[field]);
    }

    function hasOptionalInstant(field) {
      return isUnset(field)
        || isInstant(request.resource.data[field]);
    }

    function hasOptionalList(field, maxSize) {
      return isUnset(field)
        || isList(request.resource.data[field], maxSize);
    }

    function hasOptionalMap(field, maxSize) {
      return isUnset(field)
        || isMap(request.resource.data[field], maxSize);
    }

    // Writes

    // A transaction reads a document before it creates it.
    function canGetMissingDocument() {
      return resource == null
        && hasActiveAccount();
    }

    function hasOnlyFields(fields) {
      return request.resource.data.keys().hasOnly(fields.concat(['updatedAt', 'fieldUpdatedAt']));
    }

    function hasChangedOnly(fields) {
      let changedFields = request.resource.data.diff(resource.data).affectedKeys();
      return changedFields.hasOnly(fields.concat(['updatedAt', 'fieldUpdatedAt']));
    }

    function isUnchanged(field) {
      return request.resource.data[field] == resource.data[field];
    }

    function hasStoredValue(field) {
      return resource != null
        && resource.data.get(field, null) != null;
    }

    function isSetOnce(field) {
      return !hasStoredValue(field)
        || isUnchanged(field);
    }

    function hasValidSyncFields() {
      return request.resource.data.updatedAt == request.time
        && hasOptionalMap('fieldUpdatedAt', 10000);
    }

    function isOwnerWrite(ownerField) {
      return isActiveCaller(request.resource.data[ownerField])
        && hasValidSyncFields();
    }

    function canCreate(ownerField, id) {
      return isUnreservedId(id)
        && isOwnerWrite(ownerField);
    }

    function canUpdate(ownerField) {
      return isUnchanged(ownerField)
        && !('deleted' in resource.data)
        && isOwnerWrite(ownerField);
    }

    function canWrite(ownerField, id) {
      return resource == null
        ? canCreate(ownerField, id)
        : canUpdate(ownerField);
    }

    function isTombstone(retainedFields) {
      return request.resource.data.get('deleted', false) == true
        && request.resource.data.keys().hasOnly(retainedFields.concat(['deleted', 'updatedAt']));
    }

    // Sharing

    function isPrivate(data) {
      return data.visibility == 'private'
        && data.get('circleId', null) == null;
    }

    function isSharedWithCaller(data) {
      return data.visibility == 'circle'
        && isMember(data.circleId);
    }

    function hasValidSharing(data) {
      return isPrivate(data)
        || isSharedWithCaller(data);
    }

    function canReadShareable(ownerField) {
      return isActiveCaller(resource.data[ownerField])
        || isSharedWithCaller(resource.data);
    }

    // Lists and albums, and their children

    function isWithinBoundCircle(parent) {
      return isPrivate(parent)
        || parent.circleId == parent.boundCircleId;
    }

    function hasValidBoundSharing(parent) {
      return hasValidSharing(parent)
        && hasOptionalId('boundCircleId')
        && isSetOnce('boundCircleId')
        && isWithinBoundCircle(parent);
    }

    function isOwnPrivateParent(parent, ownerField) {
      return isPrivate(parent)
        && isCaller(parent[ownerField]);
    }

    function canWriteChildren(parent, ownerField) {
      return isOwnPrivateParent(parent, ownerField)
        || isSharedWithCaller(parent);
    }

    function canReadAllChildren(parent, ownerField) {
      return isMember(parent.boundCircleId)
        && canWriteChildren(parent, ownerField);
    }

    // Documents that the server creates

    match /users/{userId} {
      function hasValidPreferences(user) {
        return isText(user.displayName, 1, 40)
          && user.defaultVisibility in ['private', 'circle']
          && hasOptionalId('defaultCircleId')
          && user.notifStyle in ['discreet', 'detailed', 'off']
          && user.appLock is bool
          && hasOptionalInteger('weekStartsOn', 0, 6);
      }

      allow get: if isCaller(userId)
        && resource == null;
      allow get: if isActiveCaller(userId);
      allow update: if isActiveCaller(userId)
        && hasChangedOnly(['displayName', 'defaultVisibility', 'defaultCircleId', 'notifStyle', 'appLock', 'weekStartsOn'])
        && hasValidSyncFields()
        && hasValidPreferences(request.resource.data);
    }

    match /circles/{circleId} {
      function hasValidSettings(circle) {
        return isText(circle.name, 1, 40)
          && isColor(circle.color)
          && circle.icon in ['heart', 'home', 'fire', 'sparkles', 'sun', 'music', 'globe', 'book']
          && isInteger(circle.defaultDurationMinutes, 5, 1440)
          && hasOptionalInteger('defaultReminderMinutes', 0, 40320);
      }

      allow get: if isMember(circleId);
      allow update: if isOwnerWrite('ownerId')
        && hasChangedOnly(['name', 'color', 'icon', 'defaultDurationMinutes', 'defaultReminderMinutes'])
        && hasValidSettings(request.resource.data);
    }

    match /memberships/{membershipId} {
      allow get: if canGetMissingDocument()
        && hasCallerSuffix(membershipId);
      allow read: if isActiveCaller(resource.data.userId)
        || isMember(resource.data.circleId);
    }

    match /invites/{inviteId} {
      allow read: if isActiveCaller(getDocument('circles', resource.data.circleId).ownerId);
    }

    match /planRequests/{requestId} {
      allow get: if isMember(resource.data.circleId)
        && !hasBlocked(resource.data.creatorId);
      allow list: if isMember(resource.data.circleId);
    }

    match /{requestPath=**}/proposals/{proposalId} {
      allow get: if isMember(resource.data.circleId)
        && !hasBlocked(resource.data.authorId);
      allow list: if isMember(resource.data.circleId);
    }

    match /{requestPath=**}/responses/{responseId} {
      allow get: if isMember(resource.data.circleId)
        && !hasBlocked(resource.data.userId);
      allow list: if isMember(resource.data.circleId);
    }

    match /notifications/{notificationId} {
      allow read: if isActiveCaller(resource.data.userId);
    }

    match /exportJobs/{jobId} {
      allow get: if isActiveCaller(resource.data.userId);
    }

    match /exportJobs/{jobId}/pages/{pageId} {
      allow get: if isActiveCaller(resource.data.userId);
    }

    // Documents that their owner can share

    match /events/{eventId} {
      function isTimeSpanBound(value, allDay) {
        return allDay
          ? isDate(value)
          : isInstant(value);
      }

      function isDateOrInstant(value) {
        return isDate(value)
          || isInstant(value);
      }

      function isValidEvent(event) {
        let fields = [
          'ownerId', 'visibility', 'circleId', 'title', 'start', 'end', 'allDay', 'timeZone', 'lastEnd', 'place',
          'lat', 'lng', 'note', 'rrule', 'rdates', 'exceptions', 'isFree', 'importUid', 'seriesId', 'sourceRequestId'
        ];
        return hasOnlyFields(fields)
          && hasValidSharing(event)
          && isText(event.title, 1, 80)
          && isTimeSpanBound(event.start, event.allDay)
          && isTimeSpanBound(event.end, event.allDay)
          && event.end > event.start
          && isId(event.timeZone)
          && isDateOrInstant(event.lastEnd)
          && hasOptionalText('place', 200)
          && hasOptionalNumber('lat', -90, 90)
          && hasOptionalNumber('lng', -180, 180)
          && hasOptionalText('note', 10000)
          && hasOptionalText('rrule', 500)
          && hasOptionalList('rdates', 1000)
          && hasOptionalMap('exceptions', 1000)
          && hasOptionalBoolean('isFree')
          && hasOptionalText('importUid', 500)
          && hasOptionalId('seriesId');
      }

      function isEventOrTombstone() {
        return isTombstone(['ownerId'])
          || isValidEvent(request.resource.data);
      }

      function isDetachedFromCircle(event) {
        return isPrivate(event)
          || !hasActiveMembership(event.circleId, event.ownerId);
      }

      function isUnshare() {
        return hasChangedOnly(['visibility', 'circleId', 'note', 'isFree'])
          && isPrivate(request.resource.data);
      }

      function isDeleteOrUnshare() {
        return isTombstone(['ownerId'])
          || isUnshare();
      }

      function canWithdrawPlanEvent() {
        return isDetachedFromCircle(resource.data)
          && isDeleteOrUnshare();
      }

      // Callables make every other change, since it concerns all attendees.
      function canChangePlanEvent() {
        return hasChangedOnly(['note', 'isFree'])
          || canWithdrawPlanEvent();
      }

      function isConsistentWithPlan() {
        return hasStoredValue('sourceRequestId')
          ? canChangePlanEvent()
          : isUnset('sourceRequestId');
      }

      allow get: if canGetMissingDocument()
        && isUnreservedId(eventId);
      allow get: if canGetMissingDocument()
        && hasCallerSuffix(eventId);
      allow get: if canReadShareable('ownerId')
        && !hasBlocked(resource.data.ownerId);
      allow list: if canReadShareable('ownerId');
      allow create, update: if canWrite('ownerId', eventId)
        && isConsistentWithPlan()
        && isEventOrTombstone();
    }

    match /notes/{noteId} {
      function isValidNote(note) {
        let fields = ['userId', 'visibility', 'circleId', 'type', 'title', 'body', 'entryDate', 'pinned', 'conflictOfId'];
        return hasOnlyFields(fields)
          && hasValidSharing(note)
          && note.type in ['diary', 'idea', 'note']
          && isText(note.title, 0, 80)
          && isText(note.body, 0, 100000)
          && hasOptionalDate('entryDate')
          && hasOptionalBoolean('pinned')
          && hasOptionalId('conflictOfId');
      }

      function isNoteOrTombstone() {
        return isTombstone(['userId'])
          || isValidNote(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow get: if canReadShareable('userId')
        && !hasBlocked(resource.data.userId);
      allow list: if canReadShareable('userId');
      allow create, update: if canWrite('userId', noteId)
        && isNoteOrTombstone();
    }

    match /lists/{listId} {
      function isValidList(data) {
        return hasOnlyFields(['userId', 'visibility', 'circleId', 'boundCircleId', 'type', 'title'])
          && hasValidBoundSharing(data)
          && data.type in ['checklist', 'packing', 'tasks']
          && isText(data.title, 1, 80);
      }

      function isListOrTombstone() {
        return isTombstone(['userId'])
          || isValidList(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow get: if canReadShareable('userId')
        && !hasBlocked(resource.data.userId);
      allow list: if canReadShareable('userId');
      allow create, update: if canWrite('userId', listId)
        && isListOrTombstone();
    }

    match /listItems/{itemId} {
      function canReadListItem() {
        return isActiveCaller(resource.data.userId)
          || canReadAllChildren(getDocument('lists', resource.data.listId), 'userId');
      }

      // An item stays editable after its assignee has left the circle.
      function hasValidAssignee(item) {
        return isUnset('assigneeId')
          || isCaller(item.assigneeId)
          || isUnchanged('assigneeId')
          || hasActiveMembership(getDocument('lists', item.listId).circleId, item.assigneeId);
      }

      function isValidListItem(item) {
        return hasOnlyFields(['userId', 'listId', 'text', 'done', 'order', 'assigneeId', 'dueAt'])
          && canWriteChildren(getDocument('lists', item.listId), 'userId')
          && isText(item.text, 1, 500)
          && item.done is bool
          && item.order is number
          && hasValidAssignee(item)
          && hasOptionalDate('dueAt');
      }

      function isListItemOrTombstone() {
        return isTombstone(['userId', 'listId'])
          || isValidListItem(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow get: if canReadListItem()
        && !hasBlocked(resource.data.userId);
      allow list: if canReadListItem();
      allow create, update: if canWrite('userId', itemId)
        && isId(request.resource.data.listId)
        && isSetOnce('listId')
        && isListItemOrTombstone();
    }

    match /albums/{albumId} {
      function isValidAlbum(album) {
        return hasOnlyFields(['ownerId', 'visibility', 'circleId', 'boundCircleId', 'title', 'kind', 'coverItemId'])
          && hasValidBoundSharing(album)
          && isText(album.title, 1, 80)
          && album.kind in ['album', 'collection']
          && hasOptionalId('coverItemId');
      }

      function isAlbumOrTombstone() {
        return isTombstone(['ownerId'])
          || isValidAlbum(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow get: if canReadShareable('ownerId')
        && !hasBlocked(resource.data.ownerId);
      allow list: if canReadShareable('ownerId');
      allow create, update: if canWrite('ownerId', albumId)
        && isAlbumOrTombstone();
    }

    match /mediaItems/{itemId} {
      function canReadMediaItem() {
        return isActiveCaller(resource.data.ownerId)
          || canReadAllChildren(getDocument('albums', resource.data.albumId), 'ownerId');
      }

      function hasOptionalOrder(item) {
        return isUnset('order')
          || item.order is number;
      }

      function isValidMediaItem(item) {
        let fields = [
          'ownerId', 'albumId', 'storageKey', 'thumbnailKey', 'width', 'height', 'bytes', 'createdAt', 'uploadState',
          'caption', 'order'
        ];
        return hasOnlyFields(fields)
          && canWriteChildren(getDocument('albums', item.albumId), 'ownerId')
          && isOwnStorageKey(item.storageKey)
          && isOwnStorageKey(item.thumbnailKey)
          && isInteger(item.width, 1, 2560)
          && isInteger(item.height, 1, 2560)
          && isInteger(item.bytes, 1, 20971520)
          && isInstant(item.createdAt)
          && item.uploadState in ['queued', 'uploading', 'done', 'failed']
          && hasOptionalText('caption', 500)
          && hasOptionalOrder(item);
      }

      function isMediaItemOrTombstone() {
        return isTombstone(['ownerId', 'albumId'])
          || isValidMediaItem(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow get: if canReadMediaItem()
        && !hasBlocked(resource.data.ownerId);
      allow list: if canReadMediaItem();
      allow create, update: if canWrite('ownerId', itemId)
        && isId(request.resource.data.albumId)
        && isSetOnce('albumId')
        && isMediaItemOrTombstone();
    }

    match /messages/{messageId} {
      function canReadMessage() {
        return isActiveCaller(resource.data.senderId)
          || isMember(resource.data.circleId);
      }

      function hasOptionalStorageKey(field) {
        return isUnset(field)
          || isOwnStorageKey(request.resource.data[field]);
      }

      function hasImageOrText(message) {
        return !isUnset('mediaKey')
          || message.text.size() > 0;
      }

      function isValidNewMessage(message) {
        let fields = ['senderId', 'circleId', 'text', 'mediaKey', 'thumbnailKey', 'width', 'height', 'bytes', 'sentAt'];
        return resource == null
          && hasOnlyFields(fields)
          && message.sentAt == request.time
          && hasImageOrText(message)
          && hasOptionalText('text', 4000)
          && hasOptionalStorageKey('mediaKey')
          && hasOptionalStorageKey('thumbnailKey')
          && hasOptionalInteger('width', 1, 2560)
          && hasOptionalInteger('height', 1, 2560)
          && hasOptionalInteger('bytes', 1, 20971520);
      }

      function isNewMessageOrTombstone() {
        return isTombstone(['senderId', 'circleId'])
          || isValidNewMessage(request.resource.data);
      }

      // A former member can still delete a message.
      function hasValidCircle(message) {
        return resource == null
          ? isMember(message.circleId)
          : isUnchanged('circleId');
      }

      allow get: if canGetMissingDocument();
      allow get: if canReadMessage()
        && !hasBlocked(resource.data.senderId);
      allow list: if isMember(resource.data.circleId);
      allow create, update: if canWrite('senderId', messageId)
        && hasValidCircle(request.resource.data)
        && isNewMessageOrTombstone();
    }

    match /availability/{availabilityId} {
      function isDisabled(availability) {
        return isPrivate(availability)
          && availability.busyIntervals == [];
      }

      function isEnabled(availability) {
        return isSharedWithCaller(availability)
          && availability.circleId == availabilityId.split('_')[0]
          && isList(availability.busyIntervals, 1000);
      }

      function isDisabledOrEnabled(availability) {
        return isDisabled(availability)
          || isEnabled(availability);
      }

      allow get: if canGetMissingDocument()
        && hasCallerSuffix(availabilityId);
      allow get: if canReadShareable('userId')
        && !hasBlocked(resource.data.userId);
      allow list: if canReadShareable('userId');
      allow create, update: if isOwnerWrite('userId')
        && hasCallerSuffix(availabilityId)
        && hasOnlyFields(['userId', 'visibility', 'circleId', 'busyIntervals', 'rangeEnd', 'computedAt'])
        && isDisabledOrEnabled(request.resource.data)
        && hasOptionalInstant('rangeEnd')
        && hasOptionalInstant('computedAt');
    }

    // Documents that only their owner reads

    match /trackers/{trackerId} {
      function isValidTracker(tracker) {
        let fields = ['userId', 'name', 'kind', 'unit', 'target', 'period', 'icon', 'color', 'archived', 'createdAt'];
        return hasOnlyFields(fields)
          && isText(tracker.name, 1, 40)
          && tracker.kind in ['count', 'yesno', 'scale', 'number']
          && isSetOnce('kind')
          && hasOptionalText('unit', 20)
          && hasOptionalNumber('target', -1000000000, 1000000000)
          && tracker.period in ['day', 'week']
          && isText(tracker.icon, 0, 20)
          && isColor(tracker.color)
          && tracker.archived is bool
          && isInstant(tracker.createdAt);
      }

      function isTrackerOrTombstone() {
        return isTombstone(['userId'])
          || isValidTracker(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow read: if isActiveCaller(resource.data.userId);
      allow create, update: if canWrite('userId', trackerId)
        && isTrackerOrTombstone();
    }

    match /trackerEntries/{entryId} {
      function canUseEntryId() {
        return isUnreservedId(entryId)
          || isCaller(getDocument('trackers', entryId.split('_')[0]).userId);
      }

      function hasIdForKind(entry, kind) {
        return kind == 'yesno'
          ? entryId == entry.trackerId + '_' + entry.date
          : isUnreservedId(entryId);
      }

      function isValueForKind(value, kind) {
        let isValidByKind = {
          'count': isInteger(value, 0, 1000000000),
          'yesno': isInteger(value, 0, 1),
          'scale': isInteger(value, 1, 5),
          'number': isNumber(value, -1000000000, 1000000000)
        };
        return isValidByKind[kind];
      }

      function isValidEntry(entry) {
        let tracker = getDocument('trackers', entry.trackerId);
        return hasOnlyFields(['userId', 'trackerId', 'date', 'value', 'note', 'loggedAt', 'cleared'])
          && isCaller(tracker.userId)
          && hasIdForKind(entry, tracker.kind)
          && isDate(entry.date)
          && isValueForKind(entry.value, tracker.kind)
          && hasOptionalText('note', 500)
          && isInstant(entry.loggedAt)
          && hasOptionalBoolean('cleared');
      }

      function isEntryOrTombstone() {
        return isTombstone(['userId'])
          || isValidEntry(request.resource.data);
      }

      allow get: if canGetMissingDocument()
        && canUseEntryId();
      allow read: if isActiveCaller(resource.data.userId);
      allow create: if isOwnerWrite('userId')
        && canUseEntryId()
        && isEntryOrTombstone();
      allow update: if canUpdate('userId')
        && isEntryOrTombstone();
    }

    match /reminders/{reminderId} {
      function isValidReminder(reminder) {
        let fields = [
          'userId', 'targetType', 'targetId', 'fireAt', 'repeat', 'delivered', 'timeZone', 'offsetMinutes',
          'dismissedUntil', 'snoozedUntil'
        ];
        return hasOnlyFields(fields)
          && reminder.targetType in ['event', 'task', 'tracker']
          && isId(reminder.targetId)
          && isInstant(reminder.fireAt)
          && reminder.repeat in ['none', 'daily', 'weekly']
          && reminder.delivered is bool
          && hasOptionalId('timeZone')
          && hasOptionalInteger('offsetMinutes', 0, 40320)
          && hasOptionalInstant('dismissedUntil')
          && hasOptionalInstant('snoozedUntil');
      }

      function isReminderOrTombstone() {
        return isTombstone(['userId'])
          || isValidReminder(request.resource.data);
      }

      allow get: if canGetMissingDocument();
      allow read: if isActiveCaller(resource.data.userId);
      allow create: if isOwnerWrite('userId')
        && isUnreservedId(reminderId)
        && isReminderOrTombstone();
      allow update: if canUpdate('userId')
        && isReminderOrTombstone();
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return hasOnlyFields(['blockerId', 'blockedId', 'blockedName', 'active', 'createdAt'])
          && blockId == block.blockerId + '_' + block.blockedId
          && isId(block.blockedId)
          && !isCaller(block.blockedId)
          && isText(block.blockedName, 1, 40)
          && block.active is bool
          && isInstant(block.createdAt);
      }

      allow get: if canGetMissingDocument()
        && hasCallerPrefix(blockId);
      allow read: if isActiveCaller(resource.data.blockerId);
      allow create, update: if isOwnerWrite('blockerId')
        && isValidBlock(request.resource.data);
    }

    match /readMarkers/{markerId} {
      function isValidMarker(marker) {
        return hasOnlyFields(['userId', 'scope', 'readUntilMs'])
          && markerId == marker.userId + '_' + marker.scope
          && isId(marker.scope)
          && marker.readUntilMs >= 0;
      }

      allow get: if canGetMissingDocument()
        && hasCallerPrefix(markerId);
      allow read: if isActiveCaller(resource.data.userId);
      allow create, update: if isOwnerWrite('userId')
        && isValidMarker(request.resource.data);
    }

    match /pushRegistrations/{registrationId} {
      function isValidRegistration(registration) {
        return hasOnlyFields(['userId', 'installationId', 'token', 'systemName', 'model', 'appVersion'])
          && registrationId == registration.userId + '_' + registration.installationId
          && isId(registration.installationId)
          && hasOptionalText('token', 4096)
          && isText(registration.systemName, 0, 128)
          && isText(registration.model, 0, 128)
          && isText(registration.appVersion, 0, 128);
      }

      allow get: if canGetMissingDocument()
        && hasCallerPrefix(registrationId);
      allow read: if isActiveCaller(resource.data.userId);
      allow create, update: if isOwnerWrite('userId')
        && isValidRegistration(request.resource.data);
    }
  }
}
