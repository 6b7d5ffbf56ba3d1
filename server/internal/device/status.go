package device

import (
	"cmp"
	"slices"
	"time"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

// problemsByUrgency lists every kind of problem, most urgent first.
var problemsByUrgency = []api.ProblemKind{
	api.ProblemKindSmoke, api.ProblemKindCo, api.ProblemKindLeak, api.ProblemKindFreeze,
	api.ProblemKindAwaitingClear, api.ProblemKindCoElevated, api.ProblemKindFault, api.ProblemKindTestFailed,
	api.ProblemKindTestNotConfirmed, api.ProblemKindEndOfLife, api.ProblemKindOffline, api.ProblemKindPowerLost,
	api.ProblemKindLowBattery, api.ProblemKindIaqPoor, api.ProblemKindReplaceSoon, api.ProblemKindNoWorkingAlarm,
}

// disablingProblems are those with which a device cannot be relied on to report a hazard.
var disablingProblems = []api.ProblemKind{
	api.ProblemKindFault, api.ProblemKindTestFailed, api.ProblemKindEndOfLife, api.ProblemKindOffline,
}

var testProblems = map[api.TestResult]api.ProblemKind{
	api.TestResultFailed:       api.ProblemKindTestFailed,
	api.TestResultNotConfirmed: api.ProblemKindTestNotConfirmed,
}

func (f *Facts) listProblems(now time.Time) []api.Problem {
	problems := []api.Problem{}
	for _, event := range f.Events {
		if event.ClosedAt == nil && api.ProblemKind(event.Type).Valid() {
			problems = append(problems, newEventProblem(event))
		}
	}

	addProblem := func(kind api.ProblemKind, since *time.Time) {
		problems = append(problems, api.Problem{Kind: kind, DeviceID: &f.ID, Since: since})
	}
	if f.IsCoElevated() && f.FindEvent(api.EventTypeCoElevated) == nil && f.FindEvent(api.EventTypeCo) == nil {
		addProblem(api.ProblemKindCoElevated, &f.CoStreak.StartedAt)
	}
	if f.LastTestResult != nil && *f.LastTestResult != api.TestResultPassed {
		addProblem(testProblems[*f.LastTestResult], f.LastTestAt)
	}
	if f.IsEndOfLife(now) {
		addProblem(api.ProblemKindEndOfLife, f.ReplaceBy)
	} else if f.IsEndOfLife(GetReplacementHorizon(now)) {
		addProblem(api.ProblemKindReplaceSoon, nil)
	}
	sortProblems(problems)
	return problems
}

func newEventProblem(event *Event) api.Problem {
	problem := api.Problem{
		Kind: api.ProblemKind(event.Type), DeviceID: &event.DeviceID, EventID: &event.ID, Since: &event.StartedAt,
	}
	if event.IsHazard() {
		problem.Hazard = new(api.Hazard(event.Type))
	}
	if event.EndedAt != nil {
		problem.Kind = api.ProblemKindAwaitingClear
	}
	return problem
}

func sortProblems(problems []api.Problem) {
	slices.SortStableFunc(problems, func(a, b api.Problem) int {
		return cmp.Compare(slices.Index(problemsByUrgency, a.Kind), slices.Index(problemsByUrgency, b.Kind))
	})
}

func getLevel(sortedProblems []api.Problem) api.StatusLevel {
	switch {
	case len(sortedProblems) == 0:
		return api.StatusLevelGood
	case api.Hazard(sortedProblems[0].Kind).Valid():
		return api.StatusLevelAlarm
	default:
		return api.StatusLevelWarning
	}
}

// deriveHomeStatus combines the devices of a home into one status.
func deriveHomeStatus(devices []api.Device, now time.Time) api.HomeStatus {
	status := api.HomeStatus{Level: api.StatusLevelInactive, Problems: []api.Problem{}}
	if len(devices) == 0 {
		return status
	}
	for _, device := range devices {
		status.Problems = append(status.Problems, device.Problems...)
		if isWorkingAlarm(device) {
			status.WorkingDeviceCount++
		}
	}
	if status.WorkingDeviceCount == 0 {
		status.Problems = append(status.Problems, api.Problem{Kind: api.ProblemKindNoWorkingAlarm})
	}
	sortProblems(status.Problems)
	status.Level = getLevel(status.Problems)

	monitors := slices.DeleteFunc(slices.Clone(devices), func(device api.Device) bool {
		return !device.Capabilities.MonitorsAir || device.Level == api.StatusLevelInactive
	})
	if len(monitors) > 0 {
		worst := slices.MaxFunc(monitors, func(a, b api.Device) int {
			return compareAir(a.LatestReading, b.LatestReading, now)
		})
		status.WorstAirDeviceID = &worst.ID
	}
	return status
}

func isWorkingAlarm(device api.Device) bool {
	isDisabled := slices.ContainsFunc(device.Problems, func(problem api.Problem) bool {
		return slices.Contains(disablingProblems, problem.Kind)
	})
	return len(device.Capabilities.Hazards) > 0 && device.Level != api.StatusLevelInactive && !isDisabled
}

// compareAir returns a positive number if the air of a is worse than that of b. A device without a
// current reading is never the worse one.
func compareAir(a, b *api.Reading, now time.Time) int {
	isCurrent := func(reading *api.Reading) bool {
		return reading != nil && reading.AirBand != nil && !now.After(reading.StaleAt)
	}
	switch {
	case !isCurrent(a):
		return -1
	case !isCurrent(b):
		return 1
	default:
		return airquality.CompareBands(*a.AirBand, *b.AirBand)
	}
}
