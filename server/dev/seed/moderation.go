package seed

import (
	"context"

	"github.com/google/uuid"

	"dozen/server/internal/account"
	"dozen/server/internal/database/db"
	"dozen/server/internal/moderation"
)

func grantModerator(memberName string) event {
	return func(ctx context.Context, s *Seeder) error {
		return account.SetModeratorRole(ctx, s.pool, getEmail(memberName), true)
	}
}

func reportApp(reporterName, ownerName string, category db.AbuseCategory, note string) event {
	return func(ctx context.Context, s *Seeder) error {
		return s.services.Moderation.ReportAbuse(ctx, s.members[reporterName].MemberID, moderation.AbuseReport{
			SubjectType: db.CaseSubjectTypeApp, SubjectID: s.members[ownerName].appID, Category: category, Note: note,
		})
	}
}

func reportLatestMessage(reporterName, senderName string, category db.AbuseCategory, note string) event {
	return func(ctx context.Context, s *Seeder) error {
		var messageID uuid.UUID
		err := s.pool.QueryRow(ctx, "SELECT id FROM messages WHERE sender_id = $1 ORDER BY created_at DESC",
			s.members[senderName].MemberID).Scan(&messageID)
		if err != nil {
			return err
		}
		return s.services.Moderation.ReportAbuse(ctx, s.members[reporterName].MemberID, moderation.AbuseReport{
			SubjectType: db.CaseSubjectTypeMessage, SubjectID: messageID, Category: category, Note: note,
		})
	}
}

func disputeLatestReport(ownerName, testerName, note string) event {
	return func(ctx context.Context, s *Seeder) error {
		var reportID uuid.UUID
		err := s.pool.QueryRow(ctx, "SELECT id FROM bug_reports WHERE reporter_id = $1 ORDER BY created_at DESC",
			s.members[testerName].MemberID).Scan(&reportID)
		if err != nil {
			return err
		}
		return s.services.Moderation.DisputeReport(ctx, s.members[ownerName].MemberID, reportID, note)
	}
}
