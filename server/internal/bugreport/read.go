package bugreport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/pagination"
)

// Viewer is the member who requests a report or one of its images.
type Viewer struct {
	ID          uuid.UUID
	IsModerator bool
}

func (v Viewer) canRead(reporterID, ownerID uuid.UUID) bool {
	return v.ID == reporterID || v.ID == ownerID || v.IsModerator
}

// GetReport returns a report to its reporter, the app's owner or a moderator.
// Anyone else gets NotFound.
func (s *Service) GetReport(ctx context.Context, viewer Viewer, reportID uuid.UUID) (Report, error) {
	report, err := loadReport(ctx, s.queries, viewer.ID, reportID)
	if err != nil {
		return Report{}, err
	}
	if !viewer.canRead(report.ReporterID, report.App.OwnerID) {
		return Report{}, apperror.NotFound()
	}
	return report, nil
}

// OpenImage returns a screenshot or its thumbnail, with the permissions of GetReport.
func (s *Service) OpenImage(
	ctx context.Context, viewer Viewer, reportID uuid.UUID, imageIndex int32, isThumbnail bool,
) (imagestore.Object, error) {
	image, err := s.queries.GetBugReportImage(ctx, db.GetBugReportImageParams{ReportID: reportID, ImageIndex: imageIndex})
	if err != nil {
		return imagestore.Object{}, database.NotFoundIfNoRows(err)
	}
	if !viewer.canRead(image.ReporterID, image.OwnerID) {
		return imagestore.Object{}, apperror.NotFound()
	}
	key := image.ImageKey
	if isThumbnail {
		key = image.ThumbnailKey
	}
	return imagestore.OpenImage(ctx, s.images, key)
}

// AppFilter narrows an app's reports. Its zero value selects all.
type AppFilter struct {
	Type       *db.BugReportType
	Status     *db.BugReportStatus
	UnreadOnly bool
}

// ListAppReports returns an app's reports to its owner, newest first. Anyone else gets NotFound.
func (s *Service) ListAppReports(
	ctx context.Context, ownerID, appID uuid.UUID, filter AppFilter, request pagination.Request,
) (pagination.Page[Report], error) {
	before, err := pagination.DecodeCursor(request, pagination.NewestFirst())
	if err != nil {
		return pagination.Page[Report]{}, err
	}
	rows, err := s.queries.ListAppBugReports(ctx, db.ListAppBugReportsParams{
		AppID: appID, OwnerID: ownerID,
		Type: filter.Type, Status: filter.Status, UnreadOnly: filter.UnreadOnly,
		BeforeTime: before.Time, BeforeID: before.ID, FetchLimit: request.FetchLimit(),
	})
	if err != nil {
		return pagination.Page[Report]{}, fmt.Errorf("list reports of app %s: %w", appID, err)
	}
	// The query matches only the owner's app, so ownership is in doubt only without rows.
	if len(rows) == 0 {
		_, err := exchange.GetOwnApp(ctx, s.queries, ownerID, appID)
		return pagination.Page[Report]{}, err
	}
	return s.loadPage(ctx, ownerID, request, pagination.MapItems(rows, func(row db.ListAppBugReportsRow) reportRow {
		return reportRow(row)
	}))
}

// OwnFilter narrows a member's own reports. Its zero value selects all.
type OwnFilter struct {
	AssignmentID *uuid.UUID
	Status       *db.BugReportStatus
}

// ListOwnReports returns the reports that a member filed, newest first.
func (s *Service) ListOwnReports(
	ctx context.Context, reporterID uuid.UUID, filter OwnFilter, request pagination.Request,
) (pagination.Page[Report], error) {
	before, err := pagination.DecodeCursor(request, pagination.NewestFirst())
	if err != nil {
		return pagination.Page[Report]{}, err
	}
	rows, err := s.queries.ListOwnBugReports(ctx, db.ListOwnBugReportsParams{
		ReporterID: reporterID, AssignmentID: filter.AssignmentID, Status: filter.Status,
		BeforeTime: before.Time, BeforeID: before.ID, FetchLimit: request.FetchLimit(),
	})
	if err != nil {
		return pagination.Page[Report]{}, fmt.Errorf("list reports of member %s: %w", reporterID, err)
	}
	return s.loadPage(ctx, reporterID, request, pagination.MapItems(rows, func(row db.ListOwnBugReportsRow) reportRow {
		return reportRow(row)
	}))
}

func (s *Service) loadPage(
	ctx context.Context, viewerID uuid.UUID, request pagination.Request, rows []reportRow,
) (pagination.Page[Report], error) {
	reports, err := loadReports(ctx, s.queries, viewerID, rows)
	if err != nil {
		return pagination.Page[Report]{}, err
	}
	return pagination.NewPage(request, reports, func(report Report) pagination.TimeKey {
		return pagination.TimeKey{Time: report.CreatedAt, ID: report.ID}
	})
}
