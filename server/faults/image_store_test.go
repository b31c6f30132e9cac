//go:build faults

package faults

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"net/url"
	"os"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/apperror"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/imagestore/imagestoretest"
)

// startInstanceWithS3 returns the proxy between the instance and its S3 server.
func startInstanceWithS3(t *testing.T, fixtures *apitest.Server) *outageProxy {
	t.Helper()
	server := imagestoretest.StartS3Server(t)
	proxy := startOutageProxy(t, server.Listener.Addr().String())
	startInstance(t, fixtures,
		"S3_ENDPOINT=http://"+proxy.address, "S3_BUCKET="+imagestoretest.Bucket,
		"S3_ACCESS_KEY_ID=test", "S3_SECRET_ACCESS_KEY=test")
	return proxy
}

func encodeScreenshot(t *testing.T) []byte {
	t.Helper()
	const sideLength = 64
	var content bytes.Buffer
	if err := png.Encode(&content, image.NewGray(image.Rect(0, 0, sideLength, sideLength))); err != nil {
		t.Fatal(err)
	}
	return content.Bytes()
}

func getScreenshot(t *testing.T, test apitest.AppTest, report contract.BugReport) *apitest.Response {
	t.Helper()
	imageURL, err := url.Parse(report.ImageUrls[0])
	if err != nil {
		t.Fatal(err)
	}
	return test.Owner.Get(t, imageURL.RequestURI())
}

// expectReportIsStoredAfterOutage sends one report during the outage, and again after endOutage.
func expectReportIsStoredAfterOutage(t *testing.T, test apitest.AppTest, endOutage func()) {
	t.Helper()
	fields, screenshot := apitest.ReportFields{"id": uuid.NewString()}, encodeScreenshot(t)
	test.SendReport(t, fields, screenshot).ExpectProblem(t, http.StatusServiceUnavailable, apperror.CodeUnavailable)
	apitest.ExpectEqual(t, "report count during the outage", 0, len(test.ListAppReports(t, "").Items))

	endOutage()

	getScreenshot(t, test, test.FileReport(t, fields, screenshot)).ExpectSuccess(t)
	apitest.ExpectEqual(t, "report count after the outage", 1, len(test.ListAppReports(t, "").Items))
}

func TestUploadAnswers503UntilS3Recovers(t *testing.T) {
	t.Parallel()
	for _, state := range outageStates {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			fixtures := newFixtures(t)
			test := fixtures.CreateActiveTest(t)
			proxy := startInstanceWithS3(t, fixtures)

			proxy.setState(t, state)

			expectReportIsStoredAfterOutage(t, test, func() { proxy.setState(t, linkUp) })
		})
	}
}

func TestUploadAnswers503UntilTheImageDirectoryReturns(t *testing.T) {
	t.Parallel()
	fixtures := newFixtures(t)
	test := fixtures.CreateActiveTest(t)
	startInstance(t, fixtures, "IMAGE_DIRECTORY="+fixtures.ImageDirectory)

	if err := os.Remove(fixtures.ImageDirectory); err != nil {
		t.Fatal(err)
	}

	expectReportIsStoredAfterOutage(t, test, func() {
		if err := os.Mkdir(fixtures.ImageDirectory, 0o700); err != nil {
			t.Fatal(err)
		}
	})
}

func TestDownloadAnswers503UntilS3Recovers(t *testing.T) {
	t.Parallel()
	for _, state := range outageStates {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			fixtures := newFixtures(t)
			test := fixtures.CreateActiveTest(t)
			proxy := startInstanceWithS3(t, fixtures)
			report := test.FileReport(t, nil, encodeScreenshot(t))

			proxy.setState(t, state)
			getScreenshot(t, test, report).ExpectProblem(t, http.StatusServiceUnavailable, apperror.CodeUnavailable)

			proxy.setState(t, linkUp)
			getScreenshot(t, test, report).ExpectSuccess(t)
		})
	}
}
