package config_test

import (
	"slices"
	"strings"
	"testing"

	"dozen/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://dozen@db.example/dozen",
	"PUBLIC_URL=https://dozen.example/",
	"TOKEN_SECRET=" + strings.Repeat("t", 32),
	"HASH_SECRET=" + strings.Repeat("h", 32),
	"TESTER_GROUP_ADDRESS=dozen-testers@googlegroups.com",
	"SUPPORT_EMAIL=support@dozen.example",
	"SMTP_HOST=mail.example",
	"SMTP_FROM=Dozen <codes@dozen.example>",
}

func loadWithOverrides(overrides ...string) (config.Config, error) {
	return config.Load(slices.Concat(requiredVariables, overrides))
}

func TestLoadTrimsTheTrailingSlashOfPublicURL(t *testing.T) {
	loaded, err := loadWithOverrides()
	if err != nil {
		t.Fatal(err)
	}

	if expected, actual := "https://dozen.example", loaded.Settings.PublicURL; actual != expected {
		t.Errorf("PublicURL: expected %q, actual %q", expected, actual)
	}
}

func TestLoadDerivesGroupURLFromTheAddress(t *testing.T) {
	loaded, err := loadWithOverrides()
	if err != nil {
		t.Fatal(err)
	}

	if expected, actual := "https://groups.google.com/g/dozen-testers", loaded.Settings.GroupURL; actual != expected {
		t.Errorf("GroupURL: expected %q, actual %q", expected, actual)
	}
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{"UNRELATED=1"})

	for _, variable := range requiredVariables {
		if name, _, _ := strings.Cut(variable, "="); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("expected an error that names %s, actual %v", name, err)
		}
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for override, expectedText := range map[string]string{
		"TOKEN_SECRET=short":                       "TOKEN_SECRET",
		"HASH_SECRET=short":                        "HASH_SECRET",
		"PUBLIC_URL=dozen.example":                 "PUBLIC_URL",
		"SUPPORT_EMAIL=support":                    "SUPPORT_EMAIL",
		"TESTER_GROUP_ADDRESS=testers@own.example": "TESTER_GROUP_URL",
		"S3_BUCKET=images":                         "S3_ACCESS_KEY_ID",
		"ANDROID_CERTIFICATE_FINGERPRINTS=14:6D":   "ANDROID_CERTIFICATE_FINGERPRINTS",
		"TRUSTED_PROXIES=192.0.2.1":                "TrustedProxies",
	} {
		if _, err := loadWithOverrides(override); err == nil || !strings.Contains(err.Error(), expectedText) {
			t.Errorf("%s: expected an error that names %s, actual %v", override, expectedText, err)
		}
	}
}
