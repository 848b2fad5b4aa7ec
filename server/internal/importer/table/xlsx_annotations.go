package table

import (
	"archive/zip"
	"cmp"
	"encoding/xml"
	"errors"
	"io"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

// sheetAnnotations holds what excelize reads only by loading the whole sheet into memory.
type sheetAnnotations struct {
	links        []cellRange
	mergedRanges []cellRange
}

// cellRange is a range of lines in one column.
type cellRange struct {
	columnIndex, firstLine, lastLine int
	linkTarget                       string
}

const workbookPath = "xl/workbook.xml"

var hyperlinkFormulaPattern = regexp.MustCompile(`^HYPERLINK\("([^"]+)"\s*[,)]`)

// scanSheet streams the XML of a sheet once. It fails on malformed XML, at which excelize stops
// without an error, and stops at the row limit.
func scanSheet(archive *zip.Reader, sheetName string) (annotations sheetAnnotations, err error) {
	sheetPath, err := findSheetPath(archive, sheetName)
	if err != nil {
		return annotations, err
	}
	file, err := archive.Open(sheetPath)
	if err != nil {
		return annotations, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	linkTargets, err := readRelationships(archive, sheetPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) { // A sheet without links has no such part.
		return annotations, err
	}

	decoder := xml.NewDecoder(file)
	cellReference, filledRowCount, isRowCounted := "", 0, false
	for filledRowCount <= MaxRowCount+maxHeaderSearchRowCount {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return annotations, nil
		}
		if err != nil {
			return annotations, err
		}
		element, _ := token.(xml.StartElement)
		switch element.Name.Local {
		case "row":
			isRowCounted = false
		case "c":
			cellReference = getAttribute(element, "r")
		case "v", "is":
			if !isRowCounted {
				filledRowCount, isRowCounted = filledRowCount+1, true
			}
		case "f":
			var formula string
			if err := decoder.DecodeElement(&formula, &element); err != nil {
				return annotations, err
			}
			if match := hyperlinkFormulaPattern.FindStringSubmatch(formula); match != nil {
				annotations.links = appendRange(annotations.links, cellReference, match[1])
			}
		case "hyperlink":
			if target := linkTargets[getAttribute(element, "id")]; target != "" {
				if fragment := getAttribute(element, "location"); fragment != "" {
					target += "#" + fragment
				}
				annotations.links = appendRange(annotations.links, getAttribute(element, "ref"), target)
			}
		case "mergeCell":
			annotations.mergedRanges = appendRange(annotations.mergedRanges, getAttribute(element, "ref"), "")
		}
	}
	return annotations, ErrTooManyRows
}

// applyTo attaches hyperlinks to rows, and repeats the value of a merged cell in each row that it spans.
func (annotations sheetAnnotations) applyTo(rows []Row) {
	remainingCellCount := MaxCellCount // Bounds the work that overlapping ranges can cause.
	selectRows := func(area cellRange) []Row {
		compareLine := func(row Row, line int) int { return row.Line - line }
		first, _ := slices.BinarySearchFunc(rows, area.firstLine, compareLine)
		end, _ := slices.BinarySearchFunc(rows, area.lastLine+1, compareLine)
		selected := rows[first:min(end, first+remainingCellCount)]
		remainingCellCount -= len(selected)
		return selected
	}

	for _, link := range annotations.links {
		selected := selectRows(link)
		for index := range selected {
			if selected[index].Links == nil {
				selected[index].Links = map[int]string{}
			}
			selected[index].Links[link.columnIndex] = link.linkTarget
		}
	}
	for _, merged := range annotations.mergedRanges {
		selected := selectRows(merged)
		for index := 1; index < len(selected) && selected[0].Line == merged.firstLine; index++ {
			selected[index].Cells = padCells(selected[index].Cells, merged.columnIndex+1)
			selected[index].Cells[merged.columnIndex] = selected[0].GetCell(merged.columnIndex)
		}
	}
}

// appendRange appends the first column of a reference such as B2 or B2:C4, unless it is invalid.
func appendRange(ranges []cellRange, reference, linkTarget string) []cellRange {
	firstName, lastName, _ := strings.Cut(reference, ":")
	column, firstLine, firstErr := excelize.CellNameToCoordinates(firstName)
	_, lastLine, lastErr := excelize.CellNameToCoordinates(cmp.Or(lastName, firstName))
	if firstErr != nil || lastErr != nil || lastLine < firstLine || column > MaxColumnCount {
		return ranges
	}
	return append(ranges, cellRange{column - 1, firstLine, lastLine, linkTarget})
}

func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

func findSheetPath(archive *zip.Reader, sheetName string) (string, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	if err := decodePart(archive, workbookPath, &workbook); err != nil {
		return "", err
	}
	targets, err := readRelationships(archive, workbookPath)
	if err != nil {
		return "", err
	}
	for _, sheet := range workbook.Sheets {
		if sheet.Name != sheetName {
			continue
		}
		if absolutePath, isAbsolute := strings.CutPrefix(targets[sheet.RelationshipID], "/"); isAbsolute {
			return absolutePath, nil
		}
		return path.Join(path.Dir(workbookPath), targets[sheet.RelationshipID]), nil
	}
	return "", errNotWorkbook
}

// readRelationships returns the targets of the part at partPath, by relationship id.
func readRelationships(archive *zip.Reader, partPath string) (map[string]string, error) {
	var part struct {
		Relationships []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := decodePart(archive, path.Join(path.Dir(partPath), "_rels", path.Base(partPath)+".rels"), &part)
	targets := map[string]string{}
	for _, relationship := range part.Relationships {
		targets[relationship.ID] = relationship.Target
	}
	return targets, err
}

func decodePart(archive *zip.Reader, partPath string, destination any) error {
	file, err := archive.Open(partPath)
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(file).Decode(destination), file.Close())
}
