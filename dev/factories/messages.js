import {MINUTE_MS} from '../../functions/shared/dates.js';
import {seedDocument, seedDocuments} from './documents.js';

function buildMessage({circle, sender, sentAtMs = Date.now(), ...fields}) {
  const sentAt = new Date(sentAtMs);
  return {
    circleId: circle.id,
    senderId: sender.id,
    text: 'Hello',
    sentAt,
    updatedAt: sentAt,
    ...fields,
  };
}

export function seedMessage(options) {
  return seedDocument('messages', buildMessage(options));
}

/** Seeds "Message 1" to "Message `count`", a minute apart and ending a minute ago. `senders` take turns. */
export function seedMessages({circle, senders, count}) {
  const startMs = Date.now() - count * MINUTE_MS;
  return seedDocuments(
    'messages',
    Array.from({length: count}, (_, index) =>
      buildMessage({
        circle,
        sender: senders[index % senders.length],
        text: `Message ${index + 1}`,
        sentAtMs: startMs + index * MINUTE_MS,
      }),
    ),
  );
}

export function seedReadMarker({user, scope, readUntilMs}) {
  return seedDocument('readMarkers', {
    id: `${user.id}_${scope}`,
    userId: user.id,
    scope,
    readUntilMs,
  });
}
