package exchange

import "time"

// A calendar day is represented as its date at midnight UTC, which is how a
// PostgreSQL date is read.

// getCalendarDay returns the date of instant in location.
func getCalendarDay(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getDayStart returns the first instant of day in location.
func getDayStart(day time.Time, location *time.Location) time.Time {
	start := time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, location)
	// Where daylight saving skips midnight, time.Date can return the hour before the transition.
	if getCalendarDay(start, location).Before(day) {
		_, start = start.ZoneBounds()
	}
	return start.UTC()
}

func addDays(day time.Time, dayCount int) time.Time { return day.AddDate(0, 0, dayCount) }

func countDaysBetween(firstDay, lastDay time.Time) int {
	return int(lastDay.Sub(firstDay) / dayDuration)
}

func getLaterTime(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}

func getEarlierTime(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}
