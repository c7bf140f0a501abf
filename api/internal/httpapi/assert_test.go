package httpapi_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func assertEqual[T any](t *testing.T, actual, expected T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

func waitUntil(t *testing.T, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout=%s passed while waiting until %s", waitTimeout, description)
		}
	}
}

// countParallelStatuses sends requestCount requests at once, and counts their responses by HTTP status.
func countParallelStatuses(requestCount int, sendRequest func(index int) response) map[int]int {
	statuses := make([]int, requestCount)
	startSignal := make(chan struct{})
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() {
			<-startSignal
			statuses[index] = sendRequest(index).status
		})
	}
	close(startSignal)
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
