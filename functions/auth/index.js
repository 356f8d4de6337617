export {createProfile} from './createProfile.js';
export {purgeSignInDataOnSchedule} from './purgeSignInData.js';
export {requestCode} from './requestCode.js';
export {verifyCode} from './verifyCode.js';
