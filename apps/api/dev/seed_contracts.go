package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"loggia/api/internal/contracts"
	"loggia/api/internal/openapi"
)

const (
	sampleTermDays  = 729
	sampleRentPerM2 = 50
	sampleFeePerM2  = 6
	sampleClauses   = `1. The unit is used only for the agreed trade and opens during the center's hours.
2. Base rent is reviewed on each anniversary, by at most 5%.
3. Structural work and changes to the storefront need the landlord's written approval.
4. Either party gives 60 days' notice if it does not intend to renew.`
)

type contractSample struct {
	storeIndex    int
	tradeCategory string
	daysLeft      int
}

// contractSamples holds one current contract per store, four of them expiring, then two expired contracts and a draft.
var contractSamples = []contractSample{
	{0, "Books and stationery", 30}, {1, "Café", 412}, {2, "Footwear", 12}, {3, "Optician", 236},
	{4, "Toys and games", 655}, {5, "Fashion", 47}, {6, "Specialty food", 148}, {7, "Sports and outdoor", 520},
	{8, "Home and furniture", 301}, {9, "Electronics repair", 58}, {10, "Pharmacy", 590}, {11, "Restaurant", 94},
	{12, "Florist", 187}, {13, "Bakery", 366}, {14, "Jewelry", 443}, {15, "Travel goods", 275},
	{16, "Tailoring", 122}, {17, "Bicycles", 618}, {18, "Children's fashion", 334}, {19, "Gifts and stationery", 209},
	{20, "Restaurant", 701}, {21, "Ice cream", 165}, {22, "Juice bar", 482}, {23, "Gym", 557},
	{2, "Footwear", 12 - sampleTermDays - 1}, {4, "Toys and games", 655 - sampleTermDays - 1},
	{11, "Restaurant", 94 + sampleTermDays + 1},
}

// seedContracts adds contracts in every status; the first one has documents and retrofits.
func seedContracts(ctx context.Context, tx *gorm.DB, data *sampleData) (err error) {
	var records []contracts.Contract
	for _, sample := range contractSamples {
		records = append(records, buildSampleContract(data, data.stores[sample.storeIndex], sample))
	}
	records = append(records, buildTerminatedContract(data))
	records[0].DocumentKeys, err = data.attachSampleDocuments(ctx, tx, data.admins[1].user.ID, contracts.ContractRecordType, records[0].ID,
		"Lease agreement.pdf", "Insurance certificate.pdf")
	if err != nil {
		return err
	}
	if err := tx.Create(&records).Error; err != nil {
		return err
	}
	return createSampleRetrofits(ctx, tx, data, records[0])
}

func buildSampleContract(data *sampleData, tenant store, sample contractSample) contracts.Contract {
	area := decimal.NewFromFloat(tenant.premises.AreaM2)
	baseRent := area.Mul(decimal.NewFromInt(sampleRentPerM2))
	return contracts.Contract{
		ID:         uuid.New(),
		CenterID:   data.center.ID,
		PartnerID:  tenant.partner.ID,
		PremisesID: tenant.premises.ID,
		StartDate:  data.today.AddDays(sample.daysLeft - sampleTermDays),
		EndDate:    data.today.AddDays(sample.daysLeft),
		Parties: fmt.Sprintf("Landlord: %s, represented by %s\nTenant: %s, represented by %s",
			data.center.Name, data.admins[1].user.DisplayName, tenant.partner.CompanyName, tenant.partner.ContactName),
		Clauses:        sampleClauses,
		DocumentKeys:   []uuid.UUID{},
		BaseRent:       baseRent,
		Currency:       "USD",
		MaintenanceFee: area.Mul(decimal.NewFromInt(sampleFeePerM2)).Round(-1),
		Deposit:        baseRent.Add(baseRent),
		PaymentDay:     5,
		TradeCategory:  sample.tradeCategory,
		Brand:          tenant.partner.CompanyName,
		OpeningHours:   "Mon to Sat, 10 am to 9 pm\nSun, 11 am to 8 pm",
	}
}

// buildTerminatedContract returns the contract of a store that moved out of a unit that is now vacant.
func buildTerminatedContract(data *sampleData) contracts.Contract {
	tenant := store{partner: data.stores[20].partner, premises: data.vacantPremises[3]}
	contract := buildSampleContract(data, tenant, contractSample{tradeCategory: "Restaurant", daysLeft: 250})
	contract.TerminatedAt = new(data.getLocalTime(-29, 12, 0))
	contract.TerminationReason = new("Moved to the larger unit C-2 by mutual agreement.")
	return contract
}

func createSampleRetrofits(ctx context.Context, tx *gorm.DB, data *sampleData, contract contracts.Contract) (err error) {
	retrofits := []contracts.Retrofit{
		{
			Description: "Mezzanine reading room and staircase", Contractor: "Roble Carpentry", Status: openapi.RetrofitStatusCompleted,
			StartDate: data.today.AddDays(-640), EndDate: new(data.today.AddDays(-602)),
		},
		{
			Description: "LED track lighting", Contractor: "Voltio Electric", Status: openapi.RetrofitStatusInProgress,
			StartDate: data.today.AddDays(-4), EndDate: new(data.today.AddDays(6)),
		},
		{Description: "Step-free entrance", Contractor: "Cantera Builders", Status: openapi.RetrofitStatusPlanned, StartDate: data.today.AddDays(18)},
	}
	fileNames := [][]string{{"Mezzanine drawings.pdf", "Structural approval.pdf"}, {"Lighting plan.pdf"}, {}}
	for index := range retrofits {
		retrofit := &retrofits[index]
		retrofit.ID, retrofit.ContractID, retrofit.PremisesID = uuid.New(), contract.ID, contract.PremisesID
		retrofit.FileKeys, err = data.attachSampleDocuments(ctx, tx, data.admins[1].user.ID, contracts.RetrofitRecordType, retrofit.ID, fileNames[index]...)
		if err != nil {
			return err
		}
	}
	return tx.Create(&retrofits).Error
}
