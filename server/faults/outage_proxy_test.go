//go:build faults

package faults

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"
)

// linkState is what an outageProxy does with a connection.
type linkState string

const (
	linkUp linkState = "up"
	// linkDown closes every connection, as when the system's process has exited.
	linkDown linkState = "down"
	// linkStalled accepts connections and never answers, as when packets are dropped.
	linkStalled linkState = "stalled"
)

var outageStates = []linkState{linkDown, linkStalled}

// outageProxy forwards loopback TCP connections to an external system, and can take that system away.
type outageProxy struct {
	address       string
	targetAddress string

	mutex sync.Mutex
	state linkState
	// stateCtx is cancelled when the state changes, which breaks the open connections.
	stateCtx    context.Context
	cancelState context.CancelFunc
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func startOutageProxy(t *testing.T, targetAddress string) *outageProxy {
	t.Helper()
	listener := listenOnLoopback(t)
	proxy := &outageProxy{address: listener.Addr().String(), targetAddress: targetAddress, state: linkUp}
	proxy.stateCtx, proxy.cancelState = context.WithCancel(t.Context())
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.serveConnection(connection)
		}
	}()
	return proxy
}

func (p *outageProxy) setState(t *testing.T, state linkState) {
	t.Helper()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelState()
	p.state = state
	p.stateCtx, p.cancelState = context.WithCancel(t.Context())
}

func (p *outageProxy) serveConnection(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	state, ctx := p.state, p.stateCtx
	p.mutex.Unlock()

	switch state {
	case linkDown:
	case linkStalled:
		<-ctx.Done()
	case linkUp:
		target, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
		if err != nil {
			return
		}
		defer target.Close()
		go copyUntilCancelled(ctx, target, client)
		copyUntilCancelled(ctx, client, target)
	}
}

// copyUntilCancelled checks ctx before each write, so no byte passes once setState has returned.
func copyUntilCancelled(ctx context.Context, destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(cancellableWriter{ctx: ctx, destination: destination}, source)
}

type cancellableWriter struct {
	ctx         context.Context
	destination io.Writer
}

func (w cancellableWriter) Write(data []byte) (int, error) {
	if err := w.ctx.Err(); err != nil {
		return 0, err
	}
	return w.destination.Write(data)
}
