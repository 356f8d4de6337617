import {StyleSheet, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import {MAX_EVENT_NOTE_LENGTH, MAX_SERIES_EXCEPTIONS} from '../../../functions/shared/limits.js';
import Card from '../../components/ui/Card.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import Text from '../../components/ui/Text.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {getImportedCircleId} from '../../domain/importDiff.js';
import {isRepeating} from '../../domain/series.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

function PreviewCard({title, details, trailing, children}) {
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <Card accessible style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(detailText) && (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {detailText}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

export function ImportedEventCard({event, chosenCircleId}) {
  const {formatSpan} = useDateFormatter();
  return (
    <PreviewCard
      title={event.title}
      details={[formatSpan(event), isRepeating(event) && t('calendarFiles.repeats'), event.place]}
      trailing={
        <VisibilityChip circleId={getImportedCircleId(event, chosenCircleId)} style={styles.chip} />
      }>
      {event.adjustments.map(adjustment => (
        <InlineMessage key={adjustment} icon={InformationCircleIcon} color="blue">
          {t(`calendarFiles.adjustments.${adjustment}`, {
            timeZone: event.timeZone,
            limit: MAX_EVENT_NOTE_LENGTH,
          })}
        </InlineMessage>
      ))}
    </PreviewCard>
  );
}

export function SkippedEntryCard({entry: {title, date, reason}}) {
  const {formatDate} = useDateFormatter();
  return (
    <PreviewCard
      title={title || t('calendarFiles.untitledEntry')}
      details={[date && formatDate(date)]}>
      <InlineMessage icon={ExclamationTriangleIcon} color="amber">
        {t(`calendarFiles.skipReasons.${reason}`, {limit: MAX_SERIES_EXCEPTIONS})}
      </InlineMessage>
    </PreviewCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  chip: {maxWidth: '36%'},
});
