export { MyAppScreen } from './screens/my-app-screen';
export { TestersScreen } from './screens/testers-screen';
