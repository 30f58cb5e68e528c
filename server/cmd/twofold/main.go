// Command twofold is the production server and its operator commands.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"twofold/server/internal/config"
)

const usage = `Usage: twofold COMMAND

Commands:
  serve                                     Run the API and the background jobs
  migrate                                   Apply pending database migrations
  grant-credit --support-id ID --seconds N  Add time to an account
  audit-ledger                              Check every balance and turn against the ledger

Settings are environment variables. Every command needs DATABASE_URL.`

// invocation is the input and output of one command.
type invocation struct {
	arguments   []string
	environment map[string]string
	output      io.Writer
}

func main() {
	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stopSignals)

	if err := runCommand(ctx, os.Args[1:], config.ReadEnvironment(), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "twofold:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return fmt.Errorf("a command is required\n\n%s", usage)
	}
	commandName := arguments[0]
	call := invocation{arguments: arguments[1:], environment: environment, output: output}
	if commandName != "grant-credit" && len(call.arguments) > 0 {
		return fmt.Errorf("unexpected argument %q\n\n%s", call.arguments[0], usage)
	}

	switch commandName {
	case "serve":
		return runServer(ctx, call)
	case "migrate":
		return migrateDatabase(ctx, call)
	case "grant-credit":
		return grantCredit(ctx, call)
	case "audit-ledger":
		return auditLedger(ctx, call)
	case "help", "-h", "--help":
		fmt.Fprintln(output, usage)
		return nil
	default:
		return fmt.Errorf("unknown command %q\n\n%s", commandName, usage)
	}
}
