package httpapi

import (
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/moderation"
	"dozen/server/internal/pagination"
)

func newModerationCase(row moderation.Case) contract.ModerationCase {
	body := contract.ModerationCase{
		ID:             row.ID,
		Kind:           contract.CaseKind(row.Kind),
		SubjectType:    contract.CaseSubjectType(row.SubjectType),
		SubjectID:      row.SubjectID,
		Category:       (*contract.AbuseCategory)(row.Category),
		Reporter:       contract.MemberReference{ID: row.ReporterID, DisplayName: row.ReporterName},
		Accused:        contract.MemberReference{ID: row.AccusedID, DisplayName: row.AccusedName},
		Note:           row.Note,
		Excerpt:        row.Excerpt,
		AllowedActions: convertEnums[contract.ModerationActionType](moderation.GetAllowedActions(row)),
		CreatedAt:      row.CreatedAt,
	}
	if row.AppID != nil {
		body.App = new(convertAppSummary(db.AppSummary{
			ID: *row.AppID, Name: *row.AppName, PackageID: *row.AppPackageID, IconKey: row.AppIconKey, Status: *row.AppStatus,
		}))
	}
	return body
}

func newModerationAction(row db.ModerationActionDetail) contract.ModerationAction {
	return contract.ModerationAction{
		ID:        row.ID,
		Type:      contract.ModerationActionType(row.Type),
		Moderator: contract.MemberReference{ID: row.ModeratorID, DisplayName: row.ModeratorName},
		Member:    contract.MemberReference{ID: row.MemberID, DisplayName: row.MemberName},
		AppName:   database.NullIfZero(getValueOrZero(row.AppName)),
		Reason:    database.NullIfZero(row.Reason),
		CreatedAt: row.CreatedAt,
	}
}

func newFlagGroup(group moderation.FlagGroup) contract.FlagGroup {
	return contract.FlagGroup{
		ID: group.Tester.ID, Tester: newMemberSummary(group.Tester), Assignments: pagination.MapItems(group.Assignments, newAssignment),
	}
}

func newSuspendedMember(row db.ListSuspendedMembersRow) contract.SuspendedMember {
	return contract.SuspendedMember{ID: row.ID, DisplayName: row.DisplayName, Reason: row.SuspensionReason}
}

func newMemberReview(review moderation.MemberReview) contract.MemberReview {
	return contract.MemberReview{
		Member:           newMemberSummary(review.MemberSummary),
		IsSuspended:      review.Status == db.MemberStatusSuspended,
		SuspensionReason: review.SuspensionReason,
		Apps:             pagination.MapItems(review.LiveApps, newAppSummary),
		Assignments:      pagination.MapItems(review.Assignments, newAssignment),
		CreatedAt:        review.CreatedAt,
	}
}
