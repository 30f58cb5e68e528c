package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"strconv"

	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/ledger"
)

func grantCredit(ctx context.Context, call invocation) error {
	flags := flag.NewFlagSet("grant-credit", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	supportID := flags.String("support-id", "", "")
	seconds := flags.String("seconds", "", "") // flags.Int would read 060 as octal.
	if err := flags.Parse(call.arguments); err != nil {
		return fmt.Errorf("%w\n\n%s", err, usage)
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a --support-id that contains a space", flags.Arg(0))
	}
	amountSec, err := strconv.Atoi(*seconds)
	if err != nil {
		return fmt.Errorf("--seconds must be an integer, got %q", *seconds)
	}

	return runWithDatabase(call, func(db *gorm.DB) error {
		recipient, err := account.FindBySupportID(ctx, db, *supportID)
		if err != nil {
			return err
		}
		balance, err := ledger.GrantCredit(ctx, db, recipient.ID, amountSec)
		if err != nil {
			return err
		}
		fmt.Fprintf(call.output, "Credited %d s to %s. The balance is %d s.\n", amountSec, recipient.SupportID, balance.Sec)
		return nil
	})
}
