import SharedItemsScreen from './SharedItemsScreen.jsx';

export default {SharedItems: SharedItemsScreen};
