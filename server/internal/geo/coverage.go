package geo

import (
	"slices"
	"sync"
)

const (
	maxPostcodeDistanceMeters = 1500

	// A cell is about 450 m square, so any two of its points are within maxPostcodeDistanceMeters.
	gridRowCount    = 100
	gridColumnCount = 130
)

var (
	cellHeight = (LondonBox.North - LondonBox.South) / gridRowCount
	cellWidth  = (LondonBox.East - LondonBox.West) / gridColumnCount
)

// postcodeGrid holds, for each cell of LondonBox, the indexes of the bundled postcodes inside it.
type postcodeGrid [gridRowCount][gridColumnCount][]int32

var getPostcodeGrid = sync.OnceValue(func() *postcodeGrid {
	grid := new(postcodeGrid)
	for index, postcode := range getBundledPostcodes() {
		row, column := locateCell(postcode.position.expand())
		grid[row][column] = append(grid[row][column], int32(index))
	}
	for row := range grid {
		for column, cell := range &grid[row] {
			grid[row][column] = slices.Clone(cell) // Drops the spare capacity.
		}
	}
	return grid
})

// locateCell returns the cell that contains point, or the nearest one.
func locateCell(point Point) (row, column int) {
	row = int((point.Lat - LondonBox.South) / cellHeight)
	column = int((point.Lon - LondonBox.West) / cellWidth)
	return min(max(row, 0), gridRowCount-1), min(max(column, 0), gridColumnCount-1)
}

// PreloadPostcodes decodes and indexes the embedded table, which otherwise happens on first use.
func PreloadPostcodes() { getPostcodeGrid() }

// IsInsideCoverage reports whether point is in Greater London: inside LondonBox and within 1.5 km
// of a bundled postcode. That accepts every point inside the boundary, so imports do not change it.
func IsInsideCoverage(point Point) bool {
	if !LondonBox.Contains(point) {
		return false
	}
	grid := getPostcodeGrid()
	if row, column := locateCell(point); len(grid[row][column]) > 0 {
		return true
	}

	postcodes := getBundledPostcodes()
	box := NewBoxAround(point, maxPostcodeDistanceMeters)
	firstRow, firstColumn := locateCell(Point{Lat: box.South, Lon: box.West})
	lastRow, lastColumn := locateCell(Point{Lat: box.North, Lon: box.East})
	for _, cells := range grid[firstRow : lastRow+1] {
		for _, cell := range cells[firstColumn : lastColumn+1] {
			for _, index := range cell {
				if MeasureDistance(point, postcodes[index].position.expand()) <= maxPostcodeDistanceMeters {
					return true
				}
			}
		}
	}
	return false
}

// ListCoverageBoxes returns boxes whose union matches IsInsideCoverage to within one cell.
// Callers must not modify the result.
var ListCoverageBoxes = sync.OnceValue(func() []Box {
	var boxes []Box
	for row := range gridRowCount {
		isPreviousInside := false
		for column := range gridColumnCount {
			south, west := LondonBox.South+float64(row)*cellHeight, LondonBox.West+float64(column)*cellWidth
			isInside := IsInsideCoverage(Point{Lat: south + cellHeight/2, Lon: west + cellWidth/2})
			if isInside && !isPreviousInside {
				boxes = append(boxes, Box{
					South: roundCoordinate(south), North: roundCoordinate(south + cellHeight), West: roundCoordinate(west),
				})
			}
			if isInside {
				boxes[len(boxes)-1].East = roundCoordinate(west + cellWidth)
			}
			isPreviousInside = isInside
		}
	}
	return boxes
})
