package database

import (
	"context"
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"time"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"twofold/server/migrations"
)

// MaintenanceTimeout replaces the default timeout for work that can scan whole tables.
const MaintenanceTimeout = 30 * time.Minute

const sqlStateUndefinedTable = "42P01"

// Migrate applies the pending migrations in one transaction. An advisory lock serializes
// instances that migrate at the same time.
func Migrate(ctx context.Context, db *gorm.DB) error {
	steps, err := loadMigrations()
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, MaintenanceTimeout)
	defer cancel()
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations'))").Error; err != nil {
			return fmt.Errorf("acquire the migration lock: %w", err)
		}
		return gormigrate.New(tx, gormigrate.DefaultOptions, steps).Migrate()
	})
}

// CheckMigrations returns an error if a migration is pending.
func CheckMigrations(ctx context.Context, db *gorm.DB) error {
	steps, err := loadMigrations()
	if err != nil {
		return err
	}
	options := gormigrate.DefaultOptions
	var appliedIDs []string
	err = db.WithContext(ctx).Table(options.TableName).Pluck(options.IDColumnName, &appliedIDs).Error
	if err != nil && GetSQLState(err) != sqlStateUndefinedTable {
		return fmt.Errorf("list applied migrations: %w", err)
	}
	for _, step := range steps {
		if !slices.Contains(appliedIDs, step.ID) {
			return fmt.Errorf("migration %s is pending: run `twofold migrate`", step.ID)
		}
	}
	return nil
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	var steps []*gormigrate.Migration
	for _, fileName := range fileNames {
		steps = append(steps, &gormigrate.Migration{
			ID:      strings.TrimSuffix(fileName, ".sql"),
			Migrate: func(tx *gorm.DB) error { return runMigrationFile(tx, fileName) },
		})
	}
	return steps, nil
}

func runMigrationFile(tx *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err != nil {
		return err
	}
	if err := tx.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
