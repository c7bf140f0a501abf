package testenv

import (
	"crypto/tls"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Mail is a decoded message.
type Mail struct {
	Subject string
	Body    string
	// Code is the sign-in code in Body.
	Code string
}

// InboxOptions secures an Inbox. The zero value offers no TLS and requires no password.
type InboxOptions struct {
	// TLSConfig enables STARTTLS, or TLS from the first byte with ImplicitTLS.
	TLSConfig   *tls.Config
	ImplicitTLS bool
	Password    string
}

// Inbox is an SMTP server on loopback that keeps what it receives.
type Inbox struct {
	// URL is the value for SMTP_URL.
	URL string
	// IsRejecting makes the server refuse every recipient.
	IsRejecting atomic.Bool

	listener         net.Listener
	mutex            sync.Mutex
	mailsByRecipient map[string][]Mail
}

// StartInbox listens on a free port.
func StartInbox(options InboxOptions) (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	scheme := "smtp://"
	if options.ImplicitTLS {
		scheme, listener = "smtps://", tls.NewListener(listener, options.TLSConfig)
	}
	inbox := &Inbox{URL: scheme + listener.Addr().String(), listener: listener, mailsByRecipient: map[string][]Mail{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox, expectedPassword: options.Password}, nil
	}))
	server.TLSConfig = options.TLSConfig
	go server.Serve(listener)
	return inbox, nil
}

// Close stops accepting connections.
func (i *Inbox) Close() error {
	return i.listener.Close()
}

// CountMails returns how many mails recipient has received.
func (i *Inbox) CountMails(recipient string) int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return len(i.mailsByRecipient[recipient])
}

// GetLatestMail returns the zero Mail if recipient has received none.
func (i *Inbox) GetLatestMail(recipient string) Mail {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	mails := i.mailsByRecipient[recipient]
	if len(mails) == 0 {
		return Mail{}
	}
	return mails[len(mails)-1]
}

type smtpSession struct {
	inbox            *Inbox
	recipient        string
	password         string
	expectedPassword string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *smtpSession) Reset()                   {}
func (s *smtpSession) Logout() error            { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		s.password = password
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.password != s.expectedPassword {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.inbox.IsRejecting.Load() {
		// Real servers quote the address too, which must not reach the API's log.
		return &smtp.SMTPError{Code: 550, Message: "mailbox unavailable: " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.mailsByRecipient[s.recipient] = append(s.inbox.mailsByRecipient[s.recipient],
		Mail{Subject: subject, Body: string(body), Code: string(codePattern.Find(body))})
	return nil
}
