import {seedBlock, seedCircle} from '../../../dev/factories/circles.js';
import {createDocumentId, seedDocument} from '../../../dev/factories/documents.js';
import {seedEvent} from '../../../dev/factories/events.js';
import {seedInvite} from '../../../dev/factories/invites.js';
import {seedList} from '../../../dev/factories/lists.js';
import {seedAlbum, seedMediaItem, seedStoredImage} from '../../../dev/factories/media.js';
import {seedMessage, seedReadMarker} from '../../../dev/factories/messages.js';
import {seedNote} from '../../../dev/factories/notes.js';
import {seedRequest} from '../../../dev/factories/requests.js';
import {seedTracker, seedTrackerEntries} from '../../../dev/factories/trackers.js';
import {seedUsers} from '../../../dev/factories/users.js';

/** Seeds a document of `owner` in every collection. Each text is its author's unique name. */
async function seedContent({owner, otherUser, circle}) {
  const text = owner.displayName;
  const otherText = otherUser.displayName;
  const [event, album, tracker, {storageKey, ...chatImage}] = await Promise.all([
    seedEvent({owner, circle, title: text}),
    seedAlbum({owner, circle, title: text}),
    seedTracker({owner, name: text}),
    seedStoredImage({owner}),
  ]);
  await Promise.all([
    seedNote({owner, body: text}),
    seedDocument('notes', {userId: owner.id, deleted: true}),
    seedList({
      owner,
      circle,
      title: text,
      items: [
        {text, assigneeId: otherUser.id},
        {text: otherText, author: otherUser},
      ],
    }),
    seedMediaItem({owner, album, caption: text}),
    seedMediaItem({owner: otherUser, album, caption: otherText}),
    seedMessage({circle, sender: owner, text}),
    seedMessage({circle, sender: owner, text: null, mediaKey: storageKey, ...chatImage}),
    seedDocument('messages', {senderId: owner.id, circleId: circle.id, deleted: true}),
    seedTrackerEntries(tracker, [{note: text}]),
    seedReadMarker({user: owner, scope: circle.id, readUntilMs: 1}),
    seedBlock({blocker: owner, blocked: otherUser}),
    seedDocument('reminders', {userId: owner.id, targetType: 'event', targetId: event.id}),
    seedDocument('pushRegistrations', {id: `${owner.id}_phone`, userId: owner.id, token: null}),
    seedDocument('notifications', {userId: owner.id, actorId: otherUser.id, type: 'message'}),
    seedDocument('availability', {
      id: `${circle.id}_${owner.id}`,
      userId: owner.id,
      visibility: 'circle',
      circleId: circle.id,
      busyIntervals: [],
    }),
    seedRequest({
      circle,
      creator: owner,
      invitees: [otherUser],
      title: text,
      state: 'declined',
      proposal: {note: text, place: text},
      answers: {[otherUser.id]: 'decline'},
      reasons: {[otherUser.id]: otherText},
    }),
  ]);
}

/** Seeds two members who have content everywhere, in each other's lists, albums and requests too. */
export async function seedLinkedAccounts() {
  const [user, otherUser] = await seedUsers(createDocumentId(), createDocumentId());
  const circle = await seedCircle({owner: user, members: [otherUser]});
  const invite = await seedInvite({circle});
  await seedContent({owner: user, otherUser, circle});
  await seedContent({owner: otherUser, otherUser: user, circle});
  return {user, otherUser, circle, invite};
}
