// Package jobs scans PostgreSQL for due work on a schedule and runs it through an asynq queue.
// Redis holds nothing that the next scan cannot enqueue again.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

const (
	workerCount     = 10
	scanTimeout     = 30 * time.Second
	pollsPerScan    = 10
	maxPollInterval = time.Second
)

// Config holds the schedule.
type Config struct {
	ScanInterval time.Duration `env:"JOB_SCAN_INTERVAL" envDefault:"10s"`
}

// Validate returns an error that names the invalid variable.
func (c Config) Validate() error {
	if c.ScanInterval < time.Second {
		return fmt.Errorf("JOB_SCAN_INTERVAL must be at least 1s, got %s", c.ScanInterval)
	}
	return nil
}

// Runner is one instance's scheduler and worker pool.
type Runner struct {
	services    Services
	queueName   string
	client      *asynq.Client
	server      *asynq.Server
	scheduler   *cron.Cron
	cancelScans context.CancelFunc
}

// Start runs the jobs until Stop. It succeeds while Redis is unreachable. Instances that share a
// database must share keyPrefix, and all others must not.
func Start(redisClient *redis.Client, keyPrefix string, config Config, services Services) (*Runner, error) {
	queueName := keyPrefix + ":jobs"
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: min(config.ScanInterval/pollsPerScan, maxPollInterval),
		Logger:            asynqLogger{},
		LogLevel:          asynq.ErrorLevel,
	})
	if err := server.Start(newServeMux(services)); err != nil {
		return nil, fmt.Errorf("start job workers: %w", err)
	}

	ctx, cancelScans := context.WithCancel(context.Background())
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	runner := &Runner{
		services:  services,
		queueName: queueName,
		client:    asynq.NewClientFromRedisClient(redisClient),
		server:    server,
		// In the reverse order, one panic would make SkipIfStillRunning skip every later scan.
		scheduler:   cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))),
		cancelScans: cancelScans,
	}
	runner.scheduler.Schedule(cron.Every(config.ScanInterval), cron.FuncJob(func() {
		if err := runner.enqueueDueTasks(ctx); err != nil && ctx.Err() == nil {
			slog.Error("job scan failed", "error", err)
		}
	}))
	runner.scheduler.Start()
	return runner, nil
}

// Stop ends the scans and waits for running tasks. It leaves the Redis client open.
func (r *Runner) Stop() {
	r.cancelScans()
	<-r.scheduler.Stop().Done()
	r.server.Shutdown()
}

func (r *Runner) enqueueDueTasks(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, scanTimeout)
	defer cancel()
	var errs []error
	for _, job := range listRowJobs(r.services) {
		errs = append(errs, r.enqueueDueRows(ctx, job))
	}
	errs = append(errs, r.enqueueTask(ctx, asynq.NewTask(taskTypeDeleteOldAudio, nil)))
	return errors.Join(errs...)
}

func (r *Runner) enqueueDueRows(ctx context.Context, job rowJob) error {
	ids, err := job.listDueIDs(ctx)
	if err != nil {
		return fmt.Errorf("list rows for %s: %w", job.taskType, err)
	}
	for _, id := range ids {
		if err := r.enqueueTask(ctx, asynq.NewTask(job.taskType, []byte(id.String()))); err != nil {
			return err
		}
	}
	return nil
}

// enqueueTask deduplicates the scans of several instances with asynq.Unique, whose lock expires.
// An asynq.TaskID would stay taken for as long as a crashed worker's task stays archived.
func (r *Runner) enqueueTask(ctx context.Context, task *asynq.Task) error {
	_, err := r.client.EnqueueContext(ctx, task,
		asynq.Queue(r.queueName), asynq.Unique(taskTimeout), asynq.Timeout(taskTimeout), asynq.MaxRetry(0))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue %s: %w", task.Type(), err)
	}
	return nil
}
