package textinput

import (
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The zone database must not depend on the host.

	"dozen/server/internal/apperror"
)

// zoneNamePattern excludes the other names that time.LoadLocation accepts, such
// as "", "localtime", "posix/UTC" and "Europe//Paris".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// locationsByName caches valid zones, because time.LoadLocation reads and
// parses a file on every call. The zone database bounds its size.
var locationsByName sync.Map

// ParseTimeZone returns the IANA time zone called name, or a field error.
func ParseTimeZone(field, name string) (*time.Location, error) {
	cached, _ := locationsByName.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return location, nil
	}
	if !zoneNamePattern.MatchString(name) || name == "Local" {
		return nil, apperror.InvalidField(field, apperror.FieldInvalid)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, apperror.InvalidField(field, apperror.FieldInvalid)
	}
	locationsByName.Store(name, location)
	return location, nil
}
