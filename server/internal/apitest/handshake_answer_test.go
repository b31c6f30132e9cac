package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func TestAcceptCreatesTwoPendingAssignments(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)

	for tester, owner := range map[*apitest.Partner]*apitest.Partner{mara: jonas, jonas: mara} {
		assignment := apitest.Decode[contract.Assignment](t, tester.Get(t, "/assignments/"+tester.AssignmentID.String()))
		apitest.ExpectEqual(t, "appId", owner.App.ID, assignment.AppID)
		apitest.ExpectEqual(t, "state", contract.AssignmentStatePendingOptin, assignment.State)
	}
}
