package mail

import (
	"fmt"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/smtpfake"
)

func TestRecipientWithLineBreakIsRefusedWithoutConnecting(t *testing.T) {
	server := startServer(t, smtpfake.Options{})

	err := newMailer(t, server.URL()).SendTest(t.Context(), recipient+"\r\nBcc: other@example.com")

	assert.True(t, IsRefusal(err))
	assert.Zero(t, server.CountConnections())
}

func TestRefusalKeepsReplyCode(t *testing.T) {
	for _, fault := range []smtpfake.Fault{
		{Stage: smtpfake.StageRecipient, ReplyCode: 450},
		{Stage: smtpfake.StageRecipient, ReplyCode: 550},
		{Stage: smtpfake.StageData, ReplyCode: 451},
		{Stage: smtpfake.StageData, ReplyCode: 554},
	} {
		server := startServer(t, smtpfake.Options{})
		server.SetFault(fault)

		err := newMailer(t, server.URL()).SendTest(t.Context(), recipient)

		var refusal *RefusalError
		require.ErrorAs(t, err, &refusal)
		assert.Equal(t, fault.ReplyCode, refusal.ReplyCode)
	}
}

func TestProviderFaultIsNotRefusal(t *testing.T) {
	for _, fault := range []smtpfake.Fault{
		{Stage: smtpfake.StageGreeting, ReplyCode: 554},
		{Stage: smtpfake.StageGreeting, Hangs: true},
		{Stage: smtpfake.StageGreeting},
		{Stage: smtpfake.StageSender, ReplyCode: 550},
		{Stage: smtpfake.StageRecipient, ReplyCode: 421},
		{Stage: smtpfake.StageRecipient, ReplyCode: 530},
		{Stage: smtpfake.StageData, Hangs: true},
		{Stage: smtpfake.StageData},
	} {
		t.Run(fmt.Sprintf("%+v", fault), func(t *testing.T) {
			server := startServer(t, smtpfake.Options{})
			server.SetFault(fault)
			mailer := newMailer(t, server.URL())
			if fault.Hangs {
				mailer.timeout = 200 * time.Millisecond
			}

			err := mailer.SendTest(t.Context(), recipient)

			require.Error(t, err)
			assert.False(t, IsRefusal(err))
		})
	}
}

func TestOnlyAPermanentRefusalOfTheAddressIsUndeliverable(t *testing.T) {
	for _, testCase := range []struct {
		name      string
		stage     smtpfake.Stage
		replyCode int
		status    smtp.EnhancedCode
		expected  bool
	}{
		{"unknown mailbox", smtpfake.StageRecipient, 550, smtp.EnhancedCode{5, 1, 1}, true},
		{"domain without mail", smtpfake.StageRecipient, 556, smtp.EnhancedCode{5, 1, 10}, true},
		{"unspecific status", smtpfake.StageRecipient, 550, smtp.EnhancedCode{5, 0, 0}, true},
		{"no status", smtpfake.StageRecipient, 553, smtp.NoEnhancedCode, true},
		{"no status and an unspecific code", smtpfake.StageRecipient, 554, smtp.NoEnhancedCode, false},
		{"relaying denied", smtpfake.StageRecipient, 550, smtp.EnhancedCode{5, 7, 1}, false},
		{"bad sender", smtpfake.StageRecipient, 553, smtp.EnhancedCode{5, 1, 8}, false},
		{"temporary", smtpfake.StageRecipient, 450, smtp.EnhancedCode{4, 1, 1}, false},
		{"message refused", smtpfake.StageData, 550, smtp.EnhancedCode{5, 0, 0}, false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			server := startServer(t, smtpfake.Options{})
			server.SetFault(smtpfake.Fault{Stage: testCase.stage, ReplyCode: testCase.replyCode, Status: testCase.status})

			err := newMailer(t, server.URL()).SendTest(t.Context(), recipient)

			assert.Equal(t, testCase.expected, IsUndeliverableAddress(err), err)
		})
	}
}
