package main

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/dev/seed"
	"dozen/server/internal/account"
	"dozen/server/internal/apperror"
	"dozen/server/internal/email"
	"dozen/server/internal/email/emailtest"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/pagination"
	"dozen/server/internal/playstore/playstoretest"
	"dozen/server/internal/wiring"
)

const (
	maxClockAdvance  = 366 * 24 * time.Hour
	maxListedMembers = 200
)

// devRoutes serves the routes under /dev, which are not in the contract.
type devRoutes struct {
	application *wiring.Application
	pool        *pgxpool.Pool
	clock       *storedClock
	outbox      *emailtest.Outbox
	playStore   *playstoretest.Fake
	seeder      *seed.Seeder
}

type itemList[Item any] struct {
	Items []Item `json:"items"`
}

type emailItem struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

type memberItem struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	IsModerator bool   `json:"isModerator"`
}

type emailRequest struct {
	Email string `json:"email"`
}

type clockReading struct {
	Now time.Time `json:"now"`
}

// newRouter serves the dev routes, and passes every other path to the application.
func (d *devRoutes) newRouter() http.Handler {
	router := chi.NewRouter()
	router.Get("/dev/emails", d.serveJSON(d.listEmails))
	router.Get("/dev/clock", d.serveJSON(d.getClock))
	router.Post("/dev/clock/advance", d.serveJSON(d.advanceClock))
	router.Get("/dev/members", d.serveJSON(d.listMembers))
	router.Post("/dev/sign-in", d.serveJSON(d.signIn))
	router.Post("/dev/moderators", d.serveJSON(d.grantModerator))
	router.Post("/dev/purchases/complete", d.serveJSON(d.completePurchases))

	// Not mounted on router, which would prefix the application's route patterns.
	return allowPreviewOrigins()(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if router.Match(chi.NewRouteContext(), r.Method, r.URL.Path) {
			router.ServeHTTP(w, r)
			return
		}
		d.application.Handler.ServeHTTP(w, r)
	}))
}

func (d *devRoutes) serveJSON(getBody func(r *http.Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		body, err := getBody(r)
		w.Header().Set(httpapi.HeaderServerTime, httpapi.FormatServerTime(d.clock.Now()))
		if err != nil {
			slog.WarnContext(r.Context(), "dev request failed", "path", r.URL.Path, "error", err)
			httpapi.WriteError(w, r, err)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		if err := json.NewEncoder(w).Encode(body); err != nil {
			slog.WarnContext(r.Context(), "write dev response", "path", r.URL.Path, "error", err)
		}
	}
}

func decodeBody(r *http.Request, body any) error {
	if err := json.NewDecoder(r.Body).Decode(body); err != nil {
		return apperror.Invalid()
	}
	return nil
}

func (d *devRoutes) listEmails(r *http.Request) (any, error) {
	messages := d.outbox.ListMessages(r.URL.Query().Get("to"))
	items := pagination.MapItems(messages, func(message email.Message) emailItem { return emailItem(message) })
	return itemList[emailItem]{Items: items}, nil
}

func (d *devRoutes) getClock(*http.Request) (any, error) {
	return clockReading{Now: d.clock.Now()}, nil
}

func (d *devRoutes) advanceClock(r *http.Request) (any, error) {
	var body struct {
		Seconds     *float64 `json:"seconds"`
		KeepTesting bool     `json:"keepTesting"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	if body.Seconds == nil {
		return nil, apperror.InvalidField("seconds", apperror.FieldRequired)
	}
	if *body.Seconds < 0 || *body.Seconds > maxClockAdvance.Seconds() {
		return nil, apperror.InvalidField("seconds", apperror.FieldOutOfRange)
	}
	duration := time.Duration(*body.Seconds * float64(time.Second))
	err := d.clock.advanceAndStore(r.Context(), duration, func(ctx context.Context) error {
		if body.KeepTesting {
			if err := d.seeder.KeepTesting(ctx); err != nil {
				return err
			}
		}
		return d.application.ProcessDeadlines(ctx)
	})
	if err != nil {
		return nil, err
	}
	return d.getClock(r)
}

// listMembers returns the test logins, oldest first.
func (d *devRoutes) listMembers(r *http.Request) (any, error) {
	rows, err := d.pool.Query(r.Context(), `
		SELECT email, display_name, is_moderator FROM members
		WHERE email IS NOT NULL ORDER BY created_at, email LIMIT $1`, maxListedMembers)
	if err != nil {
		return nil, err
	}
	items, err := pgx.CollectRows(rows, pgx.RowToStructByPos[memberItem])
	return itemList[memberItem]{Items: items}, err
}

// signIn is a test login: it needs no code, and no sign-in limit applies.
func (d *devRoutes) signIn(r *http.Request) (any, error) {
	var body emailRequest
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	result, err := d.application.Services.Account.SignInVerifiedAddress(r.Context(), body.Email)
	return httpapi.NewSignInResult(result), err
}

// grantModerator does what the command grant-moderator does.
func (d *devRoutes) grantModerator(r *http.Request) (any, error) {
	var body emailRequest
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	return body, account.SetModeratorRole(r.Context(), d.pool, body.Email, true)
}
