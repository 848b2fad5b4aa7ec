package importer

import (
	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// eventKey identifies an event apart from its start time. A site has no date.
type eventKey struct {
	venueID   uuid.UUID
	title     string
	startDate model.Date
}

// eventIndex finds stored and planned events by id and by eventKey.
type eventIndex struct {
	byID         map[uuid.UUID]*model.Event
	byExternalID map[string][]*model.Event // Files from different sources can reuse an id.
	byKey        map[eventKey][]*model.Event
}

func newEventIndex(events []*model.Event) *eventIndex {
	index := &eventIndex{
		byID:         make(map[uuid.UUID]*model.Event, len(events)),
		byExternalID: map[string][]*model.Event{},
		byKey:        make(map[eventKey][]*model.Event, len(events)),
	}
	for _, event := range events {
		index.addEvent(event)
	}
	return index
}

func getEventKey(event *model.Event) eventKey {
	key := eventKey{venueID: event.VenueID, title: toNameKey(event.Title)}
	if event.Kind != model.KindSite {
		key.startDate = event.StartDate
	}
	return key
}

func (index *eventIndex) addEvent(event *model.Event) {
	index.byID[event.ID] = event
	if event.ExternalID != "" {
		index.byExternalID[event.ExternalID] = append(index.byExternalID[event.ExternalID], event)
	}
	key := getEventKey(event)
	index.byKey[key] = append(index.byKey[key], event)
}

// replaceEvent overwrites an indexed event and moves it to its new keys.
func (index *eventIndex) replaceEvent(event *model.Event, replacement model.Event) {
	key := getEventKey(event)
	index.byKey[key] = excludeRecord(index.byKey[key], event)
	index.byExternalID[event.ExternalID] = excludeRecord(index.byExternalID[event.ExternalID], event)
	*event = replacement
	index.addEvent(event)
}

func hasEqualStartTime(a, b *model.Event) bool {
	if a.StartTime == nil || b.StartTime == nil {
		return a.StartTime == b.StartTime
	}
	return *a.StartTime == *b.StartTime
}
