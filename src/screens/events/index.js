import EventDetailScreen from './EventDetailScreen.jsx';
import EventFormScreen from './EventFormScreen.jsx';

export default {EventDetail: EventDetailScreen, EventForm: EventFormScreen};
