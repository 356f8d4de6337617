import {useSelector} from 'react-redux';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import ShowMoreButton from '../../components/ui/ShowMoreButton.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {useShownItems} from '../../hooks/useShownItems.js';
import {t} from '../../locales/i18n.js';
import {selectRequestsToAnswer} from '../../store/requests.js';
import RequestCard from '../requests/RequestCard.jsx';

const INITIAL_CARD_COUNT = 3;

export default function RequestsToAnswerSection() {
  const nowMs = useNowMs();
  const requests = useSelector(state => selectRequestsToAnswer(state, nowMs));
  const {shownItems, nextPageSize, showNextPage} = useShownItems(requests, INITIAL_CARD_COUNT);
  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.toAnswer')} />
      {shownItems.map(request => (
        <RequestCard key={request.id} showsCircle request={request} />
      ))}
      {nextPageSize > 0 && <ShowMoreButton count={nextPageSize} onPress={showNextPage} />}
    </>
  );
}
