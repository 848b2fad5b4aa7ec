package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
)

func TestNormalizeName(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{
		"Sir John Soane’s Museum": "sir john soanes museum",
		"SOANE'S":                 "soanes",
		"Café OTO":                "cafe oto",
		"Cafe\u0301 Oto":          "cafe oto",
		"V&A":                     "v and a",
		"The Old Vic":             "old vic",
		"St Martin-in-the-Fields": "st martin in fields",
		"Theatre Royal":           "theatre royal",
		"The":                     "the",
		"Søren's Œuvre":           "sorens oeuvre",
		"Þórður’s ǿ™":             "thordurs otm",
		"O´Neill":                 "oneill",
		"% _":                     "",
	} {
		assert.Equal(t, expected, model.NormalizeName(name), name)
	}
}
