package httpapi

import (
	"context"
	"fmt"
	"io"

	"github.com/oapi-codegen/runtime/types"

	"dozen/server/internal/bugreport"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/pagination"
)

func (h *handler) CreateBugReport(
	ctx context.Context, request contract.CreateBugReportRequestObject,
) (contract.CreateBugReportResponseObject, error) {
	batch := h.Images.NewBatch()
	defer batch.Discard(ctx)
	var screenshots []imagestore.Screenshot
	form, err := readMultipartForm(request.Body, filePart{
		field:    "images",
		maxCount: bugreport.MaxImageCount,
		maxBytes: imagestore.MaxFileBytes,
		consume: func(file io.Reader) error {
			screenshot, err := batch.SaveScreenshot(ctx, file)
			screenshots = append(screenshots, screenshot)
			return err
		},
	})
	if err != nil {
		return nil, err
	}
	submission := bugreport.Submission{
		ClientID:       form.getUUID("id"),
		AssignmentID:   form.getUUID("assignmentId"),
		Type:           db.BugReportType(form.getText("type")),
		Title:          form.getText("title"),
		Steps:          form.getText("steps"),
		CreatedAt:      form.getTime("createdAt"),
		TimeZone:       form.getText("timeZone"),
		DeviceModel:    form.getText("deviceModel"),
		AndroidVersion: form.getText("androidVersion"),
		VersionCode:    form.getOptionalInt64("versionCode"),
		Screenshots:    screenshots,
	}
	if err := form.getError(); err != nil {
		return nil, err
	}
	report, err := h.Reports.CreateReport(ctx, getMemberID(ctx), submission, batch)
	if err != nil {
		return nil, err
	}
	return contract.CreateBugReport201JSONResponse(newBugReport(report)), nil
}

func (h *handler) ListOwnBugReports(
	ctx context.Context, request contract.ListOwnBugReportsRequestObject,
) (contract.ListOwnBugReportsResponseObject, error) {
	params := request.Params
	filter := bugreport.OwnFilter{AssignmentID: params.AssignmentID, Status: (*db.BugReportStatus)(params.Status)}
	page, err := h.Reports.ListOwnReports(ctx, getMemberID(ctx), filter, pagination.NewRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListOwnBugReports200JSONResponse(newBugReportPage(page)), nil
}

func (h *handler) ListAppBugReports(
	ctx context.Context, request contract.ListAppBugReportsRequestObject,
) (contract.ListAppBugReportsResponseObject, error) {
	params := request.Params
	filter := bugreport.AppFilter{
		Type:       (*db.BugReportType)(params.Type),
		Status:     (*db.BugReportStatus)(params.Status),
		UnreadOnly: getValueOrZero(params.UnreadOnly),
	}
	page, err := h.Reports.ListAppReports(ctx, getMemberID(ctx), request.ID, filter, pagination.NewRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListAppBugReports200JSONResponse(newBugReportPage(page)), nil
}

func (h *handler) GetBugReport(
	ctx context.Context, request contract.GetBugReportRequestObject,
) (contract.GetBugReportResponseObject, error) {
	report, err := h.Reports.GetReport(ctx, getReportViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetBugReport200JSONResponse(newBugReport(report)), nil
}

func (h *handler) GetBugReportImage(
	ctx context.Context, request contract.GetBugReportImageRequestObject,
) (contract.GetBugReportImageResponseObject, error) {
	image, err := h.Reports.OpenImage(ctx, getReportViewer(ctx), request.ID, request.Index, getValueOrZero(request.Params.Thumbnail))
	if err != nil {
		return nil, err
	}
	return contract.GetBugReportImage200ImageJpegResponse{Body: image.Body, ContentLength: image.Size}, nil
}

func (h *handler) MarkBugReportRead(
	ctx context.Context, request contract.MarkBugReportReadRequestObject,
) (contract.MarkBugReportReadResponseObject, error) {
	if err := h.Reports.MarkRead(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.MarkBugReportRead204Response{}, nil
}

func (h *handler) ChangeBugReportStatus(
	ctx context.Context, request contract.ChangeBugReportStatusRequestObject,
) (contract.ChangeBugReportStatusResponseObject, error) {
	report, err := h.Reports.ChangeStatus(ctx, getMemberID(ctx), request.ID, bugreport.StatusChange{
		Status:           db.BugReportStatus(request.Body.Status),
		FixedVersionCode: request.Body.FixedVersionCode,
		FixNote:          getValueOrZero(request.Body.FixNote),
	})
	if err != nil {
		return nil, err
	}
	return contract.ChangeBugReportStatus200JSONResponse(newBugReport(report)), nil
}

func getReportViewer(ctx context.Context) bugreport.Viewer {
	caller := getCaller(ctx)
	return bugreport.Viewer{ID: caller.MemberID, IsModerator: caller.IsModerator}
}

func newBugReportPage(page pagination.Page[bugreport.Report]) contract.BugReportPage {
	return contract.BugReportPage{Items: pagination.MapItems(page.Items, newBugReport), NextCursor: page.NextCursor}
}

func newBugReport(report bugreport.Report) contract.BugReport {
	images := pagination.MapItems(report.Images, newBugReportImage)
	return contract.BugReport{
		ID:                 report.ID,
		ClientID:           report.ClientID,
		AssignmentID:       report.AssignmentID,
		AppID:              report.AppID,
		App:                newAppSummary(report.App),
		OwnerID:            report.App.OwnerID,
		Reporter:           newMemberSummary(report.Reporter),
		Round:              int(report.Round),
		Type:               contract.BugReportType(report.Type),
		Title:              report.Title,
		Steps:              report.Steps,
		Images:             images,
		ImageUrls:          pagination.MapItems(images, func(image contract.BugReportImage) string { return image.URL }),
		DeviceModel:        database.NullIfZero(report.DeviceModel),
		AndroidVersion:     database.NullIfZero(report.AndroidVersion),
		VersionCode:        report.VersionCode,
		Status:             contract.BugReportStatus(report.Status),
		AllowedStatuses:    convertEnums[contract.BugReportStatus](report.AllowedStatuses),
		Fix:                newBugReportFix(report),
		ReopenedAt:         report.ReopenedAt,
		DisputeState:       (*contract.DisputeState)(report.DisputeState),
		IsUnread:           report.IsUnread,
		UnreadMessageCount: int(report.UnreadMessageCount),
		Day:                types.Date{Time: report.Day},
		CreatedAt:          report.CreatedAt,
	}
}

func newBugReportImage(image db.BugReportImage) contract.BugReportImage {
	url := fmt.Sprintf("/bugs/%s/images/%d", image.ReportID, image.ImageIndex)
	return contract.BugReportImage{
		URL: url, ThumbnailURL: url + "?thumbnail=true", Width: int(image.Width), Height: int(image.Height),
	}
}

// newBugReportFix returns nil unless the report is fixed or verified.
func newBugReportFix(report bugreport.Report) *contract.BugReportFix {
	if report.FixedVersionCode == nil {
		return nil
	}
	return &contract.BugReportFix{
		VersionCode:           *report.FixedVersionCode,
		Note:                  database.NullIfZero(report.FixNote),
		FixedAt:               *report.FixedAt,
		IsInstalledByReporter: report.IsFixInstalled,
	}
}
