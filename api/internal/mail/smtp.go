// Package mail sends localized sign-in codes over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

var defaultPortByScheme = map[string]int{"smtp": gomail.DefaultPortTLS, "smtps": gomail.DefaultPortSSL}

// SMTPConfig locates a mail server.
type SMTPConfig struct {
	// Host keeps the brackets of an IPv6 address, because go-mail appends the port without adding them.
	Host        string
	Port        int
	Username    string
	Password    string
	ImplicitTLS bool
	// StartTLS makes a send fail unless the server upgrades the connection.
	StartTLS bool
}

// ParseSMTPURL parses an smtp:// or smtps:// URL. Only a loopback host is exempt from TLS.
func ParseSMTPURL(text string) (SMTPConfig, error) {
	// The error of url.Parse is left out because it quotes the password.
	parsed, err := url.Parse(text)
	if err != nil || parsed.Hostname() == "" || defaultPortByScheme[parsed.Scheme] == 0 {
		return SMTPConfig{}, errors.New("must be an smtp:// or smtps:// URL with a host")
	}
	config := SMTPConfig{
		Host:        strings.TrimSuffix(parsed.Host, ":"+parsed.Port()),
		Port:        defaultPortByScheme[parsed.Scheme],
		Username:    parsed.User.Username(),
		ImplicitTLS: parsed.Scheme == "smtps",
		StartTLS:    parsed.Scheme == "smtp" && !isLoopback(parsed.Hostname()),
	}
	config.Password, _ = parsed.User.Password()
	if parsed.Port() != "" {
		port, err := strconv.ParseUint(parsed.Port(), 10, 16)
		if err != nil || port == 0 {
			return SMTPConfig{}, errors.New("port must be between 1 and 65535")
		}
		config.Port = int(port)
	}
	return config, nil
}

func isLoopback(host string) bool {
	return strings.EqualFold(host, "localhost") || net.ParseIP(host).IsLoopback()
}

// Sender sends each mail over a connection of its own. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender returns a Sender without contacting the server.
func NewSender(config SMTPConfig, from *netmail.Address) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case config.ImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.StartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for host=%s: %w", config.Host, err)
	}
	return &Sender{client: client, from: from}, nil
}

// SendSignInCode mails code to recipient. Each element of languages is a BCP 47 tag or an Accept-Language value, most
// preferred first. The error is safe to log: it contains neither the recipient nor the code.
func (s *Sender) SendSignInCode(ctx context.Context, recipient, code string, languages []string) error {
	text := selectTranslation(languages)
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.ToMailAddress(&netmail.Address{Address: recipient})
	message.Subject(fmt.Sprintf(text.subjectFormat, code))
	message.SetGenHeader(gomail.HeaderContentLang, text.tag.String())
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf("%s\n\n%s\n\n%s\n", text.instruction, code, text.footer))

	err := s.client.DialAndSendWithContext(ctx, message)
	// A failure to close the connection does not recall a mail that the server accepted.
	if err == nil || message.IsDelivered() {
		return nil
	}
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError quotes the recipient.
		return fmt.Errorf("SMTP failure with reply_code=%d: %s", sendErr.ErrorCode(), sendErr.Reason)
	}
	return fmt.Errorf("connect to SMTP server: %w", err)
}
