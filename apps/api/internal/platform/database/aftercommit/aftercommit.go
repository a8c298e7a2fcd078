// Package aftercommit defers side effects until the surrounding GORM transaction has committed.
package aftercommit

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// Register calls hook after the outermost transaction of tx commits, and never if that rolls back.
// Outside a transaction it calls hook immediately. The hook must not block.
func Register(tx *gorm.DB, hook func()) {
	current, isTransaction := tx.Statement.ConnPool.(*transaction)
	if !isTransaction {
		hook()
		return
	}
	current.hooks = append(current.hooks, hook)
}

// WrapPool returns a GORM connection pool whose transactions accept hooks.
func WrapPool(db *sql.DB) gorm.ConnPool {
	return &pool{db}
}

type pool struct {
	*sql.DB
}

// BeginTx implements gorm.ConnPoolBeginner.
func (p *pool) BeginTx(ctx context.Context, options *sql.TxOptions) (gorm.ConnPool, error) {
	tx, err := p.DB.BeginTx(ctx, options)
	if err != nil {
		return nil, err
	}
	return &transaction{Tx: tx}, nil
}

// GetDBConn implements gorm.GetDBConnector.
func (p *pool) GetDBConn() (*sql.DB, error) {
	return p.DB, nil
}

type transaction struct {
	*sql.Tx
	hooks []func()
}

// Commit implements gorm.TxCommitter.
func (t *transaction) Commit() error {
	if err := t.Tx.Commit(); err != nil {
		return err
	}
	for _, hook := range t.hooks {
		hook()
	}
	return nil
}
