import CalendarImportScreen from './CalendarImportScreen.jsx';

export default {
  CalendarImport: CalendarImportScreen,
};
