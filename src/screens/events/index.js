import EventFormScreen from './EventFormScreen.jsx';

export default {EventForm: EventFormScreen};
