package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/account"
	"dozen/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxUploadBodyBytes holds three images of 5 MB and the form's text fields.
	maxUploadBodyBytes = 16 << 20

	// requestTimeout is below the app's 15 s, so that the app receives the 503.
	requestTimeout = 13 * time.Second
	// transferTimeout applies to image uploads and downloads instead.
	transferTimeout = 2 * time.Minute

	codeModeratorRequired = "moderator_required"
)

type callerKey struct{}

// getCaller returns the authenticated caller. In a public operation it is the zero value.
func getCaller(ctx context.Context) account.Caller {
	caller, _ := ctx.Value(callerKey{}).(account.Caller)
	return caller
}

func getMemberID(ctx context.Context) uuid.UUID { return getCaller(ctx).MemberID }

// authenticate resolves the request's Bearer token. It does not refuse a suspended member.
func (h *handler) authenticate(r *http.Request) (account.Caller, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.Caller{}, apperror.Unauthenticated()
	}
	isForeground := r.Header.Get(HeaderBackground) != "true"
	return h.Account.Authenticate(r.Context(), token, isForeground)
}

// contractEnforcer applies what the contract declares and the generated code
// does not check. It authorizes a request before it reads any of the body.
type contractEnforcer struct {
	operations   map[string]operation
	authenticate func(r *http.Request) (account.Caller, error)
	writeLimiter *writeLimiter
}

func (e contractEnforcer) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		declared, ok := e.operations[getRouteName(r)]
		if !ok {
			WriteError(w, r, fmt.Errorf("route %q is not in the contract", getRouteName(r)))
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), declared.getTimeout())
		defer cancel()
		r = r.WithContext(ctx)

		if !declared.isPublic {
			caller, err := e.authorize(r, declared)
			if err != nil {
				WriteError(w, r, err)
				return
			}
			r = r.WithContext(context.WithValue(ctx, callerKey{}, caller))
		}
		r.Body = http.MaxBytesReader(w, r.Body, declared.getMaxBodyBytes())
		if err := validateRequest(r, declared); err != nil {
			WriteError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func (e contractEnforcer) authorize(r *http.Request, declared operation) (account.Caller, error) {
	caller, err := e.authenticate(r)
	switch {
	case err != nil:
		return caller, err
	case caller.IsSuspended && !declared.allowsSuspended:
		return caller, apperror.MemberSuspended()
	case declared.isModeratorOnly && !caller.IsModerator:
		return caller, apperror.Forbidden(codeModeratorRequired)
	case r.Method == http.MethodGet:
		return caller, nil
	default:
		return caller, e.writeLimiter.countWrite(caller.MemberID)
	}
}

func (o operation) getTimeout() time.Duration {
	if o.isUpload || o.isDownload {
		return transferTimeout
	}
	return requestTimeout
}

func (o operation) getMaxBodyBytes() int64 {
	if o.isUpload {
		return maxUploadBodyBytes
	}
	return maxJSONBodyBytes
}
