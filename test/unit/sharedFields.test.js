import {object} from 'yup';
import {getNextEditTime} from '../../functions/shared/collections.js';
import {timeSpanFields} from '../../functions/shared/fieldSchemas.js';

test('refuses a time span that ends in a year that the calendar cannot show', () => {
  const span = {
    allDay: false,
    start: '2027-03-10T18:00:00.000Z',
    end: '9999-12-31T23:59:59.999Z',
    timeZone: 'UTC',
  };

  expect(() => object(timeSpanFields).validateSync(span)).toThrow('validation.dateInvalid');
});

test('ignores a stored edit time that is not a number', () => {
  expect(getNextEditTime({fieldUpdatedAt: {done: 'soon'}}, ['done'], 1_000)).toBe(1_000);
});
