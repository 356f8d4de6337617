import {seedCircle} from '../factories/circles.js';
import {seedUser} from '../factories/users.js';

const DEMO_NAMES = ['Maya', 'Jonas', 'Priya', 'Tom'];

/** Seeds the demo's users and circles. `suffix` makes their IDs and addresses unique. */
export async function seedPeople(suffix) {
  const [maya, jonas, priya, tom] = await Promise.all(
    DEMO_NAMES.map(displayName =>
      seedUser({id: `${displayName.toLowerCase()}${suffix}`, displayName}),
    ),
  );
  const couple = await seedCircle({
    owner: maya,
    members: [jonas],
    name: 'Us two',
    color: 'rose',
    icon: 'heart',
  });
  const friends = await seedCircle({
    owner: maya,
    members: [jonas, priya, tom],
    name: 'Cabin crew',
    defaultDurationMinutes: 180,
  });
  const family = await seedCircle({
    owner: tom,
    members: [maya, jonas],
    name: 'Family',
    color: 'violet',
    icon: 'home',
  });
  return {maya, jonas, priya, tom, couple, friends, family};
}
