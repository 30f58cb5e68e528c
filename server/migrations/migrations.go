// Package migrations embeds the numbered SQL migrations, which run in file name order.
package migrations

import "embed"

// Files holds one file per migration. A released file is never edited.
//
//go:embed *.sql
var Files embed.FS
