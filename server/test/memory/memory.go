// Package memory measures the memory that a benchmark uses.
package memory

import (
	"runtime/debug"
	"runtime/metrics"
	"testing"
	"time"
)

const sampleInterval = 2 * time.Millisecond

// MeasurePeak calls run in b's loop. It reports as added-MB the largest increase, over the start of
// the loop, of the memory that the Go runtime holds.
func MeasurePeak(b *testing.B, run func()) {
	debug.FreeOSMemory()
	initialBytes := readHeldBytes()
	peakResult := make(chan uint64)
	go func() {
		peakBytes := initialBytes
		for {
			select {
			case peakResult <- max(peakBytes, readHeldBytes()):
				return
			case <-time.After(sampleInterval):
				peakBytes = max(peakBytes, readHeldBytes())
			}
		}
	}()
	for b.Loop() {
		run()
	}
	b.ReportMetric(float64(<-peakResult-initialBytes)/1e6, "added-MB")
}

func readHeldBytes() uint64 {
	samples := []metrics.Sample{{Name: "/memory/classes/total:bytes"}, {Name: "/memory/classes/heap/released:bytes"}}
	metrics.Read(samples)
	return samples[0].Value.Uint64() - samples[1].Value.Uint64()
}
