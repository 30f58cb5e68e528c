package fakespeech

import (
	_ "embed"
	"encoding/json"
	"slices"
	"strings"

	"twofold/server/internal/language"
)

// The dialogue's lines in each language, in the same order. The translations are model-written.
//
//go:embed dialogue.json
var dialogueJSON []byte

var linesByLanguageCode = mustParseDialogue()

func mustParseDialogue() map[string][]string {
	var dialogue map[string][]string
	if err := json.Unmarshal(dialogueJSON, &dialogue); err != nil {
		panic(err)
	}
	return dialogue
}

func joinLines(lines []string, textLanguage language.Language) string {
	// Japanese and Chinese put no space between sentences.
	if textLanguage.Script == "Jpan" || textLanguage.Script == "Hans" {
		return strings.Join(lines, "")
	}
	return strings.Join(lines, " ")
}

// translateLines reports false unless text consists of the dialogue's lines in source.
func translateLines(text string, source, target language.Language) (string, bool) {
	sourceLines := linesByLanguageCode[source.Code]
	var translatedLines []string
	for text != "" {
		index := slices.IndexFunc(sourceLines, func(line string) bool { return strings.HasPrefix(text, line) })
		if index < 0 {
			return "", false
		}
		translatedLines = append(translatedLines, linesByLanguageCode[target.Code][index])
		text = strings.TrimSpace(strings.TrimPrefix(text, sourceLines[index]))
	}
	return joinLines(translatedLines, target), true
}
