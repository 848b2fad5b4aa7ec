package cell

import (
	"regexp"
	"strconv"
	"strings"

	"hereabouts/server/internal/model"
)

var (
	amountPattern        = regexp.MustCompile(`^\d+([.,](\d{1,2}|\d{4,}))?$`)
	groupedAmountPattern = regexp.MustCompile(`^[1-9]\d{0,2}(,\d{3})+(\.\d\d)?$`)
	freePricePattern     = regexp.MustCompile(`(?i)^(£0(\.00)?|(entry |admission )?free( entry| admission| of charge)?[.!]?)$`)
	paidPricePattern     = regexp.MustCompile(`(?i)^(from |tickets |adults? )*£\s?[1-9]`)
)

// ParsePriceNote formats a bare amount in pounds, and returns the price type when the note leaves no doubt.
func ParsePriceNote(text string) (note string, priceType model.PriceType) {
	note = text
	digits := text
	if groupedAmountPattern.MatchString(text) {
		digits = strings.ReplaceAll(text, ",", "")
	}
	if amount, ok := parseNumber(digits); ok && amountPattern.MatchString(digits) {
		note = "£" + strings.TrimSuffix(strconv.FormatFloat(amount, 'f', 2, 64), ".00")
	}
	switch {
	case note == "£0":
		return "Free", model.PriceFree
	case freePricePattern.MatchString(note):
		return note, model.PriceFree
	case paidPricePattern.MatchString(note):
		return note, model.PricePaid
	default:
		return note, model.PriceUnknown
	}
}
