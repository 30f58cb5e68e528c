package speechtest

import (
	"encoding/json"
	"net/http"
	"time"
)

type (
	// requestParser returns a Fault if the real provider would reject the request.
	requestParser  func(*http.Request) (Request, Fault)
	responseWriter func(http.ResponseWriter, Request, Output)
	jsonObject     = map[string]any
)

// responsePlan is the provider's configuration at the moment a request arrives.
type responsePlan struct {
	output Output
	delay  time.Duration
	gate   *Gate
	fault  Fault
}

func (p *Provider) newHandler(parseRequest requestParser, writeResponse responseWriter) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("Authorization") != "Bearer "+APIKey {
			RespondWithError(http.StatusUnauthorized, "invalid_api_key", "")(w, r)
			return
		}
		request, reject := parseRequest(r)
		if reject != nil {
			reject(w, r)
			return
		}
		plan := p.recordRequest(request)
		if plan.gate != nil {
			plan.gate.holdRequest(r.Context())
		}
		select {
		case <-time.After(plan.delay):
		case <-r.Context().Done():
		}
		switch {
		case r.Context().Err() != nil:
			panic(http.ErrAbortHandler)
		case plan.fault != nil:
			plan.fault(w, r)
		default:
			writeResponse(w, request, plan.output)
		}
	}
}

func (p *Provider) recordRequest(request Request) responsePlan {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	stage := request.Stage
	p.requests[stage] = append(p.requests[stage], request)
	plan := responsePlan{output: p.output, delay: p.delays[stage], gate: p.gates[stage]}
	if queue := p.faults[stage]; len(queue) > 0 {
		plan.fault, p.faults[stage] = queue[0], queue[1:]
	}
	return plan
}

func writeTranscription(w http.ResponseWriter, _ Request, output Output) {
	writeJSON(w, http.StatusOK, jsonObject{"text": output.Transcript})
}

func writeChatCompletion(w http.ResponseWriter, request Request, output Output) {
	if request.Stage == Synthesis {
		writeChatAudio(w, output.Audio, request.Input)
		return
	}
	writeChatChoice(w, "stop", jsonObject{"content": output.Translation, "refusal": nil})
}

func writeChatAudio(w http.ResponseWriter, data []byte, transcript string) {
	audio := jsonObject{"id": "audio_1", "data": data, "transcript": transcript}
	writeChatChoice(w, "stop", jsonObject{"content": nil, "refusal": nil, "audio": audio})
}

func writeChatChoice(w http.ResponseWriter, finishReason string, message jsonObject) {
	message["role"] = "assistant"
	choice := jsonObject{"index": 0, "message": message, "finish_reason": finishReason}
	writeJSON(w, http.StatusOK, jsonObject{"object": "chat.completion", "choices": []jsonObject{choice}})
}

// writeSpeech flushes, so that the response is chunked and has no Content-Length, like the real one.
func writeSpeech(w http.ResponseWriter, _ Request, output Output) {
	w.Header().Set("Content-Type", "audio/mpeg")
	w.Write(output.Audio)
	http.NewResponseController(w).Flush()
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	json.NewEncoder(w).Encode(body)
}
