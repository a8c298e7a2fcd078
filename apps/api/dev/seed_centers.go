package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/employees"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
)

type staffSample struct {
	login, fullName, position, department string
	role                                  access.Role
	canAnswerMessages                     bool
}

var staffSamples = []staffSample{
	{"admin", "Marta Ruiz", "General manager", "Administration", access.RoleAdmin, true},
	{"admin2", "Andrés Vidal", "Leasing manager", "Administration", access.RoleAdmin, true},
	{"employee1", "Diego Barrera", "Maintenance technician", "Maintenance", access.RoleEmployee, true},
	{"employee2", "Paula Ortega", "Facilities inspector", "Operations", access.RoleEmployee, false},
	{"employee3", "Samuel Ibarra", "Security supervisor", "Security", access.RoleEmployee, false},
}

type storeSample struct {
	companyName, contactName, unitCode string
	areaM2                             float64
}

var storeSamples = []storeSample{
	{"Fern Books", "Ana Torres", "A-12", 86},
	{"Café Alameda", "Bruno Salas", "A-1", 64.5},
	{"Nube Shoes", "Carla Méndez", "A-2", 112},
	{"Óptica Prisma", "Daniel Ríos", "A-3", 58},
	{"Juniper Toys", "Elena Paredes", "A-5", 140},
	{"Marea Swimwear", "Felipe Cano", "A-7", 72},
	{"Copper Kettle Tea", "Gabriela Soto", "A-10", 38},
	{"Northline Outdoor", "Héctor Lara", "B-1", 210},
	{"Lumen Home", "Irene Campos", "B-2", 185},
	{"Pixel Repair", "Jorge Nava", "B-4", 32},
	{"Salvia Pharmacy", "Karen Olvera", "B-5", 128},
	{"Taquería El Farol", "Luis Arriaga", "C-1", 54},
	{"Amapola Flowers", "Mónica Reyes", "A-4", 28},
	{"Trigo Bakery", "Nicolás Peña", "A-8", 76},
	{"Ónix Jewelry", "Olivia Durán", "A-11", 44},
	{"Atlas Luggage", "Pablo Serrano", "B-3", 92},
	{"Hilo Fino Tailors", "Raquel Mora", "B-6", 48},
	{"Cadence Cycles", "Sergio Valdés", "B-8", 164},
	{"Little Heron Kids", "Teresa Aguirre", "B-9", 104},
	{"Paper & Pine", "Ulises Bravo", "B-10", 61},
	{"Kumo Noodle Bar", "Valeria Ponce", "C-2", 68},
	{"Polar Gelato", "Walter Espino", "C-3", 24.5},
	{"Verde Juice", "Ximena Robles", "C-5", 22},
	{"Summit Fitness", "Yago Castaño", "C-7", 420},
}

var vacantSamples = []storeSample{
	{unitCode: "A-6", areaM2: 95}, {unitCode: "A-9", areaM2: 52}, {unitCode: "B-7", areaM2: 130}, {unitCode: "C-4", areaM2: 41},
}

var secondCenterSamples = []storeSample{
	{"Olivo Deli", "Adriana Fuentes", "A-1", 70},
	{"Brisa Laundry", "Benito Rangel", "A-2", 45},
	{"Tecolote Pets", "Cecilia Prado", "A-3", 88},
}

var floorsByUnitPrefix = map[byte]string{'A': "Ground", 'B': "1", 'C': "2"}

func seedMainCenter(_ context.Context, tx *gorm.DB, data *sampleData) error {
	data.center = centers.Center{Name: "Riverside Galleria", Timezone: sampleTimezone}
	if err := tx.Create(&data.center).Error; err != nil {
		return err
	}
	for index, sample := range staffSamples {
		member, err := createStaffMember(tx, data.center.ID, index+1, sample)
		if err != nil {
			return err
		}
		if sample.role == access.RoleAdmin {
			data.admins = append(data.admins, member)
		} else {
			data.employees = append(data.employees, member)
		}
	}
	for index, sample := range storeSamples {
		created, err := createStore(tx, data.center.ID, index+1, sample)
		if err != nil {
			return err
		}
		data.stores = append(data.stores, created)
	}
	for _, sample := range vacantSamples {
		data.vacantPremises = append(data.vacantPremises, buildPremises(data.center.ID, nil, sample))
	}
	return tx.Create(&data.vacantPremises).Error
}

// seedSecondCenter adds a small center that only the first administrator manages.
func seedSecondCenter(_ context.Context, tx *gorm.DB, data *sampleData) error {
	center := centers.Center{ID: uuid.New(), Name: "Plaza Los Olivos", Timezone: "America/Tijuana"}
	employee := data.admins[0].employee
	employee.ID, employee.CenterID = uuid.New(), center.ID
	if err := createRecords(tx, &center, &centers.Membership{UserID: employee.UserID, CenterID: center.ID}, &employee); err != nil {
		return err
	}
	for index, sample := range secondCenterSamples {
		if _, err := createStore(tx, center.ID, len(storeSamples)+index+1, sample); err != nil {
			return err
		}
	}
	return nil
}

func createStaffMember(tx *gorm.DB, centerID uuid.UUID, number int, sample staffSample) (staffMember, error) {
	user := buildUser(sample.login, sample.fullName, sample.role)
	employee := employees.Employee{
		CenterID:          centerID,
		UserID:            user.ID,
		FullName:          sample.fullName,
		Position:          sample.position,
		Department:        sample.department,
		Phone:             fmt.Sprintf("+52 55 5550 01%02d", number),
		CanAnswerMessages: sample.canAnswerMessages,
		Active:            true,
	}
	err := createRecords(tx, &user, &centers.Membership{UserID: user.ID, CenterID: centerID}, &employee)
	return staffMember{user: user, employee: employee}, err
}

func createStore(tx *gorm.DB, centerID uuid.UUID, number int, sample storeSample) (store, error) {
	user := buildUser(fmt.Sprintf("partner%d", number), sample.contactName, access.RolePartner)
	partner := partners.Partner{
		ID:           uuid.New(),
		CenterID:     centerID,
		CompanyName:  sample.companyName,
		TaxID:        fmt.Sprintf("LGA1903%02dK%02d", number, 99-number),
		ContactName:  sample.contactName,
		ContactPhone: fmt.Sprintf("+52 55 5550 02%02d", number),
		ContactEmail: user.Email,
	}
	user.PartnerID = &partner.ID
	premises := buildPremises(centerID, &partner.ID, sample)
	err := createRecords(tx, &partner, &premises, &user, &centers.Membership{UserID: user.ID, CenterID: centerID})
	return store{partner: partner, premises: premises, user: user}, err
}

func buildUser(login, displayName string, role access.Role) auth.User {
	return auth.User{
		ID:           uuid.New(),
		Email:        login + "@loggia.test",
		DisplayName:  displayName,
		Role:         role,
		Active:       true,
		PushEnabled:  true,
		EmailEnabled: true,
	}
}

func buildPremises(centerID uuid.UUID, partnerID *uuid.UUID, sample storeSample) partners.Premises {
	return partners.Premises{
		CenterID:  centerID,
		UnitCode:  sample.unitCode,
		Floor:     floorsByUnitPrefix[sample.unitCode[0]],
		AreaM2:    sample.areaM2,
		PartnerID: partnerID,
	}
}
