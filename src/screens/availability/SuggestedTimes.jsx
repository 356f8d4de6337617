import {useFormikContext} from 'formik';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import {useSelector} from 'react-redux';
import {addMinutes} from '../../../functions/shared/dates.js';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import Banner from '../../components/ui/Banner.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {PLAN_DURATIONS_MINUTES} from '../../config/planDurations.js';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {AVAILABILITY_DAYS} from '../../domain/availability.js';
import {
  DAY_PARTS,
  getDayPart,
  getDurationMinutes,
  suggestTimes,
} from '../../domain/timeSuggestions.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {formatDuration} from '../../locales/phrases.js';
import {selectUserId} from '../../store/users.js';
import {spacing} from '../../theme.js';
import AvailabilityStatus from './AvailabilityStatus.jsx';
import SuggestionCard from './SuggestionCard.jsx';
import {useSchedules} from './useSchedules.js';

/** Offers to move the Formik form's time span to when neither the user nor `participantIds` are known to be busy. */
export default function SuggestedTimes({circleId, participantIds, excludedSpan}) {
  const {values, setValues, setFieldValue} = useFormikContext();
  const {timeZone, today} = useRegion();
  const nowMs = useNowMs();
  const ownUserId = useSelector(selectUserId);
  const {showMenu} = useOverlays();
  // Null follows the form's start.
  const [pickedDayPart, setPickedDayPart] = useState(null);
  const {allDay} = values;
  const start = toWallClock(values.start, timeZone);
  const dayPart = pickedDayPart ?? getDayPart(start.time);
  const durationMinutes = getDurationMinutes(values);
  const memberSchedules = useSchedules(circleId, today, AVAILABILITY_DAYS);
  const schedules = useMemo(
    () =>
      memberSchedules.filter(({userId}) => userId === ownUserId || participantIds.includes(userId)),
    [memberSchedules, ownUserId, participantIds],
  );
  const criteria = useMemo(
    () => ({allDay, dayPart, durationMinutes, excludedSpan, nowMs, timeZone}),
    [allDay, dayPart, durationMinutes, excludedSpan, nowMs, timeZone],
  );
  const suggestions = useMemo(() => suggestTimes(schedules, criteria), [criteria, schedules]);
  const areAllSchedulesCurrent = schedules.every(({status}) => status === 'current');
  const isSpanSelected = span => span.start === values.start;

  /** Moves the time to `nextDayPart` of its date. Only a selected suggestion may move to another date. */
  function handleDayPartChange(nextDayPart) {
    setPickedDayPart(nextDayPart);
    if (nextDayPart !== getDayPart(start.time)) {
      const spans = suggestTimes(schedules, {...criteria, dayPart: nextDayPart});
      const sameDateSpan = spans.find(
        span => toWallClock(span.start, timeZone).date === start.date,
      );
      const otherDateSpan = suggestions.some(isSpanSelected) ? spans[0] : null;
      setValues({...values, ...(sameDateSpan ?? otherDateSpan)});
    }
  }

  function openDurationMenu() {
    showMenu({
      title: t('availability.duration'),
      options: PLAN_DURATIONS_MINUTES.map(minutes => ({
        label: formatDuration(minutes),
        isSelected: minutes === durationMinutes,
        onPress: () => setFieldValue('end', addMinutes(values.start, minutes)),
      })),
    });
  }

  return (
    <>
      <SectionHeader
        title={t(
          areAllSchedulesCurrent ? 'availability.timesForEveryone' : 'availability.possibleTimes',
        )}
        detail={formatDuration(durationMinutes)}
        onDetailPress={allDay ? undefined : openDurationMenu}
      />
      {!allDay && (
        <ChipRow role="radiogroup" aria-label={t('availability.dayPart')} style={styles.dayParts}>
          {DAY_PARTS.map(option => (
            <ChoiceChip
              key={option}
              label={t(`availability.dayParts.${option}`)}
              isSelected={option === dayPart}
              onPress={() => handleDayPartChange(option)}
            />
          ))}
        </ChipRow>
      )}
      {suggestions.length > 0 ? (
        <View role="radiogroup" aria-label={t('availability.suggestions')} style={styles.cards}>
          {suggestions.map(span => (
            <SuggestionCard
              key={span.start}
              span={span}
              isSelected={isSpanSelected(span)}
              onPress={() => setValues({...values, ...span})}
            />
          ))}
        </View>
      ) : (
        <Banner
          icon={CalendarDaysIcon}
          message={t(allDay ? 'availability.noDays' : 'availability.noTimes')}
        />
      )}
      <AvailabilityStatus circleId={circleId} schedules={schedules} />
    </>
  );
}

const styles = StyleSheet.create({
  dayParts: {marginVertical: -spacing.xs},
  cards: {flexDirection: 'row', gap: spacing.sm},
});
