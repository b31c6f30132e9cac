package httpapi

import (
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

// iconPathPrefix is followed by an icon's key in the image store.
const iconPathPrefix = "/icons/"

func newAppSummary(app db.App) contract.AppSummary {
	return convertAppSummary(db.AppSummary{
		ID: app.ID, Name: app.Name, PackageID: app.PackageID, IconKey: app.IconKey, Status: app.Status, Price: app.Price,
	})
}

func convertAppSummary(app db.AppSummary) contract.AppSummary {
	return contract.AppSummary{
		ID:        app.ID,
		Name:      app.Name,
		PackageID: app.PackageID,
		IconURL:   getIconURL(app.IconKey),
		Status:    contract.AppStatus(app.Status),
		Price:     app.Price,
	}
}

func newMemberSummary(member db.MemberSummary) contract.MemberSummary {
	return contract.MemberSummary{
		ID:                 member.ID,
		DisplayName:        member.DisplayName,
		Rank:               int(member.Rank),
		CompletedTestCount: int(member.CompletedTestCount),
		EndedTestCount:     int(member.EndedTestCount),
	}
}

// getIconURL returns nil for an app without an icon.
func getIconURL(iconKey *string) *string {
	if iconKey == nil {
		return nil
	}
	return new(iconPathPrefix + *iconKey)
}
