import {getUserColor} from '../../../src/components/ui/Avatar.jsx';

test('the four demo users have different colours', () => {
  const colors = ['maya', 'jonas', 'priya', 'tom'].map(getUserColor);

  expect(new Set(colors).size).toBe(4);
});
