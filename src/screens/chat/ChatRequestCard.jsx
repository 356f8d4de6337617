import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import {getRequestState} from '../../../functions/shared/requests.js';
import Card from '../../components/ui/Card.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {getSpanDates} from '../../domain/timeSpans.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {formatConfirmedCount} from '../requests/requestPresentation.js';

export default function ChatRequestCard({request}) {
  const navigation = useNavigation();
  const {timeZone} = useRegion();
  const {formatRelativeDate} = useDateFormatter();
  const circle = useRecord('circles', request.circleId);
  const state = getRequestState(request, useNowMs());
  const dateText = formatRelativeDate(getSpanDates(request.currentProposal, timeZone).firstDate);
  const stateText = state === 'open' ? formatConfirmedCount(request) : t(`requests.state.${state}`);

  return (
    <Card style={styles.card}>
      <Row
        leading={<IconTile icon={CalendarDaysIcon} color={circle?.color} />}
        title={request.title}
        subtitle={`${dateText} · ${stateText}`}
        onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
});
