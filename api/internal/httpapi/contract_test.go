package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	contract, err := loader.LoadFromFile("../../openapi.yaml")
	if err != nil {
		return nil, err
	}
	return contract, contract.Validate(loader.Context)
})

// validateResponse checks the status, headers and body. A request outside the contract must get the Error shape.
func validateResponse(request *http.Request, result response) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	pathItem := contract.Paths.Value(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return validateJSON("Error", result.body)
	}
	route := &routers.Route{Spec: contract, PathItem: pathItem, Operation: pathItem.GetOperation(request.Method)}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 result.status,
		Header:                 result.header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(result.body))
}

func validateJSON(schemaName string, data []byte) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return err
	}
	return contract.Components.Schemas[schemaName].Value.VisitJSON(value)
}

func TestContractValidationDetectsViolations(t *testing.T) {
	for name, result := range map[string]response{
		"missing property":    {status: http.StatusOK, body: []byte(`{}`)},
		"undocumented status": {status: http.StatusTeapot, body: []byte(`{"code":"not_found","message":""}`)},
		"undocumented code":   {status: http.StatusBadRequest, body: []byte(`{"code":"other","message":""}`)},
		"missing Retry-After": {status: http.StatusTooManyRequests, body: []byte(`{"code":"rate_limited","message":""}`)},
	} {
		t.Run(name, func(t *testing.T) {
			request, err := http.NewRequest(http.MethodPost, "/auth/code", nil)
			requireNoError(t, err)
			result.header = http.Header{"Content-Type": {"application/json"}}

			if validateResponse(request, result) == nil {
				t.Error("validation passed, expected an error")
			}
		})
	}
}

func TestEverySecuredOperationRequiresSession(t *testing.T) {
	anonymous := startServer(t).newClient()
	contract, err := loadContract()
	requireNoError(t, err)

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				continue
			}
			t.Run(operation.OperationID, func(t *testing.T) {
				anonymous.withSubtest(t).sendRequest(method, path, nil).expectError(http.StatusUnauthorized, "unauthorized")
			})
		}
	}
}

func TestUnknownPathGetsErrorShape(t *testing.T) {
	startServer(t).newClient().get("/missing").expectError(http.StatusNotFound, "not_found")
}

func TestUnsupportedMethodGetsAllowedMethods(t *testing.T) {
	result := startServer(t).newClient().sendRequest(http.MethodPut, "/sync", nil)

	result.expectError(http.StatusMethodNotAllowed, "method_not_allowed")
	assertEqual(t, result.header.Get("Allow"), "GET, POST")
}

func TestMalformedBodyIsRefused(t *testing.T) {
	device := startServer(t).newClient()

	for name, body := range map[string]rawBody{
		"empty":         ``,
		"truncated":     `{"email":`,
		"array":         `[]`,
		"wrong type":    `{"email":7}`,
		"trailing data": `{"email":"reader@example.com"}{}`,
	} {
		t.Run(name, func(t *testing.T) {
			device.withSubtest(t).post("/auth/code", body).expectError(http.StatusBadRequest, "invalid_request")
		})
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	result := startServer(t).newClient().requestCode(strings.Repeat("a", 64<<10))

	result.expectError(http.StatusRequestEntityTooLarge, "request_too_large")
}
