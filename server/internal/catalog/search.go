package catalog

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

const maxSearchResultCount = 20

// SearchResults holds the best matches first.
type SearchResults struct {
	Venues []*Venue
	Events []EventMatch
}

// EventMatch is an event that a query selects, or the next such occurrence of a series.
type EventMatch struct {
	Venue *Venue
	Event *Event
}

type scoredMatch struct {
	EventMatch // Without an Event for a venue's match.
	score      int
}

// Search finds venues by any of their names, and events that have not ended by title. It returns
// matches that need a typo only when there are no others.
func (snapshot *Snapshot) Search(text string, today model.Date) SearchResults {
	queryWords := model.SplitName(text)
	if len(queryWords) == 0 {
		return SearchResults{}
	}
	results := snapshot.searchWords(queryWords, today)
	if len(results.Venues)+len(results.Events) > 0 {
		return results
	}
	if remainingWords, hasArticle := dropMistypedArticle(queryWords); hasArticle {
		return snapshot.searchWords(remainingWords, today)
	}
	return results
}

// dropMistypedArticle removes a "the" that normalising missed, as in "teh globe" or "theglobe".
func dropMistypedArticle(words []string) ([]string, bool) {
	const article = "the"
	isArticle := func(word string) bool { return isWithinOneEdit(article, word, false) }
	if index := slices.IndexFunc(words, isArticle); index >= 0 && len(words) > 1 {
		return slices.Concat(words[:index], words[index+1:]), true
	}
	if suffix, hasArticle := strings.CutPrefix(words[0], article); hasArticle && len(suffix) >= len(article) {
		return append([]string{suffix}, words[1:]...), true
	}
	return nil, false
}

func (snapshot *Snapshot) searchWords(queryWords []string, today model.Date) SearchResults {
	matcher := newNameMatcher(queryWords, snapshot.words)
	venues, events := snapshot.rankVenues(matcher), snapshot.rankEvents(matcher, today)

	isTypoFree := func(match scoredMatch) bool { return match.score < typoCost }
	areTyposAllowed := !slices.ContainsFunc(venues, isTypoFree) && !slices.ContainsFunc(events, isTypoFree)
	var results SearchResults
	for _, match := range slices.Concat(venues, events) {
		switch {
		case !areTyposAllowed && !isTypoFree(match):
		case match.Event == nil:
			results.Venues = append(results.Venues, match.Venue)
		default:
			results.Events = append(results.Events, match.EventMatch)
		}
	}
	return results
}

func (snapshot *Snapshot) rankVenues(matcher *nameMatcher) []scoredMatch {
	matches := ranking[scoredMatch]{limit: maxSearchResultCount, compare: func(a, b scoredMatch) int {
		if order := cmp.Compare(a.score, b.score); order != 0 {
			return order
		}
		return compareByName(a.Venue, b.Venue)
	}}
	for venue := range snapshot.iterateVenues(nil) {
		bestScore := math.MaxInt
		for _, name := range venue.names {
			if score, isMatch := matcher.scoreName(name); isMatch {
				bestScore = min(bestScore, score)
			}
		}
		if bestScore != math.MaxInt {
			matches.add(scoredMatch{EventMatch{Venue: venue}, bestScore}, uuid.Nil)
		}
	}
	return matches.listItems()
}

func (snapshot *Snapshot) rankEvents(matcher *nameMatcher, today model.Date) []scoredMatch {
	matches := ranking[scoredMatch]{limit: maxSearchResultCount, compare: func(a, b scoredMatch) int {
		if order := cmp.Compare(a.score, b.score); order != 0 {
			return order
		}
		return compareByStart(a.Event, b.Event)
	}}
	for venue := range snapshot.iterateVenues(nil) {
		if !matcher.matchesWords(venue.titleWords) {
			continue
		}
		for index := range venue.events {
			event := &venue.events[index]
			if score, isMatch := matcher.scoreWords(venue.getTitleWords(event)); isMatch && !event.Dates.Last.Before(today) {
				matches.add(scoredMatch{EventMatch{Venue: venue, Event: event}, score}, event.seriesID)
			}
		}
	}
	return matches.listItems()
}

// ListLaterOccurrences returns the later events of the match's series at the same venue, in order.
func (match EventMatch) ListLaterOccurrences() []*Event {
	if match.Event.seriesID == uuid.Nil {
		return nil
	}
	var occurrences []*Event
	for index := range match.Venue.events {
		event := &match.Venue.events[index]
		if event.seriesID == match.Event.seriesID && compareByStart(event, match.Event) > 0 {
			occurrences = append(occurrences, event)
		}
	}
	return occurrences
}
