import SyncIndicator from '../../components/SyncIndicator.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import UpcomingEventsSection from '../calendar/UpcomingEventsSection.jsx';
import CirclePrompt from './CirclePrompt.jsx';
import HomeHeader from './HomeHeader.jsx';
import RequestsToAnswerSection from './RequestsToAnswerSection.jsx';

export default function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
      <SyncIndicator />
      <ScrollContent>
        <RequestsToAnswerSection />
        <UpcomingEventsSection />
        <CirclePrompt />
      </ScrollContent>
    </Screen>
  );
}
