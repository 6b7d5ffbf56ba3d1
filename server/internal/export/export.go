// Package export streams readings and Events as CSV.
package export

import (
	"encoding/csv"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5/pgxpool"

	"larum.app/server/internal/postgres"
)

const (
	pageSize = 2000
	// formulaPrefixes are the characters that make a spreadsheet evaluate a cell, with their full-width forms.
	formulaPrefixes = "=+-@\t\r＝＋－＠"
)

// Stream writes a CSV file. It reads a page at a time, so a slow client holds no database connection.
type Stream func(output io.Writer) error

// Service implements the export operations.
type Service struct {
	pool *pgxpool.Pool
}

// NewService returns a service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

type column[Row any] struct {
	heading    string
	formatCell func(row Row) string
}

func newStream[Row any](columns []column[Row], listPage func(lastRow Row) ([]Row, error)) Stream {
	return func(output io.Writer) error {
		writer := csv.NewWriter(output)
		headings := make([]string, len(columns))
		for index, column := range columns {
			headings[index] = column.heading
		}
		if err := writer.WriteAll([][]string{headings}); err != nil {
			return err
		}
		return postgres.VisitPages(listPage, func(rows []Row) error {
			records := make([][]string, len(rows))
			for index, row := range rows {
				for _, column := range columns {
					records[index] = append(records[index], column.formatCell(row))
				}
			}
			return writer.WriteAll(records)
		})
	}
}

// formatText keeps a spreadsheet from evaluating text that a user typed.
func formatText(text string) string {
	if firstCharacter, _ := utf8.DecodeRuneInString(text); strings.ContainsRune(formulaPrefixes, firstCharacter) {
		return "'" + text
	}
	return text
}

func formatTime(at *time.Time) string {
	if at == nil {
		return ""
	}
	return at.UTC().Format(time.RFC3339)
}

func formatNumber[T int | float64](value *T) string {
	if value == nil {
		return ""
	}
	return strconv.FormatFloat(float64(*value), 'f', -1, 64)
}
