package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"golang.org/x/crypto/bcrypt"

	"pilcrow/api/internal/auth"
)

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignInWithMailedCodeGivesWorkingSession(t *testing.T) {
	startServer(t).signIn(readerEmail).get("/quota").expectStatus(http.StatusOK)
}

func TestSignInIgnoresCaseAndSurroundingSpace(t *testing.T) {
	server := startServer(t)
	existing := server.signIn(readerEmail)
	device := server.newClient()

	device.requestCode("  Reader@Example.COM\n").expectStatus(http.StatusOK)
	result := device.verifyCode("READER@example.com ", server.Inbox.GetLatestMail(readerEmail).Code)

	assertEqual(t, decodeBody[auth.Credentials](result).UserID, existing.userID)
}

func TestSendCodeRefusesInvalidAddress(t *testing.T) {
	startServer(t).newClient().requestCode("reader").expectError(http.StatusBadRequest, "invalid_email")
}

func TestKnownAndUnknownAddressesGetSameAnswers(t *testing.T) {
	server := startServer(t)
	server.signIn(readerEmail)
	device := server.newClient()
	collectAnswers := func(email string) []string {
		return []string{
			string(device.verifyCode(email, "123456").body),
			string(device.requestCode(email).body),
			string(device.verifyCode(email, getWrongCode(server.Inbox.GetLatestMail(email).Code)).body),
		}
	}

	assertEqual(t, collectAnswers(readerEmail), collectAnswers("unknown@example.com"))
}

func TestMailUsesRequestedLanguage(t *testing.T) {
	server := startServer(t)

	server.newClient().withHeader("Accept-Language", "fr").post("/auth/code", object{"email": readerEmail, "language": "ja"})

	mail := server.Inbox.GetLatestMail(readerEmail)
	assertEqual(t, mail.Subject, "Pilcrowのサインインコード: "+mail.Code)
}

func TestMailFallsBackToAcceptLanguage(t *testing.T) {
	server := startServer(t)

	server.newClient().withHeader("Accept-Language", "fr-CA, en;q=0.5").requestCode(readerEmail)

	mail := server.Inbox.GetLatestMail(readerEmail)
	assertEqual(t, mail.Subject, mail.Code+" est votre code de connexion Pilcrow")
}

func TestStoredCodeCannotBeMatchedWithoutSecret(t *testing.T) {
	server := startServer(t)
	code := server.newClient().receiveCode(readerEmail)

	var codeHash []byte
	requireNoError(t, server.connectDatabase().QueryRow(t.Context(), `SELECT code_hash FROM sign_in_codes`).Scan(&codeHash))

	if err := bcrypt.CompareHashAndPassword(codeHash, []byte(code)); err != bcrypt.ErrMismatchedHashAndPassword {
		t.Errorf("error=%v, expected a well-formed hash that does not match the bare code", err)
	}
}

func TestCodeWorksOnceAmongParallelRequests(t *testing.T) {
	device := startServer(t).newClient()
	code := device.receiveCode(readerEmail)

	statusCounts := countParallelStatuses(20, func(int) response { return device.verifyCode(readerEmail, code) })

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 19})
}

func TestCodeWorksJustBeforeTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.newClient().receiveCode(readerEmail)

	server.advanceClock(10*time.Minute - time.Millisecond)

	server.newClient().verifyCode(readerEmail, code).expectStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.newClient().receiveCode(readerEmail)

	server.advanceClock(10 * time.Minute)

	server.newClient().verifyCode(readerEmail, code).expectError(http.StatusBadRequest, "code_expired")
}

func TestCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	device := startServer(t).newClient()
	code := device.receiveCode(readerEmail)

	device.verifyCode(otherEmail, code).expectError(http.StatusBadRequest, "code_expired")
}

// failAttempts requests a code, guesses wrongly attemptCount times and returns the right code.
func (c client) failAttempts(attemptCount int) string {
	c.t.Helper()
	code := c.receiveCode(readerEmail)
	for range attemptCount {
		c.verifyCode(readerEmail, getWrongCode(code)).expectError(http.StatusBadRequest, "code_incorrect")
	}
	return code
}

func TestCodeWorksOnFifthAttempt(t *testing.T) {
	device := startServer(t).newClient()
	code := device.failAttempts(4)

	device.verifyCode(readerEmail, code).expectStatus(http.StatusOK)
}

func TestCodeIsRefusedOnSixthAttempt(t *testing.T) {
	device := startServer(t).newClient()
	code := device.failAttempts(5)

	device.verifyCode(readerEmail, code).expectError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestMalformedCodeUsesNoAttempt(t *testing.T) {
	device := startServer(t).newClient()
	code := device.failAttempts(4)

	device.verifyCode(readerEmail, "12345").expectError(http.StatusBadRequest, "invalid_request")

	device.verifyCode(readerEmail, code).expectStatus(http.StatusOK)
}

func TestNewCodeHasAttemptsOfItsOwn(t *testing.T) {
	device := startServer(t).newClient()
	device.failAttempts(5)

	device.verifyCode(readerEmail, device.receiveCode(readerEmail)).expectStatus(http.StatusOK)
}

func TestParallelGuessesGetFiveAttempts(t *testing.T) {
	device := startServer(t).newClient()
	wrongCode := getWrongCode(device.receiveCode(readerEmail))

	statusCounts := countParallelStatuses(50, func(int) response { return device.verifyCode(readerEmail, wrongCode) })

	assertEqual(t, statusCounts, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 45})
}

func TestSMTPFailureKeepsPreviousCode(t *testing.T) {
	server := startServer(t)
	device := server.newClient()
	code := device.receiveCode(readerEmail)

	server.Inbox.IsRejecting.Store(true)
	device.requestCode(readerEmail).expectError(http.StatusBadGateway, "mail_failed")

	device.verifyCode(readerEmail, code).expectStatus(http.StatusOK)
}
