import {useCallback} from 'react';
import DateTimeDialog from '../components/form/DateTimeDialog.jsx';
import {useOverlays} from './useOverlays.jsx';

/**
 * Returns `pickDateTime({title, mode, value, minimumDate, maximumDate, variant})`. `mode` is date or time. It resolves
 * to `YYYY-MM-DD` or `HH:mm`, or to undefined if the user cancels.
 */
export function useDateTimePicker() {
  const {showOverlay} = useOverlays();
  return useCallback(
    options => showOverlay(close => <DateTimeDialog {...options} onResult={close} />),
    [showOverlay],
  );
}
