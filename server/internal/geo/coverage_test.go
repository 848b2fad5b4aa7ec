package geo

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

var coverageCases = map[string]struct {
	point    Point
	expected bool
}{
	"Trafalgar Square": {Point{51.508, -0.128}, true},
	"Richmond Park":    {Point{51.4425, -0.2735}, true},
	"Heathrow":         {Point{51.4700, -0.4543}, true},
	"Rainham Marshes":  {Point{51.4980, 0.2000}, true},
	"Watford":          {Point{51.6565, -0.3903}, false},
	"Epsom":            {Point{51.3326, -0.2678}, false},
	"Loughton":         {Point{51.6497, 0.0567}, false},
	"Paris":            {Point{48.8566, 2.3522}, false},
}

func TestCoverageIsGreaterLondon(t *testing.T) {
	t.Parallel()
	for name, testCase := range coverageCases {
		assert.Equal(t, testCase.expected, IsInsideCoverage(testCase.point), name)
	}
}

func TestCoverageBoxesAgreeWithCoverage(t *testing.T) {
	t.Parallel()
	for name, testCase := range coverageCases {
		isInBox := slices.ContainsFunc(ListCoverageBoxes(), func(box Box) bool { return box.Contains(testCase.point) })
		assert.Equal(t, testCase.expected, isInBox, name)
	}
}

func TestCoverageEqualsScanOfEveryPostcode(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 2))
	for range 40 {
		point := Point{
			Lat: LondonBox.South + random.Float64()*(LondonBox.North-LondonBox.South),
			Lon: LondonBox.West + random.Float64()*(LondonBox.East-LondonBox.West),
		}
		expected := slices.ContainsFunc(getBundledPostcodes(), func(row postcodeRow) bool {
			return MeasureDistance(point, row.position.expand()) <= 1500
		})
		assert.Equal(t, expected, IsInsideCoverage(point), "%v", point)
	}
}

func TestBundledPostcodesAreSortedByCode(t *testing.T) {
	t.Parallel()
	assert.True(t, slices.IsSortedFunc(getBundledPostcodes(), func(a, b postcodeRow) int {
		return slices.Compare(a.code[:], b.code[:])
	}))
}
