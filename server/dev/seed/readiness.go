package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/bugreport"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/readiness"
)

// readinessEventsByDay leave Tide Notes on track, Pantry Pal at risk and Sleep
// Sketch rejected. They follow the same day's eventsByDay.
var readinessEventsByDay = map[int][]event{
	0: {completeSetup(mainMember), completeSetup("Idris"), completeSetup("Noor")},
	3: {
		fileReport("Lena", "Noor", db.BugReportTypeBug, "The canvas is blinding in dark mode",
			"Switch the phone to dark mode and start a new dream. The canvas is pure white."),
	},
	8: {addFeatures(mainMember, "Write a note offline", "Search your notes", "Export a note as Markdown", "Set a reminder")},
	9: {
		tickFeature("Wen", mainMember, "Write a note offline", "Worked in flight mode, and synced as soon as I landed."),
		tickFeature("Lena", mainMember, "Write a note offline", ""),
	},
	10: {tickFeature("Jonas", mainMember, "Search your notes", "Quick, but it skips checklists.")},
	11: {
		markFixed(mainMember, rotationReportTitle, 2),
		addFeatures("Idris", "Scan a barcode", "Add an item by hand", "Share the shopping list"),
	},
	12: {tickFeature("Mateo", "Idris", "Scan a barcode", "")},
	13: {
		describeRelease(mainMember, 2, "Notes survive rotating the phone"),
		verifyFix("Mara", rotationReportTitle),
		addFeatures("Mara", "Record a walk with the screen off"),
	},
	15: {
		tickFeature("Aiko", mainMember, "Export a note as Markdown", ""),
		recordOutcome("Noor", db.RoundOutcomeRejected),
	},
}

func completeSetup(ownerName string) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		_, err := s.services.Exchange.UpdateApp(ctx, owner.MemberID, owner.appID, exchange.AppUpdate{
			CompletedSetupSteps: []string{"release_published", "opt_in_link_checked", "countries_set"},
		})
		return err
	}
}

func addFeatures(ownerName string, titles ...string) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		for _, title := range titles {
			if err := s.services.Readiness.SaveFeature(ctx, owner.MemberID, owner.appID, getFeatureID(title), title); err != nil {
				return err
			}
		}
		return nil
	}
}

func getFeatureID(title string) uuid.UUID { return uuid.NewSHA1(uuid.Nil, []byte(title)) }

func tickFeature(testerName, ownerName, title, note string) event {
	return func(ctx context.Context, s *Seeder) error {
		assignmentID, err := s.findAssignmentID(ctx, testerName, ownerName)
		if err != nil {
			return err
		}
		change := readiness.TickChange{TesterID: s.members[testerName].MemberID, AssignmentID: assignmentID, FeatureID: getFeatureID(title)}
		return s.services.Readiness.TickFeature(ctx, change, note)
	}
}

func describeRelease(ownerName string, versionCode int64, notes string) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		return s.services.Readiness.SaveReleaseNotes(ctx, owner.MemberID, owner.appID, versionCode, notes)
	}
}

func recordOutcome(ownerName string, outcome db.RoundOutcome) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		return s.services.Readiness.RecordOutcome(ctx, owner.MemberID, owner.appID, outcome)
	}
}

func markFixed(ownerName, reportTitle string, versionCode int64) event {
	return changeReportStatus(ownerName, reportTitle, bugreport.StatusChange{Status: db.BugReportStatusFixed, FixedVersionCode: &versionCode})
}

func verifyFix(testerName, reportTitle string) event {
	return changeReportStatus(testerName, reportTitle, bugreport.StatusChange{Status: db.BugReportStatusVerified})
}

func changeReportStatus(memberName, reportTitle string, change bugreport.StatusChange) event {
	return func(ctx context.Context, s *Seeder) error {
		var reportID uuid.UUID
		if err := s.pool.QueryRow(ctx, "SELECT id FROM bug_reports WHERE title = $1", reportTitle).Scan(&reportID); err != nil {
			return fmt.Errorf("find the report %q: %w", reportTitle, err)
		}
		_, err := s.services.Reports.ChangeStatus(ctx, s.members[memberName].MemberID, reportID, change)
		return err
	}
}
