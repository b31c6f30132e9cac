export { DeleteAccountScreen } from './screens/delete-account-screen';
export { EditProfileScreen } from './screens/edit-profile-screen';
export { HelpScreen } from './screens/help-screen';
export { ProfileScreen } from './screens/profile-screen';
export { QueueScreen } from './screens/queue-screen';
