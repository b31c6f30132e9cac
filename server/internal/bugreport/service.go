// Package bugreport stores testers' reports and their screenshots, and moves a
// report through its statuses.
package bugreport

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/pagination"
)

// Service is the entry point for requests. It is safe for concurrent use.
type Service struct {
	pool *pgxpool.Pool
	// queries runs reads that need no transaction.
	queries *db.Queries
	clock   clock.Clock
	images  imagestore.Store
}

// NewService returns a Service that reads screenshots from images.
func NewService(pool *pgxpool.Pool, clock clock.Clock, images imagestore.Store) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock, images: images}
}

// Report is a stored report as one member sees it.
type Report struct {
	db.BugReport

	App      db.App
	Reporter db.MemberSummary
	Images   []db.BugReportImage
	// AllowedStatuses are the statuses that the viewer can set.
	AllowedStatuses []db.BugReportStatus
	// IsUnread is false for every viewer but the app's owner.
	IsUnread bool
	// IsFixInstalled means that a Session of the reporter had FixedVersionCode or a later version.
	IsFixInstalled     bool
	UnreadMessageCount int64
}

// reportRow has the columns that every query for reports selects.
type reportRow = db.GetBugReportRow

// loadReports adds images and the viewer's state to rows, in two statements.
func loadReports(ctx context.Context, queries *db.Queries, viewerID uuid.UUID, rows []reportRow) ([]Report, error) {
	if len(rows) == 0 {
		return nil, nil
	}
	reportIDs := pagination.MapItems(rows, func(row reportRow) uuid.UUID { return row.BugReport.ID })
	images, err := queries.ListBugReportImages(ctx, reportIDs)
	if err != nil {
		return nil, fmt.Errorf("list report images: %w", err)
	}
	imagesByReportID := map[uuid.UUID][]db.BugReportImage{}
	for _, image := range images {
		imagesByReportID[image.ReportID] = append(imagesByReportID[image.ReportID], image)
	}

	progressRows, err := queries.ListBugReportProgress(ctx, db.ListBugReportProgressParams{ViewerID: viewerID, ReportIds: reportIDs})
	if err != nil {
		return nil, fmt.Errorf("list report progress: %w", err)
	}
	progressByReportID := map[uuid.UUID]db.ListBugReportProgressRow{}
	for _, progress := range progressRows {
		progressByReportID[progress.ID] = progress
	}

	return pagination.MapItems(rows, func(row reportRow) Report {
		progress := progressByReportID[row.BugReport.ID]
		if progress.IsBlocked && viewerID == row.BugReport.ReporterID {
			// A fix is the owner's message to the reporter, which a block stops.
			row.BugReport.FixedVersionCode, row.BugReport.FixedAt, row.BugReport.FixNote = nil, nil, ""
		}
		return Report{
			BugReport:          row.BugReport,
			App:                row.App,
			Reporter:           row.MemberSummary,
			Images:             imagesByReportID[row.BugReport.ID],
			AllowedStatuses:    getAllowedStatuses(row.BugReport, row.App.OwnerID, viewerID),
			IsUnread:           viewerID == row.App.OwnerID && !row.BugReport.IsReadByOwner,
			IsFixInstalled:     progress.IsFixInstalled,
			UnreadMessageCount: progress.UnreadMessageCount,
		}
	}), nil
}

// loadReport returns one report. It checks no permission.
func loadReport(ctx context.Context, queries *db.Queries, viewerID, reportID uuid.UUID) (Report, error) {
	row, err := queries.GetBugReport(ctx, reportID)
	if err != nil {
		return Report{}, database.NotFoundIfNoRows(err)
	}
	reports, err := loadReports(ctx, queries, viewerID, []reportRow{row})
	if err != nil {
		return Report{}, err
	}
	return reports[0], nil
}
