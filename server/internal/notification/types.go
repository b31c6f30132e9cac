package notification

// Type says what happened. The values are the NotificationType enum of the contract.
type Type string

// The values of Type. The comment beside a value names what Message.TargetID identifies.
const (
	TypeHandshakeReceived      Type = "handshake_received" // handshake
	TypeHandshakeAccepted      Type = "handshake_accepted" // handshake
	TypeHandshakeDeclined      Type = "handshake_declined" // handshake
	TypeHandshakeExpired       Type = "handshake_expired"  // handshake
	TypeAppRegistered          Type = "app_registered"
	TypeTesterJoined           Type = "tester_joined" // assignment
	TypeTestStarted            Type = "test_started"
	TypeTestCompleted          Type = "test_completed"
	TypeEstimateReached        Type = "estimate_reached"
	TypeAssignmentCompleted    Type = "assignment_completed"  // assignment
	TypeOptInReminder          Type = "opt_in_reminder"       // assignment
	TypeAssignmentFlagged      Type = "assignment_flagged"    // assignment
	TypeTesterFlagged          Type = "tester_flagged"        // assignment
	TypeTesterRecovered        Type = "tester_recovered"      // assignment
	TypeAssignmentDropped      Type = "assignment_dropped"    // assignment
	TypeAssignmentEnded        Type = "assignment_ended"      // assignment
	TypeTesterDropped          Type = "tester_dropped"        // assignment
	TypeAssignmentReinstated   Type = "assignment_reinstated" // assignment
	TypeReinstatementRefused   Type = "reinstatement_refused" // assignment
	TypeTesterCountLow         Type = "tester_count_low"
	TypeInstallerNotPlay       Type = "installer_not_play"        // assignment
	TypeTesterInstallerNotPlay Type = "tester_installer_not_play" // assignment
	TypeOptInRecheck           Type = "opt_in_recheck"            // assignment
	TypeStayOptedIn            Type = "stay_opted_in"             // assignment
	TypeAppApproved            Type = "app_approved"              // assignment
	TypeNewRoundOffered        Type = "new_round_offered"         // assignment
	TypeReplacementOffered     Type = "replacement_offered"       // offer
	TypeReplacementRequested   Type = "replacement_requested"     // request
	TypeReplacementFilled      Type = "replacement_filled"        // request
	TypeReportReceived         Type = "report_received"           // report
	TypeReportFixed            Type = "report_fixed"              // report
	TypeReportVerified         Type = "report_verified"           // report
	TypeReportReopened         Type = "report_reopened"           // report
	TypeRetestRequested        Type = "retest_requested"          // report
	TypeTrackMisconfigured     Type = "track_misconfigured"
	TypeMessageReceived        Type = "message_received"        // assignment
	TypeDisputeDecided         Type = "dispute_decided"         // report
	TypeStartFailureConfirmed  Type = "start_failure_confirmed" // assignment
	TypeContentRemoved         Type = "content_removed"         // no longer sent, but stored inboxes hold it
	TypeNameRemoved            Type = "name_removed"
	TypeAppContentRemoved      Type = "app_content_removed"
	TypeReportRemoved          Type = "report_removed"  // assignment
	TypeMessageRemoved         Type = "message_removed" // assignment
	TypeAppArchivedByModerator Type = "app_archived_by_moderator"
	TypeDraftReminder          Type = "draft_reminder"
	TypePurchaseCredited       Type = "purchase_credited"
	TypePurchaseRefunded       Type = "purchase_refunded"
	TypeModerationCaseOpened   Type = "moderation_case_opened" // case
)

// Category is a group of types that a member can switch off.
type Category string

// The values of Category. No type has CategoryDailyReminder, because the phone schedules that reminder itself.
const (
	CategoryHandshakes    Category = "handshakes"
	CategoryDailyReminder Category = "daily_reminder"
	CategoryDeadlines     Category = "deadlines"
	CategoryReports       Category = "reports"
	CategoryOffers        Category = "offers"
	CategoryDrafts        Category = "drafts"
	CategoryModeration    Category = "moderation"
)

var categoryByType = map[Type]Category{
	TypeHandshakeReceived:      CategoryHandshakes,
	TypeHandshakeAccepted:      CategoryHandshakes,
	TypeHandshakeDeclined:      CategoryHandshakes,
	TypeHandshakeExpired:       CategoryHandshakes,
	TypeAppRegistered:          CategoryHandshakes,
	TypeTesterJoined:           CategoryDeadlines,
	TypeTestStarted:            CategoryDeadlines,
	TypeTestCompleted:          CategoryDeadlines,
	TypeEstimateReached:        CategoryDeadlines,
	TypeAssignmentCompleted:    CategoryDeadlines,
	TypeOptInReminder:          CategoryDeadlines,
	TypeAssignmentFlagged:      CategoryDeadlines,
	TypeTesterFlagged:          CategoryDeadlines,
	TypeTesterRecovered:        CategoryDeadlines,
	TypeAssignmentDropped:      CategoryDeadlines,
	TypeAssignmentEnded:        CategoryDeadlines,
	TypeTesterDropped:          CategoryDeadlines,
	TypeAssignmentReinstated:   CategoryDeadlines,
	TypeReinstatementRefused:   CategoryDeadlines,
	TypeTesterCountLow:         CategoryDeadlines,
	TypeInstallerNotPlay:       CategoryDeadlines,
	TypeTesterInstallerNotPlay: CategoryDeadlines,
	TypeOptInRecheck:           CategoryDeadlines,
	TypeStayOptedIn:            CategoryDeadlines,
	TypeAppApproved:            CategoryDeadlines,
	TypeNewRoundOffered:        CategoryOffers,
	TypeReplacementOffered:     CategoryOffers,
	TypeReplacementRequested:   CategoryOffers,
	TypeReplacementFilled:      CategoryOffers,
	TypeReportReceived:         CategoryReports,
	TypeReportFixed:            CategoryReports,
	TypeReportVerified:         CategoryReports,
	TypeReportReopened:         CategoryReports,
	TypeRetestRequested:        CategoryReports,
	TypeTrackMisconfigured:     CategoryReports,
	TypeMessageReceived:        CategoryReports,
	TypeDisputeDecided:         CategoryReports,
	TypeStartFailureConfirmed:  CategoryReports,
	TypeContentRemoved:         CategoryReports,
	TypeNameRemoved:            CategoryReports,
	TypeAppContentRemoved:      CategoryReports,
	TypeReportRemoved:          CategoryReports,
	TypeMessageRemoved:         CategoryReports,
	TypeAppArchivedByModerator: CategoryReports,
	TypeDraftReminder:          CategoryDrafts,
	TypePurchaseCredited:       CategoryDeadlines,
	TypePurchaseRefunded:       CategoryDeadlines,
	TypeModerationCaseOpened:   CategoryModeration,
}

// Category returns the category of t, or "" if t is unknown.
func (t Type) Category() Category {
	return categoryByType[t]
}
