package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
)

const partnerCount = 4

// center holds the signed-in users and the records that the workload writes to.
type center struct {
	system   *deployment
	path     string
	admin    client
	itemID   string
	partners []partner
}

type partner struct {
	client
	id, premisesID, conversationID string
}

// provisionCenter uses only create-admin, the HTTP API and mailed invites.
func provisionCenter(ctx context.Context, system *deployment) (*center, error) {
	code, err := system.createAdmin(ctx)
	if err != nil {
		return nil, err
	}
	admin, err := redeemCode(ctx, system, code)
	if err != nil {
		return nil, err
	}
	user, err := admin.sendRequest(ctx, http.MethodGet, "/me", nil)
	if err != nil {
		return nil, err
	}
	path := "/centers/" + user.CenterIDs[0]
	item, err := admin.post(ctx, path+"/inventory-items", jsonObject{"name": "Bulb", "sku": "B-1", "unit": "pcs", "quantity": "1000000"})
	if err != nil {
		return nil, err
	}
	created := &center{system: system, path: path, admin: admin, itemID: item.ID, partners: make([]partner, partnerCount)}
	for index := range created.partners {
		if created.partners[index], err = created.createPartner(ctx, fmt.Sprintf("Store %d", index)); err != nil {
			return nil, err
		}
	}
	return created, nil
}

func (c *center) createPartner(ctx context.Context, name string) (partner, error) {
	company, err := c.admin.post(ctx, c.path+"/partners", jsonObject{"companyName": name, "taxId": name})
	if err != nil {
		return partner{}, err
	}
	premises, err := c.admin.post(ctx, c.path+"/premises", jsonObject{"unitCode": name, "floor": "1", "areaM2": 80, "partnerId": company.ID})
	if err != nil {
		return partner{}, err
	}
	conversation, err := c.admin.post(ctx, c.path+"/conversations", jsonObject{"partnerId": company.ID})
	if err != nil {
		return partner{}, err
	}
	user, err := c.inviteUser(ctx, company.ID)
	return partner{client: user, id: company.ID, premisesID: premises.ID, conversationID: conversation.ID}, err
}

// inviteUser invites a user of partnerID, waits for the mail and signs in with its code.
func (c *center) inviteUser(ctx context.Context, partnerID string) (client, error) {
	email := uuid.NewString() + "@loggia.test"
	if _, err := c.admin.post(ctx, c.path+"/partners/"+partnerID+"/users", jsonObject{"email": email, "displayName": "Manager"}); err != nil {
		return client{}, err
	}
	var code string
	err := retryUntilSuccess(ctx, recoveryTimeout, func() error {
		received, found := c.system.mailbox.codesByRecipient.Load(email)
		if !found {
			return fmt.Errorf("no invite reached %s", email)
		}
		code = received.(string)
		return nil
	})
	if err != nil {
		return client{}, err
	}
	return redeemCode(ctx, c.system, code)
}

func redeemCode(ctx context.Context, system *deployment, code string) (client, error) {
	user := client{servers: system.servers, retryCount: &system.retryCount}
	tokens, err := user.post(ctx, "/auth/codes/redeem", jsonObject{"code": code, "password": uuid.NewString()})
	user.accessToken = tokens.AccessToken
	return user, err
}
