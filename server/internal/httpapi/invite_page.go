package httpapi

import (
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/go-chi/chi/v5"

	"dozen/server/internal/apperror"
	"dozen/server/internal/exchange"
	"dozen/server/internal/textinput"
)

const (
	invitePageRoute = invitePathPrefix + "{token}"
	// appInviteURLPrefix opens the installed app also when Android has not verified the App Link.
	appInviteURLPrefix = "dozen://invite/"
)

// invitePage is the data of webpage/templates/invite.html.
type invitePage struct {
	exchange.InvitePreview

	Token   string
	Initial string
	// IconURL is absolute, as link previews require. IconPath is for the page itself.
	IconURL  string
	IconPath string
	PlayURL  string
	// AppURL is typed, because html/template otherwise refuses its scheme.
	AppURL template.URL
}

// serveInvitePage is what an invite link shows on a phone without Dozen.
func (h *handler) serveInvitePage(w http.ResponseWriter, r *http.Request) {
	token := chi.URLParam(r, "token")
	if textinput.CheckCharacters("token", token) != nil {
		writeInvalidInvitePage(w, r)
		return
	}
	preview, err := h.Exchange.GetInvitePreview(r.Context(), token)
	if apperror.HasCode(err, apperror.CodeNotFound) {
		writeInvalidInvitePage(w, r)
		return
	}
	if err != nil {
		WriteError(w, r, err)
		return
	}
	iconPath := getValueOrZero(getIconURL(preview.App.IconKey))
	writePage(w, r, http.StatusOK, "invite", invitePage{
		InvitePreview: preview,
		Token:         token,
		Initial:       strings.ToUpper(string([]rune(preview.App.Name)[0])),
		IconURL:       h.settings.PublicURL + iconPath,
		IconPath:      iconPath,
		PlayURL:       exchange.GetStoreURL(h.settings.AndroidPackageName) + "&referrer=" + url.QueryEscape(token),
		AppURL:        template.URL(appInviteURLPrefix + token), //nolint:gosec // token equals a stored, generated one.
	})
}

func writeInvalidInvitePage(w http.ResponseWriter, r *http.Request) {
	writePage(w, r, http.StatusNotFound, "invite_invalid", nil)
}
