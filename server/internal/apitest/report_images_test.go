package apitest_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/pagination"
)

// filesPerScreenshot counts the image and its thumbnail.
const filesPerScreenshot = 2

func encodeScreenshot(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))); err != nil {
		t.Fatal(err)
	}
	return encoded.Bytes()
}

func countStoredImages(t *testing.T, server *apitest.Server) int {
	t.Helper()
	entries, err := os.ReadDir(server.ImageDirectory)
	if err != nil {
		t.Fatal(err)
	}
	return len(entries)
}

func downloadImageSize(t *testing.T, member *apitest.Member, url string) image.Point {
	t.Helper()
	response := member.Get(t, url)
	response.ExpectSuccess(t)
	config, _, err := image.DecodeConfig(bytes.NewReader(response.Body))
	if err != nil {
		t.Fatalf("decode %s: %v", url, err)
	}
	return image.Pt(config.Width, config.Height)
}

func TestOwnerDownloadsScreenshotsInTheirOrder(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	report := test.FileReport(t, nil, encodeScreenshot(t, 10, 20), encodeScreenshot(t, 30, 40), encodeScreenshot(t, 50, 60))

	sizes := pagination.MapItems(report.ImageUrls, func(url string) image.Point { return downloadImageSize(t, test.Owner, url) })
	apitest.ExpectEqual(t, "sizes", []image.Point{{10, 20}, {30, 40}, {50, 60}}, sizes)
}

func TestScrollingCaptureKeepsItsWidthAndGetsAThumbnail(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	stored := test.FileReport(t, nil, encodeScreenshot(t, 1080, 12000)).Images[0]

	apitest.ExpectEqual(t, "declared size", image.Pt(1080, 12000), image.Pt(stored.Width, stored.Height))
	apitest.ExpectEqual(t, "image size", image.Pt(1080, 12000), downloadImageSize(t, test.Owner, stored.URL))
	apitest.ExpectEqual(t, "thumbnail size", image.Pt(320, 960), downloadImageSize(t, test.Owner, stored.ThumbnailURL))
}

func TestRotatedPhotoArrivesUprightWithoutMetadata(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	photo, err := os.ReadFile("../imagestore/testdata/rotated_with_gps.jpg")
	if err != nil {
		t.Fatal(err)
	}
	encoded, _, err := image.DecodeConfig(bytes.NewReader(photo))
	if err != nil {
		t.Fatal(err)
	}

	url := test.FileReport(t, nil, photo).ImageUrls[0]

	apitest.ExpectEqual(t, "size", image.Pt(encoded.Height, encoded.Width), downloadImageSize(t, test.Owner, url))
	apitest.ExpectEqual(t, "has EXIF", false, bytes.Contains(test.Owner.Get(t, url).Body, []byte("Exif")))
}

func TestRefusedScreenshotIsNamedAndLeavesNothingStored(t *testing.T) {
	t.Parallel()
	valid := encodeScreenshot(t, 400, 800)
	for _, refusal := range []struct {
		name   string
		images [][]byte
		status int
		field  contract.FieldError
	}{
		{"fourth image", [][]byte{valid, valid, valid, valid}, 400, contract.FieldError{Field: "images[3]", Code: "too_many"}},
		{"text file", [][]byte{valid, []byte("notes")}, 400, contract.FieldError{Field: "images[1]", Code: "image_unsupported_type"}},
		{"truncated file", [][]byte{valid, valid[:len(valid)/2]}, 400, contract.FieldError{Field: "images[1]", Code: "image_corrupt"}},
		{"too many pixels", [][]byte{encodeScreenshot(t, 4001, 4000)}, 400, contract.FieldError{Field: "images[0]", Code: "image_too_many_pixels"}},
		{
			"oversized file",
			[][]byte{valid, slices.Concat(valid, make([]byte, imagestore.MaxFileBytes))},
			413,
			contract.FieldError{Field: "images[1]", Code: "image_too_large"},
		},
	} {
		t.Run(refusal.name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			test := server.CreateActiveTest(t)
			codeByStatus := map[int]string{400: "invalid_request", 413: "too_large"}

			problem := test.SendReport(t, nil, refusal.images...).ExpectProblem(t, refusal.status, codeByStatus[refusal.status])

			apitest.ExpectEqual(t, "errors", &[]contract.FieldError{refusal.field}, problem.Errors)
			apitest.ExpectEqual(t, "stored files", 0, countStoredImages(t, server))
			apitest.ExpectEqual(t, "reports", 0, len(test.ListAppReports(t, "").Items))
		})
	}
}

func TestRefusedReportLeavesNoScreenshot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	screenshot := encodeScreenshot(t, 40, 80)

	test.SendReport(t, apitest.ReportFields{"title": ""}, screenshot).ExpectFieldError(t, "title", "required")
	test.SendReport(t, apitest.ReportFields{"assignmentId": uuid.NewString()}, screenshot).ExpectProblem(t, http.StatusNotFound, "not_found")

	apitest.ExpectEqual(t, "stored files", 0, countStoredImages(t, server))
}

func TestThirdMemberGetsNotFoundForAReportItsImagesAndItsThread(t *testing.T) {
	t.Parallel()
	tests := apitest.NewServer(t).CreateAppWithActiveTesters(t, 2)
	test, otherTester := tests[0], tests[1].Tester
	report := test.FileReport(t, nil, encodeScreenshot(t, 40, 80))
	reportPath, threadPath := apitest.GetReportPath(report.ID), apitest.GetThreadPath(test.ID)

	for _, response := range []*apitest.Response{
		otherTester.Get(t, reportPath),
		otherTester.Get(t, report.Images[0].URL),
		otherTester.Get(t, report.Images[0].ThumbnailURL),
		otherTester.Get(t, apitest.GetAppPath(test.App.ID)+"/bugs"),
		otherTester.Post(t, reportPath+"/read", nil),
		otherTester.SendReportStatus(t, report.ID, contract.BugReportStatusOpen),
		otherTester.Get(t, threadPath),
		otherTester.Post(t, threadPath, contract.MessageSubmission{ID: uuid.New(), Text: "Hello"}),
		otherTester.Post(t, threadPath+"/read", contract.MessageReadReceipt{LastMessageID: uuid.New()}),
	} {
		response.ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestScreenshotNeedsAToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := server.CreateActiveTest(t).FileReport(t, nil, encodeScreenshot(t, 40, 80))

	server.Anonymous().Get(t, report.ImageUrls[0]).ExpectProblem(t, http.StatusUnauthorized, "unauthenticated")
}

func TestModeratorLoadsTheScreenshotOfAReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := server.CreateActiveTest(t).FileReport(t, nil, encodeScreenshot(t, 40, 80))
	moderator := server.SignUpModerator(t, "Mo")

	moderator.Get(t, report.ImageUrls[0]).ExpectSuccess(t)
}

func TestModeratorCannotChangeTheStatusOfAReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := server.CreateActiveTest(t).FileReport(t, nil, encodeScreenshot(t, 40, 80))
	moderator := server.SignUpModerator(t, "Mo")

	apitest.ExpectEqual(t, "allowedStatuses", []contract.BugReportStatus{}, moderator.GetReport(t, report.ID).AllowedStatuses)
	moderator.SendReportStatus(t, report.ID, contract.BugReportStatusClosed).ExpectProblem(t, http.StatusNotFound, "not_found")
}
