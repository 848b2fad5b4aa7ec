package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/test/property"
)

func TestMeasureDistanceUsesMeanEarthRadius(t *testing.T) {
	t.Parallel()
	assert.InDelta(t, 111_194.93, geo.MeasureDistance(geo.Point{Lat: 51}, geo.Point{Lat: 52}), 0.01)
}

func TestMeasureDistanceHandlesAntipodes(t *testing.T) {
	t.Parallel()
	distance := geo.MeasureDistance(geo.Point{Lat: 51.5, Lon: -0.1}, geo.Point{Lat: -51.5, Lon: 179.9})
	assert.InDelta(t, 20_015_087, distance, 1)
}

func TestBoxAroundContainsEveryPointWithinRadius(t *testing.T) {
	t.Parallel()
	property.Check(t, func(t *rapid.T) {
		center := geo.Point{Lat: rapid.Float64Range(-80, 80).Draw(t, "lat"), Lon: rapid.Float64Range(-170, 170).Draw(t, "lon")}
		offset := rapid.Float64Range(-0.1, 0.1)
		point := geo.Point{Lat: center.Lat + offset.Draw(t, "latOffset"), Lon: center.Lon + offset.Draw(t, "lonOffset")}

		assert.True(t, geo.NewBoxAround(center, geo.MeasureDistance(center, point)+0.001).Contains(point))
	})
}

func TestWalkingMinutesRoundUp(t *testing.T) {
	t.Parallel()
	for distanceMeters, expected := range map[float64]int{0: 0, 1: 1, 400: 5, 401: 6} {
		assert.Equal(t, expected, geo.EstimateWalkingMinutes(distanceMeters), "%v m", distanceMeters)
	}
}
