package mail

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"pilcrow/api/internal/testenv"
)

const recipient = "reader@example.com"

// newTLSConfigs returns a self-signed certificate for 127.0.0.1, and a client configuration that trusts it.
func newTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, &tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}
}

// newRemoteSender returns a Sender that treats a new loopback inbox as it would a remote host.
func newRemoteSender(t *testing.T, options testenv.InboxOptions) (*Sender, *testenv.Inbox) {
	t.Helper()
	inbox, err := testenv.StartInbox(options)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _ = inbox.Close() })
	config, err := ParseSMTPURL(inbox.URL)
	if err != nil {
		t.Fatal(err)
	}
	config.StartTLS = !config.ImplicitTLS
	if options.Password != "" {
		config.Username, config.Password = "pilcrow", options.Password
	}
	sender, err := NewSender(config, &netmail.Address{Address: "no-reply@pilcrow.example"})
	if err != nil {
		t.Fatal(err)
	}
	return sender, inbox
}

func TestParseSMTPURLRequiresTLSExceptOnLoopback(t *testing.T) {
	for text, expected := range map[string]SMTPConfig{
		"smtp://mail.example":           {Host: "mail.example", Port: 587, StartTLS: true},
		"smtp://192.0.2.1:25":           {Host: "192.0.2.1", Port: 25, StartTLS: true},
		"smtp://localhost.example":      {Host: "localhost.example", Port: 587, StartTLS: true},
		"smtps://u:p%40ss@mail.example": {Host: "mail.example", Port: 465, Username: "u", Password: "p@ss", ImplicitTLS: true},
		"smtp://localhost:2525":         {Host: "localhost", Port: 2525},
		"smtp://127.0.0.1:2525":         {Host: "127.0.0.1", Port: 2525},
		"smtp://[::1]:2525":             {Host: "[::1]", Port: 2525},
	} {
		if actual, err := ParseSMTPURL(text); err != nil || actual != expected {
			t.Errorf("ParseSMTPURL(%q) = %+v, %v; expected %+v", text, actual, err, expected)
		}
	}
}

func TestSenderAuthenticatesOverTLS(t *testing.T) {
	serverConfig, clientConfig := newTLSConfigs()

	for name, isImplicit := range map[string]bool{"STARTTLS": false, "implicit TLS": true} {
		t.Run(name, func(t *testing.T) {
			options := testenv.InboxOptions{TLSConfig: serverConfig, ImplicitTLS: isImplicit, Password: "password"}
			sender, inbox := newRemoteSender(t, options)
			if err := sender.client.SetTLSConfig(clientConfig); err != nil {
				t.Fatal(err)
			}

			err := sender.SendSignInCode(t.Context(), recipient, "012345", nil)

			const expected = "Enter this code in Pilcrow to sign in:\r\n\r\n012345\r\n\r\n" +
				"It expires in 10 minutes. If you didn’t ask for it, you can ignore this email.\r\n"
			if body := inbox.GetLatestMail(recipient).Body; err != nil || body != expected {
				t.Errorf("body=%q error=%v, expected %q", body, err, expected)
			}
		})
	}
}

func TestSenderRefusesInsecureServer(t *testing.T) {
	serverConfig, _ := newTLSConfigs()

	for name, options := range map[string]testenv.InboxOptions{
		"no STARTTLS":           {},
		"untrusted certificate": {TLSConfig: serverConfig},
	} {
		t.Run(name, func(t *testing.T) {
			sender, inbox := newRemoteSender(t, options)

			err := sender.SendSignInCode(t.Context(), recipient, "012345", nil)

			if mailCount := inbox.CountMails(recipient); err == nil || mailCount != 0 {
				t.Errorf("mail_count=%d error=%v, expected no mail and an error", mailCount, err)
			}
		})
	}
}
