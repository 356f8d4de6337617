import fc from 'fast-check';
import {sumEntriesByDate} from '../../../src/domain/trackerTotals.js';
import {createStore} from '../../../src/store/createStore.js';
import {recordsChanged} from '../../../src/store/records.js';
import {selectTotalsByDate, selectTrackerEntries} from '../../../src/store/trackers.js';

const fieldsArbitrary = fc.record({
  trackerId: fc.constantFrom('water', 'run'),
  date: fc.constantFrom('2027-01-11', '2027-01-12', '2027-01-13'),
  value: fc.constantFrom(-0.3, 0, 0.1, 2),
  cleared: fc.boolean(),
});

const changeArbitrary = fc
  .tuple(fc.constantFrom(...'abcdef'), fc.option(fieldsArbitrary))
  .map(([id, fields]) => ({collection: 'trackerEntries', id, record: fields && {...fields, id}}));
const batchArbitrary = fc.uniqueArray(changeArbitrary, {selector: ({id}) => id});

test("a tracker's day totals equal the sums of its entries after any batches of changes", () => {
  const property = fc.property(fc.array(batchArbitrary), batches => {
    const store = createStore('maya');
    batches.forEach(changes => store.dispatch(recordsChanged(changes)));

    expect(selectTotalsByDate(store.getState(), 'water')).toEqual(
      sumEntriesByDate(selectTrackerEntries(store.getState(), 'water')),
    );
  });
  fc.assert(property, {seed: 1});
});
