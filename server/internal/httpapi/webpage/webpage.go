// Package webpage renders the server's public HTML pages. A page is a file in
// templates/ that defines "title" and "content", which layout.html surrounds.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"
	"strings"
)

// AssetRoute is the chi pattern of the stylesheet, the fonts and the logo.
const AssetRoute = "/assets/{name}"

const (
	// contentSecurityPolicy allows no script, no inline style and no other origin.
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
	assetCacheControl = "public, max-age=3600"
	layoutFile        = "layout.html"
)

var (
	//go:embed layout.html templates
	templateFiles embed.FS
	//go:embed assets
	assetFiles embed.FS

	templatesByName = mustParseTemplates()
)

// Render writes templates/<name>.html with data, which html/template escapes.
// It writes nothing if it returns an error.
func Render(w http.ResponseWriter, status int, name string, data any) error {
	page, ok := templatesByName[name]
	if !ok {
		return fmt.Errorf("no page template is named %q", name)
	}
	var document bytes.Buffer
	if err := page.Execute(&document, data); err != nil {
		return fmt.Errorf("render page %q: %w", name, err)
	}
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	// The URL of a page can hold an invite token.
	header.Set("Referrer-Policy", "no-referrer")
	w.WriteHeader(status)
	_, _ = document.WriteTo(w) // A failure means that the client has disconnected.
	return nil
}

// ServeAsset is the handler of AssetRoute.
func ServeAsset(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", assetCacheControl)
	http.FileServerFS(assetFiles).ServeHTTP(w, r)
}

func mustParseTemplates() map[string]*template.Template {
	files, err := fs.Glob(templateFiles, "templates/*.html")
	if err != nil {
		panic(err)
	}
	templates := map[string]*template.Template{}
	for _, file := range files {
		name := strings.TrimSuffix(path.Base(file), ".html")
		templates[name] = template.Must(template.ParseFS(templateFiles, layoutFile, file))
	}
	return templates
}
