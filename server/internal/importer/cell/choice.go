package cell

import (
	"regexp"
	"slices"
	"strings"

	"hereabouts/server/internal/model"
)

// Choices maps the spellings of an enumeration to its values.
type Choices[T comparable] struct {
	description     string // The accepted values, for an error message.
	valuesByKeyword map[string]T
}

// newChoices takes the space-separated keywords of each value.
func newChoices[T comparable](description string, keywordsByValue map[T]string) Choices[T] {
	choices := Choices[T]{description: description, valuesByKeyword: map[string]T{}}
	for value, keywords := range keywordsByValue {
		for keyword := range strings.FieldsSeq(keywords) {
			choices.valuesByKeyword[keyword] = value
		}
	}
	return choices
}

// Parse returns the value that text spells, ignoring case and punctuation.
func (choices Choices[T]) Parse(text string) (T, error) {
	value, ok := choices.valuesByKeyword[ToKeyword(text)]
	if !ok {
		return value, newValueError(text, "is not one of %s.", choices.description)
	}
	return value, nil
}

// The enumerations that a file can contain.
var (
	Categories = newChoices("museum, gallery, theatre, music, site or other", map[model.VenueCategory]string{
		model.CategoryMuseum:  "museum museums",
		model.CategoryGallery: "gallery galleries artgallery",
		model.CategoryTheatre: "theatre theatres theater",
		model.CategoryMusic:   "music musicvenue livemusic concerthall",
		model.CategorySite:    "site sites landmark monument attraction",
		model.CategoryOther:   "other",
	})
	Kinds = newChoices("event, exhibition or site", map[model.EventKind]string{
		model.KindEvent:      "event events talk concert gig performance workshop tour festival screening",
		model.KindExhibition: "exhibition exhibitions display",
		model.KindSite:       "site sites",
	})
	Statuses = newChoices("draft, published or cancelled", map[model.EventStatus]string{
		model.StatusDraft:     "draft unpublished",
		model.StatusPublished: "published",
		model.StatusCancelled: "cancelled canceled",
	})
	PriceTypes = newChoices("free, paid or unknown", map[model.PriceType]string{
		model.PriceFree:    "free",
		model.PricePaid:    "paid",
		model.PriceUnknown: "unknown",
	})
	Availabilities = newChoices("yes, no or unknown", map[model.Availability]string{
		model.AvailabilityYes:     trueKeywords,
		model.AvailabilityNo:      falseKeywords,
		model.AvailabilityUnknown: "unknown",
	})
	Booleans = newChoices("yes or no", map[bool]string{true: trueKeywords, false: falseKeywords})

	accessFeatures = newChoices("signed, captioned, audio described, relaxed or none", map[model.AccessFeature]string{
		model.AccessSigned:         "signed bsl bslinterpreted",
		model.AccessCaptioned:      "captioned captions subtitled",
		model.AccessAudioDescribed: "audiodescribed audiodescription",
		model.AccessRelaxed:        "relaxed relaxedperformance",
	})
	accessSeparatorPattern = regexp.MustCompile(`(?i)[,;/|&\n]|\band\b`)
)

const (
	trueKeywords  = "yes y true t 1"
	falseKeywords = "no n false f 0"
)

// ParseAccessFeatures parses a list such as "Signed, relaxed" into the order of model.AccessFeatures.
func ParseAccessFeatures(text string) ([]model.AccessFeature, error) {
	isListed := map[model.AccessFeature]bool{}
	for _, item := range accessSeparatorPattern.Split(text, -1) {
		if keyword := ToKeyword(item); keyword == "" || keyword == "none" {
			continue
		}
		feature, err := accessFeatures.Parse(item)
		if err != nil {
			return nil, err
		}
		isListed[feature] = true
	}
	isAbsent := func(feature model.AccessFeature) bool { return !isListed[feature] }
	return slices.DeleteFunc(slices.Clone(model.AccessFeatures), isAbsent), nil
}

// FormatAccessFeatures is the inverse of ParseAccessFeatures.
func FormatAccessFeatures(features []model.AccessFeature) string {
	var names []string
	for _, feature := range model.AccessFeatures {
		if slices.Contains(features, feature) {
			names = append(names, strings.ReplaceAll(string(feature), "_", " "))
		}
	}
	return FormatList(names)
}
