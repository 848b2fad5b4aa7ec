// Command hereabouts is the Hereabouts server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"syscall"
	"text/tabwriter"
)

const (
	exitFailure = 1
	exitUsage   = 2
)

// errUsage makes the command print its usage line and exit with exitUsage.
var errUsage = errors.New("wrong arguments")

type subcommand struct {
	name      string
	arguments string
	summary   string
	run       func(context.Context, invocation) error
}

var subcommands = []subcommand{
	{"serve", "", "Apply pending migrations and serve the API", runServe},
	{"migrate", "", "Apply pending migrations", runMigrate},
	{"grant-editor", "EMAIL", "Make a member an editor, creating them if needed", runGrantEditor},
	{"revoke-editor", "EMAIL", "Make an editor an ordinary member", runRevokeEditor},
	{"import", "venues|events [flags] FILE", "Preview or apply a CSV, XLSX or ICS file", runImport},
	{"import-postcodes", "FILE", "Refresh the postcodes from an ONS Postcode Directory CSV", runImportPostcodes},
	{"send-test-email", "ADDRESS", "Send one email to check the mail settings", runSendTestEmail},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	os.Exit(run(ctx, invocation{args: os.Args[1:], environment: os.Environ(), stdout: os.Stdout, stderr: os.Stderr}))
}

// run executes the subcommand named by the first argument and returns the exit code.
func run(ctx context.Context, call invocation) int {
	var name string
	if len(call.args) > 0 {
		name, call.args = call.args[0], call.args[1:]
	}
	if slices.Contains([]string{"help", "-h", "-help", "--help"}, name) {
		printUsage(call.stdout, subcommands)
		return 0
	}
	index := slices.IndexFunc(subcommands, func(candidate subcommand) bool { return candidate.name == name })
	if index < 0 {
		printUsage(call.stderr, subcommands)
		return exitUsage
	}

	switch err := subcommands[index].run(ctx, call); {
	case err == nil:
		return 0
	case errors.Is(err, errUsage):
		printUsage(call.stderr, subcommands[index:index+1])
		return exitUsage
	default:
		fmt.Fprintf(call.stderr, "hereabouts %s: %v\n", name, err)
		return exitFailure
	}
}

func printUsage(output io.Writer, commands []subcommand) {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "Usage:")
	for _, command := range commands {
		fmt.Fprintf(table, "  hereabouts %s %s\t%s\n", command.name, command.arguments, command.summary)
	}
	_ = table.Flush() // There is nowhere to report a failure to print.
}
