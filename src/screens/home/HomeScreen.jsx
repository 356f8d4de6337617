import SyncIndicator from '../../components/SyncIndicator.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import UpcomingEventsSection from '../calendar/UpcomingEventsSection.jsx';
import DueTasksSection from '../lists/DueTasksSection.jsx';
import DueRemindersSection from '../reminders/DueRemindersSection.jsx';
import TodayTrackersSection from '../trackers/TodayTrackersSection.jsx';
import CirclePrompt from './CirclePrompt.jsx';
import HomeHeader from './HomeHeader.jsx';
import RefusedTextsSection from './RefusedTextsSection.jsx';
import RequestsToAnswerSection from './RequestsToAnswerSection.jsx';

export default function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
      <SyncIndicator />
      <ScrollContent>
        <RefusedTextsSection />
        <RequestsToAnswerSection />
        <DueRemindersSection />
        <UpcomingEventsSection />
        <DueTasksSection />
        <TodayTrackersSection />
        <CirclePrompt />
      </ScrollContent>
    </Screen>
  );
}
