package auth

import (
	"context"
	"net/netip"
	"time"

	"hereabouts/server/internal/model"
)

const (
	ipLimitWindow = 10 * time.Minute
	// One subscriber usually holds a whole IPv6 /64, and can send from any address in it.
	ipv6SubscriberBits = 64
)

// IPLimit is how often one IP address may perform an action in ipLimitWindow.
type IPLimit struct {
	action          string
	maxRequestCount int
}

// The limits are loose because mobile carriers put many people behind one address.
var (
	CodeRequestLimit  = IPLimit{action: "code request", maxRequestCount: 60}
	VerificationLimit = IPLimit{action: "verification", maxRequestCount: 150}
	FeedbackLimit     = IPLimit{action: "feedback", maxRequestCount: 30}
)

// EnforceIPLimit counts one request from clientIP, and returns rate_limited when it exceeds limit.
func (s *Service) EnforceIPLimit(ctx context.Context, limit IPLimit, clientIP string) error {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	now := s.Now()
	counter, err := s.Store.IncrementRateLimitCounter(ctx, s.computeHMAC(limit.action, clientIP), now, ipLimitWindow)
	if err != nil || counter.RequestCount <= limit.maxRequestCount {
		return err
	}
	return &model.Error{
		Code:       model.CodeRateLimited,
		Detail:     "this IP address exceeded the " + limit.action + " limit",
		RetryAfter: counter.ExpiresAt.Sub(now),
	}
}
