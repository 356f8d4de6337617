import {useSelector} from 'react-redux';
import {selectRecord} from '../store/records.js';

/** Returns the record, or null if it is missing, deleted, no longer shared or from a blocked member. */
export function useRecord(collection, id) {
  return useSelector(state => selectRecord(state, collection, id));
}
