export { ReportConversation } from './components/report-conversation';
export { ThreadRow } from './components/thread-row';
export { ThreadScreen } from './screens/thread-screen';
