package credit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"github.com/google/uuid"
)

// Pack is a consumable product. ID is its product id in Play Console, which also holds its price.
type Pack struct {
	ID      string
	Credits int32
}

var packs = []Pack{
	{ID: "credits_10", Credits: 10},
	{ID: "credits_30", Credits: 30},
	{ID: "credits_100", Credits: 100},
}

// Catalog is what a member needs to start a purchase.
type Catalog struct {
	// Packs is empty when purchases are disabled.
	Packs []Pack
	// AccountID is passed to the store as the obfuscated account id.
	AccountID string
	// ConfirmingCount is the number of the member's receipts that the store has not answered for.
	ConfirmingCount int
}

// GetCatalog returns the catalog for a member.
func (s *Service) GetCatalog(ctx context.Context, memberID uuid.UUID) (Catalog, error) {
	confirmingCount, err := s.queries.CountConfirmingPurchases(ctx, memberID)
	if err != nil {
		return Catalog{}, fmt.Errorf("count confirming purchases: %w", err)
	}
	catalog := Catalog{AccountID: s.deriveAccountID(memberID), ConfirmingCount: int(confirmingCount)}
	if s.store != nil {
		catalog.Packs = packs
	}
	return catalog, nil
}

// deriveAccountID returns 64 hexadecimal characters, the most that Play accepts.
func (s *Service) deriveAccountID(memberID uuid.UUID) string {
	digest := hmac.New(sha256.New, s.accountIDKey)
	digest.Write([]byte("play-account-id:" + memberID.String()))
	return hex.EncodeToString(digest.Sum(nil))
}

func findPack(productID string) (Pack, bool) {
	for _, pack := range packs {
		if pack.ID == productID {
			return pack, true
		}
	}
	return Pack{}, false
}
