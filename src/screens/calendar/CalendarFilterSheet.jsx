import xor from 'lodash/xor.js';
import {View} from 'react-native';
import LockClosedSolidIcon from 'react-native-heroicons/solid/esm/LockClosedIcon.js';
import {useSelector} from 'react-redux';
import CircleIcon from '../../components/CircleIcon.jsx';
import ArchIcon from '../../components/ui/ArchIcon.jsx';
import Divider from '../../components/ui/Divider.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import SwitchRow from '../../components/ui/SwitchRow.jsx';
import {t} from '../../locales/i18n.js';
import {selectCircles} from '../../store/circles.js';
import ExportCalendarRow from '../calendarFiles/ExportCalendarRow.jsx';
import ImportCalendarRow from '../calendarFiles/ImportCalendarRow.jsx';
import {PRIVATE_FILTER_ID, useCalendarFilter} from './useCalendarFilter.js';

/** A switch for the private events and for each circle, above the calendar file actions. */
export default function CalendarFilterSheet({onImport}) {
  const circles = useSelector(selectCircles);
  const {hiddenIds, setHiddenIds} = useCalendarFilter();
  const getSwitchProps = id => ({
    value: !hiddenIds.includes(id),
    onValueChange: () => setHiddenIds(xor(hiddenIds, [id])),
  });
  return (
    <Sheet title={t('calendar.filterTitle')} subtitle={t('calendar.filterHint')}>
      <View>
        <SwitchRow
          leading={<ArchIcon isFilled icon={LockClosedSolidIcon} color="private" width={30} />}
          title={t('visibility.private')}
          {...getSwitchProps(PRIVATE_FILTER_ID)}
        />
        {circles.map(circle => (
          <SwitchRow
            key={circle.id}
            leading={<CircleIcon circle={circle} width={30} />}
            title={circle.name}
            {...getSwitchProps(circle.id)}
          />
        ))}
      </View>
      <Divider />
      <View>
        <ImportCalendarRow onPress={onImport} />
        <ExportCalendarRow />
      </View>
    </Sheet>
  );
}
