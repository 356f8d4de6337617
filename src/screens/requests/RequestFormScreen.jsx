import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {t} from '../../locales/i18n.js';
import {selectAreCirclesLoading, selectCircles} from '../../store/circles.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import NoInviteesState from './NoInviteesState.jsx';
import RequestForm from './RequestForm.jsx';

/** The route can fix the `circleId`, and can prefill the start's `date` and `time` and any field of the form. */
export default function RequestFormScreen({route}) {
  const {circleId, date, time, ...initialFields} = route.params ?? {};
  const circles = useSelector(selectCircles).filter(circle => !circleId || circle.id === circleId);
  const circlesWithInvitees = circles.filter(circle => circle.memberCount > 1);
  const isLoading = useSelector(
    state =>
      selectAreCirclesLoading(state) ||
      circlesWithInvitees.some(circle => selectIsLoading(state, 'memberships', circle.id)),
  );

  if (circlesWithInvitees.length > 0 && !isLoading) {
    return (
      <RequestForm
        circles={circlesWithInvitees}
        initialFields={initialFields}
        initialDate={date}
        initialTime={time}
      />
    );
  }
  return (
    <Screen>
      <Header title={t('requests.newTitle')} leading={<BackButton isClose />} />
      <ScrollContent>
        {isLoading ? <Skeleton /> : <NoInviteesState circle={circles[0]} />}
      </ScrollContent>
    </Screen>
  );
}
