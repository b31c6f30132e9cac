package clocktest_test

import (
	"slices"
	"testing"
	"time"

	"dozen/server/internal/clock/clocktest"
)

func TestAdvanceInStepsMovesAtMostAnHourPerStep(t *testing.T) {
	for duration, expected := range map[time.Duration][]time.Duration{
		0:                 {0},
		time.Hour:         {time.Hour},
		150 * time.Minute: {time.Hour, 2 * time.Hour, 150 * time.Minute},
	} {
		frozen := clocktest.NewFrozen(time.Time{})
		var actual []time.Duration

		err := frozen.AdvanceInSteps(duration, func() error {
			actual = append(actual, frozen.Offset())
			return nil
		})

		if err != nil || !slices.Equal(actual, expected) {
			t.Errorf("offsets for %v: expected %v, actual %v, error %v", duration, expected, actual, err)
		}
	}
}
