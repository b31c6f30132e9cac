// Package config reads and validates the server's settings from environment
// variables. docs/deployment.md describes each of them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength    = 32
	googleGroupsDomain = "@googlegroups.com"
	googleGroupsURL    = "https://groups.google.com/g/"
)

var fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)

// Settings are the values that the services and the router use.
type Settings struct {
	// PublicURL is the origin of invite links and image URLs, without a trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	// TokenSecret signs tokens. Changing it signs every member out.
	TokenSecret string `env:"TOKEN_SECRET,notEmpty"`
	// HashSecret keys the stored hashes, so it must never change.
	HashSecret     string         `env:"HASH_SECRET,notEmpty"`
	GroupAddress   string         `env:"TESTER_GROUP_ADDRESS,notEmpty"`
	GroupURL       string         `env:"TESTER_GROUP_URL"`
	SupportEmail   string         `env:"SUPPORT_EMAIL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// AndroidPackageName is the package id of Dozen itself on Google Play.
	AndroidPackageName string `env:"ANDROID_PACKAGE_NAME" envDefault:"app.dozen.android"`
	// AndroidCertificateFingerprints identify the signing certificates of the builds that may open invite links.
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// Database is all that the commands other than serve need.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP configures the mail server.
type SMTP struct {
	Host       string `env:"SMTP_HOST,notEmpty"`
	Port       int    `env:"SMTP_PORT"          envDefault:"587"`
	Username   string `env:"SMTP_USERNAME"`
	Password   string `env:"SMTP_PASSWORD"`
	From       string `env:"SMTP_FROM,notEmpty"`
	Encryption string `env:"SMTP_ENCRYPTION"    envDefault:"starttls"`
}

// S3 configures the image bucket. An empty Bucket selects the filesystem.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION"            envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// Config is the configuration of the production server.
type Config struct {
	Settings Settings
	Database Database
	SMTP     SMTP
	S3       S3

	HTTPAddress    string     `env:"HTTP_ADDRESS"    envDefault:":8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS"`
	LogLevel       slog.Level `env:"LOG_LEVEL"       envDefault:"info"`
	ImageDirectory string     `env:"IMAGE_DIRECTORY" envDefault:"data/images"`
	// GoogleClientIDs are the accepted audiences. Without one, Google sign-in is off.
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
	// PlayCredentialsFile is the path of a service account's JSON key. Without it, purchases are off.
	PlayCredentialsFile string `env:"PLAY_CREDENTIALS_FILE"`
}

// Load reads the production configuration from environment, a list of
// "NAME=value" strings. Its error names every missing or invalid variable.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	settings := &config.Settings
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	if groupName, ok := strings.CutSuffix(settings.GroupAddress, googleGroupsDomain); ok && settings.GroupURL == "" {
		settings.GroupURL = googleGroupsURL + groupName
	}
	return config, errors.Join(
		checkURL("PUBLIC_URL", settings.PublicURL),
		checkSecret("TOKEN_SECRET", settings.TokenSecret),
		checkSecret("HASH_SECRET", settings.HashSecret),
		checkAddress("TESTER_GROUP_ADDRESS", settings.GroupAddress),
		checkURL("TESTER_GROUP_URL", settings.GroupURL),
		checkAddress("SUPPORT_EMAIL", settings.SupportEmail),
		checkS3(config.S3),
		checkFingerprints(settings.AndroidCertificateFingerprints),
	)
}

// LoadDatabase reads only the database settings from environment.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}

func checkSecret(name, value string) error {
	if len(value) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters", name, minSecretLength)
	}
	return nil
}

func checkURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return fmt.Errorf("%s must be an http or https URL, but is %q", name, value)
	}
	return nil
}

func checkAddress(name, value string) error {
	if parsed, err := mail.ParseAddress(value); err != nil || parsed.Address != value {
		return fmt.Errorf("%s must be an email address, but is %q", name, value)
	}
	return nil
}

func checkFingerprints(fingerprints []string) error {
	for _, fingerprint := range fingerprints {
		if !fingerprintPattern.MatchString(fingerprint) {
			return fmt.Errorf(
				"ANDROID_CERTIFICATE_FINGERPRINTS must list SHA-256 values as 32 uppercase hex pairs with colons, but has %q", fingerprint)
		}
	}
	return nil
}

func checkS3(s3 S3) error {
	if s3.Bucket != "" && (s3.AccessKeyID == "" || s3.SecretAccessKey == "") {
		return errors.New("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	return nil
}
