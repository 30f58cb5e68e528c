// Package mailtest runs an in-process SMTP server that requires authentication.
package mailtest

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/mail"
)

// Message is a received mail.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Server is a running SMTP server. It is safe for concurrent use.
type Server struct {
	// Config points a mail.Service at the server.
	Config mail.Config

	mutex    sync.Mutex
	messages []Message
}

// Start returns a Server that is closed when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Config: mail.Config{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: mail.SecurityNone,
		Username: "twofold",
		Password: "test-password",
		From:     "twofold@example.com",
		To:       "operator@example.com",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	smtpServer.AllowInsecureAuth = true
	go smtpServer.Serve(listener)
	t.Cleanup(func() { smtpServer.Close() })
	return server
}

// GetEnvironment returns the variables that point a server instance at the SMTP server.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST":     s.Config.Host,
		"SMTP_PORT":     strconv.Itoa(s.Config.Port),
		"SMTP_SECURITY": s.Config.Security,
		"SMTP_USERNAME": s.Config.Username,
		"SMTP_PASSWORD": s.Config.Password,
		"SMTP_FROM":     s.Config.From,
		"SMTP_TO":       s.Config.To,
	}
}

// ListMessages returns the received mails, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// session implements smtp.AuthSession.
type session struct {
	server          *Server
	isAuthenticated bool
	recipient       string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *session) Reset()                   {}
func (s *session) Logout() error            { return nil }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != s.server.Config.Username || password != s.server.Config.Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages,
		Message{Recipient: s.recipient, Subject: parsed.Header.Get("Subject"), Body: string(body)})
	return nil
}
