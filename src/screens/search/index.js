import SearchScreen from './SearchScreen.jsx';

export default {Search: SearchScreen};
