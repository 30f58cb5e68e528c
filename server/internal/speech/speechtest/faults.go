package speechtest

import (
	"io"
	"net"
	"net/http"
)

// Fault answers a request in place of the regular response.
type Fault func(http.ResponseWriter, *http.Request)

// RespondWithError answers in the provider's error format. An empty code or param is sent as null.
func RespondWithError(status int, code, param string) Fault {
	details := jsonObject{"message": http.StatusText(status), "type": "invalid_request_error", "code": nil, "param": nil}
	if code != "" {
		details["code"] = code
	}
	if param != "" {
		details["param"] = param
	}
	return func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, status, jsonObject{"error": details})
	}
}

// RespondWithBody answers with body as it is.
func RespondWithBody(status int, contentType, body string) Fault {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", contentType)
		w.WriteHeader(status)
		io.WriteString(w, body)
	}
}

// RespondWithFinishReason answers a chat request with a reply that ended early.
func RespondWithFinishReason(finishReason string) Fault {
	return func(w http.ResponseWriter, _ *http.Request) {
		writeChatChoice(w, finishReason, jsonObject{"content": "¿Dónde está", "refusal": nil})
	}
}

// RespondWithChatAudio answers a chat synthesis request with the given audio and transcript.
func RespondWithChatAudio(data []byte, transcript string) Fault {
	return func(w http.ResponseWriter, _ *http.Request) { writeChatAudio(w, data, transcript) }
}

// RespondWithRefusal answers a chat request with status 200 and a refusal.
func RespondWithRefusal(w http.ResponseWriter, _ *http.Request) {
	writeChatChoice(w, "stop", jsonObject{"content": nil, "refusal": "I can't help with that."})
}

// RespondWithHTML answers with status 200 and a web page, as a misrouted gateway does.
func RespondWithHTML(w http.ResponseWriter, r *http.Request) {
	RespondWithBody(http.StatusOK, "text/html", "<!DOCTYPE html><html><body>Down for maintenance</body></html>")(w, r)
}

// RespondWith100MB streams valid MP3 frames until it has sent 100 MB or the client disconnects.
func RespondWith100MB(w http.ResponseWriter, _ *http.Request) {
	for byteCount := 0; byteCount < 100_000_000; byteCount += len(DefaultOutput.Audio) {
		if _, err := w.Write(DefaultOutput.Audio); err != nil {
			return
		}
	}
}

// TruncateAudio sends status 200 and half of the audio, then closes the connection.
func TruncateAudio(w http.ResponseWriter, _ *http.Request) {
	writeSpeech(w, Request{}, Output{Audio: DefaultOutput.Audio[:len(DefaultOutput.Audio)/2]})
	panic(http.ErrAbortHandler)
}

// HangRequest never answers.
func HangRequest(_ http.ResponseWriter, r *http.Request) {
	<-r.Context().Done()
	panic(http.ErrAbortHandler)
}

// ResetConnection answers with a TCP reset.
func ResetConnection(w http.ResponseWriter, _ *http.Request) {
	connection, _, err := http.NewResponseController(w).Hijack()
	if err != nil {
		panic(err)
	}
	connection.(*net.TCPConn).SetLinger(0)
	connection.Close()
}
