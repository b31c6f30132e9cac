export { AppMenu, MemberMenu, ReportMessageButton } from './components/menus';
export { PackageClaimButton } from './components/package-claim-button';
export { ReportMenu } from './components/report-menu';
export { AbuseReportScreen } from './screens/abuse-report-screen';
export { BlockedMembersScreen } from './screens/blocked-members-screen';
