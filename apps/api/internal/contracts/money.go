package contracts

import (
	"fmt"

	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"

	"loggia/api/internal/platform/apierror"
)

// listMoneyErrors reports an unknown currency, or each amount with more decimal places than the currency has.
func listMoneyErrors(contract Contract) []apierror.FieldError {
	digitCount, isKnown := currency.GetDigits(contract.Currency)
	if !isKnown {
		return []apierror.FieldError{{Field: "currency", Message: "Enter a currency code, like USD, EUR or MXN."}}
	}
	message := fmt.Sprintf("%s amounts have at most %d decimal places.", contract.Currency, digitCount)
	if digitCount == 0 {
		message = contract.Currency + " amounts have no decimal places."
	}

	amounts := []struct {
		field string
		value decimal.Decimal
	}{{"baseRent", contract.BaseRent}, {"maintenanceFee", contract.MaintenanceFee}, {"deposit", contract.Deposit}}
	var fieldErrors []apierror.FieldError
	for _, amount := range amounts {
		if !amount.value.Equal(amount.value.Truncate(int32(digitCount))) {
			fieldErrors = append(fieldErrors, apierror.FieldError{Field: amount.field, Message: message})
		}
	}
	return fieldErrors
}

// formatAmount pads a stored amount to the decimal places of currencyCode.
// It never rounds, because ISO 4217 can withdraw a currency that stored contracts use.
func formatAmount(amount decimal.Decimal, currencyCode string) string {
	digitCount, _ := currency.GetDigits(currencyCode)
	return amount.StringFixed(max(int32(digitCount), -amount.Exponent()))
}
