import {object} from 'yup';
import {circleFields} from '../../functions/shared/circles.js';

const schema = object(circleFields);
const VALID_FIELDS = {name: 'Us two', color: 'rose', icon: 'heart'};

test('keeps a null reminder instead of applying the default', () => {
  const fields = schema.validateSync({...VALID_FIELDS, defaultReminderMinutes: null});

  expect(fields.defaultReminderMinutes).toBeNull();
});

test.each([
  {name: ' '},
  {name: 'a'.repeat(41)},
  {color: '#ff0000'},
  {icon: 'rocket'},
  {defaultDurationMinutes: 4},
  {defaultDurationMinutes: 1_441},
  {defaultDurationMinutes: 30.5},
  {defaultReminderMinutes: -1},
])('rejects %j', fields => {
  expect(schema.isValidSync({...VALID_FIELDS, ...fields})).toBe(false);
});
