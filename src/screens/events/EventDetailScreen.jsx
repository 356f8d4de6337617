import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import EyeIcon from 'react-native-heroicons/outline/esm/EyeIcon.js';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {useSelector} from 'react-redux';
import DetailHeader from '../../components/DetailHeader.jsx';
import LinkedText from '../../components/LinkedText.jsx';
import MapLinkRow, {hasLocation} from '../../components/MapLinkRow.jsx';
import Avatar from '../../components/ui/Avatar.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Card from '../../components/ui/Card.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Text from '../../components/ui/Text.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import UnsentStatus from '../../components/UnsentStatus.jsx';
import UnsentUnshareBanner from '../../components/UnsentUnshareBanner.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {findShownOccurrence} from '../../domain/recurrence.js';
import {readRepeatSettings} from '../../domain/repeatSettings.js';
import {getSeriesId, isRepeating} from '../../domain/series.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {setEventFree} from '../../services/events.js';
import {selectRequest} from '../../store/requests.js';
import {spacing} from '../../theme.js';
import ShareEventFileRow from '../calendarFiles/ShareEventFileRow.jsx';
import ReminderRow from '../reminders/ReminderRow.jsx';
import PlanActions from '../requests/PlanActions.jsx';
import FreeSwitchRow from './FreeSwitchRow.jsx';
import PlanAttendees from './PlanAttendees.jsx';
import RepeatRow from './RepeatRow.jsx';
import SavedReminderRow from './SavedReminderRow.jsx';
import {useEventActions} from './useEventActions.jsx';
import VisibilityRow from './VisibilityRow.jsx';

function EventDetail({event, occurrence}) {
  const navigation = useNavigation();
  const session = useSession();
  const nowMs = useNowMs();
  const {formatSpan} = useDateFormatter();
  const {getName} = useMemberNames(event.circleId);
  const request = useSelector(state => selectRequest(state, event.sourceRequestId, nowMs));
  const {isInFormerCircle, handleEdit, handleDelete, handleDuplicate, handleShare} =
    useEventActions(event, occurrence);

  const isOwner = event.ownerId === session.userId;
  const isPlan = Boolean(event.sourceRequestId);
  const isActivePlan = isPlan && Boolean(event.circleId) && !isInFormerCircle;
  const canRemove = isOwner && !isActivePlan;
  // A plan can only be taken out of a circle that the user has left.
  const canShare = isOwner && (!isPlan || isInFormerCircle);
  const canEdit = isOwner && !isPlan && !isInFormerCircle;
  const ownerName = getName(event.ownerId);
  const ownerCaption = isOwner ? t('events.ownedByYou') : t('events.ownedBy', {name: ownerName});

  return (
    <Screen>
      <DetailHeader
        caption={isPlan ? t('events.confirmedPlan') : ownerCaption}
        title={occurrence.title}
        timeText={formatSpan(occurrence)}
        place={occurrence.place}
        actions={
          canEdit && <IconButton icon={PencilIcon} label={t('common.edit')} onPress={handleEdit} />
        }
      />
      <ScrollContent>
        <UnsentStatus record={event} />
        <UnsentUnshareBanner record={event} />
        {isInFormerCircle && (
          <Banner icon={EyeIcon} color="amber" message={t('visibility.formerCircleHint')} />
        )}
        {isActivePlan && request && <PlanAttendees request={request} />}
        <RowGroup>
          {!isOwner && !isPlan && (
            <Row
              leading={<Avatar userId={event.ownerId} name={ownerName} size={24} />}
              title={ownerName}
              subtitle={t('events.ownerHint')}
            />
          )}
          <VisibilityRow circleId={event.circleId} onPress={canShare ? handleShare : undefined} />
          {isRepeating(event) && (
            <RepeatRow
              settings={readRepeatSettings(event)}
              span={{...event, timeZone: occurrence.timeZone}}
            />
          )}
          <SavedReminderRow event={event} />
          <ReminderRow targetType="event" targetId={getSeriesId(event)} />
          {isOwner && isActivePlan && (
            <FreeSwitchRow
              event={event}
              onChange={isFree => setEventFree(session, event, isFree)}
            />
          )}
          {hasLocation(occurrence) && <MapLinkRow location={occurrence} />}
        </RowGroup>
        {Boolean(occurrence.note) && (
          <Card style={styles.note}>
            <Text variant="caption" color="textMuted">
              {t('form.note')}
            </Text>
            <LinkedText selectable text={occurrence.note} linkColor="blue" />
          </Card>
        )}
        {isActivePlan && (
          <PlanActions requestId={event.sourceRequestId} onLeave={() => navigation.goBack()} />
        )}
        <RowGroup>
          <Row
            icon={DocumentDuplicateIcon}
            title={t('events.duplicate')}
            onPress={handleDuplicate}
          />
          {isOwner && <ShareEventFileRow event={event} />}
          {canRemove && (
            <Row
              icon={TrashIcon}
              color="danger"
              title={t('events.delete')}
              trailing={null}
              onPress={handleDelete}
            />
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

/** Without the route's `occurrenceStart`, it shows the next occurrence, or the first of a series that has ended. */
export default function EventDetailScreen({route}) {
  const {today} = useRegion();
  const event = useRecord('events', route.params.eventId);
  const occurrence = event && findShownOccurrence(event, route.params.occurrenceStart, today);
  return occurrence ? (
    <EventDetail event={event} occurrence={occurrence} />
  ) : (
    <UnavailableScreen headerTitle={t('events.event')} />
  );
}

const styles = StyleSheet.create({
  note: {gap: spacing.xs},
});
