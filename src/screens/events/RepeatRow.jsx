import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import Row from '../../components/ui/Row.jsx';
import {useRegion} from '../../context/clock.jsx';
import {getStartDate} from '../../domain/repeatSettings.js';
import {t} from '../../locales/i18n.js';
import {useRepeatFormatter} from './useRepeatFormatter.js';

/** Describes the repeat `settings` of a series whose first occurrence is `span`. */
export default function RepeatRow({settings, span, onPress}) {
  const {timeZone} = useRegion();
  const {formatFrequency, formatDetails} = useRepeatFormatter(getStartDate(span));
  const isInOtherZone = settings && !span.allDay && span.timeZone !== timeZone;
  const city = span.timeZone.split('/').at(-1).replaceAll('_', ' ');
  const details = [formatDetails(settings), isInOtherZone && t('events.repeat.zone', {city})];
  return (
    <Row
      icon={ArrowPathIcon}
      title={settings ? formatFrequency(settings) : t('events.repeat.title')}
      subtitle={details.filter(Boolean).join(' · ')}
      value={!settings && formatFrequency(null)}
      onPress={onPress}
    />
  );
}
