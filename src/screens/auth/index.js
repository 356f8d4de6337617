import BirthDateScreen from './BirthDateScreen.jsx';
import CodeEntryScreen from './CodeEntryScreen.jsx';
import EmailSignInScreen from './EmailSignInScreen.jsx';
import WelcomeScreen from './WelcomeScreen.jsx';

export default {
  Welcome: WelcomeScreen,
  BirthDate: BirthDateScreen,
  EmailSignIn: EmailSignInScreen,
  CodeEntry: CodeEntryScreen,
};
