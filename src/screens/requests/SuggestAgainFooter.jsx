import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import {getParticipantIds} from '../../../functions/shared/requests.js';
import Button from '../../components/ui/Button.jsx';
import Footer from '../../components/ui/Footer.jsx';
import {useRegion} from '../../context/clock.jsx';
import {getSpanWallClocks, moveSpanStart, pickTimeSpan} from '../../domain/timeSpans.js';
import {t} from '../../locales/i18n.js';
import {selectUserId} from '../../store/users.js';

/** Starts a new request from the declined or expired `request`, with its participants and place, on a later day. */
export default function SuggestAgainFooter({request}) {
  const navigation = useNavigation();
  const {timeZone, today} = useRegion();
  const ownUserId = useSelector(selectUserId);

  function openRequestForm() {
    const proposal = request.currentProposal;
    const {date, time} = getSpanWallClocks(proposal, timeZone).start;
    const nextDate = addDays(date > today ? date : today, 1);
    navigation.navigate('RequestForm', {
      circleId: request.circleId,
      title: request.title,
      inviteeIds: getParticipantIds(request).filter(userId => userId !== ownUserId),
      place: proposal.place ?? '',
      lat: proposal.lat,
      lng: proposal.lng,
      note: (proposal.authorId === ownUserId && proposal.note) || '',
      ...moveSpanStart(pickTimeSpan(proposal), {date: nextDate, time}, timeZone),
      timeZone,
    });
  }

  return (
    <Footer>
      <Button label={t('requests.suggestAgain')} onPress={openRequestForm} />
    </Footer>
  );
}
