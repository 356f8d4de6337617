import CircleDetailScreen from './CircleDetailScreen.jsx';
import CircleFormScreen from './CircleFormScreen.jsx';
import CircleSettingsScreen from './CircleSettingsScreen.jsx';

export default {
  CircleDetail: CircleDetailScreen,
  CircleForm: CircleFormScreen,
  CircleSettings: CircleSettingsScreen,
};
