import DueTasksScreen from './DueTasksScreen.jsx';
import ListDetailScreen from './ListDetailScreen.jsx';
import ListFormScreen from './ListFormScreen.jsx';

export default {DueTasks: DueTasksScreen, ListDetail: ListDetailScreen, ListForm: ListFormScreen};
