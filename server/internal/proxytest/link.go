package proxytest

import (
	"context"
	"io"
	"iter"
	"time"
)

const (
	// The TCP payload and the TCP/IP headers of a 1,500-byte packet.
	segmentPayloadBytes = 1448
	segmentHeaderBytes  = 52

	maxSegmentsInTransit = 256
)

// Link is the network between a client and the proxy's target. It loses no packets.
type Link struct {
	// UplinkBitsPerSec limits the direction towards the target. 0 means no limit.
	UplinkBitsPerSec int
	RoundTripTime    time.Duration
}

type segment struct {
	data        []byte
	arrivalTime time.Time
}

// delaySegments yields the bytes of source when they would arrive at the link's other end.
func delaySegments(ctx context.Context, source io.Reader, bitsPerSec int, latency time.Duration) iter.Seq[[]byte] {
	return func(yield func([]byte) bool) {
		inTransit := make(chan segment, maxSegmentsInTransit)
		go scheduleSegments(ctx, inTransit, source, bitsPerSec, latency)
		for next := range inTransit {
			time.Sleep(time.Until(next.arrivalTime))
			if !yield(next.data) {
				return
			}
		}
	}
}

func scheduleSegments(ctx context.Context, inTransit chan<- segment, source io.Reader, bitsPerSec int, latency time.Duration) {
	defer close(inTransit)
	var departureTime time.Time
	for {
		buffer := make([]byte, segmentPayloadBytes)
		byteCount, err := source.Read(buffer)
		if err != nil {
			return
		}
		if now := time.Now(); now.After(departureTime) {
			departureTime = now
		}
		if bitsPerSec > 0 {
			bitCount := 8 * (byteCount + segmentHeaderBytes)
			departureTime = departureTime.Add(time.Duration(bitCount) * time.Second / time.Duration(bitsPerSec))
		}
		select {
		case inTransit <- segment{data: buffer[:byteCount], arrivalTime: departureTime.Add(latency)}:
		case <-ctx.Done():
			return
		}
	}
}
