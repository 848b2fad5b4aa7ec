package main

import (
	"context"
	"fmt"
	"os"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/store"
)

func runImportPostcodes(ctx context.Context, call invocation) error {
	if len(call.args) != 1 {
		return errUsage
	}
	path := call.args[0]
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	postcodes, err := geo.ReadPostcodeDirectory(file)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	if len(postcodes) == 0 {
		return fmt.Errorf("%s has no London postcodes", path)
	}
	return call.useStore(ctx, func(database *store.Store) error {
		if err := database.ImportPostcodes(ctx, postcodes); err != nil {
			return err
		}
		return call.printResult("Imported %d London postcodes.", len(postcodes))
	})
}
