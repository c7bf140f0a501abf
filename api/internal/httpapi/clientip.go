package httpapi

import (
	"fmt"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// getClientIP returns the nearest address that is not a trusted proxy. It reads X-Forwarded-For from the right,
// because each proxy appends its peer, and everything further left can be forged by the client.
func getClientIP(r *http.Request, trustedProxies []netip.Prefix) (netip.Addr, error) {
	clientIP, err := parseIP(r.RemoteAddr)
	if err != nil {
		return netip.Addr{}, fmt.Errorf("parse remote address: %w", err)
	}
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(clientIP) })
		hopIP, err := parseIP(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		clientIP = hopIP
	}
	return clientIP, nil
}

// parseIP accepts an address with or without a port.
func parseIP(text string) (netip.Addr, error) {
	if addrPort, err := netip.ParseAddrPort(text); err == nil {
		return addrPort.Addr().Unmap(), nil
	}
	address, err := netip.ParseAddr(text)
	return address.Unmap(), err
}
