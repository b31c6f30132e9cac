package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"

	"dozen/server/internal/httpapi/webpage"
)

// registerPages adds the public HTML pages, which are not part of the contract.
func (h *handler) registerPages(router chi.Router) {
	router.Get(webpage.AssetRoute, webpage.ServeAsset)
	router.Get(invitePageRoute, h.serveInvitePage)
	router.Get(assetLinksPath, h.serveAssetLinks)
	router.Get("/terms", h.serveLegalPage("terms"))
	router.Get("/privacy", h.serveLegalPage("privacy"))
	h.registerDeletionPages(router)
}

func (h *handler) serveLegalPage(name string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		writePage(w, r, http.StatusOK, name, struct{ SupportEmail string }{h.settings.SupportEmail})
	}
}

// writePage answers with the page webpage/templates/<name>.html.
func writePage(w http.ResponseWriter, r *http.Request, status int, name string, data any) {
	if err := webpage.Render(w, status, name, data); err != nil {
		WriteError(w, r, err)
	}
}
