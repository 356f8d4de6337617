import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/esm/ArrowRightStartOnRectangleIcon.js';
import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import CircleIcon from '../../components/CircleIcon.jsx';
import SelectRow from '../../components/form/SelectRow.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Button from '../../components/ui/Button.jsx';
import Header from '../../components/ui/Header.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {PLAN_DURATIONS_MINUTES} from '../../config/planDurations.js';
import {REMINDER_OFFSETS_MINUTES} from '../../config/reminderOffsets.js';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {formatDuration, formatReminderOffset} from '../../locales/phrases.js';
import {updateCircle} from '../../services/circles.js';
import AvailabilitySwitch from '../availability/AvailabilitySwitch.jsx';
import MissingCircleScreen from './MissingCircleScreen.jsx';
import {useLeaveCircle} from './useLeaveCircle.js';

export default function CircleSettingsScreen({navigation, route}) {
  const {circleId} = route.params;
  const session = useSession();
  const circle = useRecord('circles', circleId);
  const {getName} = useMemberNames(circleId);
  const {confirmLeave, isLeaving} = useLeaveCircle({
    onLeft: () => navigation.isFocused() && navigation.popToTop(),
  });

  if (!circle) {
    return <MissingCircleScreen circleId={circleId} />;
  }
  const isOwner = circle.ownerId === session.userId;
  const createFieldSetter = field =>
    isOwner ? value => updateCircle(session, circleId, {[field]: value}) : undefined;

  return (
    <Screen>
      <Header title={t('circles.settings')} leading={<BackButton />} />
      <ScrollContent>
        <RowGroup>
          <Row
            leading={<CircleIcon circle={circle} width={34} />}
            title={circle.name}
            subtitle={isOwner ? t('circles.editLook') : null}
            onPress={isOwner ? () => navigation.navigate('CircleForm', {circleId}) : undefined}
          />
        </RowGroup>
        <SectionHeader title={t('availability.settingsTitle')} />
        <AvailabilitySwitch circleId={circleId} />
        <SectionHeader title={t('circles.defaults')} />
        <RowGroup>
          <SelectRow
            icon={ClockIcon}
            title={t('circles.defaultDuration')}
            value={circle.defaultDurationMinutes}
            values={PLAN_DURATIONS_MINUTES}
            formatValue={formatDuration}
            onChange={createFieldSetter('defaultDurationMinutes')}
          />
          <SelectRow
            icon={BellIcon}
            title={t('circles.defaultReminder')}
            value={circle.defaultReminderMinutes ?? null}
            values={REMINDER_OFFSETS_MINUTES}
            formatValue={formatReminderOffset}
            onChange={createFieldSetter('defaultReminderMinutes')}
          />
        </RowGroup>
        {!isOwner && (
          <InlineMessage icon={InformationCircleIcon}>
            {t('circles.ownerEdits', {name: getName(circle.ownerId)})}
          </InlineMessage>
        )}
        <Button
          variant="dangerSecondary"
          icon={ArrowRightStartOnRectangleIcon}
          label={t('circles.leave')}
          isBusy={isLeaving}
          onPress={() => confirmLeave(circle)}
        />
      </ScrollContent>
    </Screen>
  );
}
