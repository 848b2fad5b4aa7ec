package geo_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/geo"
)

func TestNormalizePostcode(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"sw7 2dd": "SW7 2DD", "SW72DD": "SW7 2DD", " wc1b\u00a0 3dg ": "WC1B 3DG", "e16an": "E1 6AN",
		"": "", "SW7": "", "SW7 2D": "", "Tate": "", "SW7 2DD%": "",
	} {
		code, isValid := geo.NormalizePostcode(text)
		assert.Equal(t, expected, code, text)
		assert.Equal(t, expected != "", isValid, text)
	}
}

func TestIncompletePostcodeIsNotDistrict(t *testing.T) {
	t.Parallel()
	_, isDistrict := geo.NormalizeDistrict("E1 6")
	assert.False(t, isDistrict)
}

func TestExtractPostcodeReturnsLastOneInAddress(t *testing.T) {
	t.Parallel()
	code, _ := geo.ExtractPostcode("Unit B2 1st floor, 18 Ashwin Street,\nLondon e83dl, UK")
	assert.Equal(t, "E8 3DL", code)
}

func TestBundledTableLocatesPostcodesOfEveryLength(t *testing.T) {
	t.Parallel()
	for code, expected := range map[string]geo.Point{
		"E8 3DL": {Lat: 51.5469, Lon: -0.0747}, "SW7 2DD": {Lat: 51.4973, Lon: -0.1765}, "WC1B 3DG": {Lat: 51.5194, Lon: -0.1270},
	} {
		point, isFound := geo.LocateBundledPostcode(code)
		assert.True(t, isFound, code)
		assert.Less(t, geo.MeasureDistance(expected, point), 130.0, code)
	}
}

func TestBundledDistrictExcludesLongerDistricts(t *testing.T) {
	t.Parallel()
	whitechapel := geo.Point{Lat: 51.517, Lon: -0.062}
	point, _ := geo.LocateBundledDistrict("E1")
	assert.Less(t, geo.MeasureDistance(whitechapel, point), 700.0)
}

func TestBundledDistrictCombinesLetteredParts(t *testing.T) {
	t.Parallel()
	coventGarden := geo.Point{Lat: 51.512, Lon: -0.123}
	point, _ := geo.LocateBundledDistrict("WC2")
	assert.Less(t, geo.MeasureDistance(coventGarden, point), 700.0)
}

func TestReadPostcodeDirectoryKeepsLocatedLondonRowsInEitherLayout(t *testing.T) {
	t.Parallel()
	const rows = `"N1  1AA","N1 1AA","E09000019",51.54,-0.1` + "\r\n" +
		`"M1  1AE","M1 1AE","E08000003",53.48,-2.23` + "\r\n" +
		`"N1  1AB","N1 1AB","E09000019",99.999999,0.000000` + "\r\n"
	for _, header := range []string{"pcd,pcds,oslaua,lat,long\r\n", "\ufeffpcds7,pcds,lad25cd,lat,long\r\n"} {
		postcodes, err := geo.ReadPostcodeDirectory(strings.NewReader(header + rows))

		require.NoError(t, err)
		assert.Equal(t, []geo.Postcode{{Code: "N1 1AA", Point: geo.Point{Lat: 51.54, Lon: -0.1}}}, postcodes)
	}
}

func TestReadPostcodeDirectoryNamesCauseOfRefusal(t *testing.T) {
	t.Parallel()
	for file, expectedMessage := range map[string]string{
		"name,postcode\nTate,SE1 9TG\n":                       "expected the columns",
		"pcds,oslaua,lat,long\nN1 1AA,E09000019,north,-0.1\n": "line 2",
		"pcds,oslaua,lat,long\nN1 1AA,E09000019\n":            "line 2",
	} {
		_, err := geo.ReadPostcodeDirectory(strings.NewReader(file))
		assert.ErrorContains(t, err, expectedMessage)
	}
}
