// Package geo measures distances, locates London's postcodes and decides what is inside London.
package geo

import (
	"fmt"
	"math"
	"strconv"
)

const (
	earthRadiusMeters      = 6_371_000
	radiansPerDegree       = math.Pi / 180
	walkingMetersPerMinute = 80
)

// Point is a WGS84 position in degrees.
type Point struct {
	Lat float64
	Lon float64
}

// Box is a range of latitudes and longitudes that includes its edges.
type Box struct {
	South, North, West, East float64
}

// LondonBox is the bounding box of Greater London.
var LondonBox = Box{South: 51.2867, North: 51.6919, West: -0.5104, East: 0.3341}

// Contains reports whether point is inside the box.
func (box Box) Contains(point Point) bool {
	return point.Lat >= box.South && point.Lat <= box.North && point.Lon >= box.West && point.Lon <= box.East
}

// NewBoxAround returns a box that contains every point within radiusMeters of center.
// It does not wrap at the antimeridian.
func NewBoxAround(center Point, radiusMeters float64) Box {
	const roundingMargin = 1.000001
	latDelta := radiusMeters / earthRadiusMeters / radiansPerDegree * roundingMargin
	maxAbsoluteLat := min(math.Abs(center.Lat)+latDelta, 90)
	lonDelta := latDelta / math.Cos(maxAbsoluteLat*radiansPerDegree)
	return Box{
		South: center.Lat - latDelta, North: center.Lat + latDelta,
		West: center.Lon - lonDelta, East: center.Lon + lonDelta,
	}
}

// MeasureDistance returns the great-circle (haversine) distance in metres.
func MeasureDistance(from, to Point) float64 { return from.ToVector().MeasureDistance(to.ToVector()) }

// Vector is a position on the unit sphere. Store one for a point that is measured many times, since
// the conversion is most of the cost of a measurement.
type Vector struct {
	x, y, z float64
}

// ToVector returns the point's position on the unit sphere.
func (point Point) ToVector() Vector {
	latSine, latCosine := math.Sincos(point.Lat * radiansPerDegree)
	lonSine, lonCosine := math.Sincos(point.Lon * radiansPerDegree)
	return Vector{x: latCosine * lonCosine, y: latCosine * lonSine, z: latSine}
}

// MeasureDistance returns the great-circle distance in metres.
func (from Vector) MeasureDistance(to Vector) float64 {
	x, y, z := to.x-from.x, to.y-from.y, to.z-from.z
	haversine := (x*x + y*y + z*z) / 4 // The square of half the chord.
	return 2 * earthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}

// EstimateWalkingMinutes returns the time to walk distanceMeters, rounded up.
func EstimateWalkingMinutes(distanceMeters float64) int {
	return int(math.Ceil(distanceMeters / walkingMetersPerMinute))
}

// roundCoordinate rounds degrees to five decimals, which is about a metre.
func roundCoordinate(degrees float64) float64 { return math.Round(degrees*1e5) / 1e5 }

func parsePoint(latText, lonText string) (Point, error) {
	lat, latErr := strconv.ParseFloat(latText, 64)
	lon, lonErr := strconv.ParseFloat(lonText, 64)
	if latErr != nil || lonErr != nil {
		return Point{}, fmt.Errorf("latitude %q and longitude %q must be numbers", latText, lonText)
	}
	return Point{Lat: lat, Lon: lon}, nil
}
