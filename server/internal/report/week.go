package report

import "time"

const (
	daysPerWeek = 7
	day         = 24 * time.Hour
	// publicationHour is the local hour on Monday from which last week is reported, so that the push
	// does not arrive at night.
	publicationHour = 8
)

// week is Monday to Sunday in the time zone of a home. Calendar dates are times at midnight UTC, so
// arithmetic on them is not affected by clock changes.
type week struct {
	startDate time.Time
	location  *time.Location
}

// getDayIndex returns the local day of at, from 0 for Monday, and whether it is in the week.
func (w week) getDayIndex(at time.Time) (dayIndex int, isInWeek bool) {
	dayIndex = int(getDate(at.In(w.location)).Sub(w.startDate) / day)
	return dayIndex, dayIndex >= 0 && dayIndex < daysPerWeek
}

func getDate(localTime time.Time) time.Time {
	return time.Date(localTime.Year(), localTime.Month(), localTime.Day(), 0, 0, 0, 0, time.UTC)
}

func getWeekStart(localTime time.Time) time.Time {
	daysSinceMonday := (int(localTime.Weekday()) + daysPerWeek - int(time.Monday)) % daysPerWeek
	return getDate(localTime).AddDate(0, 0, -daysSinceMonday)
}

// getDueWeekStart returns the start of the latest week that can be reported at localNow.
func getDueWeekStart(localNow time.Time) time.Time {
	if localNow.Weekday() == time.Monday && localNow.Hour() < publicationHour {
		return addWeeks(getWeekStart(localNow), -2)
	}
	return addWeeks(getWeekStart(localNow), -1)
}

func addWeeks(date time.Time, weekCount int) time.Time {
	return date.AddDate(0, 0, weekCount*daysPerWeek)
}

// getEnd returns the local midnight that ends the week.
func (w week) getEnd() time.Time {
	date := addWeeks(w.startDate, 1)
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, w.location)
}
