package playstore

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"
)

// requestTimeout is below the app's 15 s request timeout, so that the app learns that a purchase is confirming.
const requestTimeout = 10 * time.Second

// ErrAccessDenied means that the service account lacks access to the app in Play Console.
var ErrAccessDenied = errors.New("the Android Publisher API denied access to the service account")

// PublisherClient is a Client on the Android Publisher API.
type PublisherClient struct {
	purchases   *androidpublisher.PurchasesService
	packageName string
}

// WithCredentialsFile authenticates with the JSON key of a service account.
func WithCredentialsFile(path string) option.ClientOption {
	return option.WithAuthCredentialsFile(option.ServiceAccount, path)
}

// NewPublisherClient returns a client for the app packageName. options carry the credentials.
func NewPublisherClient(ctx context.Context, packageName string, options ...option.ClientOption) (*PublisherClient, error) {
	service, err := androidpublisher.NewService(ctx, options...)
	if err != nil {
		return nil, fmt.Errorf("create Android Publisher client: %w", err)
	}
	return &PublisherClient{purchases: service.Purchases, packageName: packageName}, nil
}

// GetPurchase implements Client. It calls productsv2, because the older call decodes an empty body as purchased.
func (c *PublisherClient) GetPurchase(ctx context.Context, token string) (Purchase, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	response, err := c.purchases.Productsv2.Getproductpurchasev2(c.packageName, token).Context(ctx).Do()
	if err != nil {
		return Purchase{}, fmt.Errorf("get purchase: %w", classifyError(err))
	}
	return parsePurchase(response)
}

// ListVoidedTokens implements Client.
func (c *PublisherClient) ListVoidedTokens(ctx context.Context) ([]string, error) {
	var tokens []string
	call := c.purchases.Voidedpurchases.List(c.packageName).Context(ctx)
	for {
		page, err := call.Do()
		if err != nil {
			return nil, fmt.Errorf("list voided purchases: %w", err)
		}
		for _, voided := range page.VoidedPurchases {
			tokens = append(tokens, voided.PurchaseToken)
		}
		if page.TokenPagination == nil || page.TokenPagination.NextPageToken == "" {
			return tokens, nil
		}
		call.Token(page.TokenPagination.NextPageToken)
	}
}

func parsePurchase(response *androidpublisher.ProductPurchaseV2) (Purchase, error) {
	if response == nil || response.PurchaseStateContext == nil {
		return Purchase{}, errors.New("purchase response has no purchaseStateContext")
	}
	state := State(response.PurchaseStateContext.PurchaseState)
	if !slices.Contains([]State{StatePurchased, StatePending, StateCancelled}, state) {
		return Purchase{}, fmt.Errorf("purchase response has unknown purchaseState %q", state)
	}
	if len(response.ProductLineItem) != 1 || response.ProductLineItem[0].ProductOfferDetails == nil {
		return Purchase{}, errors.New("purchase response does not have exactly one complete productLineItem")
	}
	item := response.ProductLineItem[0]
	return Purchase{
		State:     state,
		ProductID: item.ProductId,
		Quantity:  int(item.ProductOfferDetails.Quantity),
		AccountID: response.ObfuscatedExternalAccountId,
	}, nil
}

// classifyError maps err to this package's errors, and drops the parts that may contain the token.
func classifyError(err error) error {
	if transportErr, ok := errors.AsType[*url.Error](err); ok {
		return transportErr.Err
	}
	apiErr, ok := errors.AsType[*googleapi.Error](err)
	if !ok {
		return err
	}
	switch apiErr.Code {
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return ErrInvalidToken
	case http.StatusUnauthorized, http.StatusForbidden:
		return ErrAccessDenied
	default:
		return fmt.Errorf("the Android Publisher API returned status %d", apiErr.Code)
	}
}
