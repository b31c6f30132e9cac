package main

import (
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/exchange"
)

// The members' behaviour.
const (
	reliableShare   = 0.75
	unreliableShare = 0.15

	reliableMissProbability   = 0.05
	unreliableMissProbability = 0.25

	handshakeAcceptProbability = 0.8
	offerAcceptProbability     = 0.3
)

type memberGroup int

const (
	groupReliable memberGroup = iota
	groupUnreliable
	// groupQuitting is reliable until quitDay, and then stops without notice.
	groupQuitting
)

// member is one simulated developer with one app. Days count from the start of the run.
type member struct {
	index      int
	group      memberGroup
	arrivalDay int
	quitDay    int
	// schedule decides the visits and answers decides the answers. They are
	// separate so that every scenario with the same seed has the same visits.
	schedule, answers *rand.Rand

	phone        exchange.Phone
	token        string
	appID        uuid.UUID
	registeredAt time.Time
	// eligibleAt is nil until the app's eligibleAt has passed.
	eligibleAt *time.Time
	// isFinished is true once the member's app is eligible and they have no open assignment.
	isFinished bool
}

func newMember(random *rand.Rand, index, arrivalDay int) *member {
	member := &member{
		index: index, arrivalDay: arrivalDay,
		schedule: newRandom(random.Uint64()), answers: newRandom(random.Uint64()),
	}
	switch draw := random.Float64(); {
	case draw < reliableShare:
		member.group = groupReliable
	case draw < reliableShare+unreliableShare:
		member.group = groupUnreliable
	default:
		member.group, member.quitDay = groupQuitting, arrivalDay+1+random.IntN(exchange.TestDayCount)
	}
	return member
}

func newRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, 0)) //nolint:gosec // A run must be repeatable.
}

// drawVisitHour returns the hour at which the member opens Dozen on day, and false if they do not.
func (m *member) drawVisitHour(day int) (int, bool) {
	missProbability := reliableMissProbability
	if m.group == groupUnreliable {
		missProbability = unreliableMissProbability
	}
	hour, isMissed := m.schedule.IntN(hoursPerDay), m.schedule.Float64() < missProbability
	hasQuit := m.group == groupQuitting && day >= m.quitDay
	return hour, day == m.arrivalDay || !isMissed && !hasQuit && !m.isFinished
}

func (m *member) drawAnswer(acceptProbability float64) bool {
	return m.answers.Float64() < acceptProbability
}
