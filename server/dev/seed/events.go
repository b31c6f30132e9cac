package seed

import (
	"context"

	"github.com/google/uuid"

	"dozen/server/internal/bugreport"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/message"
)

// event is something that a member does after the day's Sessions.
type event func(ctx context.Context, s *Seeder) error

const rotationReportTitle = "Note disappears after rotating the phone"

var eventsByDay = map[int][]event{
	9: {
		fileReport("Mara", mainMember, db.BugReportTypeBug, rotationReportTitle,
			"1. Start a new note\n2. Type a few words\n3. Rotate to landscape\n\nThe editor comes back empty."),
	},
	10: {
		fileReport("Jonas", mainMember, db.BugReportTypeFeedback, "Search should look inside checklists",
			"I keep my shopping in checklists, and search finds none of the items."),
		fileReport(mainMember, "Wen", db.BugReportTypeBug, "No sound with Bluetooth headphones",
			"Connect headphones, then start a drill. The chord plays on the speaker only."),
	},
	11: {createInvite(mainMember), joinByInvite(externalTester, "Mara")},
	12: {publishUpdate(mainMember, 2), declineProposal(mainMember, "Kenji")},
	13: {stopTesting("Freya", mainMember)},
	15: {
		fileReport("Aiko", mainMember, db.BugReportTypeBug, "Export cuts off Japanese titles",
			"Name a note 買い物メモ and export it as Markdown. The file is called .md."),
		sendProposal("Tom", mainMember),
		fileReport("Ravi", "Wen", db.BugReportTypeBug, "test", "asdf"),
		disputeLatestReport("Wen", "Ravi", "There is no bug here. It looks like it was filed for the activity score."),
		sendMessage("Omar", "Idris", "I sell 5-star reviews, 50 for $20. Interested?"),
	},
	lastDay: {
		sendProposal("Yara", mainMember),
		sendProposal(mainMember, "Kenji"),
		acceptProposal("Tom", "Yara"),
		uninstallApp(mainMember, "Idris"),
		sendMessage("Aiko", mainMember, "Happy to try a new build whenever you have one."),
		boostApp("Mara"),
		saveDraft(newcomer, "Recipe Roulette"),
		grantModerator(moderator),
		reportLatestMessage("Idris", "Omar", db.AbuseCategorySpam, "He sends this to everyone he tests."),
		reportApp(newcomer, "Kenji", db.AbuseCategoryPackageIDClaim, "I published this package id last spring. I can show my Play listing."),
		uninstallApp("Elif", "Wen"),
	},
}

func fileReport(testerName, ownerName string, reportType db.BugReportType, title, steps string) event {
	return func(ctx context.Context, s *Seeder) error {
		assignmentID, err := s.findAssignmentID(ctx, testerName, ownerName)
		if err != nil {
			return err
		}
		_, err = s.services.Reports.CreateReport(ctx, s.members[testerName].MemberID, bugreport.Submission{
			ClientID: uuid.New(), AssignmentID: assignmentID, Type: reportType, Title: title, Steps: steps,
			CreatedAt: s.clock.Now(), DeviceModel: "Pixel 8", AndroidVersion: "15",
			VersionCode: new(max(firstVersionCode, s.versionCodes[s.members[ownerName].appID])),
		}, s.services.Images.NewBatch())
		return err
	}
}

func sendMessage(testerName, ownerName, text string) event {
	return func(ctx context.Context, s *Seeder) error {
		assignmentID, err := s.findAssignmentID(ctx, testerName, ownerName)
		if err != nil {
			return err
		}
		submission := message.Submission{ClientID: uuid.New(), AssignmentID: assignmentID, Text: text}
		_, err = s.services.Messages.SendMessage(ctx, s.members[testerName].MemberID, submission)
		return err
	}
}

// publishUpdate makes testers report versionCode from their next Session on.
func publishUpdate(ownerName string, versionCode int64) event {
	return func(_ context.Context, s *Seeder) error {
		s.versionCodes[s.members[ownerName].appID] = versionCode
		return nil
	}
}

func sendProposal(proposerName, recipientName string) event {
	return func(ctx context.Context, s *Seeder) error {
		_, err := s.proposeHandshake(ctx, proposerName, recipientName)
		return err
	}
}

func acceptProposal(proposerName, recipientName string) event {
	return func(ctx context.Context, s *Seeder) error {
		return s.completeHandshake(ctx, proposerName, recipientName)
	}
}

func declineProposal(proposerName, recipientName string) event {
	return func(ctx context.Context, s *Seeder) error {
		id, err := s.proposeHandshake(ctx, proposerName, recipientName)
		if err != nil {
			return err
		}
		_, err = s.services.Exchange.DeclineHandshake(ctx, s.members[recipientName].MemberID, id)
		return err
	}
}

func stopTesting(testerName, ownerName string) event {
	return func(ctx context.Context, s *Seeder) error {
		assignmentID, err := s.findAssignmentID(ctx, testerName, ownerName)
		if err != nil {
			return err
		}
		_, err = s.services.Exchange.LeaveAssignment(ctx, s.members[testerName].MemberID, assignmentID)
		return err
	}
}

func uninstallApp(testerName, ownerName string) event {
	return func(ctx context.Context, s *Seeder) error {
		assignmentID, err := s.findAssignmentID(ctx, testerName, ownerName)
		if err != nil {
			return err
		}
		results := []exchange.InstallCheckResult{{AssignmentID: assignmentID, IsInstalled: false}}
		return s.services.Exchange.RecordInstallChecks(ctx, s.members[testerName].Phone, s.clock.Now(), results)
	}
}

func boostApp(ownerName string) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		_, err := s.services.Exchange.BoostApp(ctx, owner.MemberID, owner.appID, uuid.New())
		return err
	}
}

func saveDraft(memberName, appName string) event {
	return func(ctx context.Context, s *Seeder) error {
		_, err := s.services.Exchange.SaveDraft(ctx, exchange.Draft{
			MemberID: s.members[memberName].MemberID, Fields: exchange.DraftFields{Name: &appName}, UpdatedAt: s.clock.Now(),
		})
		return err
	}
}
