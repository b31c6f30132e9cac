export { RetestPrompt } from './components/retest-prompt';
export { useEditRefusedReport } from './hooks/use-edit-refused-report';
export { useFixedReports } from './queries';
export { AppReportsScreen } from './screens/app-reports-screen';
export { BugReportScreen } from './screens/bug-report-screen';
export { OwnReportsScreen } from './screens/own-reports-screen';
export { ReportScreen } from './screens/report-screen';
export { TroubleshootScreen } from './screens/troubleshoot-screen';
