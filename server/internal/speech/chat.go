package speech

import (
	"encoding/json"
	"fmt"
)

const chatPath = "/chat/completions"

// chatRequest has no temperature, top_p, stop or max_tokens: some current models reject each.
type chatRequest struct {
	Model               string            `json:"model"`
	Messages            []chatMessage     `json:"messages"`
	MaxCompletionTokens int               `json:"max_completion_tokens"`
	Store               *bool             `json:"store,omitempty"`
	ReasoningEffort     string            `json:"reasoning_effort,omitempty"`
	Modalities          []string          `json:"modalities,omitempty"`
	Audio               *chatAudioOptions `json:"audio,omitempty"`
}

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type chatAudioOptions struct {
	Voice  string `json:"voice"`
	Format string `json:"format"`
}

type chatReply struct {
	Content string `json:"content"`
	Refusal string `json:"refusal"`
	Audio   struct {
		Data       []byte `json:"data"`
		Transcript string `json:"transcript"`
	} `json:"audio"`
}

// newChatRequest keeps conversation text in userContent, apart from the instruction.
func (c *Client) newChatRequest(stage StageConfig, instruction, userContent string) chatRequest {
	request := chatRequest{
		Model:    stage.Model,
		Messages: []chatMessage{{Role: "system", Content: instruction}, {Role: "user", Content: userContent}},
	}
	if !c.config.OmitStoreField {
		// Without the field, a setting at the provider decides whether it keeps the text.
		request.Store = new(false)
	}
	return request
}

// parseChatReply accepts only a reply that the model completed.
func parseChatReply(body []byte) (chatReply, error) {
	var response struct {
		Choices []struct {
			Message      chatReply `json:"message"`
			FinishReason string    `json:"finish_reason"`
		} `json:"choices"`
	}
	if json.Unmarshal(body, &response) != nil || len(response.Choices) == 0 {
		return chatReply{}, &transientError{cause: "the response is not a chat completion"}
	}
	choice := response.Choices[0]
	switch {
	case choice.Message.Refusal != "", choice.FinishReason == "content_filter":
		return chatReply{}, ErrRefused
	case choice.FinishReason != "stop":
		return chatReply{}, fmt.Errorf("%w: finish_reason is %.20q", ErrUnavailable, choice.FinishReason)
	}
	return choice.Message, nil
}
