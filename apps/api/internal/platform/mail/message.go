// Package mail renders e-mail and delivers it through a transactional outbox.
package mail

import (
	_ "embed" // Embeds the layout.
	"fmt"
	"html/template"
	"slices"
	"strings"
)

//go:embed layout.html
var layoutSource string

var layout = template.Must(template.New("layout").Funcs(template.FuncMap{
	// The default filter would replace the app's loggia:// scheme.
	"trustURL": func(url string) template.URL { return template.URL(url) },
}).Parse(layoutSource))

// Message is the content of one e-mail. Every field is plain text, and empty optional parts are omitted.
type Message struct {
	To         string
	Subject    string
	Heading    string
	Paragraphs []string
	ButtonText string
	// ButtonURL must be built by the server, since its scheme is not filtered.
	ButtonURL string
	// CodeLabel introduces Code, which the reader can copy into the app.
	CodeLabel string
	Code      string
	Footer    string
}

// RenderHTML returns m as an HTML document.
func (m Message) RenderHTML() (string, error) {
	var document strings.Builder
	if err := layout.Execute(&document, m); err != nil {
		return "", fmt.Errorf("render mail layout: %w", err)
	}
	return document.String(), nil
}

// RenderText returns the plain text body of m.
func (m Message) RenderText() string {
	blocks := append([]string{m.Heading}, m.Paragraphs...)
	if m.ButtonURL != "" {
		blocks = append(blocks, m.ButtonText+":\n"+m.ButtonURL)
	}
	blocks = append(blocks, strings.TrimSpace(m.CodeLabel+"\n"+m.Code), m.Footer)
	return strings.Join(slices.DeleteFunc(blocks, func(block string) bool { return block == "" }), "\n\n") + "\n"
}
