package apitest

import "sync"

// SendConcurrently calls send with each index below requestCount at once.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()
	return responses
}

// CountStatuses counts responses by status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
