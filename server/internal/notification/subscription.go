package notification

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// Subscription collects the topics of one member for one reader. Repeats of an untaken topic are merged,
// so adding a topic never blocks and a slow reader uses bounded memory.
type Subscription struct {
	memberID uuid.UUID
	ready    chan struct{}

	mutex  sync.Mutex
	topics []Topic
}

// Ready receives a value after a topic was added.
func (s *Subscription) Ready() <-chan struct{} {
	return s.ready
}

// TakeTopics returns the topics added since the last call, in order of arrival. The result can be empty.
func (s *Subscription) TakeTopics() []Topic {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	topics := s.topics
	s.topics = nil
	return topics
}

func (s *Subscription) addTopic(topic Topic) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !slices.Contains(s.topics, topic) {
		s.topics = append(s.topics, topic)
	}
	select {
	case s.ready <- struct{}{}:
	default:
	}
}
