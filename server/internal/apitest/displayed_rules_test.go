package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func TestCatalogNamesTheCreditRates(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	catalog := apitest.Decode[contract.CreditCatalog](t, test.Tester.Get(t, "/credits/packs"))

	apitest.ExpectEqual(t, "sessionCredits", new(1), catalog.SessionCredits)
	apitest.ExpectEqual(t, "completionCredits", new(5), catalog.CompletionCredits)
}

func TestOverviewNamesTheTargetTesterCount(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	overviews := apitest.Decode[contract.AppOverviewPage](t, test.Owner.Get(t, "/me/apps")).Items

	apitest.ExpectEqual(t, "targetTesterCount", new(16), overviews[0].TargetTesterCount)
}

func TestAssignmentNamesTheEndOfItsExtraDaysAfter14Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	joinedAt := server.Now()
	server.OpenAppsEverySecondDay(t, 12, test)
	apitest.ExpectEqual(t, "extraDaysEndAt on day 13", nil, test.GetAssignment(t).ExtraDaysEndAt)

	server.OpenAppsEverySecondDay(t, 2, test)

	apitest.ExpectEqual(t, "extraDaysEndAt on day 15", new(joinedAt.Add(21*apitest.Day)), test.GetAssignment(t).ExtraDaysEndAt)
}
