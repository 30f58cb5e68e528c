package main

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"twofold/server/internal/config"
	"twofold/server/internal/database"
	"twofold/server/internal/ledger"
)

func migrateDatabase(ctx context.Context, call invocation) error {
	return runWithDatabase(call, func(db *gorm.DB) error {
		if err := database.Migrate(ctx, db); err != nil {
			return err
		}
		fmt.Fprintln(call.output, "The database is up to date.")
		return nil
	})
}

func auditLedger(ctx context.Context, call invocation) error {
	return runWithDatabase(call, func(db *gorm.DB) error {
		violations, err := ledger.Audit(ctx, db)
		if err != nil {
			return err
		}
		for _, violation := range violations {
			fmt.Fprintln(call.output, violation)
		}
		if len(violations) > 0 {
			return fmt.Errorf("the audit failed with a violation count of %d", len(violations))
		}
		fmt.Fprintln(call.output, "The ledger is consistent.")
		return nil
	})
}

func runWithDatabase(call invocation, action func(db *gorm.DB) error) error {
	databaseConfig, err := config.Load[database.Config](call.environment)
	if err != nil {
		return err
	}
	db, err := database.Open(databaseConfig)
	if err != nil {
		return err
	}
	return errors.Join(action(db), database.Close(db))
}
