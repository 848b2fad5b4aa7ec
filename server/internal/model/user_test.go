package model_test

import (
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

func TestNormalizeEmailAcceptsRealAddresses(t *testing.T) {
	for input, expected := range map[string]string{
		"Ada@Example.COM":             "ada@example.com",
		"ada.lovelace+art@mail.co.uk": "ada.lovelace+art@mail.co.uk",
		"o'brien@example.ie":          "o'brien@example.ie",
		"ada@example.xn--p1ai":        "ada@example.xn--p1ai",
	} {
		email, err := model.NormalizeEmail("email", input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "ada", "ada@", "@example.com", "ada@example", "ada@example.com.", "ada..l@example.com", "ada@-example.com",
		"ada@[127.0.0.1]", "Ada <ada@example.com>", "ada@example.com, grace@example.com", "ada@example.com\nBcc: x",
		strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := model.NormalizeEmail("email", input)
		assert.EqualError(t, err, "email must be an email address", input)
	}
}

func TestANormalizedEmailIsItsOwnMailHeaderValue(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		input := rapid.StringMatching(` ?[a-bA.+'"<(, ]{1,3}@[a-b.-]{1,3}\.[a-bA]{2}\n?`).Draw(t, "input")
		email, err := model.NormalizeEmail("email", input)
		if err != nil {
			return
		}
		parsed, err := mail.ParseAddress(email)
		require.NoError(t, err)
		assert.Equal(t, &mail.Address{Address: strings.ToLower(strings.TrimSpace(input))}, parsed)
	})
}
