import {MINUTE_MS} from '../../functions/shared/dates.js';
import {seedStoredImage} from '../factories/media.js';
import {seedMessage, seedReadMarker} from '../factories/messages.js';

/** Each of `lines` is `[ageMinutes, sender, text, fields]`. */
function seedConversation(circle, lines) {
  return Promise.all(
    lines.map(([ageMinutes, sender, text, fields]) =>
      seedMessage({circle, sender, text, sentAtMs: Date.now() - ageMinutes * MINUTE_MS, ...fields}),
    ),
  );
}

export async function seedDemoChat({maya, jonas, priya, tom, couple, friends, family}) {
  const {storageKey, ...image} = await seedStoredImage({owner: priya, subject: 'mountains'});
  await seedConversation(couple, [
    [1_510, jonas, 'Still thinking about that ending'],
    [1_506, maya, 'Same. Next time I pick the film 😄'],
    [190, maya, 'Dinner out tomorrow? I found this: example.com/lupa'],
    [189, maya, 'They do the pasta you like'],
    [12, jonas, 'Oh, that looks great'],
    [11, jonas, 'Booked for 19:30, if you’re in'],
  ]);
  await seedConversation(friends, [
    [1_700, jonas, 'Who has the key to the cabin?'],
    [1_680, tom, 'Me. I’ll bring it to climbing'],
    [95, priya, 'The view from the top!', {mediaKey: storageKey, ...image}],
    [64, tom, 'That works. Who’s driving?'],
    [58, maya, 'We can take four in ours'],
    [57, maya, 'I’ll bring the big flask too'],
    [9, tom, 'Pastries are on me'],
  ]);
  await seedConversation(family, [
    [320, tom, 'Mum says half past twelve, and come hungry'],
    [300, maya, 'We’ll bring dessert'],
  ]);
  for (const circle of [couple, friends, family]) {
    for (const user of [maya, jonas]) {
      await seedReadMarker({user, scope: circle.id, readUntilMs: Date.now() - 30 * MINUTE_MS});
    }
  }
}
