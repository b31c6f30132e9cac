package imagestore

import (
	"crypto/rand"
	"fmt"
	"regexp"
	"strings"
)

// A key is "<kind>-<random>.<extension>". The kind separates public icons from private screenshots.
const (
	iconKeyFormat       = "icon-%s.png"
	screenshotKeyFormat = "screenshot-%s.jpg"
	thumbnailKeyFormat  = "thumbnail-%s.jpg"
)

var keyPattern = regexp.MustCompile(`^(icon-[a-z2-7]{26,}\.png|(screenshot|thumbnail)-[a-z2-7]{26,}\.jpg)$`)

// generateKey returns a key with at least 128 random bits.
func generateKey(format string) string {
	return fmt.Sprintf(format, strings.ToLower(rand.Text()))
}

// IsIconKey reports whether key names an icon, the only kind of image that is public.
func IsIconKey(key string) bool {
	return isValidKey(key) && strings.HasPrefix(key, "icon-")
}

func isValidKey(key string) bool {
	return keyPattern.MatchString(key)
}

func validateKey(key string) error {
	if !isValidKey(key) {
		return fmt.Errorf("image key %q is malformed", key)
	}
	return nil
}

func getContentType(key string) string {
	if IsIconKey(key) {
		return "image/png"
	}
	return "image/jpeg"
}
